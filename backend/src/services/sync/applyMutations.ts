import { randomUUID } from 'node:crypto';
import type { Mutation, MutationResult, SyncRequest } from '@kerteriz/shared/sync';
import { and, eq, inArray } from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy.js';
import { acquireTransactionLock } from '../../db/connection.ts';
import { appliedMutations } from '../../db/schema/sync.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { findJsonDefect } from '../../middleware/jsonLimits.ts';
import { correctEditTime } from './mergeFields.ts';
import { collectRejections, type ClockedMutation, type SyncHandler } from './syncHandler.ts';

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

async function omitReplays({ db, user }: UserContext, mutations: ClockedMutation[]): Promise<ClockedMutation[]> {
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

function assertApplicable(handlers: SyncHandler[], { entity, fields }: ClockedMutation): void {
  if (!handlers.some((handler) => handler.entityName === entity)) {
    throw new ApiError('validation_failed', `entity ${entity} is not editable`, { field: 'entity' });
  }
  const defect = findJsonDefect(fields);
  if (defect) throw new ApiError('validation_failed', `fields ${defect}`, { field: 'fields' });
}

/** Applies a device's queue in one transaction. Entities are applied in the order of `handlers`. */
export function applySyncRequest(
  userContext: UserContext,
  handlers: SyncHandler[],
  { sentAt, deviceId, mutations }: SyncRequest,
): Promise<MutationResult[]> {
  const serverNow = userContext.getNow();
  const clockedMutations = mutations.map(({ editedAt, ...mutation }) => ({
    ...mutation,
    clock: { editedAt: correctEditTime(editedAt, sentAt, serverNow), deviceId },
  }));

  return runWithSyncLock(userContext, async (context) => {
    const newMutations = await omitReplays(context, clockedMutations);
    const rejections = await collectRejections(newMutations, (mutation) => assertApplicable(handlers, mutation));
    for (const handler of handlers) {
      const batch = newMutations.filter(({ id, entity }) => entity === handler.entityName && !rejections.has(id));
      if (batch.length === 0) continue;
      for (const [id, error] of await handler.applyMutations(context, batch)) rejections.set(id, error);
    }
    await markAsApplied(
      context,
      newMutations.filter(({ id }) => !rejections.has(id)),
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
