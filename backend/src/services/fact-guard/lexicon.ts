import { foldText } from '@kerteriz/shared/text';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { termListSchema } from '../cv-studio/wording/lexicon.ts';
import { getDictionaryStem } from './stems.ts';
import { splitTokens } from './tokens.ts';

const guardedGroupSchema = z.enum([
  'leadership',
  'staff',
  'support',
  'negation',
  'limitation',
  'increase',
  'decrease',
  'level',
  'credential',
  'title',
  'scope',
]);
export type TermGroup = z.infer<typeof guardedGroupSchema> | 'synonym';

/** One class of interchangeable terms. Classes are compared by identity. */
export interface TermClass {
  group: TermGroup;
}

export interface LexiconEntry {
  /** One stem for each word of the term. */
  stems: string[];
  isNeutral: boolean;
  isGeneral: boolean;
  /** The classes that the term supports when it is in the evidence. */
  providedClasses: TermClass[];
  /** The classes that support the term when it is in a rewrite. */
  acceptedClasses: TermClass[];
}

const classListSchema = z.array(
  z
    .string()
    .transform((terms) => terms.split('>'))
    .pipe(z.array(termListSchema).max(2)),
);
const wordSetSchema = termListSchema.transform((words) => new Set(words.map(foldText)));

export const WORD_LISTS = loadContent(
  'fact-guard/neutral-words.yaml',
  z.object({
    functionWords: wordSetSchema,
    conjunctions: wordSetSchema,
    neutralWords: z.array(termListSchema),
    irregularVerbs: wordSetSchema,
    nonVerbs: wordSetSchema,
  }),
);

function loadEntries(): LexiconEntry[] {
  const entries = new Map<string, LexiconEntry>();

  function getEntry(term: string): LexiconEntry {
    const stems = splitTokens(term).map(({ key }) => getDictionaryStem(key));
    const entry = entries.get(stems.join(' ')) ?? {
      stems,
      isNeutral: false,
      isGeneral: false,
      providedClasses: [],
      acceptedClasses: [],
    };
    entries.set(stems.join(' '), entry);
    return entry;
  }

  function addClasses(group: TermGroup, classes: string[][][]): void {
    for (const [terms = [], weakerTerms = []] of classes) {
      const termClass = { group };
      for (const term of terms) getEntry(term).providedClasses.push(termClass);
      for (const term of [...terms, ...weakerTerms]) getEntry(term).acceptedClasses.push(termClass);
    }
  }

  const guardedTerms = loadContent('fact-guard/guarded-terms.yaml', z.record(guardedGroupSchema, classListSchema));
  for (const group of guardedGroupSchema.options) addClasses(group, guardedTerms[group]);
  addClasses('synonym', loadContent('fact-guard/synonyms.yaml', classListSchema));
  addClasses('synonym', loadContent('fact-guard/field-synonyms.yaml', classListSchema));
  for (const term of WORD_LISTS.neutralWords.flat()) getEntry(term).isNeutral = true;
  const generalWords = loadContent('fact-guard/general-words.yaml', z.array(termListSchema));
  for (const term of generalWords.flat()) getEntry(term).isGeneral = true;
  return [...entries.values()];
}

const ENTRIES_BY_FIRST_STEM = Map.groupBy(loadEntries(), (entry) => entry.stems[0]);

const ACTION_NOUN_PATTERN = /(ment|ion|ing|[^iu]m)$/;

/** Gives a noun such as `assessment` the synonyms of its verb. */
function inheritSynonyms(noun: LexiconEntry, verb: LexiconEntry): LexiconEntry {
  const synonyms = verb.providedClasses.filter(({ group }) => group === 'synonym');
  return {
    ...noun,
    providedClasses: [...noun.providedClasses, ...synonyms],
    acceptedClasses: [...noun.acceptedClasses, ...synonyms],
  };
}

/** Returns the entry that starts at word `index`: the one with most words, then the one with the longest stem. */
export function findLexiconEntry(stemsByWord: string[][], index: number): LexiconEntry | undefined {
  const [entry, nextEntry] = (stemsByWord[index] ?? [])
    .flatMap((stem) => ENTRIES_BY_FIRST_STEM.get(stem) ?? [])
    .filter((entry) => entry.stems.every((stem, offset) => stemsByWord[index + offset]?.includes(stem)))
    .sort((first, second) => second.stems.length - first.stems.length);
  const isActionNoun = entry?.stems.length === 1 && ACTION_NOUN_PATTERN.test(entry.stems.join());
  return isActionNoun && nextEntry ? inheritSynonyms(entry, nextEntry) : entry;
}
