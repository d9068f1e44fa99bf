import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { termListSchema } from '../cv-studio/wording/lexicon.ts';

const linePatternSchema = z.array(z.string()).transform((sources) => new RegExp(`^(?:${sources.join('|')})$`));

export const AUDIT_PHRASES = loadContent(
  'profile-audit/phrases.yaml',
  z.object({
    emptyPhrases: termListSchema,
    contactInvitations: termListSchema,
    reactions: termListSchema,
    personalDetails: termListSchema,
    page: z.record(z.enum(['controls', 'ownPostStart', 'repostStart', 'postEnd', 'emptyMarkers']), linePatternSchema),
  }),
);
