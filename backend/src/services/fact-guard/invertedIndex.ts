/** Returns the distinct items that have one of `keys`, in no particular order. */
type InvertedIndex<Key, Item> = (keys: Key[]) => Item[];

export function createInvertedIndex<Key, Item>(
  items: Item[],
  listKeys: (item: Item) => Iterable<Key>,
): InvertedIndex<Key, Item> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of listKeys(item)) {
      const keyItems = itemsByKey.get(key);
      if (!keyItems) itemsByKey.set(key, [item]);
      else if (keyItems.at(-1) !== item) keyItems.push(item);
    }
  }
  return (keys) => {
    const matches = new Set<Item>();
    for (const key of keys) itemsByKey.get(key)?.forEach((item) => matches.add(item));
    return [...matches];
  };
}
