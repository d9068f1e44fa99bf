import type { PaidPlan } from '@kerteriz/shared/billing';
import { useQueryClient } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoachButton, OnlineButton } from '../../components/OnlineButton';
import { InlineAlert } from '../../components/ui';
import { useCapabilities } from '../../services/api/accountQueries';
import { refreshQueries } from '../../services/api/queryClient';
import { closeUpgradePrompt } from '../../stores/upgradePrompt';
import {
  useBilling,
  useBillingStatus,
  useIsStoreConfigured,
  usePrices,
  useRestorePurchases,
  type PurchaseAction,
} from './queries';

/** Replaces the purchase button after a payment that the backend has not confirmed. */
function RestoreButton({ purchase }: { purchase: PurchaseAction }): ReactElement {
  const { t } = useTranslation('billing');
  const restoration = useRestorePurchases(() => {
    purchase.reset();
    closeUpgradePrompt();
  });
  const label = t(restoration.error ? 'manage.restoreAgain' : 'manage.restore');
  return <OnlineButton label={label} isLoading={restoration.isPending} onPress={restoration.run} />;
}

/** Buys `plan`, or says why it cannot be bought here. Nothing is sold before its price is on the screen. */
export function PurchaseButton({ plan, purchase }: { plan: PaidPlan; purchase: PurchaseAction }): ReactElement {
  const { t } = useTranslation('billing');
  const queryClient = useQueryClient();
  const { store } = useBilling();
  const isStoreConfigured = useIsStoreConfigured();
  const capabilities = useCapabilities();
  const status = useBillingStatus();
  const prices = usePrices();
  const subscription = status.data?.subscription;

  if (purchase.error?.details.reason === 'purchase_unconfirmed') return <RestoreButton purchase={purchase} />;
  if (isStoreConfigured === false)
    return <InlineAlert icon={Store} tone="info" title={t('purchase.storeUnavailable')} />;
  if (subscription?.willRenew && subscription.store !== store) {
    const title = t('purchase.otherStore', { store: t(`stores.${subscription.store}`) });
    return <InlineAlert icon={Store} tone="info" title={title} />;
  }

  const isReady = prices.data?.[plan] !== undefined && status.data !== undefined;
  const isFetching = [capabilities, status, prices].some((query) => query.isFetching);
  if (!isReady && !isFetching) {
    return (
      <OnlineButton label={t('purchase.reloadPrices')} variant="dark" onPress={() => refreshQueries(queryClient)} />
    );
  }
  return (
    <CoachButton
      label={t(plan === subscription?.plan ? 'purchase.resubscribe' : `purchase.${plan}`)}
      isLoading={!isReady || purchase.isPending}
      onPress={() => purchase.run(plan)}
    />
  );
}
