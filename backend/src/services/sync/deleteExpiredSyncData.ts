import { DAY_MS } from '@kerteriz/shared/locale';
import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import { appliedMutations, recordClocks } from '../../db/schema/sync.ts';
import type { Dependencies } from '../../dependencies.ts';
import { SESSION_LIFETIME_MS } from '../auth/sessions.ts';
import { syncHandlers } from './handlers.ts';

const DELETED_RECORD_RETENTION_MS = 28 * DAY_MS;

/** Purges deleted records. Their clocks and the mutation ids stay for as long as an offline device keeps its session. */
export async function deleteExpiredSyncData({ db, getNow }: Dependencies): Promise<void> {
  const recordCutoff = new Date(getNow().getTime() - DELETED_RECORD_RETENTION_MS);
  const sessionCutoff = new Date(getNow().getTime() - SESSION_LIFETIME_MS);
  await db.delete(appliedMutations).where(lt(appliedMutations.appliedAt, sessionCutoff.toISOString()));

  // Every mutation sets the clock of `isDeleted`.
  const isExpired = lt(sql`(${recordClocks.clocks} #>> '{isDeleted,editedAt}')::numeric`, sessionCutoff.getTime());
  for (const { entityName, table } of syncHandlers) {
    if (!table) continue;
    await db.delete(table).where(and(eq(table.isDeleted, true), lt(table.updatedAt, recordCutoff.toISOString())));
    const hasNoRecord = notExists(db.select({ id: table.id }).from(table).where(eq(table.id, recordClocks.recordId)));
    await db.delete(recordClocks).where(and(eq(recordClocks.entity, entityName), isExpired, hasNoRecord));
  }
}
