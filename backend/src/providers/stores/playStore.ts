import { PRODUCTS } from '@kerteriz/shared/billing';
import { MINUTE_MS } from '@kerteriz/shared/locale';
import { createRemoteJWKSet, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { ConfigWith } from '../../config/account.ts';
import { ApiError, HttpStatusError, parseInput } from '../../errors.ts';
import { fetchVendorJson, fetchVendorText } from '../vendorRequest.ts';
import { convertPlayPurchase, playPurchaseSchema } from './playSubscription.ts';
import { createInvalidPurchaseError, type Store, type StoreSubscription } from './store.ts';

type PlayConfig = ConfigWith<'playStore'>;

const GOOGLE_URLS = {
  api: 'https://androidpublisher.googleapis.com',
  token: 'https://oauth2.googleapis.com/token',
  keys: 'https://www.googleapis.com/oauth2/v3/certs',
};
const PUSH_TOKEN_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

/** Returns a function that gives the service account's Authorization header, and reuses its token until expiry. */
function createAuthorizer(config: PlayConfig, tokenUrl: string): () => Promise<Record<string, string>> {
  let accessToken = { value: '', expiryTime: 0 };
  return async () => {
    if (accessToken.expiryTime < Date.now() + MINUTE_MS) {
      const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuer(config.PLAY_CLIENT_EMAIL)
        .setAudience(tokenUrl)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(config.PLAY_PRIVATE_KEY);
      const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
      const response = await fetchVendorJson(accessTokenSchema, tokenUrl, { method: 'POST', body });
      accessToken = { value: response.access_token, expiryTime: Date.now() + response.expires_in * 1000 };
    }
    return { Authorization: `Bearer ${accessToken.value}` };
  };
}

function rethrowUnknownToken(error: unknown): never {
  const isUnknownToken = error instanceof HttpStatusError && UNKNOWN_TOKEN_STATUSES.includes(error.code);
  throw isUnknownToken ? createInvalidPurchaseError('Google Play does not know the purchase token') : error;
}

/** The Play Developer API, and its notifications as a Pub/Sub push that is signed for the same service account. */
export function createPlayStore(config: PlayConfig, urls = GOOGLE_URLS): Store {
  const purchasesUrl = `${urls.api}/androidpublisher/v3/applications/${config.APP_ID}/purchases`;
  const getHeaders = createAuthorizer(config, urls.token);
  const pushKeys = createRemoteJWKSet(new URL(urls.keys));

  async function verifyPurchase(purchaseToken: string): Promise<StoreSubscription> {
    const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
    const headers = await getHeaders();
    const purchaseUrl = `${purchasesUrl}/subscriptionsv2/${tokenPath}`;
    const purchase = await fetchVendorJson(playPurchaseSchema, purchaseUrl, { headers }).catch(rethrowUnknownToken);
    const subscription = convertPlayPurchase(purchaseToken, purchase);
    if (purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return subscription;

    // Google refunds a purchase that is not acknowledged within three days.
    const acknowledgeUrl = `${purchasesUrl}/subscriptions/${PRODUCTS[subscription.plan].id}/${tokenPath}:acknowledge`;
    return { ...subscription, acknowledge: () => fetchVendorText(acknowledgeUrl, { method: 'POST', headers }) };
  }

  async function authenticatePush(authorization = ''): Promise<void> {
    const options = { issuer: PUSH_TOKEN_ISSUERS, audience: `${config.PUBLIC_URL}/billing/notifications/google` };
    const token = await jwtVerify(authorization.replace(/^Bearer /, ''), pushKeys, options).catch(() => undefined);
    if (token?.payload.email !== config.PLAY_CLIENT_EMAIL || token.payload.email_verified !== true) {
      throw new ApiError('unauthenticated', 'The push token was not issued by Google for PLAY_CLIENT_EMAIL');
    }
  }

  return {
    verifyPurchase,
    refreshSubscription: ({ purchaseToken }) => verifyPurchase(purchaseToken),
    async readNotification({ body, authorization }) {
      await authenticatePush(authorization);
      const { data } = parseInput(pushBodySchema, body).message;
      const notification = notificationSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
      const reference = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      return reference ? verifyPurchase(reference.purchaseToken) : null;
    },
  };
}
