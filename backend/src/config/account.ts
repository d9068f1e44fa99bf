import type { Config } from './loadConfig.ts';

export const accountVariables = {};

export function findAccountConfigErrors(_config: Config): string[] {
  return [];
}
