import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../errors.ts';
import { CONNECTION_TIMEOUT_MS } from './connection.ts';

export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

const INSUFFICIENT_PRIVILEGE = '42501';
const UNKNOWN_DATABASE = '3D000';
const AUTHORIZATION_ERROR_CLASS = '28';

function describeConnectionError(error: Error & { code?: string }, client: pg.Client): string {
  if (error.code?.startsWith(AUTHORIZATION_ERROR_CLASS) || error.message.includes('password')) {
    return `PostgreSQL refused the role "${client.user}": correct the user name and password in DATABASE_URL.`;
  }
  if (error.code === UNKNOWN_DATABASE) {
    return `The database "${client.database}" does not exist: create it, or correct its name in DATABASE_URL.`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `The role "${client.user}" in DATABASE_URL lacks a privilege: grant it CONNECT on "${client.database}".`;
  }
  return `Cannot reach PostgreSQL at ${client.host}:${client.port} (${error.code ?? error.message}): start the server, or correct the host and port in DATABASE_URL.`;
}

/** Runs `action` on a dedicated connection. Connection and privilege failures become an OperatorError. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect().catch((error: Error) => {
      throw new OperatorError(describeConnectionError(error, client));
    });
    return await action(client);
  } catch (error) {
    const cause = error instanceof Error && error.cause ? error.cause : error;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new OperatorError(
      `The role "${client.user}" in DATABASE_URL lacks a privilege (${cause.message}): make it the database's owner; development and tests also need ALTER ROLE "${client.user}" CREATEDB.`,
    );
  } finally {
    await client.end();
  }
}

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (client) => {
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
