import { DAY_MS } from '@kerteriz/shared/locale';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { rateLimits, sessions, signInCodes } from '../db/schema/auth.ts';
import { appliedMutations } from '../db/schema/sync.ts';
import { usageRecords } from '../db/schema/usage.ts';
import type { Dependencies } from '../dependencies.ts';
import { SESSION_LIFETIME_MS } from '../services/auth/sessions.ts';
import { syncHandlers } from '../services/sync/handlers.ts';
import type { ScheduledTask } from './scheduledTask.ts';

const DELETED_RECORD_RETENTION_MS = 28 * DAY_MS;
const IDEMPOTENT_RESULT_RETENTION_MS = DAY_MS;

async function deleteExpiredRows({ db, getNow }: Dependencies): Promise<void> {
  const getCutoff = (ageMs: number): string => new Date(getNow().getTime() - ageMs).toISOString();

  for (const table of [sessions, signInCodes, rateLimits]) {
    await db.delete(table).where(lt(table.expiresAt, getCutoff(0)));
  }
  // A device that was offline for longer has lost its session, so it cannot replay these.
  await db.delete(appliedMutations).where(lt(appliedMutations.appliedAt, getCutoff(SESSION_LIFETIME_MS)));
  await db
    .update(usageRecords)
    .set({ result: null, idempotencyKey: null })
    .where(and(isNotNull(usageRecords.result), lt(usageRecords.createdAt, getCutoff(IDEMPOTENT_RESULT_RETENTION_MS))));

  for (const table of syncHandlers.flatMap((handler) => handler.table ?? [])) {
    await db
      .delete(table)
      .where(and(eq(table.isDeleted, true), lt(table.updatedAt, getCutoff(DELETED_RECORD_RETENTION_MS))));
  }
}

export const cleanUpTask: ScheduledTask = { name: 'clean-up', cron: '30 4 * * *', run: deleteExpiredRows };
