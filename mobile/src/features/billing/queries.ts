import type { BillingStatus, PaidPlan, StoreName } from '@kerteriz/shared/billing';
import type { Plan } from '@kerteriz/shared/plans';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic, useToast } from '../../components/ui';
import { useCapabilities } from '../../services/api/accountQueries';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';
import type { Billing, Prices, PurchaseOutcome } from '../../services/billing/billing';
import { useServices } from '../../services/services';
import { useAccount } from '../../services/session/useAccount';

const SUBSCRIPTION_PAGE_URLS: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export type PurchaseAction = OnlineAction<PaidPlan, PurchaseOutcome>;

export function useBilling(): Billing {
  const { createBilling } = useServices();
  const { api, userAtSignIn } = useAccount();
  return useMemo(() => createBilling({ api, userId: userAtSignIn.id }), [createBilling, api, userAtSignIn]);
}

/** Returns whether the backend can verify purchases of this phone's store, or undefined until that is known. */
export function useIsStoreConfigured(): boolean | undefined {
  const { store } = useBilling();
  return useCapabilities().data?.stores.includes(store);
}

/** Always stale, so that it is refetched when the user returns from the store's subscription settings. */
export function useBillingStatus(): UseQueryResult<BillingStatus> {
  return useApiQuery<BillingStatus>('/billing', { staleTime: 0 });
}

export function usePrices(): UseQueryResult<Prices> {
  const billing = useBilling();
  const isStoreConfigured = useIsStoreConfigured();
  return useQuery({
    queryKey: ['store-prices'],
    queryFn: () => billing.getPrices(),
    enabled: isStoreConfigured === true,
  });
}

export function usePurchase(onPurchased?: () => void): PurchaseAction {
  const { t } = useTranslation(['billing', 'common']);
  const billing = useBilling();
  const showToast = useToast();
  const purchase = useOnlineAction(
    (_api, plan: PaidPlan) => billing.purchase(plan),
    (outcome, plan) => {
      if (outcome === 'cancelled') return;
      playHaptic('accept');
      showToast(t(`purchase.${outcome}`, { plan: t(`common:plans.${plan}`) }));
      onPurchased?.();
    },
  );

  // A restore or a recovered purchase changes the status, which makes the error of an earlier attempt obsolete.
  const status = useBillingStatus().data;
  const clearError = useEffectEvent(() => {
    if (purchase.error) purchase.reset();
  });
  useEffect(() => clearError(), [status]);
  return purchase;
}

export function useRestorePurchases(onFinished?: () => void): OnlineAction<void, Plan | null> {
  const { t } = useTranslation(['billing', 'common']);
  const billing = useBilling();
  const showToast = useToast();
  return useOnlineAction(
    () => billing.restore(),
    (plan) => {
      showToast(plan ? t('manage.restored', { plan: t(`common:plans.${plan}`) }) : t('manage.nothingToRestore'));
      onFinished?.();
    },
  );
}

/** Opens the subscription settings of the given store: natively on this phone's store, otherwise on the web. */
export function useCancelSubscription(onOpened?: () => void): OnlineAction<StoreName, unknown> {
  const billing = useBilling();
  return useOnlineAction<unknown, StoreName>(
    (_api, store) => (store === billing.store ? billing.cancel() : openURL(SUBSCRIPTION_PAGE_URLS[store])),
    onOpened,
  );
}
