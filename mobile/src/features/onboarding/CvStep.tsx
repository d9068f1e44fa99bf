import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { CvImportPanel } from '../cv-files/CvImportPanel';
import { useActiveCv } from '../cv-studio/queries';
import { StepLayout } from './StepLayout';

export function CvStep({ onBack, onContinue }: { onBack: () => void; onContinue: () => void }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const hasCv = Boolean(useActiveCv().data);
  const footer = hasCv ? (
    <Button label={t('common:actions.continue')} onPress={onContinue} />
  ) : (
    <Button label={t('skipCv')} variant="ghost" onPress={onContinue} />
  );
  return (
    <StepLayout step="cv" onBack={onBack} footer={footer}>
      <CvImportPanel onImported={onContinue} />
    </StepLayout>
  );
}
