import { once } from 'node:events';
import { createApp } from './app.ts';
import { loadConfig } from './config/loadConfig.ts';
import { migrateDatabase } from './db/setup.ts';
import { createDependencies } from './dependencies.ts';
import { drainServer, startServer } from './httpServer.ts';
import { runCommand } from './runCommand.ts';
import { warmUpCvWorker } from './services/cv-files/cvWorkerPool.ts';
import { startWorkers } from './workers/startWorkers.ts';

await runCommand(async () => {
  const config = loadConfig();
  await migrateDatabase(config.DATABASE_URL);
  const dependencies = createDependencies(config);
  const [stopWorkers] = await Promise.all([startWorkers(dependencies), warmUpCvWorker()]);
  const { server, port } = await startServer({ port: config.PORT }, createApp(dependencies));
  dependencies.logger.info({ port }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  dependencies.logger.info('draining');
  await Promise.all([drainServer(server), stopWorkers()]);
  await dependencies.db.$client.end();
});
