import { globSync } from 'node:fs';
import partition from 'lodash/partition.js';
import { z } from 'zod';
import { CONTENT_DIRECTORY, loadContent } from '../../loadContent.ts';
import { termListSchema } from '../cv-studio/wording/lexicon.ts';
import { getDictionaryStem, isIrregularForm } from './stems.ts';
import { splitTokens } from './tokens.ts';
import { WORD_LISTS } from './wordLists.ts';

const guardedGroupSchema = z.enum([
  'leadership',
  'staff',
  'support',
  'negation',
  'absence',
  'limitation',
  'pending',
  'rank',
  'restriction',
  'total',
  'increase',
  'decrease',
  'frequency',
  'level',
  'credential',
  'title',
  'scope',
  'paraphrase',
]);
export type TermGroup = z.infer<typeof guardedGroupSchema> | 'synonym';

/** One class of interchangeable terms. Classes are compared by identity. */
export interface TermClass {
  group: TermGroup;
}

export interface LexiconEntry {
  /** One stem for each word of the term. */
  stems: string[];
  /** The stem of the entry that a derived form inherits from. */
  baseStem?: string;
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

const SYNONYM_FILE_PATHS = globSync('fact-guard/synonyms/*.yaml', { cwd: CONTENT_DIRECTORY });

function loadLexicon(): { entries: LexiconEntry[]; dictionaryForms: Set<string> } {
  const dictionaryForms = new Set<string>();
  const entries = new Map<string, LexiconEntry>();

  function getEntry(term: string): LexiconEntry {
    const keys = splitTokens(term).map(({ key }) => key);
    dictionaryForms.add(keys.join(' '));
    const stems = keys.map(getDictionaryStem);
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

  function addClasses(group: TermGroup, classes: string[][][], { areSynonyms = group !== 'paraphrase' } = {}): void {
    for (const [terms = [], weakerTerms = []] of classes) {
      const termClass = { group };
      const acceptingTerms = areSynonyms ? [...terms, ...weakerTerms] : weakerTerms;
      for (const term of terms) getEntry(term).providedClasses.push(termClass);
      for (const term of acceptingTerms) getEntry(term).acceptedClasses.push(termClass);
    }
  }

  const guardedTerms = loadContent('fact-guard/guarded-terms.yaml', z.record(guardedGroupSchema, classListSchema));
  for (const group of guardedGroupSchema.options) addClasses(group, guardedTerms[group]);
  for (const filePath of SYNONYM_FILE_PATHS) addClasses('synonym', loadContent(filePath, classListSchema));
  addClasses('synonym', loadContent('fact-guard/hypernyms.yaml', classListSchema), { areSynonyms: false });
  for (const term of WORD_LISTS.neutralWords.flat()) getEntry(term).isNeutral = true;
  const generalWords = loadContent('fact-guard/general-words.yaml', z.array(termListSchema));
  for (const term of generalWords.flat()) getEntry(term).isGeneral = true;
  return { entries: [...entries.values()], dictionaryForms };
}

const LEXICON = loadLexicon();
const [WORD_ENTRIES, PHRASE_ENTRIES] = partition(LEXICON.entries, ({ stems }) => stems.length === 1);
const WORDS_BY_STEM = new Map(WORD_ENTRIES.map((entry) => [entry.stems[0], entry]));
const PHRASES_BY_SECOND_STEM = Map.groupBy(PHRASE_ENTRIES, ({ stems }) => stems[1]);

export function isDictionaryForm(key: string): boolean {
  return LEXICON.dictionaryForms.has(key);
}

const DERIVED_FORM_PATTERN = /(ment|ion|ing|ed|l[iu]|[^iu]m|[^aisu]s)$/;
const VERB_FORM_PATTERN = /..([ln]-|.[ae]n|[iu]s|yor|ma)$/;
/** A derived form can lose a guarded meaning, as `leads` and `engineered` do. */
const INHERITED_GROUPS: TermGroup[] = ['synonym', 'paraphrase', 'staff', 'increase', 'decrease'];

/** Gives a derived form, such as `assessment` or `scheduled`, the classes of its base word. */
function inheritClasses(form: LexiconEntry, base: LexiconEntry): LexiconEntry {
  const isInherited = ({ group }: TermClass): boolean => INHERITED_GROUPS.includes(group);
  return {
    ...form,
    baseStem: base.stems.join(' '),
    isNeutral: form.isNeutral || (base.isNeutral && !form.isGeneral && form.providedClasses.length === 0),
    // A noun with a meaning of its own is not free: `distinction` from `distinct`.
    isGeneral:
      form.isGeneral || (base.isGeneral && (form.providedClasses.length === 0 || /(ed|-)$/.test(form.stems.join()))),
    providedClasses: [...form.providedClasses, ...base.providedClasses.filter(isInherited)],
    acceptedClasses: [
      ...form.acceptedClasses,
      ...base.acceptedClasses.filter((termClass) => isInherited(termClass) || termClass.group === 'limitation'),
    ],
  };
}

function isDerivedForm({ stems: [stem = ''], providedClasses }: LexiconEntry, base: LexiconEntry): boolean {
  const isVerbForm = base.stems[0]?.endsWith('-') ? VERB_FORM_PATTERN.test(stem) : isIrregularForm(stem);
  return isVerbForm || providedClasses.length === 0 || DERIVED_FORM_PATTERN.test(stem);
}

/** Returns the longest phrase that starts at word `index`. */
export function findPhraseEntry(stemsByWord: string[][], index: number): LexiconEntry | undefined {
  let phrase: LexiconEntry | undefined;
  for (const secondStem of stemsByWord[index + 1] ?? []) {
    for (const entry of PHRASES_BY_SECOND_STEM.get(secondStem) ?? []) {
      if (entry.stems.length <= (phrase?.stems.length ?? 0)) continue;
      if (entry.stems.every((stem, offset) => stemsByWord[index + offset]?.includes(stem))) phrase = entry;
    }
  }
  return phrase;
}

/** Returns the entry of the word that has the longest of `stems`. */
export function findWordEntry(stems: string[] = []): LexiconEntry | undefined {
  const [entry, base] = stems.map((stem) => WORDS_BY_STEM.get(stem)).filter(Boolean);
  return entry && base && isDerivedForm(entry, base) ? inheritClasses(entry, base) : entry;
}
