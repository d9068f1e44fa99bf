import { execFileSync } from 'node:child_process';
import type { Language, Localized } from '@kerteriz/shared/locale';
import { SYNTHESIS_TIMEOUT_MS } from './speechTask.ts';

const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
const VOICES: Localized = { tr: 'tr', en: 'en-us' };

/** Returns a 16-bit PCM WAV file. Blocks until espeak-ng exits. */
export function runEspeak(text: string, language: Language): Buffer<ArrayBuffer> {
  return execFileSync('espeak-ng', ['-v', VOICES[language], '-s', '160', '-b', '1', '--stdin', '--stdout'], {
    input: `${text}\n`,
    // Without this option, standard error would reach the log, and it can quote `text`.
    stdio: 'pipe',
    maxBuffer: MAX_OUTPUT_BYTES,
    timeout: SYNTHESIS_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
}
