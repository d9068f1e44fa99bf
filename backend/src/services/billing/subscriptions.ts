import type { StoreName } from '@kerteriz/shared/billing';
import { DAY_MS } from '@kerteriz/shared/locale';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { acquireTransactionLock, type Database } from '../../db/connection.ts';
import { subscriptions } from '../../db/schema/billing.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { StoreSubscription } from '../../providers/stores/store.ts';
import { recalculatePlan, type SubscriptionRow } from './plans.ts';

/** Both stores keep retrying a failed payment for up to 60 days. */
const RECOVERY_PERIOD_MS = 60 * DAY_MS;

export interface SubscriptionUpdate extends StoreSubscription {
  store: StoreName;
  userId: string;
  /** When the store was asked. An update never overwrites one that was asked for later. */
  checkedAt: string;
}

export async function findSubscription(
  db: Database,
  store: StoreName,
  purchaseTokens: string[],
): Promise<SubscriptionRow | undefined> {
  const hasToken = and(eq(subscriptions.store, store), inArray(subscriptions.purchaseToken, purchaseTokens));
  return (await db.select().from(subscriptions).where(hasToken))[0];
}

/** A subscription is checked daily and at its expiry, until it can no longer recover. */
function getNextCheckTime({ isActive, expiresAt }: SubscriptionUpdate, now: Date): string | null {
  const expiryTime = Date.parse(expiresAt);
  const nextDayTime = now.getTime() + DAY_MS;
  if (isActive) return new Date(Math.min(expiryTime, nextDayTime)).toISOString();
  return nextDayTime < expiryTime + RECOVERY_PERIOD_MS ? new Date(nextDayTime).toISOString() : null;
}

async function upsertSubscription(transaction: Database, update: SubscriptionUpdate, now: Date): Promise<void> {
  const { replacedPurchaseToken, acknowledge, ...state } = update;
  const row = { ...state, nextCheckAt: getNextCheckTime(update, now) };
  await transaction
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.purchaseToken],
      set: row,
      setWhere: and(lte(subscriptions.checkedAt, row.checkedAt), eq(subscriptions.isReplaced, false)),
    });
}

/** Ends the purchase that a paid plan change replaced, and returns its owner. */
async function endReplacedSubscription(transaction: Database, update: SubscriptionUpdate): Promise<string | undefined> {
  if (!update.isActive || !update.replacedPurchaseToken) return undefined;
  const [replaced] = await transaction
    .update(subscriptions)
    .set({ isActive: false, isReplaced: true, nextCheckAt: null })
    .where(and(eq(subscriptions.store, update.store), eq(subscriptions.purchaseToken, update.replacedPurchaseToken)))
    .returning();
  return replaced?.userId;
}

/** Stores `update` and recalculates the plan of each user that it affects, including an earlier owner. */
export function saveSubscription({ db, getNow }: Dependencies, update: SubscriptionUpdate): Promise<void> {
  return db.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, `subscription:${update.store}:${update.purchaseToken}`);
    const previous = await findSubscription(transaction, update.store, [update.purchaseToken]);
    await upsertSubscription(transaction, update, getNow());
    const replacedOwnerId = await endReplacedSubscription(transaction, update);

    const userIds = [update.userId, previous?.userId, replacedOwnerId].filter((userId) => userId !== undefined);
    // A fixed lock order prevents deadlocks.
    for (const userId of new Set(userIds.sort())) await recalculatePlan(transaction, userId);
  });
}

/** Applies what a store reported, then confirms the delivery where the store asks for that. */
export async function applyStoreReport(dependencies: Dependencies, report: SubscriptionUpdate): Promise<void> {
  const isAcceptedEnvironment = !report.isSandbox || dependencies.config.ACCEPT_SANDBOX_PURCHASES;
  const hasEnded = !report.willRenew && Date.parse(report.expiresAt) <= Date.parse(report.checkedAt);
  const isActive = report.isActive && isAcceptedEnvironment && !hasEnded;
  await saveSubscription(dependencies, { ...report, isActive });
  if (isActive) await report.acknowledge?.();
}
