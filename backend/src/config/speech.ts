import type { Config } from './loadConfig.ts';

export const speechVariables = {};

export function findSpeechConfigErrors(_config: Config): string[] {
  return [];
}
