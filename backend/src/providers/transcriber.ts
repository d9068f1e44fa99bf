import type { Language } from '@kerteriz/shared/locale';
import { z } from 'zod';
import type { Config } from '../config/loadConfig.ts';
import { HttpStatusError } from '../errors.ts';

export const RECORDING_MIME_TYPES = { m4a: 'audio/mp4', webm: 'audio/webm', wav: 'audio/wav' };
export type RecordingFormat = keyof typeof RECORDING_MIME_TYPES;

export interface Recording {
  audio: Buffer;
  format: RecordingFormat;
  language: Language;
}

export interface Transcriber {
  /** Returns an empty string for silence or undecodable audio. Throws when a later attempt can succeed. */
  transcribeAudio(recording: Recording): Promise<string>;
}

const REQUEST_TIMEOUT_MS = 120_000;
const REJECTED_AUDIO_STATUSES = [413, 415];
const responseSchema = z.object({ text: z.string() });

/** Returns the client of the OpenAI-compatible server at `TRANSCRIPTION_URL`, or null when it is unset. */
export function createTranscriber({ TRANSCRIPTION_URL, TRANSCRIPTION_MODEL }: Config): Transcriber | null {
  if (!TRANSCRIPTION_URL || !TRANSCRIPTION_MODEL) return null;
  return {
    async transcribeAudio({ audio, format, language }) {
      const body = new FormData();
      body.set('file', new File([new Uint8Array(audio)], `answer.${format}`, { type: RECORDING_MIME_TYPES[format] }));
      body.set('model', TRANSCRIPTION_MODEL);
      body.set('language', language);
      body.set('response_format', 'json');
      const response = await fetch(`${TRANSCRIPTION_URL}/audio/transcriptions`, {
        method: 'POST',
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (response.ok) return responseSchema.parse(await response.json()).text;

      await response.body?.cancel();
      if (REJECTED_AUDIO_STATUSES.includes(response.status)) return '';
      throw new HttpStatusError(response.status);
    },
  };
}
