import maxBy from 'lodash/maxBy.js';
import { z } from 'zod';
import { createInvalidPurchaseError, getPlanOfProduct, type StoreSubscription } from './store.ts';

/** A cancelled subscription is paid for until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** A purchase whose payment is pending has no times yet. */
const timeSchema = z.coerce.date().default(new Date(0));
const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();
const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: timeSchema,
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

/** The used fields of the Play Developer API's `SubscriptionPurchaseV2`. */
export const playPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: timeSchema,
  lineItems: z.array(lineItemSchema),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountSchema,
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountSchema }).optional(),
});

export function convertPlayPurchase(
  purchaseToken: string,
  purchase: z.infer<typeof playPurchaseSchema>,
): StoreSubscription {
  // A deferred downgrade adds a second item, which has no expiry until it starts.
  const currentItem = maxBy(purchase.lineItems, (item) => item.expiryTime.getTime());
  if (!currentItem) throw createInvalidPurchaseError('The Play purchase has no line items');
  const account =
    purchase.externalAccountIdentifiers ?? purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    purchaseToken,
    userId: account?.obfuscatedExternalAccountId,
    plan: getPlanOfProduct(currentItem.productId),
    isActive: ENTITLED_STATES.includes(purchase.subscriptionState),
    willRenew: purchase.lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
    isSandbox: purchase.testPurchase !== undefined,
    startedAt: purchase.startTime.toISOString(),
    expiresAt: currentItem.expiryTime.toISOString(),
    replacedPurchaseToken: purchase.linkedPurchaseToken,
  };
}
