import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

type ApiQueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** Reads `GET path` through the account's persisted cache. Every successful write refreshes it. */
export function useApiQuery<Data>(path: string, options?: ApiQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery<Data>({ queryKey: [path], ...options });
}

/** Like `useApiQuery`, with null as the data of a resource that does not exist. */
export function useOptionalApiQuery<Data>(
  path: string,
  options?: ApiQueryOptions<Data | null>,
): UseQueryResult<Data | null> {
  return useApiQuery<Data | null>(path, { ...options, meta: { isOptional: true } });
}
