import { getCharCode } from '@kerteriz/shared/text';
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

/** A key is a term's tokens without separators, so "Power BI", "Power-BI" and "PowerBI" share one. */
interface IndexRecord {
  key: string;
  keyLength: number;
  /** The entry that `key` spells. */
  entry: IndexEntry | undefined;
  /** The entry that `key` spells when an inflection follows it. */
  stemEntry: IndexEntry | undefined;
  /** A longer term starts with the tokens in `key`. */
  isPrefix: boolean;
}

const recordsByKey = new Map<string, IndexRecord>();

function getOrCreateRecord(key: string): IndexRecord {
  const record = recordsByKey.get(key) ?? {
    key,
    keyLength: key.length,
    entry: undefined,
    stemEntry: undefined,
    isPrefix: false,
  };
  recordsByKey.set(key, record);
  return record;
}

function addTerm(term: string, entry: IndexEntry): void {
  let key = '';
  for (const token of tokenizeText(term)) {
    getOrCreateRecord(key).isPrefix = true;
    key += token.key;
  }
  const record = getOrCreateRecord(key);
  record.entry ??= entry;

  // An acronym or a name that is also a word takes its suffix after an apostrophe, which ends the token.
  const isInflectable = /\p{Ll}{2}$/u.test(term) && (entry === IGNORED_PHRASE || !entry.needsCapitals);
  if (!isInflectable || record.entry !== entry) return;
  record.stemEntry = entry;
  const plural = isSkill(entry) && getIrregularPlural(key);
  if (plural) getOrCreateRecord(plural).entry ??= entry;
  for (const stem of listBoundStems(key, term.includes(' '))) getOrCreateRecord(stem).stemEntry ??= entry;
}

for (const spelling of SPELLINGS) addTerm(spelling.term, spelling);
for (const phrase of loadContent('keywords/ignored.yaml', z.array(z.string()))) addTerm(phrase, IGNORED_PHRASE);

/** Hashes the first `MIN_STEM_LENGTH` characters. A Map finds an integer much faster than a new string. */
function getBucketKey(key: string): number {
  const length = Math.min(key.length, MIN_STEM_LENGTH);
  let hash = 0;
  for (let index = 0; index < length; index += 1) hash = 31 * hash + getCharCode(key, index);
  return hash;
}

/** A word shares its bucket with all of its stems. Each bucket has its shortest key first. */
const BUCKETS = Map.groupBy(
  [...recordsByKey.values()].sort((first, second) => first.keyLength - second.keyLength),
  ({ key }) => getBucketKey(key),
);

/** Returns the records of `word` and of its stems that have at least `minLength` characters, shortest first. */
function listRecords(word: string, minLength: number): IndexRecord[] {
  const records: IndexRecord[] = [];
  const maxLength = word.length;
  for (const record of BUCKETS.get(getBucketKey(word)) ?? []) {
    if (record.keyLength > maxLength) break;
    if (record.keyLength >= minLength && word.startsWith(record.key)) records.push(record);
  }
  return records;
}

/** Looks `key` up, allowing an inflection of fewer than `lastTokenLength` characters. */
export function lookUpKey(key: string, lastTokenLength: number): Pick<IndexRecord, 'entry' | 'isPrefix'> {
  const maxSuffixLength = lastTokenLength > MAX_WORD_LENGTH ? 0 : Math.max(0, lastTokenLength - 2);
  const records = listRecords(key, key.length - maxSuffixLength);
  const exactRecord = records.at(-1)?.key === key ? records.pop() : undefined;
  if (exactRecord?.entry) return exactRecord;

  const stemRecord = records.findLast(
    ({ key: stem, stemEntry }) => stemEntry && isInflection(stem, key.slice(stem.length)),
  );
  return { entry: stemRecord?.stemEntry, isPrefix: exactRecord?.isPrefix ?? false };
}

function isSkill(entry: IndexEntry | undefined): entry is Spelling {
  return entry !== undefined && entry !== IGNORED_PHRASE && entry.keyword.category === 'skill';
}

/** Returns the skill whose name is the two given folded words. */
export function findSkill(firstWord: string, lastWord: string): Spelling | undefined {
  if (!recordsByKey.get(firstWord)?.isPrefix) return undefined;
  const { entry } = lookUpKey(firstWord + lastWord, lastWord.length);
  return isSkill(entry) && entry.term.includes(' ') ? entry : undefined;
}

/** Returns the skill that a folded English past form names: "negotiated" gives negotiation. */
export function findSkillOfVerb(word: string): Spelling | undefined {
  if (!word.endsWith('ed')) return undefined;
  return ['ing', 'ion', 'iation'].map((suffix) => recordsByKey.get(word.slice(0, -2) + suffix)?.entry).find(isSkill);
}

/** Returns the first words of terms that the folded `word` is, or inflects. */
export function listFirstWordStems(word: string): string[] {
  return listRecords(word, MIN_STEM_LENGTH)
    .filter(({ key, isPrefix }) => isPrefix && isInflection(key, word.slice(key.length)))
    .map(({ key }) => key);
}
