import { SignJWT } from 'jose';
import { z } from 'zod';
import type { ConfigWith } from '../../config/account.ts';
import { parseInput } from '../../errors.ts';
import { fetchVendorJson } from '../vendorRequest.ts';
import { verifyAppStoreJws } from './appStoreSignature.ts';
import { createInvalidPurchaseError, getPlanOfProduct, type Store, type StoreSubscription } from './store.ts';

const API_URLS = { production: 'https://api.storekit.apple.com', sandbox: 'https://api.storekit-sandbox.apple.com' };
const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;

const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d+$/),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  appAccountToken: z.string().optional(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

const renewalSchema = z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() });

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusResponseSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(statusSchema) })) });

const notificationBodySchema = z.object({ signedPayload: z.string().max(100_000) });

function buildSubscription(
  status: number,
  transaction: Transaction,
  renewal: z.infer<typeof renewalSchema>,
): StoreSubscription {
  const isInGracePeriod = status === GRACE_PERIOD_STATUS;
  const expiryTime = (isInGracePeriod && renewal.gracePeriodExpiresDate) || transaction.expiresDate;
  return {
    purchaseToken: transaction.originalTransactionId,
    userId: transaction.appAccountToken?.toLowerCase(),
    plan: getPlanOfProduct(transaction.productId),
    isActive: (status === ACTIVE_STATUS || isInGracePeriod) && transaction.revocationDate === undefined,
    willRenew: renewal.autoRenewStatus === 1,
    isSandbox: transaction.environment === 'Sandbox',
    startedAt: new Date(transaction.purchaseDate).toISOString(),
    expiresAt: new Date(expiryTime).toISOString(),
  };
}

function signApiToken(config: ConfigWith<'appStore'>): Promise<string> {
  return new SignJWT({ bid: config.APP_ID })
    .setProtectedHeader({ alg: 'ES256', kid: config.APP_STORE_KEY_ID, typ: 'JWT' })
    .setIssuer(config.APP_STORE_ISSUER_ID)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(config.APP_STORE_PRIVATE_KEY);
}

/** The App Store Server API and its version 2 notifications. */
export function createAppStore(config: ConfigWith<'appStore'>, apiUrls = API_URLS): Store {
  const root = config.APP_STORE_ROOT_CERTIFICATE;
  const ownTransactionSchema = transactionSchema.extend({ bundleId: z.literal(config.APP_ID) });
  // A sandbox notification has no appAppleId, and a test notification has no transaction.
  const notificationDataSchema = z.object({
    appAppleId: z.literal(config.APP_STORE_APP_ID),
    signedTransactionInfo: z.string(),
  });
  const notificationSchema = z.object({ data: notificationDataSchema.partial().optional() });

  async function fetchSubscription(originalTransactionId: string, isSandbox: boolean): Promise<StoreSubscription> {
    const url = `${isSandbox ? apiUrls.sandbox : apiUrls.production}/inApps/v1/subscriptions/${originalTransactionId}`;
    const headers = { Authorization: `Bearer ${await signApiToken(config)}` };
    const { data: groups } = await fetchVendorJson(statusResponseSchema, url, { headers });
    const latest = groups
      .flatMap((group) => group.lastTransactions)
      .find((candidate) => candidate.originalTransactionId === originalTransactionId);
    if (!latest) throw createInvalidPurchaseError('The App Store has no subscription for the transaction');
    return buildSubscription(
      latest.status,
      await verifyAppStoreJws(latest.signedTransactionInfo, root, ownTransactionSchema),
      await verifyAppStoreJws(latest.signedRenewalInfo, root, renewalSchema),
    );
  }

  async function verifyPurchase(signedTransaction: string): Promise<StoreSubscription> {
    const transaction = await verifyAppStoreJws(signedTransaction, root, ownTransactionSchema);
    return fetchSubscription(transaction.originalTransactionId, transaction.environment === 'Sandbox');
  }

  return {
    verifyPurchase,
    refreshSubscription: ({ purchaseToken, isSandbox }) => fetchSubscription(purchaseToken, isSandbox),
    async readNotification({ body }) {
      const { signedPayload } = parseInput(notificationBodySchema, body);
      const { data } = await verifyAppStoreJws(signedPayload, root, notificationSchema);
      return data?.signedTransactionInfo ? verifyPurchase(data.signedTransactionInfo) : null;
    },
  };
}
