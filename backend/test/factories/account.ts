import { randomUUID } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../src/db/connection.ts';

export interface CatalogColumn {
  name: string;
  type: string;
  isRequired: boolean;
  referencedTable: string | null;
}

export type Catalog = Map<string, CatalogColumn[]>;

/** Returns the columns of each table as PostgreSQL reports them, independently of the Drizzle definitions. */
export async function readCatalog(db: Database): Promise<Catalog> {
  const { rows } = await db.execute<{ tableName: string; columns: CatalogColumn[] }>(sql`
    select relname as "tableName", json_agg(json_build_object(
      'name', attname,
      'type', format_type(atttypid, null),
      'isRequired', attnotnull and not atthasdef and attidentity = '',
      'referencedTable', confrelid::regclass::text
    )) as columns
    from pg_class
    join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
    left join pg_constraint on conrelid = pg_class.oid and contype = 'f' and conkey = array[attnum]
    where relkind = 'r' and relnamespace = 'public'::regnamespace
    group by relname`);
  return new Map(rows.map(({ tableName, columns }) => [tableName, columns]));
}

export function listOwnedTableNames(catalog: Catalog): string[] {
  return [...catalog].filter(([, columns]) => columns.some(({ name }) => name === 'user_id')).map(([name]) => name);
}

function getSampleValue({ name, type, referencedTable }: CatalogColumn, userId: string): SQL | string {
  if (name === 'user_id') return userId;
  if (referencedTable)
    return sql`(select id from ${sql.identifier(referencedTable)} where user_id = ${userId} limit 1)`;
  if (type === 'uuid' || type === 'text') return randomUUID();
  if (type === 'date' || type.startsWith('timestamp')) return '2027-01-08';
  return type === 'jsonb' || type.endsWith('[]') ? '{}' : '0';
}

/** Inserts one row of the user into `tableName`, after a row into each table that it must reference. */
export async function insertSampleRow(
  db: Database,
  catalog: Catalog,
  tableName: string,
  userId: string,
): Promise<void> {
  const columns = (catalog.get(tableName) ?? []).filter(({ name, isRequired }) => isRequired || name === 'user_id');
  for (const { referencedTable } of columns) {
    if (referencedTable && referencedTable !== 'users') await insertSampleRow(db, catalog, referencedTable, userId);
  }
  const names = columns.map(({ name }) => sql.identifier(name));
  const values = columns.map((column) => getSampleValue(column, userId));
  await db.execute(sql`insert into ${sql.identifier(tableName)} ${names} values ${values} on conflict do nothing`);
}
