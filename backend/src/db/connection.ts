import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type PooledDatabase = NodePgDatabase & { $client: pg.Pool };

export const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection must prepare and plan every statement again, so idle connections stay open between bursts. */
const IDLE_TIMEOUT_MS = 120_000;
export const COLUMN_CASING = 'snake_case';
/** The transaction that selects this commits without waiting for the disk, so it must write no user data. */
export const ASYNCHRONOUS_COMMIT = sql`set_config('synchronous_commit', 'off', true)`;

/** Drizzle does not release a client whose BEGIN fails, so each cut connection could occupy a pool slot permanently. */
function releaseClientsOnEnd(pool: pg.Pool): void {
  const acquiredClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    // The delay lets the client's holder release it first.
    client.once('end', () => setImmediate(() => acquiredClients.has(client) && client.release(true)));
  });
}

export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): PooledDatabase {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // Without a listener, a connection that the server closes would end the process.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  releaseClientsOnEnd(pool);
  return drizzle(pool, { casing: COLUMN_CASING });
}

/** Blocks until no other transaction, in any process, holds `lockName`. The lock ends with `transaction`. */
export async function acquireTransactionLock(transaction: Database, lockName: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}

/** Returns the row of a statement that always yields one, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}
