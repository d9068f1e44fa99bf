import { findPlanByProductId, PAID_PLANS, PRODUCTS, type BillingStatus, type PaidPlan } from '@kerteriz/shared/billing';
import { isHigherPlan } from '@kerteriz/shared/plans';
import { getErrorCode, RequestError } from '../api/apiClient';
import type { Billing, BillingAccount, PurchaseOutcome } from './billing';
import type { PurchaseOptions, StoreModule, StorePurchase } from './storeModule';

/** Marks a failure after the store has charged, so that the app does not invite a second purchase. */
function rethrowAsUnconfirmed(error: unknown): never {
  if (error instanceof RequestError && error.details.reason) throw error;
  throw new RequestError(getErrorCode(error), { reason: 'purchase_unconfirmed' });
}

export function createStoreBilling(storeModule: StoreModule, { api, userId }: BillingAccount): Billing {
  const { store } = storeModule;

  /** A purchase is finished only after the backend has stored it, so the store redelivers it after a failure. */
  async function submitPurchase({ id, token }: StorePurchase): Promise<void> {
    await api.post('/billing/purchases', { store, token });
    await storeModule.finishPurchase(id);
  }

  async function submitPurchases(purchases: StorePurchase[]): Promise<BillingStatus> {
    await Promise.all(purchases.map(submitPurchase));
    return (await api.get<BillingStatus>('/billing')).data;
  }

  async function buildPurchaseOptions(plan: PaidPlan): Promise<PurchaseOptions> {
    const productId = PRODUCTS[plan].id;
    const replacedPurchase = (await storeModule.getPurchases()).find((purchase) => purchase.productId !== productId);
    const replacedPlan = findPlanByProductId(replacedPurchase?.productId ?? '') ?? 'free';
    const isDowngrade = isHigherPlan(replacedPlan, plan);
    return { productId, accountId: userId, replacedPurchase, isDowngrade };
  }

  async function purchase(plan: PaidPlan): Promise<PurchaseOutcome> {
    const options = await buildPurchaseOptions(plan);
    const result = await storeModule.purchaseProduct(options);
    if (result.status !== 'purchased') return result.status;
    const { subscription } = await submitPurchases([result.purchase]).catch(rethrowAsUnconfirmed);
    if (subscription?.plan === plan) return 'purchased';
    return options.isDowngrade ? 'deferred' : 'pending';
  }

  return {
    store,
    purchase,
    async getPrices() {
      const products = await storeModule.getProducts(PAID_PLANS.map((plan) => PRODUCTS[plan].id));
      return Object.fromEntries(products.map(({ id, displayPrice }) => [findPlanByProductId(id), displayPrice]));
    },
    async getPlan() {
      const purchases = await storeModule.getPurchases();
      return (await submitPurchases(purchases.filter(({ isFinished }) => !isFinished))).plan;
    },
    async restore() {
      const { subscription } = await submitPurchases(await storeModule.restorePurchases());
      return subscription?.plan ?? null;
    },
    cancel: () => storeModule.openSubscriptionSettings(),
    addPurchaseListener(listener) {
      const subscription = storeModule.addListener('onPurchaseUpdated', listener);
      return () => subscription.remove();
    },
  };
}
