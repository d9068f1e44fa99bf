import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import type { Language, Localized } from '@kerteriz/shared/locale';
import type { Config } from '../config/loadConfig.ts';
import { HttpStatusError } from '../errors.ts';

export interface SpeechSynthesizer {
  /** Returns a 16-bit PCM WAV file. */
  synthesizeWav(text: string, language: Language): Promise<Buffer>;
}

const SYNTHESIS_TIMEOUT_MS = 60_000;
const MAX_ESPEAK_OUTPUT_BYTES = 32 * 1024 * 1024;
const ESPEAK_VOICES: Localized = { tr: 'tr', en: 'en-us' };

const espeakSynthesizer: SpeechSynthesizer = {
  async synthesizeWav(text, language) {
    const execution = promisify(execFile)(
      'espeak-ng',
      ['-v', ESPEAK_VOICES[language], '-s', '160', '-b', '1', '--stdin', '--stdout'],
      { encoding: 'buffer', maxBuffer: MAX_ESPEAK_OUTPUT_BYTES, timeout: SYNTHESIS_TIMEOUT_MS },
    );
    // A process that exits before reading its input also rejects `execution`.
    execution.child.stdin?.on('error', () => undefined).end(`${text}\n`);
    return (await execution).stdout;
  },
};

function createHttpSynthesizer(url: string, config: Config): SpeechSynthesizer {
  const voices = {
    tr: { model: config.TTS_MODEL_TR, voice: config.TTS_VOICE_TR },
    en: { model: config.TTS_MODEL_EN, voice: config.TTS_VOICE_EN },
  };
  return {
    async synthesizeWav(text, language) {
      const response = await fetch(`${url}/audio/speech`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ ...voices[language], input: text, response_format: 'wav' }),
        redirect: 'error',
        signal: AbortSignal.timeout(SYNTHESIS_TIMEOUT_MS),
      });
      const body = Buffer.from(await response.arrayBuffer());
      if (!response.ok) throw new HttpStatusError(response.status);
      return body;
    },
  };
}

/** Returns the client of the server at `TTS_URL`, else espeak-ng, or null when that is not installed. */
export function createSpeechSynthesizer(config: Config): SpeechSynthesizer | null {
  if (config.TTS_URL) return createHttpSynthesizer(config.TTS_URL, config);
  return spawnSync('espeak-ng', ['--version']).status === 0 ? espeakSynthesizer : null;
}
