import type { List } from '@kerteriz/shared/api';
import { getIstanbulDate } from '@kerteriz/shared/locale';
import { isSalaryEntry, logEntryEntity, type SalaryEntry } from '@kerteriz/shared/logbook';
import type { BandQuery, SalaryLookup } from '@kerteriz/shared/pay';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';
import { useRecords } from '../../services/sync/useRecords';

const LOOKUPS_PATH = '/salary-lookups';

export function useSalaryLookups(): UseQueryResult<List<SalaryLookup>> {
  return useApiQuery<List<SalaryLookup>>(LOOKUPS_PATH);
}

export function useLookUpSalary(): OnlineAction<BandQuery, void> {
  const queryClient = useQueryClient();
  return useOnlineAction(async (api, query: BandQuery, config) => {
    const { data: lookup } = await api.post<SalaryLookup>(LOOKUPS_PATH, query, config);
    queryClient.setQueryData<List<SalaryLookup>>([LOOKUPS_PATH], (list) => ({
      items: [lookup, ...(list?.items ?? []).filter(({ id }) => id !== lookup.id)],
    }));
  });
}

/** Returns the logbook's latest salary that is not dated in the future. */
export function useLastSalary(): SalaryEntry | undefined {
  const today = getIstanbulDate(new Date());
  const salaries = useRecords(logEntryEntity).data?.filter(isSalaryEntry);
  return maxBy(
    salaries?.filter(({ date }) => date <= today),
    'date',
  );
}
