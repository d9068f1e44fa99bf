import { generateKeyPairSync } from 'node:crypto';
import { PRODUCTS } from '@kerteriz/shared/billing';
import { DAY_MS } from '@kerteriz/shared/locale';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import { hasCredentials } from '../../src/config/account.ts';
import { createAppStore } from '../../src/providers/stores/appStore.ts';
import type { CertificateChain } from './certificateChain.ts';
import { exportPrivateKey, startStoreListener, type StandInPurchase, type StoreServer } from './storeServer.ts';

const APP_APPLE_ID = 6_400_000_001;
const STATUSES = { active: 1, expired: 2, onHold: 3, gracePeriod: 4, refunded: 5 };

export function buildTransaction(purchase: StandInPurchase): object {
  return {
    bundleId: 'app.kerteriz',
    originalTransactionId: purchase.id,
    productId: PRODUCTS[purchase.plan].id,
    environment: purchase.isSandbox ? 'Sandbox' : 'Production',
    appAccountToken: purchase.userId,
    purchaseDate: Date.now(),
    expiresDate: purchase.expiryTime - (purchase.state === 'gracePeriod' ? 16 * DAY_MS : 0),
    revocationDate: purchase.state === 'refunded' ? Date.now() : undefined,
  };
}

async function buildStatusResponse(chain: CertificateChain, purchase: StandInPurchase): Promise<object> {
  const gracePeriodExpiresDate = purchase.state === 'gracePeriod' ? purchase.expiryTime : undefined;
  const status = {
    originalTransactionId: purchase.id,
    status: STATUSES[purchase.state],
    signedTransactionInfo: await chain.signPayload(buildTransaction(purchase)),
    signedRenewalInfo: await chain.signPayload({ autoRenewStatus: Number(purchase.willRenew), gracePeriodExpiresDate }),
  };
  return { data: [{ lastTransactions: [status] }] };
}

/** Starts a stand-in for the App Store Server API on loopback. It signs with `chain`. */
export async function startAppStoreServer(chain: CertificateChain): Promise<StoreServer> {
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const purchasesById = new Map<string, StandInPurchase>();
  const router = Router().get('/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
    const apiToken = String(request.get('Authorization')).replace('Bearer ', '');
    await jwtVerify(apiToken, apiKeys.publicKey, {
      issuer: 'issuer',
      audience: 'appstoreconnect-v1',
      requiredClaims: ['bid'],
    });
    const purchase = purchasesById.get(request.params.id);
    const isInEnvironment = request.params.environment === (purchase?.isSandbox ? 'sandbox' : 'production');
    if (purchase && isInEnvironment) response.json(await buildStatusResponse(chain, purchase));
    else response.sendStatus(404);
  });
  const listener = await startStoreListener(router);
  const apiUrls = { production: `${listener.url}/production`, sandbox: `${listener.url}/sandbox` };
  const createToken = (purchase: StandInPurchase): Promise<string> => chain.signPayload(buildTransaction(purchase));

  return {
    listener,
    purchasesById,
    environment: {
      APP_STORE_APP_ID: String(APP_APPLE_ID),
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'KEY',
      APP_STORE_PRIVATE_KEY: exportPrivateKey(apiKeys.privateKey),
      APP_STORE_ROOT_CERTIFICATE: chain.rootPem,
    },
    createAdapter: (config) => (hasCredentials(config, 'appStore') ? createAppStore(config, apiUrls) : undefined),
    createToken,
    async createNotification(purchase) {
      const data = { appAppleId: APP_APPLE_ID, signedTransactionInfo: await createToken(purchase) };
      return { body: { signedPayload: await chain.signPayload({ data }) } };
    },
  };
}
