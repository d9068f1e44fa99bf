import type { QueryClient } from '@tanstack/react-query';
import type { AccountStorage } from './accountStorage';

/** Fills `queryClient` from storage, then stores each query whenever its data changes. Entries do not expire. */
export async function persistQueries(queryClient: QueryClient, storage: AccountStorage): Promise<void> {
  const storedDataByPath = await storage.readArea('query');
  // An `updatedAt` in the distant past makes restored data stale, so it is drawn at once and then refetched.
  for (const [path, data] of storedDataByPath) queryClient.setQueryData([path], data, { updatedAt: 1 });

  queryClient.getQueryCache().subscribe((event) => {
    const path = String(event.query.queryKey[0]);
    if (event.type === 'removed') void storage.removeEntries('query', [path]);
    if (event.type === 'updated' && event.action.type === 'success') {
      void storage.writeEntry('query', path, event.query.state.data);
    }
  });
}
