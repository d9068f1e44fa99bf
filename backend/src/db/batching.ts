import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';

/** Passes the keys of one event loop iteration to `loadBatch` together. Nothing is cached. */
export function createBatchLoader<Value>(
  loadBatch: (keys: readonly string[]) => Promise<Value[]>,
  maxBatchSize?: number,
): DataLoader<string, Value> {
  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: setImmediate, maxBatchSize });
}

/** Returns the elements of the array parameter `name` as rows, each with its position from 1. */
export function unnestParameter(name: string, elementType: 'text' | 'uuid'): SQL {
  // The subquery hides the array's length, which would make PostgreSQL plan each execution again.
  return sql`unnest((select ${sql.placeholder(name)}::${sql.raw(elementType)}[])) with ordinality`;
}
