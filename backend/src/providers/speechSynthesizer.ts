import type { Config } from '../config/loadConfig.ts';

export type SpeechSynthesizer = object;

export function createSpeechSynthesizer(_config: Config): SpeechSynthesizer | null {
  return null;
}
