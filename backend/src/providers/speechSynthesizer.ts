import { spawnSync } from 'node:child_process';
import type { Language } from '@kerteriz/shared/locale';
import type { Config } from '../config/loadConfig.ts';
import { HttpStatusError } from '../errors.ts';
import { runSpeechTask } from './speech/speechProcess.ts';
import { SYNTHESIS_TIMEOUT_MS, type EncodedAudio } from './speech/speechTask.ts';

export interface SpeechSynthesizer {
  synthesizeMp3(text: string, language: Language): Promise<EncodedAudio>;
}

const espeakSynthesizer: SpeechSynthesizer = {
  synthesizeMp3: (text, language) => runSpeechTask({ text, language }),
};

function createHttpSynthesizer(url: string, config: Config): SpeechSynthesizer {
  const voices = {
    tr: { model: config.TTS_MODEL_TR, voice: config.TTS_VOICE_TR },
    en: { model: config.TTS_MODEL_EN, voice: config.TTS_VOICE_EN },
  };
  return {
    async synthesizeMp3(text, language) {
      const response = await fetch(`${url}/audio/speech`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ ...voices[language], input: text, response_format: 'wav' }),
        redirect: 'error',
        signal: AbortSignal.timeout(SYNTHESIS_TIMEOUT_MS),
      });
      const wav = await response.arrayBuffer();
      if (!response.ok) throw new HttpStatusError(response.status);
      return runSpeechTask({ wav });
    },
  };
}

/** Returns the client of the server at `TTS_URL`, else espeak-ng, or null when that is not installed. */
export function createSpeechSynthesizer(config: Config): SpeechSynthesizer | null {
  if (config.TTS_URL) return createHttpSynthesizer(config.TTS_URL, config);
  return spawnSync('espeak-ng', ['--version']).status === 0 ? espeakSynthesizer : null;
}
