import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card } from './Card';

/** Pulsing placeholders: `card` for results and `row` for lists. */
export function Skeleton({ variant = 'card', count = 2 }: { variant?: 'card' | 'row'; count?: number }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.55);
  useEffect(() => opacity.set(withRepeat(withTiming(1, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('states.loading')} style={[{ gap: 12 }, pulseStyle]}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-full bg-border" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-2/5 rounded-full bg-border" />
              <View className="h-3.5 w-4/5 rounded-full bg-border" />
            </View>
          </View>
          {variant === 'card' && <View className="h-[72px] rounded-tile bg-border" />}
        </Card>
      ))}
    </Animated.View>
  );
}
