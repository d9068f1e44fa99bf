import type { Language, Localized } from '@kerteriz/shared/locale';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';
import { termListSchema, type Span, type Word } from '../../grading/terms.ts';

const categorySchema = z.enum([
  'stopWords',
  'fillers',
  'vague',
  'degrees',
  'generalities',
  'cliches',
  'cues',
  'timeAnchors',
  'settings',
  'problems',
  'goals',
  'ownership',
  'deadlines',
  'elapsed',
  'reasons',
  'resultMarkers',
  'changes',
  'outcomes',
  'lessons',
  'weakVerbs',
  'nonVerbs',
  'irregularVerbs',
  'baseVerbs',
  'infinitiveLeads',
  'adverbs',
  'determiners',
  'singularPronouns',
  'pluralPronouns',
  'complaints',
  'employer',
  'research',
  'aspirations',
  'experience',
  'market',
  'payBasis',
  'payPeriod',
  'benefits',
  'work',
  'workplace',
  'privateLife',
  'leisure',
]);
const lexiconSchema = z.record(categorySchema, termListSchema);

export type TermSpans = Record<z.infer<typeof categorySchema>, Span[]>;

const LEXICONS: Localized<z.infer<typeof lexiconSchema>> = {
  tr: loadContent('interview/lexicon/tr.yaml', lexiconSchema),
  en: loadContent('interview/lexicon/en.yaml', lexiconSchema),
};

export function findTerms(words: Word[], language: Language): TermSpans {
  return mapValues(LEXICONS[language], (matchTerms) => matchTerms(words));
}
