import type { User } from '@kerteriz/shared/auth';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshQueries } from '../../services/api/queryClient';
import { useAccount } from '../../services/session/useAccount';
import { useBilling, useIsStoreConfigured } from './queries';

/** Delivers interrupted and late-approved purchases: at start, on foreground, on reconnect and on a store event. */
export function PurchaseRecovery(): null {
  const billing = useBilling();
  const isStoreConfigured = useIsStoreConfigured();
  const { queryClient, userAtSignIn } = useAccount();

  useEffect(() => {
    if (!isStoreConfigured) return;
    async function refreshPlan(): Promise<void> {
      const plan = await billing.getPlan();
      const cachedUser = queryClient.getQueryData<User>(['/me']) ?? userAtSignIn;
      if (plan !== cachedUser.plan) await refreshQueries(queryClient);
    }
    function recoverPurchases(): void {
      // After a failure the purchase stays unfinished in the store, and the next trigger submits it again.
      if (onlineManager.isOnline() && focusManager.isFocused()) refreshPlan().catch(() => undefined);
    }

    recoverPurchases();
    const unsubscribers = [
      billing.addPurchaseListener(recoverPurchases),
      onlineManager.subscribe(recoverPurchases),
      focusManager.subscribe(recoverPurchases),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [billing, isStoreConfigured, queryClient, userAtSignIn]);
  return null;
}
