import { and, desc, eq, getTableColumns, getTableName, inArray, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import memoize from 'lodash/memoize.js';
import { defineUserQuery, selectJson, type JsonFields, type Owner, type UserQuery } from '../../db/batchedQuery.ts';
import type { UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';

/** A table built with `syncedColumns`. */
export type SyncedTable = PgTable & Record<'id' | 'userId' | 'createdAt' | 'updatedAt' | 'isDeleted', PgColumn>;

export type SyncedRow<Table extends SyncedTable> = Table['$inferSelect'] & {
  id: string;
  userId: string;
  isDeleted: boolean;
};

interface RecordQueries<Table extends SyncedTable> {
  selectRows: UserQuery<Record<never, never>, SyncedRow<Table>>;
  selectRow: UserQuery<{ id: 'uuid' }, SyncedRow<Table>>;
}

/** Returns the condition that selects the user's rows that are not deleted. */
export function buildOwnerFilter({ user }: Owner, table: SyncedTable): SQL {
  return sql`${eq(table.userId, user.id)} and not ${table.isDeleted}`;
}

/** Selects `fields` of the user's rows, newest first, or of only the row `id`. */
export function buildRecordQuery<Fields extends JsonFields>(
  table: SyncedTable,
  fields: Fields,
  parameters: Owner & { id?: SQL },
): TypedQueryBuilder<unknown, SelectResultFields<Fields>[]> {
  return selectJson<JsonFields>(fields)
    .from<PgTable>(table)
    .where(and(buildOwnerFilter(parameters, table), parameters.id && eq(table.id, parameters.id)))
    .orderBy(desc(table.createdAt), table.id) as TypedQueryBuilder<unknown, SelectResultFields<Fields>[]>;
}

export const getRecordQueries = memoize((table: SyncedTable) => ({
  selectRows: defineUserQuery(`list_${getTableName(table)}`, {}, (parameters) =>
    buildRecordQuery(table, getTableColumns(table), parameters),
  ),
  selectRow: defineUserQuery(`get_${getTableName(table)}`, { id: 'uuid' }, (parameters) =>
    buildRecordQuery(table, getTableColumns(table), parameters),
  ),
})) as <Table extends SyncedTable>(table: Table) => RecordQueries<Table>;

/** Returns the user's rows, newest first. */
export function listRecords<Table extends SyncedTable>(
  context: UserContext,
  table: Table,
): Promise<SyncedRow<Table>[]> {
  return getRecordQueries(table).selectRows(context);
}

/** Returns the user's row, or throws `not_found`. */
export async function getRecord<Table extends SyncedTable>(
  context: UserContext,
  table: Table,
  id: string,
): Promise<SyncedRow<Table>> {
  const [row] = await getRecordQueries(table).selectRow(context, { id });
  return requireFound(row, `${getTableName(table)} ${id}`);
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
