import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { loadConfig } from '@kerteriz/backend/src/config/loadConfig.ts';
import { migrateDatabase } from '@kerteriz/backend/src/db/setup.ts';
import { createDependencies } from '@kerteriz/backend/src/dependencies.ts';
import { startServer } from '@kerteriz/backend/src/httpServer.ts';
import { runCommand } from '@kerteriz/backend/src/runCommand.ts';
import { startWorkers } from '@kerteriz/backend/src/workers/startWorkers.ts';
import { getDatabaseUrl, hasDatabase, loadEnvFile, runOnServer } from '@kerteriz/backend/test/databases.ts';
import { startSmtpServer } from '@kerteriz/backend/test/smtpServer.ts';
import { createDevApp } from './createDevApp.ts';
import { spawnExpo } from './expo.ts';
import { requireDevDatabaseName, seedTestLogins, TEST_LOGINS } from './seed/testLogins.ts';
import { startStandIns } from './standIns/startStandIns.ts';

loadEnvFile();
const apiPort = Number(process.env.PORT || 3000);
const previewPort = Number(process.env.PREVIEW_PORT || 8081);

async function prepareDatabase(): Promise<string> {
  const databaseUrl = getDatabaseUrl();
  const name = requireDevDatabaseName(databaseUrl);
  await runOnServer(async (client) => {
    if (await hasDatabase(client, name)) return;
    await client.query(`create database ${client.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  });
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

async function startDevApi(databaseUrl: string): Promise<void> {
  const smtpServer = await startSmtpServer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const standIns = await startStandIns({
    PUBLIC_URL: `http://localhost:${apiPort}`,
    AUTH_SECRET: randomUUID(),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Kerteriz <giris@kerteriz.test>',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
  const dependencies = { ...createDependencies(loadConfig(standIns.environment)), ...standIns.overrides };
  await seedTestLogins(dependencies);
  await startWorkers(dependencies);
  await startServer(
    { port: apiPort },
    createDevApp(dependencies, { smtpServer, previewPort, standInRoutes: standIns.routes }),
  );
}

await runCommand(async () => {
  await startDevApi(await prepareDatabase());
  console.log(`API:         http://localhost:${apiPort}`);
  console.log(`Preview:     http://localhost:${previewPort}`);
  console.log(`Test logins: ${TEST_LOGINS.map((login) => login.email).join(', ')}`);

  const expo = spawnExpo(['start', '--dev-client', '--port', String(previewPort)], {
    EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  process.exit(expo.exitCode ?? 0);
});
