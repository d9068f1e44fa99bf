import type { ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { ReadOnlyBanner } from '../features/account/ReadOnlyBanner';
import { SyncStatus } from '../features/sync/SyncStatus';
import { useIsReadOnly } from '../services/api/accountQueries';
import { navigateBack } from './navigateBack';
import { ScreenLayout, type ScreenLayoutProps } from './ui';
import { usePullToRefresh } from './usePullToRefresh';

/** A signed-in screen: ScreenLayout with a back button, pull to refresh, and the read-only and sync banners. */
export function Screen({ children, isScrollable = true, ...props }: ScreenLayoutProps): ReactElement {
  const refreshProps = usePullToRefresh();
  const isReadOnly = useIsReadOnly();
  const bannerClassName = isScrollable ? '' : 'px-5 pt-3';
  return (
    <ScreenLayout
      onBack={navigateBack}
      isScrollable={isScrollable}
      refreshControl={<RefreshControl {...refreshProps} />}
      {...props}
    >
      {isReadOnly && (
        <View className={bannerClassName}>
          <ReadOnlyBanner />
        </View>
      )}
      <SyncStatus className={bannerClassName} />
      {children}
    </ScreenLayout>
  );
}
