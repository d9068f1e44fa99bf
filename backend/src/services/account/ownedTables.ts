import { readdirSync } from 'node:fs';
import { is } from 'drizzle-orm';
import { PgTable, type PgColumn } from 'drizzle-orm/pg-core';
import once from 'lodash/once.js';

export type OwnedTable = PgTable & { userId: PgColumn; createdAt?: PgColumn };

const SCHEMA_DIRECTORY = new URL('../../db/schema/', import.meta.url);

function isOwnedTable(value: unknown): value is OwnedTable {
  return is(value, PgTable) && 'userId' in value;
}

/** Returns every table with a `userId`. It reads the directory that migrations are generated from, so none is missed. */
export const loadOwnedTables = once(async (): Promise<OwnedTable[]> => {
  const fileNames = readdirSync(SCHEMA_DIRECTORY).filter((fileName) => fileName.endsWith('.ts'));
  const modules = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, SCHEMA_DIRECTORY).href) as Promise<Record<string, unknown>>),
  );
  return modules.flatMap((exports) => Object.values(exports).filter(isOwnedTable));
});
