import type { SignInResult } from '@kerteriz/shared/auth';
import { z } from 'zod';
import { generateId } from '../generateId';
import type { Services } from '../services';
import { clearAppStorage } from '../storage/accountStorage';
import { parseJson } from '../storage/jsonEntries';

const SESSION_KEY = 'kerteriz.session.1';

export interface StoredSession extends SignInResult {
  deviceId: string;
}

/** Only the fields that every release stores, so that a new user field does not sign anyone out. */
const requiredFieldsSchema = z.object({ token: z.string(), deviceId: z.string(), user: z.object({ id: z.string() }) });

/** Returns null when no session is stored or the stored one is corrupt. Rejects when the store cannot be read. */
export async function readSession({ secureStore }: Services): Promise<StoredSession | null> {
  const session = parseJson(await secureStore.getItem(SESSION_KEY));
  return requiredFieldsSchema.safeParse(session).success ? (session as StoredSession) : null;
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
