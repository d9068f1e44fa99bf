import Check from 'lucide-react-native/icons/check';
import { useRef, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SchemaForm } from '../../components/forms';
import { Button } from '../../components/ui';

interface FormActionsProps<Fields extends FieldValues> {
  form: SchemaForm<Fields, Fields>;
  onSave: (fields: Fields) => void;
  onDelete?: () => void;
  onClose: () => void;
}

/** The buttons of a sheet's form. Each clears the form's draft and closes the sheet. */
export function FormActions<Fields extends FieldValues>({
  form,
  onSave,
  onDelete,
  onClose,
}: FormActionsProps<Fields>): ReactElement {
  const { t } = useTranslation();
  // The buttons stay pressable while the sheet closes, and a second press would insert duplicate lines.
  const isClosing = useRef(false);
  const runAndClose = (action: () => void): void => {
    if (isClosing.current) return;
    isClosing.current = true;
    action();
    form.clearDraft();
    onClose();
  };
  const submitForm = (): Promise<void> => form.handleSubmit((fields) => runAndClose(() => onSave(fields)))();
  return (
    <View className="flex-row flex-wrap gap-2">
      {onDelete && (
        <Button
          label={t('actions.delete')}
          variant="danger"
          className="min-w-24"
          onPress={() => runAndClose(onDelete)}
        />
      )}
      <Button label={t('actions.done')} icon={Check} className="grow" onPress={submitForm} />
    </View>
  );
}
