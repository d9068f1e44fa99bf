import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { playHaptic, ScalePressable, type Choice, type ChoiceGroupProps } from '../../components/ui';

const WIDTH_CLASSES = { 1: 'w-full', 2: 'w-1/2', 6: 'w-[16.66%]' };

interface ChoiceGridProps<Value extends string | number> extends ChoiceGroupProps<Value> {
  columnCount: keyof typeof WIDTH_CLASSES;
  tileClassName: string;
  renderOption: (option: Choice<Value>) => ReactNode;
}

export function ChoiceGrid<Value extends string | number>(props: ChoiceGridProps<Value>): ReactElement {
  const { label, options, value, onChange, columnCount, tileClassName, renderOption } = props;
  return (
    <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
      {options.map((option) => (
        <ScalePressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          isStretched
          containerClassName={`p-1 ${WIDTH_CLASSES[columnCount]}`}
          className={`rounded-input border-2 ${option.value === value ? 'border-foreground bg-primary-tint' : 'border-surface bg-surface'} ${tileClassName}`}
          onPress={() => {
            playHaptic('select');
            onChange(option.value);
          }}
        >
          {renderOption(option)}
        </ScalePressable>
      ))}
    </View>
  );
}
