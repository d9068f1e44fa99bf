import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../../../test/databases.ts';
import { createLogger } from '../../logger.ts';
import { createDatabase } from '../connection.ts';

it('frees the pool slot of a connection that is cut before BEGIN', async () => {
  const db = createDatabase(getDatabaseUrl('postgres'), 1, createLogger('silent'));
  onTestFinished(() => db.$client.end());
  db.$client.once('acquire', (client) => client.connection.stream.destroy());

  await expect(db.transaction(async () => undefined)).rejects.toThrow('begin');

  expect((await db.execute(sql`select 1`)).rowCount).toBe(1);
});
