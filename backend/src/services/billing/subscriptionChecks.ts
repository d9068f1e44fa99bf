import { DAY_MS } from '@kerteriz/shared/locale';
import { lte } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import { subscriptions } from '../../db/schema/billing.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { SubscriptionRow } from './plans.ts';
import { findOwnerId, queryStore } from './purchases.ts';
import { applyStoreReport, saveSubscription } from './subscriptions.ts';

const MAX_CHECKS_PER_RUN = 5000;
const CONCURRENT_CHECK_COUNT = 4;
/** How long a renewing subscription outlives its expiry while the store cannot confirm the renewal. */
const OUTAGE_TOLERANCE_MS = 2 * DAY_MS;

/** Keeps the last known state of a subscription that could not be checked, until it is overdue. */
async function handleFailedCheck(dependencies: Dependencies, row: SubscriptionRow, checkedAt: string): Promise<void> {
  const toleratedUntil = Date.parse(row.expiresAt) + (row.willRenew ? OUTAGE_TOLERANCE_MS : 0);
  // The row's own checkedAt is kept, so that a report which arrived in the meantime is not overwritten.
  await saveSubscription(dependencies, { ...row, isActive: row.isActive && Date.parse(checkedAt) < toleratedUntil });
}

async function checkSubscription(dependencies: Dependencies, row: SubscriptionRow): Promise<void> {
  const checkedAt = dependencies.getNow().toISOString();
  try {
    const report = await queryStore(dependencies, row.store, (store) => store.refreshSubscription(row));
    const userId = (await findOwnerId(dependencies, row.store, report)) ?? row.userId;
    await applyStoreReport(dependencies, { ...report, store: row.store, userId, checkedAt });
  } catch (error) {
    dependencies.logger.warn({ error, subscriptionId: row.id }, 'subscription check failed');
    await handleFailedCheck(dependencies, row, checkedAt);
  }
}

/** Asks the stores about each subscription that is due, so that plans stay right when a notification is lost. */
export async function checkDueSubscriptions(dependencies: Dependencies): Promise<void> {
  const dueRows = await dependencies.db
    .select()
    .from(subscriptions)
    .where(lte(subscriptions.nextCheckAt, dependencies.getNow().toISOString()))
    .orderBy(subscriptions.nextCheckAt)
    .limit(MAX_CHECKS_PER_RUN);
  for (const rows of chunk(dueRows, CONCURRENT_CHECK_COUNT)) {
    await Promise.all(rows.map((row) => checkSubscription(dependencies, row)));
  }
}
