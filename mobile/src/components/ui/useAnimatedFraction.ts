import { createContext, use, useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { MOTION } from '../../theme';

/** False where a component can mount hidden, so that it runs no animation on mount. */
export const ShouldAnimateOnMountContext = createContext(true);

/** Returns a value that moves from 0 to `target` on mount, and then to each new `target`. */
export function useAnimatedFraction(target: number): SharedValue<number> {
  const fraction = useSharedValue(use(ShouldAnimateOnMountContext) ? 0 : target);
  useEffect(() => fraction.set(withTiming(target, MOTION.figure)), [fraction, target]);
  return fraction;
}
