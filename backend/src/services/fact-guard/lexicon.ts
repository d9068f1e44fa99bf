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
  'rank',
  'restriction',
  'total',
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

export function isSynonymClass({ group }: TermClass): boolean {
  return group === 'synonym';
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
const stemSetSchema = termListSchema.transform((words) => new Set(words.map(foldText).map(getDictionaryStem)));

export const WORD_LISTS = loadContent(
  'fact-guard/neutral-words.yaml',
  z.object({
    functionWords: wordSetSchema,
    conjunctions: wordSetSchema,
    neutralWords: z.array(termListSchema),
    countableWords: stemSetSchema,
    usageVerbs: stemSetSchema,
    authorshipVerbs: stemSetSchema,
    attainmentVerbs: stemSetSchema,
    durationWords: stemSetSchema,
    goals: stemSetSchema,
    nonRestrictingModifiers: wordSetSchema,
    irregularVerbs: wordSetSchema,
    presentVerbs: wordSetSchema,
    nonVerbs: wordSetSchema,
  }),
);

const SYNONYM_FILE_NAMES = ['synonyms', 'field-synonyms', 'sector-synonyms', 'wording-variants', 'abbreviations'];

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

  function addClass(group: TermGroup, providingTerms: string[], acceptingTerms: string[]): void {
    const termClass = { group };
    for (const term of providingTerms) getEntry(term).providedClasses.push(termClass);
    for (const term of acceptingTerms) getEntry(term).acceptedClasses.push(termClass);
  }

  function addClasses(group: TermGroup, classes: string[][][]): void {
    for (const [terms = [], weakerTerms = []] of classes) addClass(group, terms, [...terms, ...weakerTerms]);
  }

  const guardedTerms = loadContent('fact-guard/guarded-terms.yaml', z.record(guardedGroupSchema, classListSchema));
  for (const group of guardedGroupSchema.options) addClasses(group, guardedTerms[group]);
  for (const name of SYNONYM_FILE_NAMES) addClasses('synonym', loadContent(`fact-guard/${name}.yaml`, classListSchema));
  for (const [terms = [], broaderTerms = []] of loadContent('fact-guard/hypernyms.yaml', classListSchema)) {
    addClass('synonym', terms, broaderTerms);
  }
  for (const term of WORD_LISTS.neutralWords.flat()) getEntry(term).isNeutral = true;
  const generalWords = loadContent('fact-guard/general-words.yaml', z.array(termListSchema));
  for (const term of generalWords.flat()) getEntry(term).isGeneral = true;
  return [...entries.values()];
}

const ENTRIES_BY_FIRST_STEM = Map.groupBy(loadEntries(), (entry) => entry.stems[0]);

const DERIVED_FORM_PATTERN = /(ment|ion|ing|ed|[^iu]m)$/;

/** Gives a derived form, such as `assessment` or `scheduled`, the synonyms of its verb. */
function inheritSynonyms(form: LexiconEntry, verb: LexiconEntry): LexiconEntry {
  return {
    ...form,
    isGeneral: form.isGeneral || verb.isGeneral,
    providedClasses: [...form.providedClasses, ...verb.providedClasses.filter(isSynonymClass)],
    acceptedClasses: [...form.acceptedClasses, ...verb.acceptedClasses.filter(isSynonymClass)],
  };
}

/** Returns the entry that starts at word `index`: the one with most words, then the one with the longest stem. */
export function findLexiconEntry(stemsByWord: string[][], index: number): LexiconEntry | undefined {
  const [entry, nextEntry] = (stemsByWord[index] ?? [])
    .flatMap((stem) => ENTRIES_BY_FIRST_STEM.get(stem) ?? [])
    .filter((entry) => entry.stems.every((stem, offset) => stemsByWord[index + offset]?.includes(stem)))
    .sort((first, second) => second.stems.length - first.stems.length);
  const isDerivedForm = entry?.stems.length === 1 && DERIVED_FORM_PATTERN.test(entry.stems.join());
  return isDerivedForm && nextEntry ? inheritSynonyms(entry, nextEntry) : entry;
}
