import { BOARD_STAGES, OUTCOMES, type Application, type Outcome, type Stage } from '@kerteriz/shared/tracker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, OptionList, Sheet } from '../../components/ui';
import { useApplicationWriter } from './queries';

interface StagePickerSheetProps {
  /** Null closes the sheet. */
  application: Application | null;
  onClose: () => void;
  onMoved?: (stage: Stage) => void;
}

export function StagePickerSheet({ application, onClose, onMoved }: StagePickerSheetProps): ReactElement {
  const { t } = useTranslation('tracker');
  const writer = useApplicationWriter();

  function selectStage(stage: Stage, outcome: Outcome | null = null): void {
    onClose();
    if (application && writer.moveApplication(application, stage, outcome)) onMoved?.(stage);
  }

  return (
    <Sheet isOpen={application !== null} onClose={onClose} title={t('stagePicker.title')}>
      <OptionList<Stage>
        label={t('fields.stage')}
        options={BOARD_STAGES.map((stage) => ({ value: stage, label: t(`stages.${stage}`) }))}
        value={application?.stage}
        onChange={selectStage}
      />
      <Field label={t('stagePicker.close')}>
        <ChipGroup
          label={t('closed.filter')}
          options={OUTCOMES.map((outcome) => ({ value: outcome, label: t(`outcomes.${outcome}`) }))}
          value={application?.outcome}
          onChange={(outcome) => selectStage('closed', outcome)}
        />
      </Field>
    </Sheet>
  );
}
