import type { StoreName } from '@kerteriz/shared/billing';
import { hasCredentials } from '../config/account.ts';
import type { Config } from '../config/loadConfig.ts';
import { createAppStore } from './stores/appStore.ts';
import { createPlayStore } from './stores/playStore.ts';
import type { Store } from './stores/store.ts';

export type Stores = Partial<Record<StoreName, Store>>;

export function createStores(config: Config): Stores {
  return {
    apple: hasCredentials(config, 'appStore') ? createAppStore(config) : undefined,
    google: hasCredentials(config, 'playStore') ? createPlayStore(config) : undefined,
  };
}
