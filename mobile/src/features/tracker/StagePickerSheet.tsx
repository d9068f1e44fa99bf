import type { Application, Outcome, Stage } from '@kerteriz/shared/tracker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, OptionList, Sheet } from '../../components/ui';
import { getOutcomeChoices, getStageChoices } from './labels';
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
        options={getStageChoices()}
        value={application?.stage}
        onChange={selectStage}
      />
      <Field label={t('stagePicker.close')}>
        <ChipGroup
          label={t('closed.filter')}
          options={getOutcomeChoices()}
          value={application?.outcome}
          onChange={(outcome) => selectStage('closed', outcome)}
        />
      </Field>
    </Sheet>
  );
}
