import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { PRODUCTS } from '@kerteriz/shared/billing';
import express, { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { hasCredentials } from '../../src/config/account.ts';
import { createPlayStore } from '../../src/providers/stores/playStore.ts';
import { exportPrivateKey, startStoreListener, type StandInPurchase, type StoreServer } from './storeServer.ts';

const CLIENT_EMAIL = 'billing@kerteriz.example';
const ACCESS_TOKEN = 'play-access-token';
const STATES = {
  active: 'ACTIVE',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

function buildPurchaseResource(purchase: StandInPurchase): object {
  const state = purchase.state === 'active' && !purchase.willRenew ? 'CANCELED' : STATES[purchase.state];
  const lineItem = {
    productId: PRODUCTS[purchase.plan].id,
    expiryTime: new Date(purchase.expiryTime),
    autoRenewingPlan: purchase.willRenew ? { autoRenewEnabled: true } : {},
  };
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    startTime: new Date(),
    lineItems: [lineItem],
    linkedPurchaseToken: purchase.replacedId,
    testPurchase: purchase.isSandbox ? {} : undefined,
    externalAccountIdentifiers: purchase.userId && { obfuscatedExternalAccountId: purchase.userId },
  };
}

function createPurchasesRouter(purchasesById: Map<string, StandInPurchase>): Router {
  return Router()
    .use((request, response, next) =>
      request.get('Authorization') === `Bearer ${ACCESS_TOKEN}` ? next() : response.sendStatus(401),
    )
    .get('/subscriptionsv2/tokens/:token', (request, response) => {
      const purchase = purchasesById.get(request.params.token);
      return purchase ? response.json(buildPurchaseResource(purchase)) : response.sendStatus(400);
    })
    .post('/subscriptions/:productId/tokens/:call', (request, response) => {
      const purchase = purchasesById.get(request.params.call.replace(/:acknowledge$/, ''));
      if (purchase) purchase.isAcknowledged = true;
      response.sendStatus(purchase ? 204 : 400);
    });
}

function createOAuthRouter(clientKey: KeyObject, pushKey: KeyObject): Router {
  return Router()
    .get('/keys', (_request, response) => response.json({ keys: [pushKey.export({ format: 'jwk' })] }))
    .post('/token', express.urlencoded(), async (request, response) => {
      await jwtVerify(request.body.assertion, clientKey, {
        issuer: CLIENT_EMAIL,
        requiredClaims: ['scope', 'aud', 'exp'],
      });
      response.json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
    });
}

/** Starts a stand-in for the Play Developer API, Google's token endpoint and its push signing keys on loopback. */
export async function startPlayStoreServer(): Promise<StoreServer> {
  const clientKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pushKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const purchasesById = new Map<string, StandInPurchase>();
  const router = createOAuthRouter(clientKeys.publicKey, pushKeys.publicKey);
  router.use('/androidpublisher/v3/applications/app.kerteriz/purchases', createPurchasesRouter(purchasesById));
  const listener = await startStoreListener(router);
  const urls = { api: listener.url, token: `${listener.url}/token`, keys: `${listener.url}/keys` };

  return {
    listener,
    purchasesById,
    environment: {
      PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
      PLAY_PRIVATE_KEY: exportPrivateKey(clientKeys.privateKey).replaceAll('\n', '\\n'),
    },
    createAdapter: (config) => (hasCredentials(config, 'playStore') ? createPlayStore(config, urls) : undefined),
    createToken: async (purchase) => purchase.id,
    async createNotification(purchase, audience) {
      const pushToken = await new SignJWT({ email: CLIENT_EMAIL, email_verified: true })
        .setProtectedHeader({ alg: 'RS256' })
        .setIssuer('https://accounts.google.com')
        .setAudience(audience)
        .setExpirationTime('1h')
        .sign(pushKeys.privateKey);
      const data = btoa(JSON.stringify({ subscriptionNotification: { purchaseToken: purchase.id } }));
      return { body: { message: { data } }, authorization: `Bearer ${pushToken}` };
    },
  };
}
