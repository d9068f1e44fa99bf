import { timestampSchema } from '@kerteriz/shared/api';
import { userSchema } from '@kerteriz/shared/auth';
import { eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import camelCase from 'lodash/camelCase.js';
import partition from 'lodash/partition.js';
import { z } from 'zod';
import type { Database } from '../../db/connection.ts';
import { cachedResults } from '../../db/schema/resultCache.ts';
import { usageRecords } from '../../db/schema/usage.ts';
import type { UserContext } from '../../dependencies.ts';
import { addComputedFields, type Collections, type ExportedRow } from './computedFields.ts';
import { loadOwnedTables, type OwnedTable } from './ownedTables.ts';

/** Each further key is a table's name in camelCase, with the user's rows. */
export const dataExportSchema = z.looseObject({
  exportedAt: timestampSchema,
  user: userSchema,
  /** Rows that the user deleted and that are still held for Undo, by collection. */
  recentlyDeleted: z.record(z.string(), z.array(z.unknown())),
});

const CREDENTIAL_COLUMN_PATTERN = /(hash|token|secret|idempotencyKey)$/i;

/** These hold cached responses, whose records are exported from their own tables. */
const CACHE_COLUMNS: PgColumn[] = [usageRecords.result, cachedResults.json];

function isExportedColumn(key: string, column: PgColumn): boolean {
  return !CREDENTIAL_COLUMN_PATTERN.test(key) && !CACHE_COLUMNS.includes(column);
}

/** Audio is held only briefly and its text is exported, so it is given as a byte count. */
function selectExportedColumns(table: OwnedTable): Record<string, PgColumn | SQL> {
  const selection: Record<string, PgColumn | SQL> = {};
  for (const [key, column] of Object.entries<PgColumn>(getTableColumns(table))) {
    if (!isExportedColumn(key, column)) continue;
    if (column.getSQLType() === 'bytea') selection[`${key}ByteCount`] = sql`octet_length(${column})`;
    else selection[key] = column;
  }
  return selection;
}

function listOwnedRows(db: Database, table: OwnedTable, userId: string): Promise<ExportedRow[]> {
  const query = db.select(selectExportedColumns(table)).from(table);
  return query.where(eq(table.userId, userId)).orderBy(table.createdAt ?? table.userId);
}

export async function readStoredRows({
  db,
  user,
}: UserContext): Promise<Record<'collections' | 'recentlyDeleted', Collections>> {
  const collections: Collections = {};
  const recentlyDeleted: Collections = {};
  for (const table of await loadOwnedTables()) {
    const name = camelCase(getTableName(table));
    const [deletedRows, rows] = partition(await listOwnedRows(db, table, user.id), 'isDeleted');
    collections[name] = rows;
    if (deletedRows.length > 0) recentlyDeleted[name] = deletedRows;
  }
  return { collections, recentlyDeleted };
}

/** Returns everything that is stored about the user, from one snapshot of the database. */
export function exportUserData(context: UserContext): Promise<z.infer<typeof dataExportSchema>> {
  return context.db.transaction(
    async (db) => {
      const { collections, recentlyDeleted } = await readStoredRows({ ...context, db });
      const records = await addComputedFields({ ...context, db }, collections);
      return { exportedAt: context.getNow().toISOString(), user: context.user, ...records, recentlyDeleted };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
