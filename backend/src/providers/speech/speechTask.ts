import type { Language } from '@kerteriz/shared/locale';

export const SYNTHESIS_TIMEOUT_MS = 60_000;

export interface EncodedAudio {
  mp3: Buffer;
  durationMs: number;
}

/** A 16-bit PCM WAV file to encode, or a text to synthesize with espeak-ng first. */
export type SpeechTask = { wav: ArrayBuffer } | { text: string; language: Language };

export type SpeechReply = { audio: EncodedAudio } | { error: unknown };
