import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet } from '../../components/ui';
import { useLanguage } from '../../locales';

export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

function AndroidDatePicker({
  isOpen,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...{ mode, value, minimumDate, maximumDate },
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);
  return null;
}

function IosDateWheel({ mode, value, minimumDate, maximumDate, onConfirm }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <>
      <DateTimePicker
        {...{ mode, minimumDate, maximumDate }}
        value={selectedDate}
        display="spinner"
        themeVariant="light"
        locale={language === 'tr' ? 'tr-TR' : 'en-GB'}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button label={t('actions.done')} onPress={() => onConfirm(selectedDate)} />
    </>
  );
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <IosDateWheel {...props} />
    </Sheet>
  );
}

export const DeviceDatePicker: ComponentType<DatePickerProps> =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
