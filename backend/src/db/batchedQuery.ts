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
export type JsonFields = Record<string, PgColumn | SQL>;

/** A request's context, or the parameters of a user query. */
export interface Owner {
  user: { id: string | SQL };
}

type BatchedRead<Types extends ParameterTypes, Result> = (
  db: Database,
  values: ParameterValues<Types>,
) => Promise<Result>;

type UserRead<Types extends ParameterTypes, Result> = (
  context: { db: Database; user: { id: string } },
  ...values: keyof Types extends never ? [] : [ParameterValues<Types>]
) => Promise<Result>;

interface Combinable<Row> {
  /** Returns the expression that selects the query's rows as one JSON array. */
  getRowsField(): SQL<Row[]>;
}

export type UserQuery<Types extends ParameterTypes, Row> = UserRead<Types, Row[]> & Combinable<Row>;

type RowsByName<Queries> = { [Name in keyof Queries]: Queries[Name] extends Combinable<infer Row> ? Row[] : never };

const dialect = new PgDialect({ casing: COLUMN_CASING });

/** Starts a batched query. Its rows are sent as JSON, which Node decodes several times faster than columns. */
export function selectJson<Table extends PgTable>(table: Table): PgSelectBuilder<Table['_']['columns'], 'qb'>;
export function selectJson<Fields extends JsonFields>(fields: Fields): PgSelectBuilder<Fields, 'qb'>;
export function selectJson(source: PgTable | JsonFields): unknown {
  const fields: JsonFields = is(source, PgTable) ? getTableColumns(source) : source;
  return new QueryBuilder(dialect).select(mapValues(fields, (field, name) => sql`${formatField(field)}`.as(name)));
}

function defineStatement<Types extends ParameterTypes, Queries extends Record<string, Combinable<unknown>>>(
  name: string,
  parameterTypes: Types,
  queries: Queries,
): BatchedRead<Types, RowsByName<Queries>> {
  const getLoader = cachePerDatabase((db) => {
    const fields: Record<string, SQL> = mapValues(queries, (query) => query.getRowsField());
    return createStatementLoader(
      db.select(fields).from(buildBatchTable(parameterTypes)).orderBy(BATCH_ORDER).prepare(name),
    );
  });
  return (db, values) => getLoader(db).load(values) as Promise<RowsByName<Queries>>;
}

/**
 * Declares a read whose concurrent calls share one execution of the prepared statement `name`. Nothing is cached:
 * each call receives rows of its own, read after the call was made.
 */
export function defineBatchedQuery<const Types extends ParameterTypes, Row>(
  name: string,
  parameterTypes: Types,
  buildQuery: (parameters: Record<keyof Types, SQL>) => TypedQueryBuilder<unknown, Row[]>,
): BatchedRead<Types, Row[]> & Combinable<Row> {
  // The text is built once, because every transaction prepares a statement of its own.
  const getRowsField = once(() => {
    const queryText = dialect.sqlToQuery(buildQuery(getBatchColumns(parameterTypes)).getSQL().inlineParams()).sql;
    return sql<Row[]>`array_to_json(array(select query_row from (${sql.raw(queryText)}) as query_row))`;
  });
  const runStatement = defineStatement(name, parameterTypes, { rows: { getRowsField } });
  const runQuery: BatchedRead<Types, Row[]> = async (db, values) => (await runStatement(db, values)).rows;
  return Object.assign(runQuery, { getRowsField });
}

function bindUserId<Types extends ParameterTypes, Result>(
  runRead: BatchedRead<Types & { userId: 'uuid' }, Result>,
): UserRead<Types, Result> {
  return ({ db, user }, ...[values]) => runRead(db, { ...values, userId: user.id } as Parameters<typeof runRead>[1]);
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
  return Object.assign(bindUserId<Types, Row[]>(runQuery), { getRowsField: runQuery.getRowsField });
}

/** Declares one statement that runs all `queries` on one snapshot. `parameterTypes` must hold the parameters of each. */
export function combineUserQueries<
  const Types extends ParameterTypes,
  Queries extends Record<string, UserQuery<NoInfer<Types>, unknown>>,
>(name: string, parameterTypes: Types, queries: Queries): UserRead<Types, RowsByName<Queries>> {
  return bindUserId<Types, RowsByName<Queries>>(defineStatement(name, { ...parameterTypes, userId: 'uuid' }, queries));
}
