import type { User } from '@kerteriz/shared/auth';
import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { createQueryClient } from '../api/queryClient';
import type { Services } from '../services';
import { createAccountStorage } from '../storage/accountStorage';
import { loadDraftStore, type DraftStore } from '../storage/draftStore';
import { persistQueries } from '../storage/queryPersistence';
import { loadMutationQueue, type MutationQueue } from '../sync/mutationQueue';
import { startSynchronizer } from '../sync/synchronizer';
import type { StoredSession } from './storedSession';

/** Everything that belongs to one signed-in account. Nothing in it is shared with the next account. */
export interface Account {
  userAtSignIn: User;
  api: ApiClient;
  queryClient: QueryClient;
  queue: MutationQueue;
  draftStore: DraftStore;
  flushQueue(): Promise<void>;
  /** Aborts requests, empties the cache and refuses storage writes, so that a late response cannot write data back. */
  close(): Promise<void>;
}

/** Opens the account from the phone's storage, without waiting for any request. */
export async function openAccount(
  services: Services,
  session: StoredSession,
  onUnauthenticated: () => void,
): Promise<Account> {
  const { token, user, deviceId } = session;
  const abortController = new AbortController();
  const api = createApiClient(services, { token, signal: abortController.signal, onUnauthenticated });
  const queryClient = createQueryClient(api);
  const storage = createAccountStorage(user.id);
  const [queue, draftStore] = await Promise.all([
    loadMutationQueue(storage),
    loadDraftStore(storage),
    persistQueries(queryClient, storage),
  ]);
  const synchronizer = startSynchronizer({ api, queue, queryClient, deviceId });

  return {
    userAtSignIn: user,
    api,
    queryClient,
    queue,
    draftStore,
    flushQueue: synchronizer.flushQueue,
    async close() {
      synchronizer.stop();
      abortController.abort();
      await storage.close();
      queryClient.clear();
    },
  };
}
