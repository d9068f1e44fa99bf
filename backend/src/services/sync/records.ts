import { and, desc, eq, getTableColumns, getTableName, inArray, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import memoize from 'lodash/memoize.js';
import { cachePerDatabase } from '../../db/cachePerDatabase.ts';
import { selectRowAsJson } from '../../db/selectRowAsJson.ts';
import type { UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';

/** A table built with `syncedColumns`. */
export type SyncedTable = PgTable & Record<'id' | 'userId' | 'createdAt' | 'updatedAt' | 'isDeleted', PgColumn>;

export type SyncedRow<Table extends SyncedTable> = Table['$inferSelect'] & {
  id: string;
  userId: string;
  isDeleted: boolean;
};

/** Returns the condition that selects the user's rows that are not deleted. */
export function buildOwnerFilter({ user }: { user: { id: string | Placeholder } }, table: SyncedTable): SQL {
  return sql`${eq(table.userId, user.id)} and not ${table.isDeleted}`;
}

/** The owner in a prepared statement, which takes `userId` as a parameter. */
export const OWNER_PLACEHOLDER = { user: { id: sql.placeholder('userId') } };

const getStatementCaches = memoize((table: SyncedTable) => {
  const isOwned = buildOwnerFilter(OWNER_PLACEHOLDER, table);
  const name = getTableName(table);
  const selection = { row: selectRowAsJson(table) };
  return {
    getListStatement: cachePerDatabase((db) =>
      db
        .select(selection)
        .from<PgTable>(table)
        .where(isOwned)
        .orderBy(desc(table.createdAt), table.id)
        .prepare(`list_${name}`),
    ),
    getRowStatement: cachePerDatabase((db) =>
      db
        .select(selection)
        .from<PgTable>(table)
        .where(and(isOwned, eq(table.id, sql.placeholder('id'))))
        .prepare(`get_${name}`),
    ),
  };
});

/** Returns the user's rows, newest first. */
export async function listRecords<Table extends SyncedTable>(
  context: UserContext,
  table: Table,
): Promise<SyncedRow<Table>[]> {
  const statement = getStatementCaches(table).getListStatement(context.db);
  return (await statement.execute({ userId: context.user.id })).map(({ row }) => row as SyncedRow<Table>);
}

/** Returns the user's row, or throws `not_found`. */
export async function getRecord<Table extends SyncedTable>(
  context: UserContext,
  table: Table,
  id: string,
): Promise<SyncedRow<Table>> {
  const statement = getStatementCaches(table).getRowStatement(context.db);
  const [result] = await statement.execute({ userId: context.user.id, id });
  return requireFound(result?.row, `${getTableName(table)} ${id}`) as SyncedRow<Table>;
}

/** Locks and returns the rows with the given ids, including deleted rows and those of other users. */
export async function lockRowsById<Table extends SyncedTable>(
  { db }: UserContext,
  table: Table,
  ids: string[],
): Promise<Map<string, SyncedRow<Table>>> {
  const query = db.select().from<PgTable>(table).where(inArray(table.id, ids)).for('no key update');
  return new Map(((await query) as SyncedRow<Table>[]).map((row) => [row.id, row]));
}

export async function upsertRows<Table extends SyncedTable>(
  { db, user }: UserContext,
  table: Table,
  rows: SyncedRow<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  const columnKeys = Object.keys(getTableColumns(table)).filter((key) => !['id', 'userId', 'createdAt'].includes(key));
  const set = Object.fromEntries(columnKeys.map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]));
  await db
    .insert<PgTable>(table)
    .values(rows)
    .onConflictDoUpdate({ target: table.id, set, setWhere: eq(table.userId, user.id) });
}
