import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * Returns `shouldPreload` as of the last idle period, so that neither the mount nor the unmount delays a tab switch.
 * A new window height resets it, because a preloaded sheet stays at the bottom edge of the window that it mounted in.
 */
export function useIsPreloaded(shouldPreload: boolean): boolean {
  const windowHeight = useWindowDimensions().height;
  const [preloadedHeight, setPreloadedHeight] = useState<number | null>(null);
  const targetHeight = shouldPreload ? windowHeight : null;
  useEffect(() => {
    if (targetHeight === preloadedHeight) return;
    const callbackId = requestIdleCallback(() => setPreloadedHeight(targetHeight));
    return () => cancelIdleCallback(callbackId);
  }, [targetHeight, preloadedHeight]);
  return preloadedHeight === windowHeight;
}
