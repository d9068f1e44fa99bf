import { getTableColumns, is, sql, type SQL } from 'drizzle-orm';
import { PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { TIMESTAMP_TYPE } from './columns.ts';

/** Gives a timestamp the JSON form that `isoTimestamp` gives it. Other fields already have theirs. */
export function formatField(field: PgColumn | SQL): PgColumn | SQL {
  if (!is(field, PgColumn) || field.getSQLType() !== TIMESTAMP_TYPE) return field;
  return sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Selects a row of `table` as one JSON value, which Node decodes several times faster than separate columns.
 * `table` must have no `bytea` column.
 */
export function selectRowAsJson<Table extends PgTable>(table: Table): SQL<Table['$inferSelect']> {
  const fields = Object.entries(getTableColumns<PgTable>(table)).map(
    ([key, column]) => sql`${formatField(column)} as ${sql.identifier(key)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(fields, sql`, `)}) fields)`;
}
