import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshQueries } from '../services/api/queryClient';
import { useAccount } from '../services/session/useAccount';

/** Returns the props of a RefreshControl or a list that flushes the queue and refetches what is visible. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => Promise<void> } {
  const { flushQueue, queryClient } = useAccount();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await flushQueue();
    if (onlineManager.isOnline()) await refreshQueries(queryClient);
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
