import type { KeyObject } from 'node:crypto';
import type { PaidPlan } from '@kerteriz/shared/billing';
import express, { type Router } from 'express';
import type { Config, Environment } from '../../src/config/loadConfig.ts';
import type { Store } from '../../src/providers/stores/store.ts';
import { startLoopbackServer } from '../loopbackServer.ts';

/** A subscription inside a stand-in store. A test changes its fields to act as the store. */
export interface StandInPurchase {
  id: string;
  userId?: string;
  plan: PaidPlan;
  state: 'active' | 'gracePeriod' | 'onHold' | 'expired' | 'refunded';
  expiryTime: number;
  willRenew: boolean;
  isSandbox?: boolean;
  isAcknowledged?: boolean;
  replacedId?: string;
}

interface StoreListener {
  url: string;
  /** While false, every request is answered with 503. */
  isAvailable: boolean;
  close(): Promise<void>;
}

export interface StoreServer {
  listener: StoreListener;
  /** The credentials that the stand-in accepts. */
  environment: Environment;
  purchasesById: Map<string, StandInPurchase>;
  /** Returns the production adapter, pointed at the stand-in. */
  createAdapter(config: Config): Store | undefined;
  /** Returns the token that a phone would submit for `purchase`. */
  createToken(purchase: StandInPurchase): Promise<string>;
  createNotification(purchase: StandInPurchase, audience: string): Promise<{ body: object; authorization?: string }>;
}

export function exportPrivateKey(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

export async function startStoreListener(router: Router): Promise<StoreListener> {
  const { server, url, close } = await startLoopbackServer();
  const listener = { url, isAvailable: true, close };
  const app = express().use((_request, response, next) => (listener.isAvailable ? next() : response.sendStatus(503)));
  server.on('request', app.use(router));
  return listener;
}
