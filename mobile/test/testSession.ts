import { logEntryEntity } from '@kerteriz/shared/logbook';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand';
import { generateId } from '../src/services/generateId';
import type { Account } from '../src/services/session/account';
import { createSessionStore, type SessionState } from '../src/services/session/sessionStore';
import type { NewMutation } from '../src/services/sync/mutationQueue';
import type { TestApp } from './testApp';

/** Restores the session from the phone's storage as a cold start does, without rendering. */
export async function startSession({ services }: TestApp): Promise<StoreApi<SessionState>> {
  const session = createSessionStore(services);
  await session.getState().restoreSession();
  return session;
}

export function queueLogEntry({ queue }: Account, title: string, overrides: Partial<NewMutation> = {}): void {
  const { name: entity, path } = logEntryEntity;
  const mutation = { entity, path, recordId: generateId(), fields: { title }, baseRecord: {} };
  queue.getState().appendMutation({ ...mutation, operation: 'upsert', ...overrides });
}

/** Runs the pending promise callbacks. It needs Jest's fake timers. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Makes writes fail while `isFull` returns true for the stored keys. Returns the function that ends it. */
export function simulateFullStorage(isFull: (keys: readonly string[]) => boolean): () => void {
  const writeEntries = AsyncStorage.multiSet;
  AsyncStorage.multiSet = async (entries) => {
    if (isFull(await AsyncStorage.getAllKeys())) throw new Error('database or disk is full');
    return writeEntries(entries);
  };
  return () => {
    AsyncStorage.multiSet = writeEntries;
  };
}
