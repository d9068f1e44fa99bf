import type { ReactElement } from 'react';
import type { LayoutRectangle, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION } from '../../theme';

const TRANSITION = MOTION.transition;

/** The capsule that slides behind the selected tab or segment. */
export function SlidingIndicator({ frame, style }: { frame: LayoutRectangle; style: ViewStyle }): ReactElement {
  const { x, y, width, height } = frame;
  const frameStyle = useAnimatedStyle(() => ({
    left: withTiming(x, TRANSITION),
    top: withTiming(y, TRANSITION),
    width: withTiming(width, TRANSITION),
  }));
  return <Animated.View style={[{ position: 'absolute', height, borderRadius: 999 }, style, frameStyle]} />;
}
