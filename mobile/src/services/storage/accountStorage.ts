import AsyncStorage from '@react-native-async-storage/async-storage';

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

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeKeys(prefix: string): Promise<void> {
  const keys = await listKeys(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function readJson(key: string): Promise<unknown> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? '');
  } catch {
    return undefined;
  }
}

/** Removes the entries of every account. */
export function clearAppStorage(): Promise<void> {
  return removeKeys(APP_KEY_PREFIX);
}

export function createAccountStorage(userId: string): AccountStorage {
  const getPrefix = (area: StorageArea): string => `${APP_KEY_PREFIX}${STORAGE_FORMAT_VERSION}:${userId}:${area}:`;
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

  return {
    async readArea(area) {
      const prefix = getPrefix(area);
      const keys = await listKeys(prefix);
      const entries = await Promise.all(
        keys.map(async (key) => [key.slice(prefix.length), await readJson(key)] as const),
      );
      return new Map(entries.filter(([, value]) => value !== undefined));
    },
    writeEntry: (area, name, value) =>
      enqueueWrite(async () => {
        const storeValue = (): Promise<void> => AsyncStorage.setItem(getPrefix(area) + name, JSON.stringify(value));
        if (area === 'query') return storeValue();
        await storeValue().catch(() => removeKeys(getPrefix('query')).then(storeValue));
      }),
    removeEntries: (area, names) =>
      enqueueWrite(async () => {
        if (names.length > 0) await AsyncStorage.multiRemove(names.map((name) => getPrefix(area) + name));
      }),
    async close() {
      isClosed = true;
      await lastWrite;
    },
  };
}
