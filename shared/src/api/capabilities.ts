import { z } from 'zod';

/** What the backend has configured. The app offers nothing else. */
export const capabilitiesSchema = z.object({
  identityProviders: z.array(z.enum(['apple', 'google'])),
  stores: z.array(z.enum(['apple', 'google'])),
  hasLanguageModel: z.boolean(),
  hasTranscription: z.boolean(),
  hasSpeechSynthesis: z.boolean(),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;
