import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenLayout, Skeleton } from '../../components/ui';

interface DeferredTabProps {
  /** Shown above a skeleton while the selected tab has not mounted. */
  title: string | undefined;
  /** Mounts the tab even if it is not selected. */
  shouldPreload: boolean;
  /** Read on mount. False renders `children` at once. */
  shouldDefer: () => boolean;
  children: ReactNode;
}

/** Mounts a tab once it is selected or preloaded, in a later render than the change of the navigation state. */
export function DeferredTab({ title, shouldPreload, shouldDefer, children }: DeferredTabProps): ReactNode {
  const isFocused = useIsFocused();
  const [isDeferred, setIsDeferred] = useState(shouldDefer);

  // A touch can interrupt a transition.
  useEffect(() => {
    if (isDeferred && shouldPreload) startTransition(() => setIsDeferred(false));
  }, [isDeferred, shouldPreload]);

  // A selected tab mounts right after its skeleton. As a transition, its render would restart on every other update.
  useEffect(() => {
    if (!isDeferred || !isFocused) return;
    const timerId = setTimeout(() => setIsDeferred(false));
    return () => clearTimeout(timerId);
  }, [isDeferred, isFocused]);

  if (!isDeferred) return children;
  if (!isFocused) return null;
  return (
    <ScreenLayout isTab isScrollable={false} title={title}>
      <View className="px-5 pt-3">
        <Skeleton />
      </View>
    </ScreenLayout>
  );
}
