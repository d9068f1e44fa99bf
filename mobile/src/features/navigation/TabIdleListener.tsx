import { useIsFetching } from '@tanstack/react-query';
import { useSegments } from 'expo-router';
import { useEffect } from 'react';

/** Calls each new `onIdle` once a tab is on the screen, has loaded, and the JavaScript thread has no other work. */
export function TabIdleListener({ onIdle }: { onIdle: () => void }): null {
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  const isFetching = useIsFetching() > 0;
  useEffect(() => {
    if (!isOnTab || isFetching) return;
    const callbackId = requestIdleCallback(onIdle);
    return () => cancelIdleCallback(callbackId);
  }, [isOnTab, isFetching, onIdle]);
  return null;
}
