import { use, useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { AccountContext } from '../../services/session/useAccount';
import { createSchemaResolver } from './createSchemaResolver';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  /** Call after the values have been saved. */
  clearDraft: () => void;
};

/**
 * Returns a form validated by `schema`, with translated messages. With `draftName`, the fields that the user
 * changed survive closing the form and an app kill.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
  draftName?: string,
): SchemaForm<Input, Output> {
  const draftStore = use(AccountContext)?.draftStore;
  const draft =
    draftName === undefined ? undefined : (draftStore?.getState().drafts[draftName] as Partial<Input> | undefined);
  const form = useForm<Input, unknown, Output>({
    resolver: createSchemaResolver(schema),
    defaultValues: { ...defaultValues, ...draft } as DefaultValues<Input>,
  });

  const { watch } = form;
  useEffect(() => {
    if (!draftStore || draftName === undefined) return;
    return watch((values, { name }) => {
      const fieldName = name?.split('.')[0];
      const { drafts, setDraft } = draftStore.getState();
      if (fieldName) void setDraft(draftName, { ...(drafts[draftName] as object), [fieldName]: values[fieldName] });
    }).unsubscribe;
  }, [watch, draftStore, draftName]);

  const clearDraft = (): void => {
    if (draftName !== undefined) void draftStore?.getState().setDraft(draftName, undefined);
  };
  return { ...form, clearDraft };
}
