import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors, SHADOWS } from '../../theme';
import type { ChoiceGroupProps } from './choice';
import { playHaptic } from './haptics';
import { ScalePressable } from './ScalePressable';
import { TabList, type TabRef } from './TabList';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const TRACK_PADDING = 4;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const selectedRef: TabRef = useRef(null);
  // Four segments wrap into two rows of two, instead of leaving one alone.
  const segmentClasses = useIsLargeText() && options.length > 3 ? 'grow basis-2/5' : 'grow';
  const selectValue = (selectedValue: Value): void => {
    playHaptic('select');
    onChange(selectedValue);
  };
  return (
    <TabList
      selectedRef={selectedRef}
      selectionKey={[value, ...options.map((option) => option.label)].join()}
      indicatorStyle={{ backgroundColor: colors.background, boxShadow: SHADOWS.control }}
      indicatorInset={TRACK_PADDING}
      aria-label={label}
      className="flex-row flex-wrap rounded-hero bg-surface px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View
            key={option.value}
            ref={isSelected ? selectedRef : undefined}
            collapsable={false}
            className={segmentClasses}
          >
            <ScalePressable
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectValue(option.value)}
              className="min-h-11 min-w-11 items-center justify-center px-1.5"
            >
              <Text variant="small" weight="medium" color={isSelected ? 'foreground' : 'secondary'}>
                {option.label}
              </Text>
            </ScalePressable>
          </View>
        );
      })}
    </TabList>
  );
}
