import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { ChoiceGroupProps } from './choice';
import { playHaptic } from './haptics';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps): ReactElement {
  const selectChip = (): void => {
    playHaptic('select');
    onPress();
  };
  return (
    <ScalePressable
      role={role}
      aria-checked={isSelected}
      onPress={selectChip}
      containerClassName="max-w-full py-1"
      className={`min-h-9 min-w-11 items-center justify-center rounded-full px-3.5 ${isSelected ? 'bg-foreground' : 'bg-surface'}`}
    >
      <Text variant="small" weight="medium" color={isSelected ? 'inverse' : 'foreground'}>
        {label}
      </Text>
    </ScalePressable>
  );
}

/** Chips that wrap, or with `isScrollable` one row that scrolls to the screen's edges. */
export function ChipGroup<Value extends string | number>(
  props: ChoiceGroupProps<Value> & { isScrollable?: boolean },
): ReactElement {
  const { label, options, value, onChange, isScrollable } = props;
  const chips = (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-x-2 ${isScrollable ? 'px-5' : 'flex-wrap'}`}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
