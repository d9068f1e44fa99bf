import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { requireFound } from '@kerteriz/backend/src/errors.ts';
import {
  createInvalidPurchaseError,
  type Store,
  type StoreSubscription,
} from '@kerteriz/backend/src/providers/stores/store.ts';
import { defineRoute, type Route } from '@kerteriz/backend/src/routes/defineRoute.ts';
import { applyStoreReport, findSubscription } from '@kerteriz/backend/src/services/billing/subscriptions.ts';
import { createListSchema } from '@kerteriz/shared/api';
import { paidPlanSchema, PRODUCTS, storeNameSchema, type PaidPlan } from '@kerteriz/shared/billing';
import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import type { StandIn } from './standIn.ts';

const purchaseSchema = z.object({ id: z.string(), productId: z.string(), token: z.string(), isFinished: z.boolean() });

function getPurchaseToken({ user }: UserContext): string {
  return `dev-${user.id}`;
}

function getPeriod(plan: PaidPlan, start: Date): Pick<StoreSubscription, 'startedAt' | 'expiresAt'> {
  const monthCount = PRODUCTS[plan].period === 'year' ? 12 : 1;
  return { startedAt: start.toISOString(), expiresAt: addMonths(start, monthCount).toISOString() };
}

/** Returns the user's one subscription in the dev store, bought at `start`. */
export function buildDevSubscription(
  context: UserContext,
  plan: PaidPlan,
  start: Date,
): StoreSubscription & { userId: string } {
  const state = { isActive: true, willRenew: true, isSandbox: false };
  return {
    purchaseToken: getPurchaseToken(context),
    userId: context.user.id,
    plan,
    ...state,
    ...getPeriod(plan, start),
  };
}

function convertToPurchase({ purchaseToken, plan }: StoreSubscription): z.infer<typeof purchaseSchema> {
  return { id: purchaseToken, productId: PRODUCTS[plan].id, token: purchaseToken, isFinished: true };
}

function createStore(subscriptionsByToken: Map<string, StoreSubscription>): Store {
  return {
    async verifyPurchase(token) {
      const subscription = subscriptionsByToken.get(token);
      if (!subscription) throw createInvalidPurchaseError('The dev store does not know the token');
      return subscription;
    },
    async refreshSubscription(subscription) {
      const isRenewalDue = subscription.willRenew && new Date(subscription.expiresAt) <= new Date();
      return isRenewalDue ? { ...subscription, ...getPeriod(subscription.plan, new Date()) } : subscription;
    },
    readNotification: async () => null,
  };
}

function createRoutes(subscriptionsByToken: Map<string, StoreSubscription>): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/dev/store/purchases',
      summary: 'Lists what the user bought since the dev server started.',
      response: createListSchema(purchaseSchema),
      handle(context) {
        const subscription = subscriptionsByToken.get(getPurchaseToken(context));
        return { items: subscription ? [convertToPurchase(subscription)] : [] };
      },
    }),
    defineRoute({
      method: 'post',
      path: '/dev/store/purchases',
      summary: 'Sells a plan at no charge. The app must still submit the purchase to the backend.',
      body: z.object({ plan: paidPlanSchema }),
      response: purchaseSchema,
      handle(context, { body }) {
        const subscription = buildDevSubscription(context, body.plan, context.getNow());
        subscriptionsByToken.set(subscription.purchaseToken, subscription);
        return convertToPurchase(subscription);
      },
    }),
    defineRoute({
      method: 'post',
      path: '/dev/store/cancellation',
      summary: "Turns renewal off and reports it to the backend, as a store's notification would.",
      isAllowedWhenLocked: true,
      body: z.object({ store: storeNameSchema }),
      async handle(context, { body }) {
        const row = await findSubscription(context.db, body.store, [getPurchaseToken(context)]);
        const report = {
          ...requireFound(row, 'subscription'),
          willRenew: false,
          checkedAt: context.getNow().toISOString(),
        };
        subscriptionsByToken.set(report.purchaseToken, report);
        await applyStoreReport(context, report);
      },
    }),
  ];
}

/** An in-memory store, and the routes through which the fake Billing buys from it. */
export function createStoreStandIn(): StandIn {
  const subscriptionsByToken = new Map<string, StoreSubscription>();
  const store = createStore(subscriptionsByToken);
  return { overrides: { stores: { apple: store, google: store } }, routes: createRoutes(subscriptionsByToken) };
}
