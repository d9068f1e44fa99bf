import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface SectionProps {
  title: string;
  /** Secondary text opposite the title; a button when `onDetailPress` is given. */
  detail?: string;
  onDetailPress?: () => void;
  children?: ReactNode;
}

export function Section({ title, detail, onDetailPress, children }: SectionProps): ReactElement {
  const isLargeText = useIsLargeText();
  const detailText = detail ? (
    <Text variant="small" color="secondary">
      {detail}
    </Text>
  ) : null;
  return (
    <View className="gap-2">
      <View className="z-10 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" weight="semibold" className="shrink">
          {title}
        </Text>
        {onDetailPress ? (
          <ScalePressable
            onPress={() => onDetailPress()}
            containerClassName={isLargeText ? '' : '-my-3'}
            className="min-h-11 min-w-11 items-end justify-center"
          >
            {detailText}
          </ScalePressable>
        ) : (
          detailText
        )}
      </View>
      {children}
    </View>
  );
}
