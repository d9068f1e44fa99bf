import { useQueryClient } from '@tanstack/react-query';
import { useSegments } from 'expo-router';
import { useEffect } from 'react';

/** Calls each new `onIdle` once a tab is on the screen, has loaded, and the JavaScript thread has no other work. */
export function TabIdleListener({ onIdle }: { onIdle: () => void }): null {
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isOnTab) return;
    function notifyIfLoaded(): void {
      if (queryClient.isFetching() === 0) onIdle();
    }
    let callbackId = requestIdleCallback(notifyIfLoaded);
    // `useIsFetching` would render on every response, and each such render restarts a tab's deferred render.
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type !== 'updated') return;
      cancelIdleCallback(callbackId);
      callbackId = requestIdleCallback(notifyIfLoaded);
    });
    return () => {
      unsubscribe();
      cancelIdleCallback(callbackId);
    };
  }, [isOnTab, queryClient, onIdle]);
  return null;
}
