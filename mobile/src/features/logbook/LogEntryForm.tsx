import { formatNumber } from '@kerteriz/shared/locale';
import { LOG_ENTRY_TYPES, logEntryEntity, type LogEntry, type LogEntryType } from '@kerteriz/shared/logbook';
import { endOfToday } from 'date-fns/endOfToday';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormTextField, useSchemaForm } from '../../components/forms';
import { Button, playHaptic, SegmentedControl } from '../../components/ui';
import { useLanguage } from '../../locales';
import { generateId } from '../../services/generateId';
import { pickChangedFields, useRecordWriter } from '../../services/sync/useRecordWriter';
import { AmountField } from '../pay/AmountField';
import { logEntryFormSchema } from './formSchema';

interface LogEntryFormProps {
  /** Undefined adds an entry of `initialType`. */
  entry: LogEntry | undefined;
  initialType: LogEntryType;
  onSaved: (type: LogEntryType) => void;
  onDeleted: () => void;
}

export function LogEntryForm({ entry, initialType, onSaved, onDeleted }: LogEntryFormProps): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const language = useLanguage();
  const writer = useRecordWriter(logEntryEntity);
  // With one id per form, a double tap on Save writes the same record twice instead of two records.
  const [newId] = useState(generateId);
  const defaultValues = {
    type: entry?.type ?? initialType,
    title: entry?.title ?? '',
    amount: entry?.amount ? formatNumber(entry.amount, language) : '',
    date: entry?.date ?? lightFormat(new Date(), 'yyyy-MM-dd'),
  };
  const { control, handleSubmit, clearDraft } = useSchemaForm(
    logEntryFormSchema,
    defaultValues,
    `logEntry:${entry?.id ?? 'new'}`,
  );
  const typeField = useController({ control, name: 'type' }).field;
  const dateField = useController({ control, name: 'date' });

  const saveEntry = handleSubmit((values) => {
    const fields = { ...values, title: values.title || t('types.salary') };
    const isQueued = entry
      ? writer.updateRecord(entry.id, pickChangedFields(entry, fields))
      : writer.createRecord(fields, { id: newId });
    if (!isQueued) return;
    playHaptic('accept');
    clearDraft();
    onSaved(fields.type);
  });

  function deleteEntry(): void {
    if (!entry || !writer.deleteRecord(entry, t('deleted'))) return;
    clearDraft();
    onDeleted();
  }

  return (
    <>
      <SegmentedControl
        label={t('form.type')}
        options={LOG_ENTRY_TYPES.map((type) => ({ value: type, label: t(`types.${type}`) }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      {typeField.value === 'salary' && (
        <AmountField control={control} name="amount" label={t('form.amount')} hint={t('form.amountHint')} />
      )}
      <FormTextField control={control} name="title" label={t(`form.titles.${typeField.value}`)} />
      <DateField
        label={t('form.date')}
        maximumDate={endOfToday()}
        value={dateField.field.value}
        error={dateField.fieldState.invalid ? t('common:validation.invalid') : undefined}
        onChange={dateField.field.onChange}
      />
      <Button label={t('common:actions.save')} onPress={saveEntry} />
      {entry && <Button label={t('delete')} variant="danger" size="small" onPress={deleteEntry} />}
    </>
  );
}
