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
