import type { Config } from './loadConfig.ts';

export const languageModelVariables = {};

export function findLanguageModelConfigErrors(_config: Config): string[] {
  return [];
}
