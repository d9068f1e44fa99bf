import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * Returns `shouldPreload` as of the first render or the last idle period, so that a change does not delay a tab switch.
 * A new window height resets it, because a preloaded sheet stays at the bottom edge of the window that it mounted in.
 */
export function useIsPreloaded(shouldPreload: boolean): boolean {
  const windowHeight = useWindowDimensions().height;
  const targetHeight = shouldPreload ? windowHeight : null;
  const [preloadedHeight, setPreloadedHeight] = useState(targetHeight);
  useEffect(() => {
    if (targetHeight === preloadedHeight) return;
    const callbackId = requestIdleCallback(() => setPreloadedHeight(targetHeight));
    return () => cancelIdleCallback(callbackId);
  }, [targetHeight, preloadedHeight]);
  return preloadedHeight === windowHeight;
}
