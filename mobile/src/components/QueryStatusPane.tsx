import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import type { QueryState } from '../services/sync/useRecords';
import { PAGE_INSET } from '../theme';
import { QueryView } from './QueryView';
import { useTabBarClearance } from './ui';
import { usePullToRefresh } from './usePullToRefresh';

/** Replaces a RecordList that has no rows: the loading, offline or error state of `query`, or else `children`. */
export function QueryStatusPane({
  query,
  children,
}: {
  query: QueryState<unknown>;
  children: ReactNode;
}): ReactElement {
  const paddingBottom = useTabBarClearance();
  const refreshProps = usePullToRefresh();
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={{ flexGrow: 1, padding: PAGE_INSET, paddingBottom }}
    >
      <QueryView query={query}>{() => children}</QueryView>
    </ScrollView>
  );
}
