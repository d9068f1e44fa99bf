import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, type ColorToken } from '../../theme';
import { Text } from './Text';
import { useAnimatedFraction } from './useAnimatedFraction';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorToken;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color = 'foreground' }: ProgressBarProps): ReactElement {
  const filledFraction = useAnimatedFraction(Math.min(1, Math.max(0, fraction || 0)));
  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * filledFraction.get()}%` }));
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-border">
      <Animated.View style={[{ height: '100%', borderRadius: 3, backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

interface MeterProps extends ProgressBarProps {
  label: string;
  /** Such as `12 / 30`. */
  valueText: string;
  textVariant?: 'small' | 'caption';
  className?: string;
}

export function Meter({ label, valueText, textVariant = 'small', className = '', ...bar }: MeterProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`${label}: ${valueText}`} className={`gap-1.5 ${className}`}>
      <View className="flex-row flex-wrap items-end justify-between gap-x-2">
        <Text variant={textVariant} color="secondary" className="shrink">
          {label}
        </Text>
        <Text variant={textVariant} weight="semibold">
          {valueText}
        </Text>
      </View>
      <ProgressBar {...bar} />
    </View>
  );
}
