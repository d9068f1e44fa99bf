import { createStore, type StoreApi } from 'zustand';
import type { AccountStorage } from './accountStorage';

interface DraftState {
  drafts: Record<string, unknown>;
  /** Undefined removes the draft. Resolves to false when the change could not be stored. */
  setDraft: (name: string, value: unknown) => Promise<boolean>;
}

/** JSON values that stay on this phone, survive an app kill and are wiped on sign-out. */
export type DraftStore = StoreApi<DraftState>;

export async function loadDraftStore(storage: AccountStorage): Promise<DraftStore> {
  const drafts = Object.fromEntries(await storage.readArea('draft'));
  return createStore<DraftState>((setState) => ({
    drafts,
    setDraft(name, value) {
      setState((state) => ({ drafts: { ...state.drafts, [name]: value } }));
      return value === undefined ? storage.removeEntries('draft', [name]) : storage.writeEntry('draft', name, value);
    },
  }));
}
