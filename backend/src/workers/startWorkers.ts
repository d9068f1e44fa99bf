import { PgBoss } from 'pg-boss';
import type { Dependencies } from '../dependencies.ts';
import { accountTasks } from './account.ts';
import { cleanUpTasks } from './cleanUp.ts';
import { interviewTasks } from './interview.ts';
import type { ScheduledTask } from './scheduledTask.ts';
import { signalsTasks } from './signals.ts';
import { skillsTasks } from './skills.ts';

const SCHEDULED_TASKS = [...cleanUpTasks, ...accountTasks, ...interviewTasks, ...signalsTasks, ...skillsTasks];

async function runTask(dependencies: Dependencies, task: ScheduledTask): Promise<void> {
  await task.run(dependencies).catch((error: unknown) => {
    dependencies.logger.error({ error, task: task.name }, 'scheduled task failed');
    // pg-boss stores the thrown error, and the original can quote user content.
    throw new Error(`Scheduled task ${task.name} failed`);
  });
}

/** Schedules `tasks` and returns the function that stops this process's workers. */
export async function startWorkers(dependencies: Dependencies, tasks = SCHEDULED_TASKS): Promise<() => Promise<void>> {
  const boss = new PgBoss({ connectionString: dependencies.config.DATABASE_URL, max: 2 });
  boss.on('error', (error) => dependencies.logger.error({ error }, 'job queue failed'));
  await boss.start();
  for (const task of tasks) {
    // `short` queues at most one run, and a run that a killed process left active does not block the next.
    await boss.createQueue(task.name, { policy: 'short', retryDelay: 60 });
    await boss.schedule(task.name, task.cron, null, { tz: 'Europe/Istanbul' });
    if (task.runsAtStartup) await boss.send(task.name);
    await boss.work(task.name, () => runTask(dependencies, task));
  }
  return () => boss.stop();
}
