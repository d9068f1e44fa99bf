import { DAY_MS } from '@kerteriz/shared/locale';
import { lt } from 'drizzle-orm';
import { signals } from '../db/schema/signals.ts';
import type { Dependencies } from '../dependencies.ts';
import { pollFeeds } from '../services/signals/pollFeeds.ts';
import type { ScheduledTask } from './scheduledTask.ts';

const SIGNAL_RETENTION_MS = 365 * DAY_MS;

async function deleteOldSignals({ db, getNow }: Dependencies): Promise<void> {
  await db
    .delete(signals)
    .where(lt(signals.createdAt, new Date(getNow().getTime() - SIGNAL_RETENTION_MS).toISOString()));
}

export const signalsTasks: ScheduledTask[] = [
  { name: 'poll-signal-feeds', cron: '*/15 * * * *', runsAtStartup: true, run: pollFeeds },
  { name: 'delete-old-signals', cron: '45 4 * * *', run: deleteOldSignals },
];
