import type { BoardStage } from '@kerteriz/shared/tracker';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../components/forms';
import { Button, ChipGroup, Field, playHaptic, Sheet } from '../../components/ui';
import { generateId } from '../../services/generateId';
import { newApplicationFormSchema } from './formSchemas';
import { JobFields } from './JobFields';
import { getStageChoices } from './labels';
import { useApplicationWriter } from './queries';

interface NewApplicationSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onCreated: (stage: BoardStage) => void;
}

const DEFAULT_VALUES = { company: '', role: '', sourceUrl: '', stage: 'saved' } as const;

function NewApplicationForm({ onClose, onCreated }: NewApplicationSheetProps): ReactElement {
  const { t } = useTranslation('tracker');
  const writer = useApplicationWriter();
  // With one id per form, a double tap writes the same record twice instead of two records.
  const [id] = useState(generateId);
  const form = useSchemaForm(newApplicationFormSchema, DEFAULT_VALUES, 'application:new');
  const stageField = useController({ control: form.control, name: 'stage' }).field;
  const saveApplication = form.handleSubmit((fields) => {
    if (!writer.createRecord(fields, { id })) return;
    playHaptic('accept');
    form.clearDraft();
    onClose();
    onCreated(fields.stage);
  });
  return (
    <FormProvider {...form}>
      <JobFields />
      <Field label={t('fields.stage')}>
        <ChipGroup
          label={t('fields.stage')}
          options={getStageChoices()}
          value={stageField.value}
          onChange={stageField.onChange}
        />
      </Field>
      <Button label={t('add.submit')} onPress={saveApplication} />
    </FormProvider>
  );
}

export function NewApplicationSheet(props: NewApplicationSheetProps): ReactElement {
  const { t } = useTranslation('tracker');
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('add.manual')}>
      <NewApplicationForm {...props} />
    </Sheet>
  );
}
