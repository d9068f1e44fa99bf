import { randomInt } from 'node:crypto';
import type { StoreName } from '@kerteriz/shared/billing';
import { DAY_MS } from '@kerteriz/shared/locale';
import type { Response } from 'supertest';
import { afterAll, afterEach } from 'vitest';
import type { Stores } from '../../src/providers/stores.ts';
import { setUpBackend } from '../setUpBackend.ts';
import type { TestBackend, TestUser } from '../testBackend.ts';
import { startAppStoreServer } from './appStoreServer.ts';
import { generateCertificateChain, type CertificateChain } from './certificateChain.ts';
import { startPlayStoreServer } from './playStoreServer.ts';
import type { StandInPurchase, StoreServer } from './storeServer.ts';

interface StoreDriver extends StoreServer {
  /** Records a Pro subscription of `user` in the store only. */
  sellPlan(user: TestUser, overrides?: Partial<StandInPurchase>): StandInPurchase;
  submitPurchase(user: TestUser, purchase: StandInPurchase): Promise<Response>;
  sendNotification(purchase: StandInPurchase, audience?: string): Promise<Response>;
}

function createDriver(backend: TestBackend, store: StoreName, server: StoreServer): StoreDriver {
  const notificationPath = `/billing/notifications/${store}`;
  afterEach(() => void (server.listener.isAvailable = true));
  afterAll(() => server.listener.close());
  return {
    ...server,
    sellPlan(user, overrides) {
      const state = { plan: 'pro', state: 'active', willRenew: true, expiryTime: Date.now() + 30 * DAY_MS } as const;
      const purchase = { id: String(randomInt(2 ** 47)), userId: user.id, ...state, ...overrides };
      server.purchasesById.set(purchase.id, purchase);
      return purchase;
    },
    async submitPurchase(user, purchase) {
      const token = await server.createToken(purchase);
      return user.client.post('/billing/purchases').send({ store, token });
    },
    async sendNotification(purchase, audience = backend.url + notificationPath) {
      const { body, authorization = '' } = await server.createNotification(purchase, audience);
      return backend.client.post(notificationPath).set('Authorization', authorization).send(body);
    },
  };
}

/** Starts a backend whose production store adapters reach only stand-ins on loopback. */
export async function setUpStores(): Promise<
  { backend: TestBackend; chain: CertificateChain } & Record<StoreName, StoreDriver>
> {
  const chain = await generateCertificateChain();
  const [apple, google] = await Promise.all([startAppStoreServer(chain), startPlayStoreServer()]);
  const environment = {
    ...apple.environment,
    ...google.environment,
    OPERATOR_NAME: 'Örnek A.Ş.',
    OPERATOR_ADDRESS: 'İstanbul',
    TRANSCRIPTION_URL: `${apple.listener.url}/v1`,
    TRANSCRIPTION_MODEL: 'unused',
    LOG_LEVEL: 'silent',
  };
  // The adapters need the backend's configuration, so they are added once it has started.
  const stores: Stores = {};
  const backend = await setUpBackend({ environment, overrides: { stores } });
  stores.apple = apple.createAdapter(backend.dependencies.config);
  stores.google = google.createAdapter(backend.dependencies.config);
  return {
    backend,
    chain,
    apple: createDriver(backend, 'apple', apple),
    google: createDriver(backend, 'google', google),
  };
}
