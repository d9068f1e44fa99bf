import type { SignInResult } from '@kerteriz/shared/auth';
import { generateId } from '../generateId';
import type { Services } from '../services';
import { clearAppStorage } from '../storage/accountStorage';

const SESSION_KEY = 'kerteriz.session.1';

export interface StoredSession extends SignInResult {
  deviceId: string;
}

export async function readSession({ secureStore }: Services): Promise<StoredSession | null> {
  return JSON.parse((await secureStore.getItem(SESSION_KEY)) ?? 'null') as StoredSession | null;
}

/** Removes the token, storage, files and notifications. A step that fails does not stop the others. */
export async function wipeDevice({ secureStore, files, notifications }: Services): Promise<void> {
  await Promise.allSettled([
    secureStore.deleteItem(SESSION_KEY),
    clearAppStorage(),
    files.deleteAllFiles(),
    notifications.clearNotifications(),
  ]);
}

/** Wipes whatever an earlier account left, then stores the new session. */
export async function replaceSession(services: Services, signInResult: SignInResult): Promise<StoredSession> {
  await wipeDevice(services);
  const session = { ...signInResult, deviceId: generateId() };
  await services.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  return session;
}
