import type DataLoader from 'dataloader';
import { and, eq, getTableColumns, getTableName, inArray, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import memoize from 'lodash/memoize.js';
import { createBatchLoader, unnestParameter } from '../../db/batching.ts';
import { cachePerDatabase } from '../../db/cachePerDatabase.ts';
import type { Database } from '../../db/connection.ts';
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
export function buildOwnerFilter({ user }: { user: { id: string | Placeholder | SQL } }, table: SyncedTable): SQL {
  return sql`${eq(table.userId, user.id)} and not ${table.isDeleted}`;
}

/** The owner in a prepared statement, which takes `userId` as a parameter. */
export const OWNER_PLACEHOLDER = { user: { id: sql.placeholder('userId') } };

/** Bounds how long a short list can wait for the long lists of other users. */
const MAX_LISTS_PER_STATEMENT = 10;

/** Loads rows by user id. The requests of one event loop iteration share a statement, which has one result per id. */
function createListLoader(db: Database, table: SyncedTable): DataLoader<string, unknown[]> {
  const isOwned = buildOwnerFilter({ user: { id: sql`owner.id` } }, table);
  const rows = sql`json_agg(${selectRowAsJson(table)} order by ${table.createdAt} desc, ${table.id})`;
  const statement = db
    .select({ list: sql<unknown[]>`(select coalesce(${rows}, '[]') from ${table} where ${isOwned})` })
    .from(sql`${unnestParameter('userIds', 'uuid')} as owner(id, position)`)
    .orderBy(sql`owner.position`)
    .prepare(`list_${getTableName(table)}`);
  return createBatchLoader(
    async (userIds) => (await statement.execute({ userIds })).map(({ list }) => list),
    MAX_LISTS_PER_STATEMENT,
  );
}

const getStatementCaches = memoize((table: SyncedTable) => ({
  getListLoader: cachePerDatabase((db) => createListLoader(db, table)),
  getRowStatement: cachePerDatabase((db) =>
    db
      .select({ row: selectRowAsJson(table) })
      .from<PgTable>(table)
      .where(and(buildOwnerFilter(OWNER_PLACEHOLDER, table), eq(table.id, sql.placeholder('id'))))
      .prepare(`get_${getTableName(table)}`),
  ),
}));

/** Returns the user's rows, newest first. */
export async function listRecords<Table extends SyncedTable>(
  { db, user }: UserContext,
  table: Table,
): Promise<SyncedRow<Table>[]> {
  return (await getStatementCaches(table).getListLoader(db).load(user.id)) as SyncedRow<Table>[];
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
