import { z } from 'zod';
import { storeNameSchema } from '../billing/index.ts';
import { identityProviderNameSchema } from '../social-sign-in/index.ts';

/** What the backend has configured. The app offers nothing else. */
export const capabilitiesSchema = z.object({
  identityProviders: z.array(identityProviderNameSchema),
  stores: z.array(storeNameSchema),
  hasLanguageModel: z.boolean(),
  hasTranscription: z.boolean(),
  hasSpeechSynthesis: z.boolean(),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;
