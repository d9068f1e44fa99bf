import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AuditForm } from './AuditForm';
import { useProfileAudits } from './queries';

export function NewAuditScreen(): ReactElement {
  const previousAudit = useProfileAudits().data?.items[0];
  return <AuditForm previousAudit={previousAudit} onAudited={() => router.dismissTo('/profile-audit')} />;
}
