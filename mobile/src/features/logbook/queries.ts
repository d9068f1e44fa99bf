import { getIstanbulDate } from '@kerteriz/shared/locale';
import { isSalaryEntry, logEntryEntity, type LogEntry, type SalaryEntry } from '@kerteriz/shared/logbook';
import type { PriceIndex } from '@kerteriz/shared/pay';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import { useApiQuery } from '../../services/api/useApiQuery';
import { replaceQueryData, useRecords, type RecordsState } from '../../services/sync/useRecords';

export const PRICE_INDEX_PATH = '/price-index';

/** Returns the entries with the latest `date` first. */
export function useLogEntries(): RecordsState<LogEntry> {
  const query = useRecords(logEntryEntity);
  const data = useMemo(() => query.data && orderBy(query.data, ['date', 'createdAt'], ['desc', 'desc']), [query.data]);
  return Object.assign(replaceQueryData(query, data), { pendingIds: query.pendingIds });
}

export function usePriceIndex(): PriceIndex | undefined {
  return useApiQuery<PriceIndex>(PRICE_INDEX_PATH).data;
}

/** Returns the latest salary that is not dated in the future. */
export function useLastSalary(): SalaryEntry | undefined {
  const today = getIstanbulDate(new Date());
  const salaries = useLogEntries().data?.filter(isSalaryEntry);
  return salaries?.find(({ date }) => date <= today);
}
