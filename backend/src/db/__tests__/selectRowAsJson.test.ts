import { getTableColumns, getTableName } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { insertSampleRow, readCatalog } from '../../../test/factories/account.ts';
import { setUpBackend } from '../../../test/setUpBackend.ts';
import { loadOwnedTables } from '../../services/account/ownedTables.ts';
import { selectRowAsJson } from '../selectRowAsJson.ts';

const backend = await setUpBackend();
const { db } = backend.dependencies;
const catalog = await readCatalog(db);
const syncedTables = (await loadOwnedTables()).filter((table) => 'isDeleted' in table);

it.each(syncedTables.map((table) => [getTableName(table), table]))(
  'gives the same values as the columns of %s',
  async (tableName, table) => {
    await insertSampleRow(db, catalog, tableName, (await backend.createUser()).id);

    const [{ json, columns }] = await db
      .select({ json: selectRowAsJson(table), columns: getTableColumns(table) })
      .from(table);

    expect(json).toEqual(columns);
  },
);
