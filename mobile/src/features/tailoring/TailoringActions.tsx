import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { navigateBack } from '../../components/navigateBack';
import { CoachButton } from '../../components/OnlineButton';
import { IconButton, playHaptic, useToast } from '../../components/ui';
import { ExportCvSheet } from '../cv-files/ExportCvSheet';
import { useSaveSelection } from './queries';
import type { ChangeSelectionState } from './useChangeSelection';

interface TailoringActionsProps {
  jobId: string;
  cvVersionId: string;
  selection: ChangeSelectionState;
}

export function TailoringActions({ jobId, cvVersionId, selection }: TailoringActionsProps): ReactElement {
  const { t } = useTranslation('tailoring');
  const showToast = useToast();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { selectedChangeIds, unsavedChanges } = selection;
  const saveAction = useSaveSelection(jobId, { selectedChangeIds }, (nextStep) => {
    if (nextStep === 'export') return setIsExportOpen(true);
    playHaptic('accept');
    showToast(t('saved'));
    navigateBack();
  });

  // The file is made from the stored variant, so the switches are saved first.
  function exportVariant(): void {
    if (unsavedChanges.length > 0) saveAction.run('export');
    else setIsExportOpen(true);
  }

  return (
    <>
      <ActionError action={saveAction} />
      <View className="flex-row gap-2">
        <IconButton icon={Share} label={t('export')} isDisabled={saveAction.isPending} onPress={exportVariant} />
        <CoachButton
          label={t('save')}
          className="flex-1"
          isLoading={saveAction.isPending}
          onPress={() => saveAction.run('close')}
        />
      </View>
      <ExportCvSheet cvVersionId={cvVersionId} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </>
  );
}
