import type { ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { ReadOnlyBanner } from '../features/account/ReadOnlyBanner';
import { SyncStatus } from '../features/sync/SyncStatus';
import { useIsReadOnly } from '../services/api/accountQueries';
import { navigateBack } from './navigateBack';
import { ScreenLayout, type ScreenLayoutProps } from './ui';
import { useHardwareBack } from './useHardwareBack';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenProps extends ScreenLayoutProps {
  /** Runs on Android back. Defaults to `onBack`. */
  onHardwareBack?: () => void;
}

/** A separate component, so that a change of focus does not render the screen again. */
function HardwareBackListener({ onBack }: { onBack: () => void }): null {
  useHardwareBack(onBack);
  return null;
}

/** A signed-in screen: ScreenLayout with a back button, pull to refresh, and the read-only and sync banners. */
export function Screen(props: ScreenProps): ReactElement {
  const { children, isScrollable = true, onBack = navigateBack, onHardwareBack = onBack, ...layoutProps } = props;
  const refreshProps = usePullToRefresh();
  const isReadOnly = useIsReadOnly();
  const bannerClassName = isScrollable ? '' : 'px-5 pt-3';
  return (
    <ScreenLayout
      onBack={onBack}
      isScrollable={isScrollable}
      refreshControl={<RefreshControl {...refreshProps} />}
      {...layoutProps}
    >
      {!props.isTab && <HardwareBackListener onBack={onHardwareBack} />}
      {isReadOnly && (
        <View className={bannerClassName}>
          <ReadOnlyBanner isCompact={!isScrollable} />
        </View>
      )}
      <SyncStatus className={bannerClassName} />
      {children}
    </ScreenLayout>
  );
}
