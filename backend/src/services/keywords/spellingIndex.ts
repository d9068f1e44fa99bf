import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { getIrregularPlural, isInflection, listBoundStems } from './suffixes.ts';
import { SPELLINGS, type Spelling } from './taxonomy.ts';
import { tokenizeText } from './tokens.ts';

const MIN_STEM_LENGTH = 4;
const MAX_WORD_LENGTH = 40;

/** A phrase that contains a keyword's spelling and means something else, such as "kariyer.net". */
export const IGNORED_PHRASE = 'ignored';
export type IndexEntry = Spelling | typeof IGNORED_PHRASE;

// A key is a term's tokens without separators, so "Power BI", "Power-BI" and "PowerBI" share one.
const entriesByKey = new Map<string, IndexEntry>();
const entriesByStem = new Map<string, IndexEntry>();
const keyPrefixes = new Set<string>();

function addTerm(term: string, entry: IndexEntry): void {
  let key = '';
  for (const token of tokenizeText(term)) {
    keyPrefixes.add(key);
    key += token.key;
  }
  if (!entriesByKey.has(key)) entriesByKey.set(key, entry);

  // An acronym or a name that is also a word takes its suffix after an apostrophe, which ends the token.
  const isInflectable = /\p{Ll}{2}$/u.test(term) && (entry === IGNORED_PHRASE || !entry.needsCapitals);
  if (!isInflectable || entriesByKey.get(key) !== entry) return;
  entriesByStem.set(key, entry);
  const plural = isSkill(entry) && getIrregularPlural(key);
  if (plural && !entriesByKey.has(plural)) entriesByKey.set(plural, entry);
  for (const stem of listBoundStems(key, term.includes(' '))) {
    if (!entriesByStem.has(stem)) entriesByStem.set(stem, entry);
  }
}

for (const spelling of SPELLINGS) addTerm(spelling.term, spelling);
for (const phrase of loadContent('keywords/ignored.yaml', z.array(z.string()))) addTerm(phrase, IGNORED_PHRASE);

/** Returns a function that lists the `stems` that a word starts with, shortest first. */
function createStemFinder(stems: Iterable<string>): (word: string) => string[] {
  const sortedStems = [...stems]
    .filter((stem) => stem.length >= MIN_STEM_LENGTH)
    .sort((first, second) => first.length - second.length);
  const stemsByBeginning = Map.groupBy(sortedStems, (stem) => stem.slice(0, MIN_STEM_LENGTH));
  return (word) =>
    stemsByBeginning
      .get(word.slice(0, MIN_STEM_LENGTH))
      ?.filter((stem) => stem.length <= word.length && word.startsWith(stem)) ?? [];
}

const findTermStems = createStemFinder(entriesByStem.keys());
const findPrefixStems = createStemFinder(keyPrefixes);

/** Returns true when a longer term starts with the tokens in `key`. */
export function isKeyPrefix(key: string): boolean {
  return keyPrefixes.has(key);
}

/** Returns the entry that `key` spells, with an inflection of fewer than `lastTokenLength` characters. */
export function findIndexEntry(key: string, lastTokenLength: number): IndexEntry | undefined {
  const exactEntry = entriesByKey.get(key);
  if (exactEntry || lastTokenLength > MAX_WORD_LENGTH) return exactEntry;

  const minStemLength = key.length - lastTokenLength + 2;
  const longestStem = findTermStems(key).findLast(
    (stem) => stem.length >= minStemLength && stem !== key && isInflection(stem, key.slice(stem.length)),
  );
  return longestStem === undefined ? undefined : entriesByStem.get(longestStem);
}

function isSkill(entry: IndexEntry | undefined): entry is Spelling {
  return entry !== undefined && entry !== IGNORED_PHRASE && entry.keyword.category === 'skill';
}

/** Returns the skill whose name is the two given folded words. */
export function findSkill(firstWord: string, lastWord: string): Spelling | undefined {
  const entry = isKeyPrefix(firstWord) ? findIndexEntry(firstWord + lastWord, lastWord.length) : undefined;
  return isSkill(entry) && entry.term.includes(' ') ? entry : undefined;
}

/** Returns the skill that a folded English past form names: "negotiated" gives negotiation. */
export function findSkillOfVerb(word: string): Spelling | undefined {
  if (!word.endsWith('ed')) return undefined;
  return ['ing', 'ion', 'iation'].map((suffix) => entriesByKey.get(word.slice(0, -2) + suffix)).find(isSkill);
}

/** Returns the first words of terms that the folded `word` is, or inflects. */
export function listFirstWordStems(word: string): string[] {
  return findPrefixStems(word).filter((stem) => isInflection(stem, word.slice(stem.length)));
}
