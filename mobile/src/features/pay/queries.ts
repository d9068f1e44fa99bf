import type { List } from '@kerteriz/shared/api';
import type { BandQuery, SalaryLookup } from '@kerteriz/shared/pay';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { prependCachedItem } from '../../services/api/queryClient';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';

const LOOKUPS_PATH = '/salary-lookups';

export function useSalaryLookups(): UseQueryResult<List<SalaryLookup>> {
  return useApiQuery<List<SalaryLookup>>(LOOKUPS_PATH);
}

export function useLookUpSalary(): OnlineAction<BandQuery, void> {
  const queryClient = useQueryClient();
  return useOnlineAction(async (api, query: BandQuery, config) => {
    const { data: lookup } = await api.post<SalaryLookup>(LOOKUPS_PATH, query, config);
    prependCachedItem(queryClient, LOOKUPS_PATH, lookup);
  });
}
