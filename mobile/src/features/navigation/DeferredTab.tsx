import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenLayout, Skeleton } from '../../components/ui';

interface DeferredTabProps {
  /** Shown above a skeleton while the selected tab has not mounted. */
  title: string | undefined;
  /** Read on mount. False renders `children` at once. */
  shouldDefer: () => boolean;
  children: ReactNode;
}

/** Mounts a tab in a later render, which a touch can interrupt. */
export function DeferredTab({ title, shouldDefer, children }: DeferredTabProps): ReactNode {
  const isFocused = useIsFocused();
  const [isDeferred, setIsDeferred] = useState(shouldDefer);
  useEffect(() => {
    if (isDeferred) startTransition(() => setIsDeferred(false));
  }, [isDeferred]);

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
