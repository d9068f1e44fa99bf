import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { applyStoreReport } from '@kerteriz/backend/src/services/billing/subscriptions.ts';
import { DAY_MS } from '@kerteriz/shared/locale';
import { buildDevSubscription } from '../standIns/devStore.ts';

const PERIOD_AGE_MS = 12 * DAY_MS;

/** Backs a paid plan with a subscription in the dev store, so that it has a renewal date and can be cancelled. */
export async function seedBilling(context: UserContext): Promise<void> {
  const { plan } = context.user;
  if (plan === 'free') return;
  const now = context.getNow();
  const subscription = buildDevSubscription(context, plan, new Date(now.getTime() - PERIOD_AGE_MS));
  await applyStoreReport(context, { ...subscription, store: 'apple', checkedAt: now.toISOString() });
}
