import type { Config } from '../config/loadConfig.ts';

export type Transcriber = object;

export function createTranscriber(_config: Config): Transcriber | null {
  return null;
}
