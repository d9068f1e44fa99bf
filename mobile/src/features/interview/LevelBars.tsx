import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { colors } from '../../theme';

const BAR_HEIGHTS = [10, 20, 28, 16, 30, 22, 12, 18];
const MIN_SCALE = 0.35;

function LevelBar({ height, level }: { height: number; level: SharedValue<number> }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: isMotionReduced ? 1 : MIN_SCALE + (1 - MIN_SCALE) * level.get() }],
  }));
  return (
    <Animated.View style={[{ width: 3, height, borderRadius: 2, backgroundColor: colors.foreground }, scaleStyle]} />
  );
}

export function LevelBars({ level }: { level: SharedValue<number> }): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-0.5">
      {BAR_HEIGHTS.map((height) => (
        <LevelBar key={height} height={height} level={level} />
      ))}
    </View>
  );
}
