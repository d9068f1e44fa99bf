import type { List } from '@kerteriz/shared/api';
import { QueryClient } from '@tanstack/react-query';
import { getErrorCode, type ApiClient, type RequestErrorCode } from './apiClient';

const STALE_TIME_MS = 30_000;
const TRANSIENT_ERROR_CODES: RequestErrorCode[] = ['network_error', 'service_unavailable', 'internal_error'];

/** A query's key is `[path]`, and its data is the body of `GET path`. */
export function createQueryClient(api: ApiClient): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        async queryFn({ queryKey: [path], meta }) {
          try {
            return (await api.get<unknown>(String(path))).data;
          } catch (error) {
            if (meta?.isOptional && getErrorCode(error) === 'not_found') return null;
            throw error;
          }
        },
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && TRANSIENT_ERROR_CODES.includes(getErrorCode(error)),
      },
      // Offline edits go through the mutation queue, so an online action fails at once instead of pausing.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Marks every query stale and refetches the visible ones. A response that was already on its way is discarded. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ predicate: (query) => query.isActive() && !query.isStatic() });
  await queryClient.invalidateQueries();
}

/** Makes `item` the first of the cached list at `path`, so that it shows before the refetch arrives. */
export function prependCachedItem(queryClient: QueryClient, path: string, item: { id: string }): void {
  queryClient.setQueryData<List<{ id: string }>>([path], (list) => ({
    items: [item, ...(list?.items ?? []).filter(({ id }) => id !== item.id)],
  }));
}
