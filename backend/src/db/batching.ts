import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';
import mapValues from 'lodash/mapValues.js';

/** Bounds how long a short result can wait for the long results of other users. */
const MAX_BATCH_SIZE = 10;
/** Event loop iterations in which a batch collects calls. On an idle loop, each takes microseconds. */
const BATCH_ITERATION_COUNT = 3;

interface ValuesBySqlType {
  uuid: string;
  text: string;
  date: string;
  boolean: boolean;
  'text[]': string[];
}

export type ParameterTypes = Record<string, keyof ValuesBySqlType>;
export type ParameterValues<Types extends ParameterTypes> = { [Name in keyof Types]: ValuesBySqlType[Types[Name]] };

function scheduleBatch(dispatch: () => void, iterationCount = BATCH_ITERATION_COUNT): void {
  setImmediate(iterationCount > 1 ? () => scheduleBatch(dispatch, iterationCount - 1) : dispatch);
}

/** Passes the keys of concurrent calls to `loadBatch` together. Nothing is cached. */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
  maxBatchSize?: number,
): DataLoader<Key, Value> {
  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: scheduleBatch, maxBatchSize });
}

/** Returns the table `batch`, which has one row of parameters per call. */
export function buildBatchTable(parameterTypes: ParameterTypes): SQL {
  const columns = Object.entries(parameterTypes).map(([name, type]) => sql`${sql.identifier(name)} ${sql.raw(type)}`);
  const calls = sql.placeholder('calls');
  const rows = columns.length > 0 ? sql`json_to_recordset(${calls}) as ${columns}` : sql`json_array_elements(${calls})`;
  // The limit removes no row. Without it, PostgreSQL would plan for 100.
  return sql`(select * from rows from (${rows}) with ordinality limit ${sql.raw(String(MAX_BATCH_SIZE))}) as batch`;
}

export function getBatchColumns<Types extends ParameterTypes>(parameterTypes: Types): Record<keyof Types, SQL> {
  return mapValues(parameterTypes, (_type, name) => sql`batch.${sql.identifier(name)}`);
}

export const BATCH_ORDER = sql`batch.ordinality`;

/** `statement` must return exactly one row for each row of `buildBatchTable`, in `BATCH_ORDER`. */
export function createStatementLoader<Row>(statement: {
  execute(values: { calls: string }): Promise<Row[]>;
}): DataLoader<object, Row> {
  return createBatchLoader((calls) => statement.execute({ calls: JSON.stringify(calls) }), MAX_BATCH_SIZE);
}
