import { numberPromptSchema } from '@kerteriz/shared/cv-studio';
import { localizedTextSchema, type Language } from '@kerteriz/shared/locale';
import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';
import { termListSchema } from '../wording/lexicon.ts';
import { createTermMatcher } from '../wording/sentences.ts';

const sourceSchema = z.enum(['records', 'dashboard', 'review', 'calendar', 'colleague']);
const wordingSchema = z.strictObject({
  terms: termListSchema.default([]),
  question: z.string(),
  unit: z.string(),
  phrase: z.string(),
  ownerSentence: z.string().optional(),
});
const subjectSchema = z.strictObject({
  type: numberPromptSchema.shape.type,
  source: sourceSchema,
  relatedKeywords: termListSchema.default([]),
  tr: wordingSchema,
  en: wordingSchema,
});
export type NumberSubject = z.infer<typeof subjectSchema>;

const content = loadContent(
  'cv-studio/numbers.yaml',
  z.strictObject({
    sourceHints: z.record(sourceSchema, localizedTextSchema),
    subjects: z.record(z.string(), subjectSchema),
    fallback: subjectSchema,
  }),
);

export const NUMBER_SUBJECTS = Object.values(content.subjects);
export const FALLBACK_SUBJECT = content.fallback;
export const SOURCE_HINTS = content.sourceHints;

/** Returns the subjects that `sentence` is about, most specific first. */
export function findNumberSubjects(sentence: string, language: Language): NumberSubject[] {
  const hasTerm = createTermMatcher(sentence);
  return NUMBER_SUBJECTS.filter((subject) => subject[language].terms.some(hasTerm));
}
