import { randomBytes } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { createTestDatabase, runOnServer } from '../../../test/databases.ts';
import { drainServer, startServer } from '../../httpServer.ts';
import { migrateDatabase } from '../setup.ts';

const database = await createTestDatabase();
afterAll(() => database.drop());

const buildUrl = (parts) => Object.assign(new URL(database.url), parts).href;
const getFailureMessage = (url) => migrateDatabase(url).catch((error) => error.message);

it('names the fix for an unreachable server', async () => {
  const { server, port } = await startServer({ port: 0, host: '127.0.0.1' });
  await drainServer(server);

  expect(await getFailureMessage(buildUrl({ hostname: '127.0.0.1', port }))).toMatch(
    /^Cannot reach .*start the server.*DATABASE_URL\.$/,
  );
});

it('names the fix for wrong credentials', async () => {
  const url = buildUrl({ username: 'kerteriz_unknown_role', password: 'wrong' });

  expect(await getFailureMessage(url)).toMatch(/^.*correct the user name and password in DATABASE_URL\.$/);
});

it('names the fix for a missing database', async () => {
  expect(await getFailureMessage(buildUrl({ pathname: 'kerteriz_test_missing' }))).toMatch(
    /^.*create it.*DATABASE_URL\.$/,
  );
});

it('names the fix for a missing privilege', async ({ skip, onTestFinished }) => {
  const { rows } = await runOnServer((client) =>
    client.query('select rolcreaterole or rolsuper as allowed from pg_roles where rolname = current_user'),
  );
  skip(!rows[0].allowed, 'the role in DATABASE_URL cannot create a restricted role');
  const [username, password] = [`kerteriz_test_${randomBytes(6).toString('hex')}`, randomBytes(12).toString('hex')];
  await runOnServer((client) => client.query(`create role ${username} login password '${password}'`));
  onTestFinished(() => runOnServer((client) => client.query(`drop role ${username}`)));

  expect(await getFailureMessage(buildUrl({ username, password }))).toMatch(
    /^.*DATABASE_URL lacks a privilege.*CREATEDB\.$/,
  );
});
