import { countEntryParts, getPartKeys, listKeys, readJsonEntry, removeKeys, writeJsonEntry } from './jsonEntries';

/** Part of every key. A release that changes a stored shape raises it and migrates the older keys. */
const STORAGE_FORMAT_VERSION = 1;
const APP_KEY_PREFIX = 'kerteriz:';

/** `query` entries can be fetched again, so they are evicted when a `mutation` or `draft` entry needs the space. */
export type StorageArea = 'query' | 'mutation' | 'draft';

export interface AccountStorage {
  /** Returns the area's entries by name. A corrupt entry is skipped. */
  readArea(area: StorageArea): Promise<Map<string, unknown>>;
  /** Resolves to false when the value could not be stored. Writes run in the order of the calls. */
  writeEntry(area: StorageArea, name: string, value: unknown): Promise<boolean>;
  removeEntries(area: StorageArea, names: string[]): Promise<boolean>;
  /** Waits for the accepted writes and refuses later ones. */
  close(): Promise<void>;
}

interface StoredEntry {
  value: unknown;
  partCount: number;
}

/** Removes the entries of every account. */
export async function clearAppStorage(): Promise<void> {
  await removeKeys(await listKeys(APP_KEY_PREFIX));
}

export function createAccountStorage(userId: string): AccountStorage {
  const getPrefix = (area: StorageArea): string => `${APP_KEY_PREFIX}${STORAGE_FORMAT_VERSION}:${userId}:${area}:`;
  const storedEntries = new Map<string, StoredEntry>();
  let isClosed = false;
  let lastWrite = Promise.resolve(true);

  function enqueueWrite(write: () => Promise<void>): Promise<boolean> {
    if (isClosed) return Promise.resolve(false);
    lastWrite = lastWrite.then(write).then(
      () => true,
      () => false,
    );
    return lastWrite;
  }

  async function storeValue(key: string, value: unknown): Promise<void> {
    const partCount = await writeJsonEntry(key, value, storedEntries.get(key)?.partCount ?? 0);
    storedEntries.set(key, { value, partCount });
  }

  async function removeValues(keys: string[]): Promise<void> {
    await removeKeys(keys.flatMap((key) => getPartKeys(key, storedEntries.get(key)?.partCount ?? 1)));
    for (const key of keys) storedEntries.delete(key);
  }

  function evictQueries(): Promise<void> {
    return removeValues([...storedEntries.keys()].filter((key) => key.startsWith(getPrefix('query'))));
  }

  return {
    async readArea(area) {
      const prefix = getPrefix(area);
      const reads = [...(await countEntryParts(prefix))].map(async ([key, partCount]) => {
        const value = await readJsonEntry(key, partCount);
        storedEntries.set(key, { value, partCount });
        return [key.slice(prefix.length), value] as const;
      });
      return new Map((await Promise.all(reads)).filter(([, value]) => value !== undefined));
    },
    writeEntry: (area, name, value) =>
      enqueueWrite(async () => {
        const key = getPrefix(area) + name;
        if (area !== 'query')
          return storeValue(key, value).catch(() => evictQueries().then(() => storeValue(key, value)));
        // React Query keeps the identity of data that a refetch did not change.
        if (storedEntries.get(key)?.value !== value) await storeValue(key, value);
      }),
    removeEntries: (area, names) => enqueueWrite(() => removeValues(names.map((name) => getPrefix(area) + name))),
    async close() {
      isClosed = true;
      await lastWrite;
    },
  };
}
