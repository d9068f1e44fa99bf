import { findPlanByProductId, type PaidPlan } from '@kerteriz/shared/billing';
import { ApiError } from '../../errors.ts';

/** A subscription as its store reports it. */
export interface StoreSubscription {
  purchaseToken: string;
  /** The account id that the app passed at purchase. Absent when it was bought outside the app. */
  userId?: string;
  plan: PaidPlan;
  isActive: boolean;
  willRenew: boolean;
  isSandbox: boolean;
  /** Subscription years count from this time. */
  startedAt: string;
  expiresAt: string;
  /** The purchase that this one replaced in a plan change. */
  replacedPurchaseToken?: string;
  /** Present until the purchase is acknowledged to the store. */
  acknowledge?: () => Promise<unknown>;
}

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/** Each method returns the store's current state, so a repeated or reordered call is harmless. */
export interface Store {
  verifyPurchase(token: string): Promise<StoreSubscription>;
  refreshSubscription(subscription: StoreSubscription): Promise<StoreSubscription>;
  /** Authenticates `notification`. Returns null when it concerns no subscription. */
  readNotification(notification: StoreNotification): Promise<StoreSubscription | null>;
}

export function createInvalidPurchaseError(message: string): ApiError {
  return new ApiError('validation_failed', message, { reason: 'purchase_invalid' });
}

export function getPlanOfProduct(productId: string): PaidPlan {
  const plan = findPlanByProductId(productId);
  if (!plan) throw createInvalidPurchaseError(`productId ${productId} is not a plan`);
  return plan;
}
