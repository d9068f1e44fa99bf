import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useCvVersions } from '../cv-studio/queries';

/** Tailors the CV to the job, or opens the variant that is already saved for it. */
export function TailorButton({ jobId, className }: { jobId: string; className?: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const hasVariant = useCvVersions().data?.some((version) => version.jobId === jobId);
  return (
    <Button
      label={t(hasVariant ? 'detail.openVariant' : 'detail.tailor')}
      className={className}
      onPress={() => router.push(`/postings/${jobId}/tailor`)}
    />
  );
}
