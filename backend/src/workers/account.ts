import { purgeDueAccounts } from '../services/account/purge.ts';
import { checkDueSubscriptions } from '../services/billing/subscriptionChecks.ts';
import type { ScheduledTask } from './scheduledTask.ts';

export const accountTasks: ScheduledTask[] = [
  { name: 'purge-accounts', cron: '10 * * * *', runsAtStartup: true, run: purgeDueAccounts },
  { name: 'check-subscriptions', cron: '*/15 * * * *', run: checkDueSubscriptions },
];
