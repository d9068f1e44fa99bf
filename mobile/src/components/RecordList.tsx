import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { PAGE_INSET } from '../theme';
import { useTabBarClearance } from './ui';
import { usePullToRefresh } from './usePullToRefresh';

const TOP_PADDING = 12;
/** By default the list keeps its first row in place, which would leave a new first row above the viewport. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualized list with page insets and pull to refresh, for a Screen with `isScrollable={false}`. */
export function RecordList<Item extends { id: string }>(props: FlashListProps<Item>): ReactElement {
  const paddingBottom = useTabBarClearance();
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{ paddingHorizontal: PAGE_INSET, paddingTop: TOP_PADDING, paddingBottom }}
      {...usePullToRefresh()}
      {...props}
    />
  );
}
