import { lt } from 'drizzle-orm';
import { sessions, signInCodes } from '../db/schema/auth.ts';
import { authorizationCodes, authorizationRequests } from '../db/schema/socialSignIn.ts';
import type { Dependencies } from '../dependencies.ts';
import { deleteExpiredCounters } from '../services/auth/rateLimits.ts';
import { deleteExpiredCachedResults } from '../services/result-cache/resultCache.ts';
import { deleteExpiredSyncData } from '../services/sync/deleteExpiredSyncData.ts';
import { deleteExpiredResults } from '../services/usage/meteredAction.ts';
import type { ScheduledTask } from './scheduledTask.ts';

async function deleteExpiredAuthRecords({ db, getNow }: Dependencies): Promise<void> {
  for (const table of [sessions, signInCodes, authorizationRequests, authorizationCodes]) {
    await db.delete(table).where(lt(table.expiresAt, getNow().toISOString()));
  }
}

export const cleanUpTasks: ScheduledTask[] = [
  { name: 'delete-expired-auth-records', cron: '30 4 * * *', run: deleteExpiredAuthRecords },
  { name: 'delete-expired-results', cron: '35 4 * * *', run: deleteExpiredResults },
  { name: 'delete-expired-sync-data', cron: '40 4 * * *', run: deleteExpiredSyncData },
  { name: 'delete-expired-cached-results', cron: '45 4 * * *', run: deleteExpiredCachedResults },
  { name: 'delete-expired-counters', cron: '*/5 * * * *', run: deleteExpiredCounters },
];
