import omit from 'lodash/omit.js';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { termListSchema } from '../cv-studio/wording/lexicon.ts';
import { createPhraseTable } from './tokens.ts';

const termsByKeySchema = z.record(z.string(), termListSchema);
const unitTableSchema = termsByKeySchema.transform((terms) => createPhraseTable(Object.entries(terms)));
const valueTableSchema = termsByKeySchema.transform((termsByValue) =>
  createPhraseTable(Object.entries(termsByValue).map(([value, terms]) => [Number(value), terms])),
);
const phraseSetSchema = termListSchema.transform((terms) => createPhraseTable([[true, terms]]));

export const NUMBER_LEXICON = loadContent(
  'fact-guard/numbers.yaml',
  z.object({
    numerals: valueTableSchema,
    halves: phraseSetSchema,
    scales: valueTableSchema,
    scaleAbbreviations: valueTableSchema,
    percentages: valueTableSchema,
    multiples: valueTableSchema,
    ordinals: valueTableSchema,
    idioms: phraseSetSchema,
    homographs: termListSchema,
    prefixUnits: unitTableSchema,
    units: unitTableSchema,
  }),
);

const FIRST_KEYS = new Set(
  Object.values(omit(NUMBER_LEXICON, 'homographs', 'units', 'halves', 'scaleAbbreviations')).flatMap((table) =>
    Array.from(table.keys(), (phrase) => phrase.split(' ')[0]),
  ),
);

/** Returns false when no quantity starts with `key`, so that callers can skip the phrase lookups. */
export function canStartQuantity(key: string): boolean {
  return FIRST_KEYS.has(key) || /^\d/.test(key);
}
