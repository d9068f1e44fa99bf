import { z } from 'zod';
import type { Config } from './loadConfig.ts';
import { serviceUrlSchema } from './variables.ts';

export const speechVariables = {
  TRANSCRIPTION_URL: serviceUrlSchema.endsWith('/v1').optional(),
  TRANSCRIPTION_MODEL: z.string().optional(),
  TTS_URL: serviceUrlSchema.optional(),
  TTS_MODEL_TR: z.string().optional(),
  TTS_MODEL_EN: z.string().optional(),
  TTS_VOICE_TR: z.string().optional(),
  TTS_VOICE_EN: z.string().optional(),
};

export function findSpeechConfigErrors(config: Config): string[] {
  return config.TRANSCRIPTION_URL && !config.TRANSCRIPTION_MODEL
    ? ['TRANSCRIPTION_URL requires TRANSCRIPTION_MODEL']
    : [];
}
