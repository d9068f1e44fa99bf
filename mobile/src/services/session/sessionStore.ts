import type { SignInResult, User } from '@kerteriz/shared/auth';
import { createStore, type StoreApi } from 'zustand';
import { setAppLanguage } from '../../locales';
import { closeUpgradePrompt } from '../../stores/upgradePrompt';
import { createApiClient, type ApiClient } from '../api/apiClient';
import type { Services } from '../services';
import { openAccount, type Account } from './account';
import { readSession, replaceSession, wipeDevice, type StoredSession } from './storedSession';

export interface SessionState {
  isRestored: boolean;
  account: Account | null;
  /** For routes that need no token. */
  publicApi: ApiClient;
  restoreSession: () => Promise<void>;
  signIn: (result: SignInResult) => Promise<void>;
  /** Revokes the token and wipes the phone, including unsynced edits. Callers flush and ask first. */
  signOut: () => Promise<void>;
}

export function createSessionStore(services: Services): StoreApi<SessionState> {
  const publicApi = createApiClient(services);
  let lastTransition = Promise.resolve();

  /** Runs transitions one at a time, so that an unfinished wipe cannot delete the next account's session. */
  function runTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(transition, transition);
    return lastTransition;
  }

  return createStore<SessionState>((setState, getState) => {
    let token: string | undefined;

    async function closeAccount(): Promise<void> {
      const { account } = getState();
      token = undefined;
      setState({ account: null, isRestored: true });
      closeUpgradePrompt();
      await account?.close();
      await wipeDevice(services);
    }

    async function openSession(session: StoredSession): Promise<void> {
      async function closeRefusedSession(): Promise<void> {
        if (token === session.token) await closeAccount();
      }
      const account = await openAccount(services, session, () => void runTransition(closeRefusedSession));
      token = session.token;
      setAppLanguage((account.queryClient.getQueryData<User>(['/me']) ?? session.user).language);
      setState({ account, isRestored: true });
    }

    return {
      isRestored: false,
      account: null,
      publicApi,
      restoreSession: () =>
        runTransition(async () => {
          const session = await readSession(services);
          // Wiping also finishes a sign-out that an app kill interrupted.
          await (session ? openSession(session) : closeAccount());
        }),
      signIn: (result) =>
        runTransition(async () => {
          await getState().account?.close();
          await openSession(await replaceSession(services, result));
        }),
      signOut: () =>
        runTransition(() => {
          const headers = { Authorization: `Bearer ${token}` };
          // Offline, the token cannot be revoked. It is deleted from the phone and expires on the server.
          if (token) publicApi.delete('/auth/session', { headers }).catch(() => undefined);
          return closeAccount();
        }),
    };
  });
}
