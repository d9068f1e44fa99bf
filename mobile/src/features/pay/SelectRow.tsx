import { useState, type ReactElement } from 'react';
import { ListRow, OptionList, Sheet, type ChoiceGroupProps } from '../../components/ui';

/** A list row that shows the selected option and opens the others in a sheet. */
export function SelectRow<Value extends string>({ onChange, ...group }: ChoiceGroupProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = group.options.find(({ value }) => value === group.value);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow title={group.label} value={selectedOption?.label} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={group.label}>
        <OptionList
          {...group}
          onChange={(value) => {
            closeSheet();
            onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}
