import { jobEntity, jobFieldsSchema, type Job, type JobFields as JobFieldValues } from '@kerteriz/shared/jobs';
import { useRef, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../components/forms';
import { Button } from '../../components/ui';
import { useSaveChanges } from '../../services/sync/useSaveChanges';
import { JobFields } from '../tracker/JobFields';

export function EditJobForm({ job, onSaved }: { job: Job; onSaved: (fields: JobFieldValues) => void }): ReactElement {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges(jobEntity, job);
  const { id, company, role, sourceUrl } = job;
  const form = useSchemaForm(jobFieldsSchema, { company, role, sourceUrl }, `jobs.edit.${id}`);
  // The button stays pressable while its sheet closes.
  const isSaved = useRef(false);
  const saveFields = form.handleSubmit((fields) => {
    if (isSaved.current || !saveChanges(fields)) return;
    isSaved.current = true;
    form.clearDraft();
    onSaved(fields);
  });

  return (
    <FormProvider {...form}>
      <JobFields />
      <Button label={t('actions.save')} onPress={saveFields} />
    </FormProvider>
  );
}
