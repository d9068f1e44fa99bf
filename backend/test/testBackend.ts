import { randomUUID } from 'node:crypto';
import type { RequestListener } from 'node:http';
import type { User } from '@kerteriz/shared/auth';
import { getIstanbulMonth } from '@kerteriz/shared/locale';
import { METERS, type Meter } from '@kerteriz/shared/plans';
import supertest from 'supertest';
import { createApp } from '../src/app.ts';
import { loadConfig, type Environment } from '../src/config/loadConfig.ts';
import { getOnlyRow } from '../src/db/connection.ts';
import { users } from '../src/db/schema/auth.ts';
import { usageRecords } from '../src/db/schema/usage.ts';
import { createDependencies, type Dependencies, type UserContext } from '../src/dependencies.ts';
import { createSession } from '../src/services/auth/sessions.ts';
import { buildRequiredEnvironment } from './backendProcess.ts';
import { createTestDatabase } from './databases.ts';
import { startLoopbackServer } from './loopbackServer.ts';
import { startSmtpServer, type LocalSmtpServer } from './smtpServer.ts';

type UsageCounts = Partial<Record<Meter, number>>;
export type TestUserOptions = Partial<User> & { usage?: UsageCounts };

export interface TestUser extends User {
  token: string;
  /** Sends requests with this user's bearer token. */
  client: supertest.Agent;
  /** For calling services directly. */
  context: UserContext;
}

export interface TestBackendOptions {
  environment?: Environment;
  overrides?: Partial<Omit<Dependencies, 'db'>>;
  createListener?: (dependencies: Dependencies, smtpServer: LocalSmtpServer) => RequestListener;
}

export interface TestBackend {
  url: string;
  environment: Environment;
  dependencies: Dependencies;
  smtpServer: LocalSmtpServer;
  /** Sends requests with no bearer token. */
  client: supertest.Agent;
  createUser(options?: TestUserOptions): Promise<TestUser>;
  /** Freezes the backend's clock; null restores the system clock. */
  setNow(timestamp: Date | string | null): void;
  /** Freezes the backend's clock `durationMs` after its current time. */
  advanceClock(durationMs: number): void;
  close(): Promise<void>;
}

async function insertUsage({ db, user, getNow }: UserContext, usage: UsageCounts): Promise<void> {
  const row = { userId: user.id, month: getIstanbulMonth(getNow()), status: 'committed' } as const;
  const rows = METERS.flatMap((meter) => Array.from({ length: usage[meter] ?? 0 }, () => ({ ...row, meter })));
  if (rows.length > 0) await db.insert(usageRecords).values(rows);
}

async function createUser(
  dependencies: Dependencies,
  url: string,
  { usage = {}, ...fields }: TestUserOptions,
): Promise<TestUser> {
  const values = { email: `${randomUUID()}@example.com`, ...fields };
  const user = getOnlyRow(await dependencies.db.insert(users).values(values).returning());
  const context = { ...dependencies, user };
  await insertUsage(context, usage);
  const { token } = await createSession(dependencies, user);
  return { ...user, token, context, client: supertest.agent(url).auth(token, { type: 'bearer' }) };
}

/** Starts the real backend on loopback, with its own database and SMTP server. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<TestBackend> {
  const database = await createTestDatabase();
  const smtpServer = await startSmtpServer();
  const { server, url, close: closeServer } = await startLoopbackServer();
  const environment = {
    ...buildRequiredEnvironment(database.url, smtpServer.url, url),
    LOG_LEVEL: 'error',
    ...options.environment,
  };

  let frozenTime: Date | string | null = null;
  const getNow = (): Date => new Date(frozenTime ?? Date.now());
  const dependencies = { ...createDependencies(loadConfig(environment)), getNow, ...options.overrides };
  server.on('request', (options.createListener ?? createApp)(dependencies, smtpServer));

  return {
    url,
    environment,
    dependencies,
    smtpServer,
    client: supertest.agent(url),
    createUser: (userOptions = {}) => createUser(dependencies, url, userOptions),
    setNow(timestamp) {
      frozenTime = timestamp;
    },
    advanceClock(durationMs) {
      frozenTime = new Date(getNow().getTime() + durationMs);
    },
    async close() {
      await Promise.all([closeServer(), smtpServer.close()]);
      await dependencies.db.$client.end();
      await database.drop();
    },
  };
}
