import { numberPromptSchema } from '@kerteriz/shared/cv-studio';
import { localizedTextSchema, type Language, type Localized } from '@kerteriz/shared/locale';
import { foldText } from '@kerteriz/shared/text';
import escapeRegExp from 'lodash/escapeRegExp.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';
import { termListSchema } from '../wording/lexicon.ts';
import { createTermMatcher } from '../wording/sentences.ts';
import { NOUN_SUFFIXES } from '../wording/turkishVocabulary.ts';

const sourceSchema = z.enum(['records', 'dashboard', 'review', 'calendar', 'colleague']);
const wordingSchema = z.strictObject({
  terms: termListSchema.default([]),
  excludedTerms: termListSchema.default([]),
  question: z.string(),
  unit: z.string(),
  phrase: z.string(),
  synonyms: termListSchema.default([]),
  adverbial: z.string().optional(),
  clause: z.string().optional(),
  ownerSentence: z.string().optional(),
});
const subjectSchema = z.strictObject({
  type: numberPromptSchema.shape.type,
  source: sourceSchema,
  isGeneric: z.boolean().default(false),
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
    percentChange: subjectSchema,
    fallback: subjectSchema,
  }),
);

export const NUMBER_SUBJECTS = Object.values(content.subjects);
export const PERCENT_CHANGE_SUBJECT = content.percentChange;
export const FALLBACK_SUBJECT = content.fallback;
export const SOURCE_HINTS = content.sourceHints;

const INFLECTION_SUFFIXES: Localized = { tr: NOUN_SUFFIXES, en: '(?:e?s|e?d|ing)?' };

function buildTermPattern(subject: NumberSubject, language: Language): RegExp {
  const terms = subject[language].terms.map((term) => escapeRegExp(foldText(term)).replaceAll('\\*', '[a-z]{0,20}'));
  return new RegExp(`\\b(?:${terms.join('|')})${INFLECTION_SUFFIXES[language]}\\b`);
}

/** Returns the first letters of each word of `foldedText`. */
function listWordBeginnings(foldedText: string): string[] {
  return foldedText.match(/\b\w{1,3}/g) ?? [];
}

/** Indexes the subjects by the first letters of their terms, so that a sentence is tested against few patterns. */
function indexSubjects(
  language: Language,
): Map<string | undefined, { subject: NumberSubject; pattern: RegExp; rank: number }[]> {
  const entries = NUMBER_SUBJECTS.flatMap((subject, rank) => {
    const pattern = buildTermPattern(subject, language);
    return subject[language].terms.map((term) => ({ subject, pattern, rank, term }));
  });
  return Map.groupBy(entries, ({ term }) => listWordBeginnings(foldText(term))[0]);
}

const SUBJECT_INDEXES = { tr: indexSubjects('tr'), en: indexSubjects('en') };

/** Returns the subjects that `sentence` is about, most specific first. "Sales team" is about a team, not about sales. */
export function findNumberSubjects(sentence: string, language: Language): NumberSubject[] {
  const foldedSentence = foldText(sentence);
  const candidates = listWordBeginnings(foldedSentence).flatMap(
    (beginning) => SUBJECT_INDEXES[language].get(beginning) ?? [],
  );
  const matches = sortBy(uniqBy(candidates, 'rank'), 'rank').flatMap(({ subject, pattern }) => {
    const match = pattern.exec(foldedSentence);
    return match && !subject[language].excludedTerms.some(createTermMatcher(sentence))
      ? { subject, start: match.index, end: match.index + match[0].length }
      : [];
  });
  const headStarts = matches.filter(({ subject }) => !subject.isGeneric).map(({ start }) => start);
  return matches.filter(({ end }) => !headStarts.includes(end + 1)).map(({ subject }) => subject);
}
