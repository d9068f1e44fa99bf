import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION } from '../../theme';

/** Returns an integer that counts towards `target` whenever it changes. The first render shows `target`. */
export function useAnimatedNumber(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [displayedValue, setDisplayedValue] = useState(target);
  const latestValue = useRef(target);

  useEffect(() => {
    const startValue = latestValue.current;
    if (isMotionReduced || startValue === target) return;
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = Math.min(1, (Date.now() - startTime) / MOTION.figure.duration);
      latestValue.current = target - (target - startValue) * (1 - progress) ** 3;
      setDisplayedValue(latestValue.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isMotionReduced]);

  return Math.round(isMotionReduced ? target : displayedValue);
}
