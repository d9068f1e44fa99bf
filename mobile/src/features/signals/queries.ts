import type { List } from '@kerteriz/shared/api';
import type { CompanySuggestion, Signal } from '@kerteriz/shared/signals';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useHasFeature } from '../../services/api/accountQueries';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useDraft } from '../../services/storage/useDraft';

const SEARCH_CACHE_TIME_MS = 5000;
const LAST_SEEN_DRAFT = 'signals.lastSeenAt';
const NO_SIGNALS: Signal[] = [];

export function useSignals(): UseQueryResult<List<Signal>> {
  return useApiQuery('/signals', { enabled: useHasFeature('signals') });
}

/** Returns recent employment risks at followed and tracked companies, newest first. */
export function useSignalAlerts(): Signal[] {
  const hasSignals = useHasFeature('signals');
  const { data } = useApiQuery<List<Signal>>('/signal-alerts', { enabled: hasSignals });
  return hasSignals && data ? data.items : NO_SIGNALS;
}

export function useCompanySearch(searchQuery: string): CompanySuggestion[] {
  const { data } = useApiQuery<List<CompanySuggestion>>(`/companies?query=${encodeURIComponent(searchQuery)}`, {
    enabled: searchQuery !== '',
    gcTime: SEARCH_CACHE_TIME_MS,
    placeholderData: keepPreviousData,
  });
  return data?.items ?? [];
}

/** Counts the signals, routine ones aside, that were stored since the feed was last open on this phone. */
export function useUnseenSignalCount(): number {
  const [lastSeenAt] = useDraft(LAST_SEEN_DRAFT, '');
  return useSignals().data?.items.filter((signal) => !signal.isRoutine && signal.createdAt > lastSeenAt).length ?? 0;
}

export function useMarkSignalsSeen(signals: Signal[]): void {
  const [lastSeenAt, setLastSeenAt] = useDraft(LAST_SEEN_DRAFT, '');
  const newestCreatedAt = signals.reduce(
    (newest, { createdAt }) => (createdAt > newest ? createdAt : newest),
    lastSeenAt,
  );
  useEffect(() => setLastSeenAt(newestCreatedAt), [setLastSeenAt, newestCreatedAt]);
}
