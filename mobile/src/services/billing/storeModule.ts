import type { StoreName } from '@kerteriz/shared/billing';

export interface StorePurchase {
  id: string;
  productId: string;
  /** What the backend verifies with the store. */
  token: string;
  isFinished: boolean;
}

export interface PurchaseOptions {
  productId: string;
  /** The store records it with the purchase, which binds the purchase to this user. */
  accountId: string;
  /** Play Billing needs the subscription to replace. StoreKit replaces within the subscription group. */
  replacedPurchase?: StorePurchase;
  isDowngrade: boolean;
}

export type StorePurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' };

/** The interface of the native module in `modules/store-billing`. */
export interface StoreModule {
  store: StoreName;
  getProducts(productIds: string[]): Promise<{ id: string; displayPrice: string }[]>;
  purchaseProduct(options: PurchaseOptions): Promise<StorePurchaseResult>;
  /** Returns the active and the unfinished purchases. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Like `getPurchases` after a refresh that can ask for the store password. */
  restorePurchases(): Promise<StorePurchase[]>;
  finishPurchase(id: string): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  addListener(eventName: 'onPurchaseUpdated', listener: () => void): { remove(): void };
}
