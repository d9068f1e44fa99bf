import { randomUUID } from 'node:crypto';
import { mutationSchema, type Mutation, type MutationResult, type ReceivedSyncRequest } from '@kerteriz/shared/sync';
import { and, eq, inArray } from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy.js';
import { acquireTransactionLock } from '../../db/connection.ts';
import { appliedMutations } from '../../db/schema/sync.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError, parseInput } from '../../errors.ts';
import { findJsonDefect } from '../../middleware/jsonLimits.ts';
import { correctEditTime } from './mergeFields.ts';
import { collectRejections, type ClockedMutation, type SyncHandler } from './syncHandler.ts';

type ReceivedMutation = ReceivedSyncRequest['mutations'][number];

/** Runs `action` in a transaction that excludes the user's other synced writes. */
export function runWithSyncLock<Result>(
  context: UserContext,
  action: (context: UserContext) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(async (db) => {
    await acquireTransactionLock(db, `sync:${context.user.id}`);
    return action({ ...context, db });
  });
}

async function omitReplays({ db, user }: UserContext, mutations: ReceivedMutation[]): Promise<ReceivedMutation[]> {
  const mutationIds = mutations.map((mutation) => mutation.id);
  const replays = await db
    .select({ id: appliedMutations.mutationId })
    .from(appliedMutations)
    .where(and(eq(appliedMutations.userId, user.id), inArray(appliedMutations.mutationId, mutationIds)));
  const replayedIds = new Set(replays.map((replay) => replay.id));
  return uniqBy(mutations, 'id').filter((mutation) => !replayedIds.has(mutation.id));
}

async function markAsApplied({ db, user, getNow }: UserContext, mutations: ClockedMutation[]): Promise<void> {
  if (mutations.length === 0) return;
  const appliedAt = getNow().toISOString();
  await db.insert(appliedMutations).values(mutations.map(({ id }) => ({ userId: user.id, mutationId: id, appliedAt })));
}

function parseMutation(handlers: SyncHandler[], receivedMutation: ReceivedMutation): Mutation {
  const mutation = parseInput(mutationSchema, receivedMutation);
  if (!handlers.some((handler) => handler.entityName === mutation.entity)) {
    throw new ApiError('validation_failed', `entity ${mutation.entity} is not editable`, { field: 'entity' });
  }
  const defect = findJsonDefect(mutation.fields);
  if (defect) throw new ApiError('validation_failed', `fields ${defect}`, { field: 'fields' });
  return mutation;
}

/** Applies a device's queue in one transaction. Entities are applied in the order of `handlers`. */
export function applySyncRequest(
  userContext: UserContext,
  handlers: SyncHandler[],
  { sentAt, deviceId, mutations }: ReceivedSyncRequest,
): Promise<MutationResult[]> {
  const serverNow = userContext.getNow();

  return runWithSyncLock(userContext, async (context) => {
    const validMutations: ClockedMutation[] = [];
    const rejections = await collectRejections(await omitReplays(context, mutations), (receivedMutation) => {
      const { editedAt, ...mutation } = parseMutation(handlers, receivedMutation);
      validMutations.push({ ...mutation, clock: { editedAt: correctEditTime(editedAt, sentAt, serverNow), deviceId } });
    });
    for (const handler of handlers) {
      const batch = validMutations.filter(({ entity }) => entity === handler.entityName);
      if (batch.length === 0) continue;
      for (const [id, error] of await handler.applyMutations(context, batch)) rejections.set(id, error);
    }
    await markAsApplied(
      context,
      validMutations.filter(({ id }) => !rejections.has(id)),
    );

    return mutations.map(({ id }): MutationResult => {
      const error = rejections.get(id);
      return error ? { id, status: 'rejected', error: error.toJSON() } : { id, status: 'applied' };
    });
  });
}

/** Applies one edit made now, through the same merge as `POST /sync`. A rejection is thrown. */
export async function applyEdit(
  userContext: UserContext,
  handler: SyncHandler,
  edit: Pick<Mutation, 'recordId' | 'operation' | 'fields'>,
): Promise<void> {
  const clock = { editedAt: userContext.getNow().getTime() };
  const mutation = { ...edit, id: randomUUID(), entity: handler.entityName, clock };
  const rejections = await runWithSyncLock(userContext, (context) => handler.applyMutations(context, [mutation]));
  const rejection = rejections.get(mutation.id);
  if (rejection) throw rejection;
}
