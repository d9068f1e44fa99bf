import { formatDate } from '@kerteriz/shared/locale';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../locales';
import { useServices } from '../../services/services';
import { PickerField, type FieldProps } from '../ui';

interface DateFieldProps<Value> extends FieldProps {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Edits the date or the time of a timestamp with the native picker, and keeps the other part. */
export function TimestampField(props: DateFieldProps<Date> & { mode: 'date' | 'time' }): ReactElement {
  const { mode, value, onChange, minimumDate, maximumDate, ...field } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const confirmDate = (date: Date): void => {
    setIsOpen(false);
    onChange(date);
  };
  return (
    <>
      <PickerField
        {...field}
        valueText={value ? formatDate(value, language, mode === 'date' ? 'dayMonthYear' : 'time') : undefined}
        placeholder={t('actions.choose')}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        {...{ isOpen, mode, minimumDate, maximumDate }}
        title={field.label}
        value={value ?? new Date()}
        onConfirm={confirmDate}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Edits a `YYYY-MM-DD` calendar date with the native picker. */
export function DateField({ value, onChange, ...props }: DateFieldProps<string>): ReactElement {
  return (
    <TimestampField
      {...props}
      mode="date"
      value={value ? parseISO(value) : null}
      onChange={(date) => onChange(lightFormat(date, 'yyyy-MM-dd'))}
    />
  );
}
