import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';
import mapValues from 'lodash/mapValues.js';

/** Bounds how long a short result can wait for the long results of other users. */
const MAX_BATCH_SIZE = 10;
/** How long a batch collects calls while an earlier one is running. Otherwise it starts at once. */
const BUSY_BATCH_DELAY_MS = 1;

interface ValuesBySqlType {
  uuid: string;
  text: string;
  date: string;
  boolean: boolean;
  'text[]': string[];
}

export type ParameterTypes = Record<string, keyof ValuesBySqlType>;
export type ParameterValues<Types extends ParameterTypes> = { [Name in keyof Types]: ValuesBySqlType[Types[Name]] };

/** Passes the keys of concurrent calls to `loadBatch` together. Nothing is cached. */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
  maxBatchSize?: number,
): DataLoader<Key, Value> {
  let runningBatchCount = 0;

  async function runBatch(keys: readonly Key[]): Promise<Value[]> {
    runningBatchCount += 1;
    try {
      return await loadBatch(keys);
    } finally {
      runningBatchCount -= 1;
    }
  }

  function scheduleBatch(dispatch: () => void): void {
    if (runningBatchCount > 0) setTimeout(dispatch, BUSY_BATCH_DELAY_MS);
    else setImmediate(dispatch);
  }

  return new DataLoader(runBatch, { cache: false, batchScheduleFn: scheduleBatch, maxBatchSize });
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
