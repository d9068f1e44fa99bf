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

  return createStore<SessionState>((setState, getState) => {
    async function closeAccount(): Promise<void> {
      const { account } = getState();
      setState({ account: null, isRestored: true });
      closeUpgradePrompt();
      await account?.close();
      await wipeDevice(services);
    }

    async function openSession(session: StoredSession): Promise<void> {
      const account = await openAccount(services, session, () => void closeAccount());
      setAppLanguage((account.queryClient.getQueryData<User>(['/me']) ?? session.user).language);
      setState({ account, isRestored: true });
    }

    return {
      isRestored: false,
      account: null,
      publicApi,
      async restoreSession() {
        const session = await readSession(services);
        // Wiping also finishes a sign-out that an app kill interrupted.
        await (session ? openSession(session) : closeAccount());
      },
      async signIn(result) {
        await getState().account?.close();
        await openSession(await replaceSession(services, result));
      },
      async signOut() {
        const headers = { Authorization: `Bearer ${(await readSession(services))?.token}` };
        // Offline, the token cannot be revoked. It is deleted from the phone and expires on the server.
        publicApi.delete('/auth/session', { headers }).catch(() => undefined);
        await closeAccount();
      },
    };
  });
}
