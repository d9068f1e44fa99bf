import { z } from 'zod';
import type { Config } from './loadConfig.ts';
import { serviceUrlSchema } from './variables.ts';

export const languageModelVariables = {
  LLM_URL: serviceUrlSchema.refine((url) => url.endsWith('/v1'), 'must end in /v1').optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
};

export function findLanguageModelConfigErrors({ LLM_URL, LLM_MODEL }: Config): string[] {
  return Boolean(LLM_URL) === Boolean(LLM_MODEL) ? [] : ['LLM_URL and LLM_MODEL must be set together'];
}
