import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { jobFormSchema } from '../formSchemas';
import { JobFields } from '../JobFields';
import { useEditForm, type EditorProps } from './useEditForm';

export function JobEditor(props: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { company, role, sourceUrl } = props.application;
  const { form, saveChanges } = useEditForm(props, jobFormSchema, { company, role, sourceUrl: sourceUrl ?? '' });
  return (
    <FormProvider {...form}>
      <JobFields />
      <Button label={t('actions.save')} onPress={saveChanges} />
    </FormProvider>
  );
}
