import { PRODUCTS } from '@kerteriz/shared/billing';
import type { StoreModule } from '../src/services/billing/storeModule';

/** A store with prices and no purchases, in which the user closes the payment sheet. Its functions are Jest mocks. */
export function createFakeStoreModule(): StoreModule {
  return {
    store: 'apple',
    getProducts: jest.fn(async () => [
      { id: PRODUCTS.standard.id, displayPrice: '₺199' },
      { id: PRODUCTS.pro.id, displayPrice: '₺399' },
      { id: PRODUCTS.premium.id, displayPrice: '₺4.999' },
    ]),
    purchaseProduct: jest.fn(async () => ({ status: 'cancelled' as const })),
    getPurchases: jest.fn(async () => []),
    restorePurchases: jest.fn(async () => []),
    finishPurchase: jest.fn(async () => undefined),
    openSubscriptionSettings: jest.fn(async () => undefined),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}
