import { idSchema } from '@kerteriz/shared/api';
import type { BillingStatus, PurchaseProof, StoreName } from '@kerteriz/shared/billing';
import type { Dependencies, UserContext } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import {
  createInvalidPurchaseError,
  type Store,
  type StoreNotification,
  type StoreSubscription,
} from '../../providers/stores/store.ts';
import { findUser, getUser } from '../account/users.ts';
import { getBillingStatus } from './plans.ts';
import { applyStoreReport, findSubscription } from './subscriptions.ts';

/** Runs `query` on a configured store. A failure that is not a refusal becomes `service_unavailable`. */
export async function queryStore<Result>(
  { stores, logger }: Dependencies,
  storeName: StoreName,
  query: (store: Store) => Promise<Result>,
): Promise<Result> {
  try {
    return await query(requireFound(stores[storeName], `store ${storeName}`));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    logger.error({ error, store: storeName }, 'store request failed');
    throw new ApiError('service_unavailable', `store ${storeName} did not answer`);
  }
}

/** Changes the plan only when the store confirms the purchase and names this user as its buyer. */
export async function submitPurchase(context: UserContext, proof: PurchaseProof): Promise<BillingStatus> {
  const { config, db, user, getNow } = context;
  const checkedAt = getNow().toISOString();
  const subscription = await queryStore(context, proof.store, (store) => store.verifyPurchase(proof.token));
  if ((await findOwnerId(context, proof.store, subscription)) !== user.id) {
    throw new ApiError('conflict', 'The purchase is not bound to this user', { reason: 'purchase_of_other_account' });
  }
  if (subscription.isSandbox && !config.ACCEPT_SANDBOX_PURCHASES) {
    throw createInvalidPurchaseError('A sandbox purchase requires ACCEPT_SANDBOX_PURCHASES');
  }
  await applyStoreReport(context, { ...subscription, store: proof.store, userId: user.id, checkedAt });
  return getBillingStatus({ ...context, user: await getUser(db, user.id) });
}

/** A change made outside the app names no account, so it stays with the owner of the purchase that it continues. */
export async function findOwnerId(
  { db }: Dependencies,
  store: StoreName,
  subscription: StoreSubscription,
): Promise<string | undefined> {
  const { userId, purchaseToken, replacedPurchaseToken = purchaseToken } = subscription;
  if (!userId) return (await findSubscription(db, store, [purchaseToken, replacedPurchaseToken]))?.userId;
  return idSchema.safeParse(userId).success ? (await findUser(db, 'id', userId))?.id : undefined;
}

/** Applies a renewal, cancellation, expiry or refund. A notification for a purged account is dropped. */
export async function handleStoreNotification(
  dependencies: Dependencies,
  storeName: StoreName,
  notification: StoreNotification,
): Promise<void> {
  const checkedAt = dependencies.getNow().toISOString();
  const subscription = await queryStore(dependencies, storeName, (store) => store.readNotification(notification));
  const userId = subscription && (await findOwnerId(dependencies, storeName, subscription));
  if (userId) await applyStoreReport(dependencies, { ...subscription, store: storeName, userId, checkedAt });
}
