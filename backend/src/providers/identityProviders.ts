import type { Config } from '../config/loadConfig.ts';

export type IdentityProviders = Partial<Record<'apple' | 'google', object>>;

export function createIdentityProviders(_config: Config): IdentityProviders {
  return {};
}
