import { getTableColumns, is, sql, type SQL } from 'drizzle-orm';
import { PgDialect, PgTable, QueryBuilder, type PgColumn, type PgSelectBuilder } from 'drizzle-orm/pg-core';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';
import mapValues from 'lodash/mapValues.js';
import once from 'lodash/once.js';
import {
  BATCH_ORDER,
  buildBatchTable,
  createStatementLoader,
  getBatchColumns,
  type ParameterTypes,
  type ParameterValues,
} from './batching.ts';
import { cachePerDatabase } from './cachePerDatabase.ts';
import { COLUMN_CASING, type Database } from './connection.ts';
import { formatField } from './selectRowAsJson.ts';

/** Columns and expressions by name. No column may be a `bytea`. */
type JsonFields = Record<string, PgColumn | SQL>;

/** A request's context, or the parameters of a user query. */
export interface Owner {
  user: { id: string | SQL };
}

type UserQuery<Types extends ParameterTypes, Row> = (
  context: { db: Database; user: { id: string } },
  ...values: keyof Types extends never ? [] : [ParameterValues<Types>]
) => Promise<Row[]>;

const dialect = new PgDialect({ casing: COLUMN_CASING });

/** Starts a batched query. Its rows are sent as JSON, which Node decodes several times faster than columns. */
export function selectJson<Table extends PgTable>(table: Table): PgSelectBuilder<Table['_']['columns'], 'qb'>;
export function selectJson<Fields extends JsonFields>(fields: Fields): PgSelectBuilder<Fields, 'qb'>;
export function selectJson(source: PgTable | JsonFields): unknown {
  const fields: JsonFields = is(source, PgTable) ? getTableColumns(source) : source;
  return new QueryBuilder(dialect).select(mapValues(fields, (field, name) => sql`${formatField(field)}`.as(name)));
}

/**
 * Declares a read whose concurrent calls share one execution of the prepared statement `name`. Nothing is cached:
 * each call receives rows of its own, read after the call was made.
 */
export function defineBatchedQuery<const Types extends ParameterTypes, Row>(
  name: string,
  parameterTypes: Types,
  buildQuery: (parameters: Record<keyof Types, SQL>) => TypedQueryBuilder<unknown, Row[]>,
): (db: Database, values: ParameterValues<Types>) => Promise<Row[]> {
  // The text is built once, because every transaction prepares a statement of its own.
  const getQueryText = once(
    () => dialect.sqlToQuery(buildQuery(getBatchColumns(parameterTypes)).getSQL().inlineParams()).sql,
  );
  const getLoader = cachePerDatabase((db) => {
    const rows = sql<Row[]>`array_to_json(array(select query_row from (${sql.raw(getQueryText())}) as query_row))`;
    return createStatementLoader(
      db.select({ rows }).from(buildBatchTable(parameterTypes)).orderBy(BATCH_ORDER).prepare(name),
    );
  });
  return async (db, values) => (await getLoader(db).load(values)).rows;
}

/** Like `defineBatchedQuery`, with the caller's id as the further parameter `user.id`. */
export function defineUserQuery<const Types extends ParameterTypes, Row>(
  name: string,
  parameterTypes: Types,
  buildQuery: (parameters: Record<keyof Types, SQL> & Owner) => TypedQueryBuilder<unknown, Row[]>,
): UserQuery<Types, Row> {
  const runQuery = defineBatchedQuery(name, { ...parameterTypes, userId: 'uuid' }, (parameters) =>
    buildQuery({ ...parameters, user: { id: parameters.userId } }),
  );
  return ({ db, user }, ...[values]) => runQuery(db, { ...values, userId: user.id } as Parameters<typeof runQuery>[1]);
}
