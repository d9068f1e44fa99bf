import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { MOTION } from '../../theme';

const SLIDE_DISTANCE = 12;

/** Slides a row in when its record gets a queued edit. A recycled list row does not mount, so `entering` cannot. */
export function PendingTransition({ isPending, children }: { isPending: boolean; children: ReactNode }): ReactElement {
  const progress = useSharedValue(1);
  useLayoutEffect(() => {
    if (isPending) progress.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, MOTION.sheet)));
  }, [isPending, progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
