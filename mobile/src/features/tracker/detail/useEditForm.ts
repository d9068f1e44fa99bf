import type { Application, ApplicationFields } from '@kerteriz/shared/tracker';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm, type SchemaForm } from '../../../components/forms';
import { pickChangedFields } from '../../../services/sync/useRecordWriter';
import { useApplicationWriter } from '../queries';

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
  const writer = useApplicationWriter();
  // A field that another device changes while the form is open must not count as changed here.
  const [original] = useState(application);
  const form = useSchemaForm(
    schema,
    defaultValues,
    `application:${application.id}:${Object.keys(defaultValues).join()}`,
  );
  const saveChanges = form.handleSubmit((fields) => {
    if (!writer.updateRecord(application.id, pickChangedFields(original, fields))) return;
    form.clearDraft();
    onClose();
  });
  return { form, saveChanges };
}
