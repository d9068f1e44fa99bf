import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { insertSampleRow, listOwnedTableNames, readCatalog } from '../../../test/factories/account.ts';
import { setUpBackend } from '../../../test/setUpBackend.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../setup.ts';

const backend = await setUpBackend();
const { db, config } = backend.dependencies;

async function resetToFirstMigration() {
  const directory = await mkdtemp(path.join(tmpdir(), 'kerteriz-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));

  await db.execute(sql`drop schema public, drizzle cascade; create schema public`);
  await migrate(db, { migrationsFolder: directory });
}

function readTables(tableNames) {
  return Promise.all(
    tableNames.map(async (name) => (await db.execute(sql`select * from ${sql.identifier(name)} order by 1`)).rows),
  );
}

it("keeps a user's rows in every table of the first release", async () => {
  await resetToFirstMigration();
  const catalog = await readCatalog(db);
  const ownedTableNames = listOwnedTableNames(catalog);
  const [user] = (await db.execute(sql`insert into users (email) values ('elif@example.com') returning id`)).rows;
  for (const tableName of ownedTableNames) await insertSampleRow(db, catalog, tableName, user.id);
  const storedRows = await readTables(['users', ...ownedTableNames]);

  await migrateDatabase(config.DATABASE_URL);

  expect([...(await readCatalog(db)).keys()]).toContain('cached_results');
  expect(await readTables(['users', ...ownedTableNames])).toMatchObject(storedRows);
});
