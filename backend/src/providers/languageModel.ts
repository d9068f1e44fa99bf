import type { Config } from '../config/loadConfig.ts';

export type LanguageModel = object;

export function createLanguageModel(_config: Config): LanguageModel | null {
  return null;
}
