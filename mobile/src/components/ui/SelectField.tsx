import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChoiceGroupProps } from './choice';
import { PickerField, type FieldProps } from './Field';
import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: ChoiceGroupProps<Value> & FieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectValue = (selectedValue: Value): void => {
    setIsOpen(false);
    onChange(selectedValue);
  };
  return (
    <>
      <PickerField
        {...field}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={t('actions.choose')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={field.label}>
        <OptionList label={field.label} options={options} value={value} onChange={selectValue} />
      </Sheet>
    </>
  );
}
