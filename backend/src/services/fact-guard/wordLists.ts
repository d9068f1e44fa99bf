import { foldText } from '@kerteriz/shared/text';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { termListSchema } from '../cv-studio/wording/lexicon.ts';
import { getDictionaryStem } from './stems.ts';

const wordSetSchema = termListSchema.transform((words) => new Set(words.map(foldText)));
export const stemSetSchema = termListSchema.transform((words) => new Set(words.map(foldText).map(getDictionaryStem)));

export const WORD_LISTS = loadContent(
  'fact-guard/neutral-words.yaml',
  z.object({
    functionWords: wordSetSchema,
    conjunctions: wordSetSchema,
    neutralWords: z.array(termListSchema),
    claimingWords: stemSetSchema,
    locationWords: wordSetSchema,
    nameHomographs: wordSetSchema,
    months: stemSetSchema,
    dataNouns: stemSetSchema,
    countableWords: stemSetSchema,
    usageVerbs: stemSetSchema,
    authorshipVerbs: stemSetSchema,
    creationVerbs: stemSetSchema,
    inspectionVerbs: stemSetSchema,
    givingVerbs: stemSetSchema,
    takingVerbs: stemSetSchema,
    lightNouns: stemSetSchema,
    dutyWords: stemSetSchema,
    resultVerbs: stemSetSchema,
    indirectVerbs: stemSetSchema,
    learnerVerbs: stemSetSchema,
    trainingNouns: stemSetSchema,
    attainmentVerbs: stemSetSchema,
    durationWords: stemSetSchema,
    goals: stemSetSchema,
    nonRestrictingModifiers: wordSetSchema,
    irregularVerbs: wordSetSchema,
    presentVerbs: wordSetSchema,
    nonVerbs: wordSetSchema,
  }),
);
