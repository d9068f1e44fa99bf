import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, getIstanbulMonth } from '@kerteriz/shared/locale';
import { getMonthlyLimit, type Meter } from '@kerteriz/shared/plans';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { acquireTransactionLock, getOnlyRow } from '../../db/connection.ts';
import { usageRecords } from '../../db/schema/usage.ts';
import type { Dependencies, UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';

type UsageRecord = typeof usageRecords.$inferSelect;

/** Runs `storeResult` and counts the use in one transaction. */
export type CommitUsage<Result> = (storeResult: (context: UserContext) => Promise<Result>) => Promise<Result>;

const DUPLICATE_POLL_INTERVAL_MS = 100;
const RESULT_RETENTION_MS = DAY_MS;

export function createQuotaError({ user }: UserContext, meter: Meter): ApiError {
  const limit = getMonthlyLimit(user.plan, meter);
  return new ApiError('quota_exceeded', `${meter} has reached the monthly limit of ${limit}`, { meter });
}

/** Returns a new reservation, the committed record of the same request, or null while that request still runs. */
function tryReserveUsage(context: UserContext, meter: Meter): Promise<UsageRecord | null> {
  const { user, idempotencyKey, config } = context;
  return context.db.transaction(async (db) => {
    await acquireTransactionLock(db, `usage:${user.id}`);
    const now = context.getNow();
    const isUserMeter = and(eq(usageRecords.userId, user.id), eq(usageRecords.meter, meter));
    await db.delete(usageRecords).where(and(isUserMeter, lte(usageRecords.expiresAt, now.toISOString())));

    if (idempotencyKey) {
      const isDuplicate = and(isUserMeter, eq(usageRecords.idempotencyKey, idempotencyKey));
      const [duplicate] = await db.select().from(usageRecords).where(isDuplicate);
      if (duplicate) return duplicate.status === 'committed' ? duplicate : null;
    }

    const month = getIstanbulMonth(now);
    const usedCount = await db.$count(usageRecords, and(isUserMeter, eq(usageRecords.month, month)));
    if (usedCount >= getMonthlyLimit(user.plan, meter)) throw createQuotaError(context, meter);

    const expiresAt = new Date(now.getTime() + config.COACH_TIMEOUT_MS).toISOString();
    const reservation = { userId: user.id, meter, month, status: 'reserved', expiresAt, idempotencyKey } as const;
    return getOnlyRow(await db.insert(usageRecords).values(reservation).returning());
  });
}

async function reserveUsage(context: UserContext, meter: Meter): Promise<UsageRecord> {
  for (;;) {
    const record = await tryReserveUsage(context, meter);
    if (record) return record;
    await sleep(DUPLICATE_POLL_INTERVAL_MS, undefined, { signal: context.signal });
  }
}

/**
 * Reserves one use of `meter` and runs `action`. The use counts only if `action` calls `commitUsage`; returning
 * without it, throwing or passing the deadline releases it. A retry with the same `context.idempotencyKey`
 * receives the committed result and counts nothing.
 */
export async function runMeteredAction<Result>(
  context: UserContext,
  meter: Meter,
  action: (commitUsage: CommitUsage<Result>) => Promise<Result>,
): Promise<Result> {
  const record = await reserveUsage(context, meter);
  if (record.status === 'committed') return record.result as Result;

  const isReservation = and(eq(usageRecords.id, record.id), eq(usageRecords.status, 'reserved'));
  const commitUsage: CommitUsage<Result> = (storeResult) =>
    context.db.transaction(async (db) => {
      const result = await storeResult({ ...context, db });
      const { rowCount } = await db
        .update(usageRecords)
        .set({ status: 'committed', expiresAt: null, result })
        .where(isReservation);
      if (rowCount === 0 || context.signal?.aborted) {
        throw new ApiError('coach_timeout', `The ${meter} reservation expired before the result was stored`);
      }
      return result;
    });

  try {
    return await action(commitUsage);
  } finally {
    await context.db.delete(usageRecords).where(isReservation);
  }
}

/** Removes the responses that were kept for retries, since they quote records that the user may delete. */
export async function deleteExpiredResults({ db, getNow }: Dependencies): Promise<void> {
  const cutoff = new Date(getNow().getTime() - RESULT_RETENTION_MS).toISOString();
  await db
    .update(usageRecords)
    .set({ result: null, idempotencyKey: null })
    .where(and(isNotNull(usageRecords.result), lte(usageRecords.createdAt, cutoff)));
}
