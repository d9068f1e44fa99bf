import type { MutationResult } from '@kerteriz/shared/sync';
import { createStore, type StoreApi } from 'zustand';
import { generateId } from '../generateId';
import type { AccountStorage } from '../storage/accountStorage';
import { queuedMutationSchema, type QueuedMutation } from './queuedMutation';

export type NewMutation = Omit<QueuedMutation, 'id' | 'editedAt' | 'sequence' | 'rejection' | 'isRetry'>;

interface QueueState {
  /** Oldest first. A rejected mutation stays until the user retries or discards it. */
  mutations: QueuedMutation[];
  /** True while a mutation exists only in memory, because the phone's storage is full. */
  hasStorageFailure: boolean;
  /** True from a failed `POST /sync` until the next one succeeds. */
  hasSendFailure: boolean;
  appendMutation: (mutation: NewMutation) => void;
  settleMutations: (results: MutationResult[]) => void;
  retryRejectedMutations: () => void;
  removeMutations: (ids: string[]) => void;
}

export type MutationQueue = StoreApi<QueueState>;

/** Each mutation is its own storage entry, so a corrupt entry does not take the others with it. */
export async function loadMutationQueue(storage: AccountStorage): Promise<MutationQueue> {
  const storedMutations = [...(await storage.readArea('mutation')).values()]
    .flatMap((value) => queuedMutationSchema.safeParse(value).data ?? [])
    .sort((first, second) => first.sequence - second.sequence);

  return createStore<QueueState>((setState, getState) => {
    const unstoredIds = new Set<string>();

    function storeMutation(mutation: QueuedMutation): QueuedMutation {
      void storage.writeEntry('mutation', mutation.id, mutation).then((isStored) => {
        if (isStored) unstoredIds.delete(mutation.id);
        else if (getState().mutations.some(({ id }) => id === mutation.id)) unstoredIds.add(mutation.id);
        const hasStorageFailure = unstoredIds.size > 0;
        if (hasStorageFailure !== getState().hasStorageFailure) setState({ hasStorageFailure });
      });
      return mutation;
    }

    return {
      mutations: storedMutations,
      hasStorageFailure: false,
      hasSendFailure: false,
      appendMutation(newMutation) {
        const { mutations } = getState();
        for (const mutation of mutations) if (unstoredIds.has(mutation.id)) storeMutation(mutation);
        const sequence = (mutations.at(-1)?.sequence ?? 0) + 1;
        const mutation = storeMutation({
          ...newMutation,
          id: generateId(),
          editedAt: new Date().toISOString(),
          sequence,
        });
        setState({ mutations: [...mutations, mutation] });
      },
      settleMutations(results) {
        const rejectionsById = new Map(results.map(({ id, error }) => [id, error]));
        const mutations = getState().mutations.map((mutation) => {
          const rejection = rejectionsById.get(mutation.id);
          return rejection ? storeMutation({ ...mutation, rejection }) : mutation;
        });
        setState({ mutations, hasSendFailure: false });
        getState().removeMutations(results.filter(({ status }) => status === 'applied').map(({ id }) => id));
      },
      retryRejectedMutations() {
        const mutations = getState().mutations.map((mutation) =>
          mutation.rejection ? storeMutation({ ...mutation, rejection: undefined, isRetry: true }) : mutation,
        );
        setState({ mutations });
      },
      removeMutations(ids) {
        void storage.removeEntries('mutation', ids);
        const removedIds = new Set(ids);
        const mutations = getState().mutations.filter((mutation) => !removedIds.has(mutation.id));
        for (const id of ids) unstoredIds.delete(id);
        setState({ mutations, hasStorageFailure: unstoredIds.size > 0 });
      },
    };
  });
}
