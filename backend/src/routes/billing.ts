import { billingStatusSchema, purchaseProofSchema, storeNameSchema } from '@kerteriz/shared/billing';
import { z } from 'zod';
import { getBillingStatus } from '../services/billing/plans.ts';
import { handleStoreNotification, submitPurchase } from '../services/billing/purchases.ts';
import { definePublicRoute, defineRoute } from './defineRoute.ts';

export const billingRoutes = [
  defineRoute({
    method: 'get',
    path: '/billing',
    summary: "Returns the user's plan and store subscription.",
    response: billingStatusSchema,
    handle: getBillingStatus,
  }),
  defineRoute({
    method: 'post',
    path: '/billing/purchases',
    summary: 'Verifies a purchase with its store and applies the plan.',
    body: purchaseProofSchema,
    response: billingStatusSchema,
    handle: (context, { body }) => submitPurchase(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/billing/notifications/:store',
    summary: 'Receives a signed App Store notification or an authenticated Google Play push.',
    params: z.object({ store: storeNameSchema }),
    body: z.looseObject({}),
    handle: (dependencies, { params, body, request }) =>
      handleStoreNotification(dependencies, params.store, { body, authorization: request.get('Authorization') }),
  }),
];
