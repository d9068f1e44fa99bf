import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UpgradeButton } from '../../components/LockedView';
import { CoachButton } from '../../components/OnlineButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/ui';
import { useHasFeature } from '../../services/api/accountQueries';
import { AuditForm } from './AuditForm';
import { AuditResult } from './AuditResult';
import { LockedAudit } from './LockedAudit';
import { useProfileAudits } from './queries';

/** Shows the latest audit, which stays readable after a downgrade, or else the form or the plan gate. */
export function ProfileAuditScreen(): ReactElement {
  const { t } = useTranslation('profileAudit');
  const isUnlocked = useHasFeature('profileAudit');
  const query = useProfileAudits();
  const [audit, previousAudit] = query.data?.items ?? [];
  if (isUnlocked && query.data && !audit) return <AuditForm />;

  const auditButton = audit && (
    <CoachButton label={t('result.auditAgain')} onPress={() => router.push('/profile-audit/new')} />
  );
  return (
    <Screen title={t('title')} footer={isUnlocked ? auditButton : <UpgradeButton feature="profileAudit" />}>
      {isUnlocked || audit ? (
        <QueryView query={query} skeleton={<Skeleton count={3} />}>
          {() => audit && <AuditResult audit={audit} previousAudit={previousAudit} />}
        </QueryView>
      ) : (
        <LockedAudit />
      )}
    </Screen>
  );
}
