import type { ApiClient } from '@kerteriz/mobile/src/services/api/apiClient';
import type { List } from '@kerteriz/shared/api';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1500;

/** Polls a list route of the dev API. The list is empty while the route refuses or cannot be reached. */
export function useDevList<Item>(api: ApiClient, path: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    const loadItems = (): Promise<void> =>
      api.get<List<Item>>(path).then(
        ({ data }) => setItems(data.items),
        () => setItems([]),
      );
    void loadItems();
    const timer = setInterval(loadItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, path]);
  return items;
}
