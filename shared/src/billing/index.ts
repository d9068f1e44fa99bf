import { z } from 'zod';
import { timestampSchema } from '../api/fields.ts';
import { planSchema } from '../plans/index.ts';

export const storeNameSchema = z.enum(['apple', 'google']);
export type StoreName = z.infer<typeof storeNameSchema>;

export const paidPlanSchema = planSchema.exclude(['free']);
export type PaidPlan = z.infer<typeof paidPlanSchema>;
export const PAID_PLANS = paidPlanSchema.options;

/** The subscription products. Both stores use the same ids, and set the prices. */
export const PRODUCTS: Record<PaidPlan, { id: string; period: 'month' | 'year' }> = {
  standard: { id: 'app.kerteriz.standard.monthly', period: 'month' },
  pro: { id: 'app.kerteriz.pro.monthly', period: 'month' },
  premium: { id: 'app.kerteriz.premium.annual', period: 'year' },
};

export function findPlanByProductId(productId: string): PaidPlan | undefined {
  return PAID_PLANS.find((plan) => PRODUCTS[plan].id === productId);
}

/** `token` is StoreKit's signed transaction or Play Billing's purchase token. */
export const purchaseProofSchema = z.object({ store: storeNameSchema, token: z.string().min(1).max(20_000) });
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

const subscriptionSchema = z.object({
  store: storeNameSchema,
  plan: paidPlanSchema,
  expiresAt: timestampSchema,
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** `subscription` is null on Free and on a plan that only the operator granted. */
export const billingStatusSchema = z.object({ plan: planSchema, subscription: subscriptionSchema.nullable() });
export type BillingStatus = z.infer<typeof billingStatusSchema>;
