import type { Billing, BillingAccount } from '@kerteriz/mobile/src/services/billing/billing';
import { createStoreBilling } from '@kerteriz/mobile/src/services/billing/createStoreBilling';
import type { StoreModule, StorePurchase } from '@kerteriz/mobile/src/services/billing/storeModule';
import type { List } from '@kerteriz/shared/api';
import { findPlanByProductId, PRODUCTS } from '@kerteriz/shared/billing';
import { Platform } from 'react-native';

const SAMPLE_PRODUCTS = [
  { id: PRODUCTS.standard.id, displayPrice: '₺199' },
  { id: PRODUCTS.pro.id, displayPrice: '₺399' },
  { id: PRODUCTS.premium.id, displayPrice: '₺4.999' },
];

/** Switches plans at no charge: the app's real billing logic, over the dev API's store in place of the native module. */
export function createFakeBilling(account: BillingAccount): Billing {
  const { api } = account;
  const store = Platform.OS === 'android' ? 'google' : 'apple';
  const getPurchases = async (): Promise<StorePurchase[]> =>
    (await api.get<List<StorePurchase>>('/dev/store/purchases')).data.items;

  const storeModule: StoreModule = {
    store,
    getProducts: async () => SAMPLE_PRODUCTS,
    async purchaseProduct({ productId }) {
      const { data } = await api.post<StorePurchase>('/dev/store/purchases', { plan: findPlanByProductId(productId) });
      return { status: 'purchased', purchase: data };
    },
    getPurchases,
    restorePurchases: getPurchases,
    finishPurchase: async () => undefined,
    openSubscriptionSettings: async () => void (await api.post('/dev/store/cancellation', { store })),
    addListener: () => ({ remove: () => undefined }),
  };
  return createStoreBilling(storeModule, account);
}
