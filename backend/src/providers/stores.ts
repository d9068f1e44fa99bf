import type { Config } from '../config/loadConfig.ts';

export type Stores = Partial<Record<'apple' | 'google', object>>;

export function createStores(_config: Config): Stores {
  return {};
}
