import type { PaidPlan, StoreName } from '@kerteriz/shared/billing';
import type { Plan } from '@kerteriz/shared/plans';
import type { ApiClient } from '../api/apiClient';

/** `pending` awaits approval or payment in the store. `deferred` is a downgrade that starts at the next renewal. */
export type PurchaseOutcome = 'purchased' | 'deferred' | 'pending' | 'cancelled';

/** As the store formats them, in the currency of the user's storefront. */
export type Prices = Partial<Record<PaidPlan, string>>;

/** One account's access to this phone's store. The backend alone decides the plan. */
export interface Billing {
  store: StoreName;
  getPrices(): Promise<Prices>;
  /** Submits the purchases that the backend has not confirmed yet, and returns the plan that it holds. */
  getPlan(): Promise<Plan>;
  purchase(plan: PaidPlan): Promise<PurchaseOutcome>;
  /** Submits every purchase of the store account. Returns null when it has no active subscription. */
  restore(): Promise<Plan | null>;
  /** Opens the store's subscription settings, where the user cancels. */
  cancel(): Promise<void>;
  /** Reports purchases that complete outside `purchase`. Returns the function that removes `listener`. */
  addPurchaseListener(listener: () => void): () => void;
}

export interface BillingAccount {
  api: ApiClient;
  userId: string;
}
