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

/** Returns the entity's mutations that have not reached the server, oldest first. */
export function usePendingMutations({ name }: Entity): QueuedMutation[] {
  return useStore(
    useAccount().queue,
    useShallow((state) => state.mutations.filter((mutation) => mutation.entity === name && !mutation.rejection)),
  );
}

/** Returns the entity's cached list with the pending mutations applied. */
export function useRecords<Item extends { id: string }>(entity: Entity<Item>): RecordsState<Item> {
  const { data: list, error, fetchStatus, refetch } = useApiQuery<List<Item>>(entity.path);
  const mutations = usePendingMutations(entity);
  const data = useMemo(
    () => (list || mutations.length > 0 ? applyQueuedMutations(list?.items ?? [], mutations) : undefined),
    [list, mutations],
  );
  const pendingIds = useMemo(() => new Set(mutations.map((mutation) => mutation.recordId)), [mutations]);
  return { data, error, fetchStatus, refetch, pendingIds };
}

/** Returns `GET path/:id` with the pending mutations applied. For entities whose list omits large fields. */
export function useRecordDetail<Detail extends { id: string }>(entity: Entity, id: string): QueryState<Detail> {
  const entityMutations = usePendingMutations(entity);
  const mutations = useMemo(
    () => entityMutations.filter(({ recordId, operation }) => recordId === id && operation === 'upsert'),
    [entityMutations, id],
  );
  const isOnServer = !mutations.some((mutation) => mutation.baseRecord);
  const {
    data: detail,
    error,
    fetchStatus,
    refetch,
  } = useApiQuery<Detail>(`${entity.path}/${encodeURIComponent(id)}`, { enabled: isOnServer });
  const data = useMemo(() => applyQueuedMutations(detail ? [detail] : [], mutations)[0], [detail, mutations]);
  return { data, error, fetchStatus, refetch };
}
