import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';
import { MOTION } from '../../theme';

const ENTERING = FadeIn.duration(MOTION.transition.duration);
const LAYOUT = LinearTransition.duration(MOTION.transition.duration);

/** Wraps a keyed item of a list that is not virtualized: it fades in, and slides when its neighbours change. */
export function AnimatedItem({ children }: { children: ReactNode }): ReactElement {
  return (
    <Animated.View entering={ENTERING} layout={LAYOUT}>
      {children}
    </Animated.View>
  );
}
