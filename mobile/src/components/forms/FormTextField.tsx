import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { FreeTextField, type FreeTextFieldProps } from './FreeTextField';
import { translateIssueCode } from './validationMessages';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<FreeTextFieldProps, 'value' | 'error'> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** Translations of the issue codes that this field's schema uses as messages. */
  errorMessages?: Record<string, string>;
}

export function FormTextField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactElement {
  const { control, name, errorMessages, ...fieldProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FreeTextField
      {...fieldProps}
      value={field.value ?? ''}
      error={translateIssueCode(fieldState.error?.message, errorMessages)}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
