import AsyncStorage from '@react-native-async-storage/async-storage';

/** In UTF-16 code units. Android cannot read a value above 2 MB, so a longer entry is stored in several parts. */
export const MAX_PART_LENGTH = 500_000;
const PART_SEPARATOR = '#part';
const PART_SUFFIX_PATTERN = new RegExp(`${PART_SEPARATOR}\\d+$`);

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function getPartKeys(entryKey: string, partCount: number): string[] {
  return Array.from({ length: partCount }, (_, index) => (index === 0 ? entryKey : entryKey + PART_SEPARATOR + index));
}

/** Returns the number of stored parts of each entry whose key starts with `prefix`. */
export async function countEntryParts(prefix: string): Promise<Map<string, number>> {
  const partCounts = new Map<string, number>();
  const keys = new Set(await listKeys(prefix));
  for (const key of keys) {
    const firstPartKey = key.replace(PART_SUFFIX_PATTERN, '');
    // A draft's name holds text that the user typed, so it can end like the key of a part.
    const entryKey = keys.has(firstPartKey) ? firstPartKey : key;
    partCounts.set(entryKey, (partCounts.get(entryKey) ?? 0) + 1);
  }
  return partCounts;
}

/** Returns undefined when the entry is corrupt or unreadable. */
export async function readJsonEntry(entryKey: string, partCount: number): Promise<unknown> {
  const reads = getPartKeys(entryKey, partCount).map((key) => AsyncStorage.getItem(key));
  const parts = await Promise.all(reads).catch(() => []);
  return parseJson(parts.join(''));
}

function splitIntoParts(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_PART_LENGTH;
    // A split surrogate pair would not survive the conversion to UTF-8.
    const end = /[\udc00-\udfff]/.test(text.charAt(limit)) ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** Replaces the entry in one write, which empties the parts that it no longer needs. Returns the new part count. */
export async function writeJsonEntry(entryKey: string, value: unknown, storedPartCount: number): Promise<number> {
  const parts = splitIntoParts(JSON.stringify(value));
  const keys = getPartKeys(entryKey, Math.max(parts.length, storedPartCount));
  await AsyncStorage.multiSet(keys.map((key, index) => [key, parts[index] ?? '']));
  return keys.length;
}
