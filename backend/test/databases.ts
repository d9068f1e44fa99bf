import { hash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';
import { migrateDatabase, MIGRATIONS_DIRECTORY, runWithConnection } from '../src/db/setup.ts';
import { OperatorError } from '../src/errors.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/kerteriz_dev';
const ENV_FILE = path.join(import.meta.dirname, '../../.env');

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Adds the variables of `.env` that the environment does not set. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
}

/** Returns DATABASE_URL from the environment or `.env`, optionally with another `databaseName` on that server. */
export function getDatabaseUrl(databaseName?: string): string {
  loadEnvFile();
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url) throw new OperatorError(`DATABASE_URL is not a URL: write it like ${DEFAULT_DATABASE_URL}.`);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

/** Runs `action` on the server's maintenance database, from which other databases are created and dropped. */
export function runOnServer<Result>(action: (client: pg.Client) => Promise<Result>): Promise<Result> {
  return runWithConnection(getDatabaseUrl('postgres'), action);
}

export async function hasDatabase(client: pg.Client, name: string): Promise<boolean> {
  return (await client.query('select from pg_database where datname = $1', [name])).rowCount === 1;
}

/** Returns the name of a migrated, empty database. It is built once per role and set of migrations. */
async function prepareTemplate(client: pg.Client): Promise<string> {
  const hashes = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) => migration.hash);
  const name = `kerteriz_test_template_${hash('sha1', [client.user, ...hashes].join()).slice(0, 12)}`;
  await client.query('select pg_advisory_lock(hashtext($1))', [name]);
  if (!(await hasDatabase(client, name))) {
    await client.query(`drop database if exists ${name}_partial`);
    await client.query(`create database ${name}_partial template template0 encoding 'UTF8'`);
    await migrateDatabase(getDatabaseUrl(`${name}_partial`));
    await client.query(`alter database ${name}_partial rename to ${name}`);
  }
  await client.query('select pg_advisory_unlock(hashtext($1))', [name]);
  return name;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `kerteriz_test_${randomBytes(6).toString('hex')}`;
  await runOnServer(async (client) =>
    client.query(`create database ${name} template ${await prepareTemplate(client)}`),
  );
  return {
    url: getDatabaseUrl(name),
    async drop() {
      await runOnServer((client) => client.query(`drop database ${name} with (force)`));
    },
  };
}
