import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * Returns true from the first idle period while `shouldPreload` is true. A new window height resets it, because a
 * preloaded sheet stays at the bottom edge of the window that it mounted in.
 */
export function useIsPreloaded(shouldPreload: boolean): boolean {
  const windowHeight = useWindowDimensions().height;
  const [wasIdle, setWasIdle] = useState(false);
  useEffect(() => {
    if (!shouldPreload) return;
    const callbackId = requestIdleCallback(() => setWasIdle(true));
    return () => {
      cancelIdleCallback(callbackId);
      setWasIdle(false);
    };
  }, [shouldPreload, windowHeight]);
  return shouldPreload && wasIdle;
}
