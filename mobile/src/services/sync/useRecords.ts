import type { List } from '@kerteriz/shared/api';
import type { Entity } from '@kerteriz/shared/sync';
import type { FetchStatus } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApiQuery } from '../api/useApiQuery';
import { useAccount } from '../session/useAccount';
import { applyQueuedMutations, type QueuedMutation } from './queuedMutation';

/** The part of a query result that `QueryView` draws. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

export interface RecordsState<Item> extends QueryState<Item[]> {
  /** The records that have a queued edit. */
  pendingIds: Set<string>;
}

/**
 * Returns the state of `query` with other `data`. Unlike a spread, it reads `fetchStatus` on demand: a component that
 * has read it renders again at the start and at the end of every refetch.
 */
export function replaceQueryData<Data>(query: QueryState<unknown>, data: Data | undefined): QueryState<Data> {
  return {
    data,
    error: query.error,
    refetch: query.refetch,
    get fetchStatus() {
      return query.fetchStatus;
    },
  };
}

/** Returns the entity's mutations that have not reached the server, oldest first. */
export function usePendingMutations({ name }: Entity): QueuedMutation[] {
  return useStore(
    useAccount().queue,
    useShallow((state) => state.mutations.filter((mutation) => mutation.entity === name && !mutation.rejection)),
  );
}

/** Returns the entity's cached list with the pending mutations applied. */
export function useRecords<Item extends { id: string }>(entity: Entity<Item>): RecordsState<Item> {
  const query = useApiQuery<List<Item>>(entity.path);
  const list = query.data;
  const mutations = usePendingMutations(entity);
  const data = useMemo(
    () => (list || mutations.length > 0 ? applyQueuedMutations(list?.items ?? [], mutations) : undefined),
    [list, mutations],
  );
  const pendingIds = useMemo(() => new Set(mutations.map((mutation) => mutation.recordId)), [mutations]);
  return Object.assign(replaceQueryData(query, data), { pendingIds });
}

/** Returns `GET path/:id` with the pending mutations applied. For entities whose list omits large fields. */
export function useRecordDetail<Detail extends { id: string }>(entity: Entity, id: string): QueryState<Detail> {
  const entityMutations = usePendingMutations(entity);
  const mutations = useMemo(
    () => entityMutations.filter(({ recordId, operation }) => recordId === id && operation === 'upsert'),
    [entityMutations, id],
  );
  const isOnServer = !mutations.some((mutation) => mutation.baseRecord);
  const query = useApiQuery<Detail>(`${entity.path}/${encodeURIComponent(id)}`, { enabled: isOnServer });
  const detail = query.data;
  const data = useMemo(() => applyQueuedMutations(detail ? [detail] : [], mutations)[0], [detail, mutations]);
  return replaceQueryData(query, data);
}
