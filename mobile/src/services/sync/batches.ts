import type { ErrorCode } from '@kerteriz/shared/api';
import { mutationSchema, syncResponseSchema, type MutationResult, type SyncRequest } from '@kerteriz/shared/sync';
import takeWhile from 'lodash/takeWhile';
import { getErrorCode, type ApiClient } from '../api/apiClient';
import type { QueuedMutation } from './queuedMutation';

const MAX_BATCH_COUNT = 500;
/** In UTF-16 code units. Even at three bytes each, a batch stays under the server's 2 MB limit. */
const MAX_BATCH_LENGTH = 500_000;

/** Returns the oldest pending mutations that fit in one request. Retries and first attempts are never mixed. */
export function selectBatch(mutations: QueuedMutation[]): QueuedMutation[] {
  const pendingMutations = mutations.filter((mutation) => !mutation.rejection).slice(0, MAX_BATCH_COUNT);
  let totalLength = 0;
  return takeWhile(pendingMutations, ({ fields, isRetry }, index) => {
    totalLength += JSON.stringify(fields).length;
    return index === 0 || (totalLength <= MAX_BATCH_LENGTH && isRetry === pendingMutations[0]?.isRetry);
  });
}

function buildRejections(mutations: QueuedMutation[], code: ErrorCode, message: string): MutationResult[] {
  return mutations.map(({ id }) => ({ id, status: 'rejected', error: { code, message } }));
}

/** Throws unless `body` settles every mutation, so that a proxy's 200 response neither drops nor loops the batch. */
function parseResults(body: unknown, batch: QueuedMutation[]): MutationResult[] {
  const { results } = syncResponseSchema.parse(body);
  const settledIds = new Set(results.filter(({ status, error }) => status === 'applied' || error).map(({ id }) => id));
  if (batch.some(({ id }) => !settledIds.has(id))) throw new Error('POST /sync returned no result for a mutation');
  return results;
}

/** Returns results for some or all of `batch`. Rejects when the same request should be sent again later. */
export async function sendBatch(api: ApiClient, deviceId: string, batch: QueuedMutation[]): Promise<MutationResult[]> {
  const malformedMutations = batch.filter((mutation) => !mutationSchema.safeParse(mutation).success);
  if (malformedMutations.length > 0) {
    return buildRejections(malformedMutations, 'validation_failed', 'The mutation does not match mutationSchema');
  }

  const request: SyncRequest = {
    sentAt: new Date().toISOString(),
    // A retry is out of order, so its timestamp decides: it must not overwrite this phone's later edits.
    deviceId: batch[0]?.isRetry ? undefined : deviceId,
    mutations: batch.map((mutation) => mutationSchema.parse(mutation)),
  };
  try {
    return parseResults((await api.post<unknown>('/sync', request)).data, batch);
  } catch (error) {
    const code = getErrorCode(error);
    const isPermanent = code === 'account_locked' || code === 'payload_too_large' || code === 'validation_failed';
    if (!isPermanent) throw error;
    return buildRejections(batch, code, 'POST /sync was refused');
  }
}
