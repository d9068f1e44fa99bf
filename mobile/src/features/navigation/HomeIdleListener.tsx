import { useIsFetching } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

/** Calls each new `onIdle` once Home is on the screen, has loaded, and the JavaScript thread has no other work. */
export function HomeIdleListener({ onIdle }: { onIdle: () => void }): null {
  const isHome = usePathname() === '/';
  const isFetching = useIsFetching() > 0;
  useEffect(() => {
    if (!isHome || isFetching) return;
    const callbackId = requestIdleCallback(onIdle);
    return () => cancelIdleCallback(callbackId);
  }, [isHome, isFetching, onIdle]);
  return null;
}
