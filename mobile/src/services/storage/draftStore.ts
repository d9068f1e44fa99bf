import { removeNationalIds } from '@kerteriz/shared/text';
import { createStore, type StoreApi } from 'zustand';
import type { AccountStorage } from './accountStorage';

interface DraftState {
  drafts: Record<string, unknown>;
  /** Undefined removes the draft. Resolves to false when the change could not be stored. */
  setDraft: (name: string, value: unknown) => Promise<boolean>;
}

/** JSON values that stay on this phone, survive an app kill and are wiped on sign-out. */
export type DraftStore = StoreApi<DraftState>;

const ID_OR_URI_PATTERN = /^\S{30,}$/;

/** The field keeps showing a typed national ID with its warning, but the number is never written to storage. */
function omitNationalIds(draft: unknown): unknown {
  return JSON.parse(JSON.stringify(draft), (_key, value: unknown) =>
    typeof value === 'string' && !ID_OR_URI_PATTERN.test(value) ? removeNationalIds(value) : value,
  );
}

export async function loadDraftStore(storage: AccountStorage): Promise<DraftStore> {
  const drafts = Object.fromEntries(await storage.readArea('draft'));
  return createStore<DraftState>((setState) => ({
    drafts,
    setDraft(name, value) {
      setState((state) => ({ drafts: { ...state.drafts, [name]: value } }));
      return value === undefined
        ? storage.removeEntries('draft', [name])
        : storage.writeEntry('draft', name, omitNationalIds(value));
    },
  }));
}
