import { and, eq, inArray, sql } from 'drizzle-orm';
import { recordClocks } from '../../db/schema/sync.ts';
import type { UserContext } from '../../dependencies.ts';
import type { FieldClocks } from './mergeFields.ts';

export type ClocksByRecordId = Map<string, FieldClocks>;

export async function loadFieldClocks(
  { db, user }: UserContext,
  entity: string,
  recordIds: string[],
): Promise<ClocksByRecordId> {
  const rows = await db
    .select({ recordId: recordClocks.recordId, clocks: recordClocks.clocks })
    .from(recordClocks)
    .where(
      and(eq(recordClocks.userId, user.id), eq(recordClocks.entity, entity), inArray(recordClocks.recordId, recordIds)),
    );
  return new Map(rows.map((row) => [row.recordId, row.clocks]));
}

export async function saveFieldClocks(
  { db, user }: UserContext,
  entity: string,
  clocksByRecordId: ClocksByRecordId,
): Promise<void> {
  if (clocksByRecordId.size === 0) return;
  await db
    .insert(recordClocks)
    .values([...clocksByRecordId].map(([recordId, clocks]) => ({ userId: user.id, entity, recordId, clocks })))
    .onConflictDoUpdate({
      target: [recordClocks.userId, recordClocks.entity, recordClocks.recordId],
      set: { clocks: sql`excluded.clocks` },
    });
}
