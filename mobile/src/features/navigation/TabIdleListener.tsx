import { useQueryClient, type Query } from '@tanstack/react-query';
import { useSegments } from 'expo-router';
import { useEffect } from 'react';

function hasLoadFailed(query: Query): boolean {
  return query.isActive() && query.state.status === 'error' && query.state.data === undefined;
}

/** Calls each new `onIdle` once a tab is on the screen, has loaded, and the JavaScript thread has no other work. */
export function TabIdleListener({ onIdle }: { onIdle: () => void }): null {
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isOnTab) return;
    const queryCache = queryClient.getQueryCache();
    function notifyIfLoaded(): void {
      // A tab refetches a failed query when it mounts, which would replace the visible error state with a skeleton.
      if (queryClient.isFetching() === 0 && !queryCache.getAll().some(hasLoadFailed)) onIdle();
    }
    let callbackId = requestIdleCallback(notifyIfLoaded);
    // `useIsFetching` would render on every response, and each such render restarts a tab's deferred render.
    const unsubscribe = queryCache.subscribe(({ type }) => {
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
