import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';
import { startBackendProcess } from '../../../test/backendProcess.ts';

export const POLL_OPTIONS = { timeout: 45_000, interval: 100 };

/** Starts a production process on the database of `backend`, and kills it when the test ends. */
export async function startProcess(backend, environment = {}) {
  const backendProcess = await startBackendProcess({ ...backend.environment, ...environment });
  onTestFinished(() => backendProcess.stop());
  return backendProcess;
}

export function createClient(backendProcess, user) {
  return supertest.agent(backendProcess.url).auth(user.token, { type: 'bearer' });
}

/** Blocks writes to `table`, calls `startWork`, and calls `interruptWork` once a transaction waits for the table. */
export async function interruptAtWrite(backend, table, startWork, interruptWork) {
  await backend.dependencies.db.transaction(async (db) => {
    await db.execute(sql`lock table ${table} in share mode`);
    const work = await startWork();
    const waitingQuery = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect.poll(async () => (await db.execute(waitingQuery)).rowCount, POLL_OPTIONS).toBeGreaterThan(0);
    await interruptWork(work);
  });
}
