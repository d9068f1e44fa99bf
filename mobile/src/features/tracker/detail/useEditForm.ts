import { applicationEntity, type Application, type ApplicationFields } from '@kerteriz/shared/tracker';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm, type SchemaForm } from '../../../components/forms';
import { useSaveChanges } from '../../../services/sync/useSaveChanges';

export interface EditorProps {
  application: Application;
  onClose: () => void;
}

/** Returns a form over some of the application's fields. It keeps a draft, and saves only what the user changed. */
export function useEditForm<Input extends FieldValues, Output extends ApplicationFields>(
  { application, onClose }: EditorProps,
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
): { form: SchemaForm<Input, Output>; saveChanges: () => void } {
  const saveFields = useSaveChanges(applicationEntity, application);
  const form = useSchemaForm(
    schema,
    defaultValues,
    `application:${application.id}:${Object.keys(defaultValues).join()}`,
  );
  const saveChanges = form.handleSubmit((fields) => {
    if (!saveFields(fields)) return;
    form.clearDraft();
    onClose();
  });
  return { form, saveChanges };
}
