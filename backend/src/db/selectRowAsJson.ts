import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { TIMESTAMP_TYPE } from './columns.ts';

function formatColumn(column: PgColumn): SQL | PgColumn {
  if (column.getSQLType() !== TIMESTAMP_TYPE) return column;
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Selects a row of `table` as one JSON value, which Node decodes several times faster than separate columns.
 * `table` must have no `bytea` column.
 */
export function selectRowAsJson<Table extends PgTable>(table: Table): SQL<Table['$inferSelect']> {
  const fields = Object.entries(getTableColumns<PgTable>(table)).map(
    ([key, column]) => sql`${formatColumn(column)} as ${sql.identifier(key)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(fields, sql`, `)}) fields)`;
}
