import { lt } from 'drizzle-orm';
import { authorizationCodes, authorizationRequests } from '../db/schema/socialSignIn.ts';
import type { Dependencies } from '../dependencies.ts';
import { purgeDueAccounts } from '../services/account/purge.ts';
import { checkDueSubscriptions } from '../services/billing/subscriptionChecks.ts';
import type { ScheduledTask } from './scheduledTask.ts';

async function deleteExpiredAuthorizations({ db, getNow }: Dependencies): Promise<void> {
  for (const table of [authorizationRequests, authorizationCodes]) {
    await db.delete(table).where(lt(table.expiresAt, getNow().toISOString()));
  }
}

export const accountTasks: ScheduledTask[] = [
  { name: 'purge-accounts', cron: '10 * * * *', runsAtStartup: true, run: purgeDueAccounts },
  { name: 'check-subscriptions', cron: '*/15 * * * *', run: checkDueSubscriptions },
  { name: 'delete-expired-authorizations', cron: '40 4 * * *', run: deleteExpiredAuthorizations },
];
