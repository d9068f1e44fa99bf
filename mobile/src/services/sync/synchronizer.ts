import type { List } from '@kerteriz/shared/api';
import { mutationSchema, type MutationResult, type SyncRequest, type SyncResponse } from '@kerteriz/shared/sync';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { getErrorCode, type ApiClient } from '../api/apiClient';
import { refreshQueries } from '../api/queryClient';
import type { MutationQueue } from './mutationQueue';
import { applyQueuedMutations, type QueuedMutation } from './queuedMutation';

const MAX_BATCH_COUNT = 500;
/** In UTF-16 code units. Even at three bytes each, a batch stays under the server's 2 MB limit. */
const MAX_BATCH_LENGTH = 500_000;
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

function selectBatch(queue: MutationQueue): QueuedMutation[] {
  const pendingMutations = queue.getState().mutations.filter((mutation) => !mutation.rejection);
  let totalLength = 0;
  return pendingMutations.slice(0, MAX_BATCH_COUNT).filter(({ fields }, index) => {
    totalLength += JSON.stringify(fields).length;
    return index === 0 || totalLength <= MAX_BATCH_LENGTH;
  });
}

async function sendBatch({ api, deviceId }: SynchronizerOptions, batch: QueuedMutation[]): Promise<MutationResult[]> {
  const mutations = batch.map((mutation) => mutationSchema.parse(mutation));
  const request: SyncRequest = { sentAt: new Date().toISOString(), deviceId, mutations };
  try {
    return (await api.post<SyncResponse>('/sync', request)).data.results;
  } catch (error) {
    const code = getErrorCode(error);
    const isPermanent = code === 'account_locked' || code === 'payload_too_large' || code === 'validation_failed';
    if (!isPermanent) throw error;
    return batch.map(({ id }) => ({ id, status: 'rejected', error: { code, message: 'POST /sync was refused' } }));
  }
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

/** Flushes the queue now, after each edit, on reconnect and on foreground, and backs off after a failure. */
export function startSynchronizer(options: SynchronizerOptions): Synchronizer {
  const { queue, queryClient } = options;
  let lastFlush = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function sendPendingMutations(): Promise<void> {
    for (
      let batch = selectBatch(queue);
      batch.length > 0 && !isStopped && onlineManager.isOnline();
      batch = selectBatch(queue)
    ) {
      const results = await sendBatch(options, batch);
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
    const failureCountAtCall = failureCount;
    // A call that waited behind a failed attempt leaves the next attempt to the retry timer.
    lastFlush = lastFlush.then(() =>
      failureCount > failureCountAtCall ? undefined : sendPendingMutations().catch(scheduleRetry),
    );
    return lastFlush;
  }

  const unsubscribers = [
    queue.subscribe((state, previousState) => state.mutations !== previousState.mutations && flushQueue()),
    onlineManager.subscribe(flushQueue),
    focusManager.subscribe(flushQueue),
  ];
  void flushQueue();

  return {
    flushQueue,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
