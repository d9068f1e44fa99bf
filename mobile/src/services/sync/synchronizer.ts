import type { List } from '@kerteriz/shared/api';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/apiClient';
import { refreshQueries } from '../api/queryClient';
import { selectBatch, sendBatch } from './batches';
import type { MutationQueue } from './mutationQueue';
import { applyQueuedMutations, type QueuedMutation } from './queuedMutation';

/** An edit is stored at once but sent after this delay, so that the request and its response do not delay its frame. */
export const SEND_DELAY_MS = 100;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface Synchronizer {
  /** Sends the pending mutations. It never rejects: after a failure they stay queued and are retried. */
  flushQueue(): Promise<void>;
  stop(): void;
}

interface SynchronizerOptions {
  api: ApiClient;
  queue: MutationQueue;
  queryClient: QueryClient;
  deviceId: string;
}

/** Writes applied mutations into the cached rows, so that they stay visible until the refetch arrives. */
function updateCachedRecords(queryClient: QueryClient, mutations: QueuedMutation[]): void {
  for (const path of new Set(mutations.map((mutation) => mutation.path))) {
    void queryClient.cancelQueries({ queryKey: [path] });
    const pathMutations = mutations.filter((mutation) => mutation.path === path);
    queryClient.setQueryData<List<{ id: string }>>(
      [path],
      (list) => list && { ...list, items: applyQueuedMutations(list.items, pathMutations) },
    );
  }
  for (const mutation of mutations) {
    const queryKey = [`${mutation.path}/${mutation.recordId}`];
    queryClient.setQueryData<{ id: string }>(
      queryKey,
      (detail) => detail && applyQueuedMutations([detail], [mutation])[0],
    );
  }
}

/** Flushes the queue now, after each edit, on reconnect and on an app state change, and backs off after a failure. */
export function startSynchronizer({ api, queue, queryClient, deviceId }: SynchronizerOptions): Synchronizer {
  let lastFlush = Promise.resolve();
  let sendTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function sendPendingMutations(): Promise<void> {
    while (!isStopped && onlineManager.isOnline()) {
      const batch = selectBatch(queue.getState().mutations);
      if (batch.length === 0) return;
      const results = await sendBatch(api, deviceId, batch);
      if (isStopped) return;
      const appliedIds = new Set(results.filter(({ status }) => status === 'applied').map(({ id }) => id));
      updateCachedRecords(
        queryClient,
        batch.filter(({ id }) => appliedIds.has(id)),
      );
      queue.getState().settleMutations(results);
      failureCount = 0;
      void refreshQueries(queryClient);
    }
  }

  function scheduleRetry(): void {
    if (isStopped) return;
    queue.setState({ hasSendFailure: true });
    clearTimeout(retryTimer);
    retryTimer = setTimeout(flushQueue, Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
    failureCount += 1;
  }

  function flushQueue(): Promise<void> {
    clearTimeout(sendTimer);
    const failureCountAtCall = failureCount;
    // A call that waited behind a failed attempt leaves the next attempt to the retry timer.
    lastFlush = lastFlush.then(() =>
      failureCount > failureCountAtCall ? undefined : sendPendingMutations().catch(scheduleRetry),
    );
    return lastFlush;
  }

  function scheduleFlush(): void {
    clearTimeout(sendTimer);
    sendTimer = setTimeout(flushQueue, SEND_DELAY_MS);
  }

  const unsubscribers = [
    queue.subscribe((state, previousState) => state.mutations !== previousState.mutations && scheduleFlush()),
    onlineManager.subscribe(flushQueue),
    focusManager.subscribe(flushQueue),
  ];
  void flushQueue();

  return {
    flushQueue,
    stop() {
      isStopped = true;
      clearTimeout(sendTimer);
      clearTimeout(retryTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
