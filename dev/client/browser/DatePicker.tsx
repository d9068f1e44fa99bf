import { Button, Sheet } from '@kerteriz/mobile/src/components/ui';
import type { DatePickerProps } from '@kerteriz/mobile/src/services/device/DatePicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  ...sheet
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const parts = { date: lightFormat(value, INPUT_FORMATS.date), time: lightFormat(value, INPUT_FORMATS.time) };
  const formatLimit = (limit?: Date): string | undefined =>
    limit && mode === 'date' ? lightFormat(limit, INPUT_FORMATS.date) : undefined;

  function confirmInput(): void {
    if (!inputRef.current?.reportValidity()) return;
    const editedParts = { ...parts, [mode]: inputRef.current.value };
    onConfirm(new Date(`${editedParts.date}T${editedParts.time}`));
  }

  return (
    <Sheet {...sheet}>
      <input
        ref={inputRef}
        type={mode}
        required
        aria-label={sheet.title}
        defaultValue={parts[mode]}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        className="h-14 rounded-input border border-border-strong px-4 font-inter text-body"
      />
      <Button label={t('actions.done')} onPress={confirmInput} />
    </Sheet>
  );
}
