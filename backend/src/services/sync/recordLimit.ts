import { count, eq, getTableName, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { getOnlyRow } from '../../db/connection.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';

/** `isDeleted` is absent from a table whose rows are deleted at once. */
type LimitedTable = PgTable & { userId: PgColumn; isDeleted?: PgColumn };

/** Deleted rows are kept for Undo, so repeated creation and deletion needs a limit of its own. */
const MAX_ROWS_PER_RECORD = 5;

export interface RecordCounts {
  recordCount: number;
  /** Includes deleted rows. */
  rowCount: number;
}

export async function countRecords({ db, user }: UserContext, table: LimitedTable): Promise<RecordCounts> {
  const recordCount = sql`count(*) filter (where not ${table.isDeleted ?? false})`.mapWith(Number);
  return getOnlyRow(await db.select({ recordCount, rowCount: count() }).from(table).where(eq(table.userId, user.id)));
}

export function assertWithinRecordLimit(table: LimitedTable, counts: RecordCounts, maxRecordCount: number): void {
  const maxRowCount = maxRecordCount * MAX_ROWS_PER_RECORD;
  if (counts.recordCount <= maxRecordCount && counts.rowCount <= maxRowCount) return;
  throw new ApiError(
    'payload_too_large',
    `${getTableName(table)} is limited to ${maxRecordCount} records per user, or ${maxRowCount} with deleted ones`,
    { reason: 'record_limit' },
  );
}

/** For routes that insert a row without a sync handler. */
export async function assertCanCreateRecord(
  context: UserContext,
  table: LimitedTable,
  maxRecordCount: number,
): Promise<void> {
  const { recordCount, rowCount } = await countRecords(context, table);
  assertWithinRecordLimit(table, { recordCount: recordCount + 1, rowCount: rowCount + 1 }, maxRecordCount);
}
