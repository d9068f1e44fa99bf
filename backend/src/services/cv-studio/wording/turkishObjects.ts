import { toLowerCase } from '@kerteriz/shared/text';
import {
  endsWithVowel,
  getHighVowel,
  inflectName,
  inflectNoun,
  inflectPossessive,
  type GrammaticalCase,
} from '@kerteriz/shared/turkish';
import { TURKISH } from './lexicon.ts';

export const NOUNS = [...TURKISH.nouns, ...TURKISH.processNouns];
const UNINFLECTED_WORDS = new Set([...NOUNS, ...TURKISH.adjectives]);
const NOUNS_BY_GENITIVE = indexNouns('genitive');
const NOUNS_BY_ABLATIVE = indexNouns('ablative');
const NOUNS_BY_DATIVE = indexNouns('dative');
const PROCESS_OBJECTS = new Set(TURKISH.processNouns.flatMap(listObjectForms));
const MANAGED_OBJECTS = new Set(TURKISH.managedNouns.flatMap(listObjectForms));

/** After a plural, a possessive or a noun-forming suffix such as `-lik`, the accusative is the genitive without its last letter. */
const REGULAR_GENITIVE_PATTERN =
  /(ların|lerin|l[ıiuü]ğ[ıiuü]n|yonun|törün|iyetin|[ıiuü][mş][ıiuü]n|[^cç](ının|inin|unun|ünün))$/;
const ADVERBIAL_PATTERN = /(^%\d+|[yr]l[ae]|[dt][ae]n?|[ae]r[ae]k|[ıiuü]n[ae]|[aeıiuü]y[ae]|l[ae]r[ae]|['’]y?[ae])$/;

/** Returns `word` in lower case, without the comma after it. */
export function normalizeWord(word = ''): string {
  return toLowerCase(word.endsWith(',') ? word.slice(0, -1) : word, 'tr');
}

/** Returns the third-person possessive: `fatura` gives `faturası`. */
export function buildPossessive(noun: string): string {
  const accusative = inflectNoun(noun, 'accusative');
  return endsWithVowel(noun) ? accusative.replace(/y(?=.$)/, 's') : accusative;
}

function listObjectForms(noun: string): string[] {
  const plural = noun + ('ıu'.includes(getHighVowel(noun)) ? 'ları' : 'leri');
  const possessiveObjects = [plural, buildPossessive(noun)].map((form) => inflectPossessive(form, 'accusative'));
  return [inflectNoun(noun, 'accusative'), plural, ...possessiveObjects];
}

function indexNouns(grammaticalCase: GrammaticalCase): Map<string, string> {
  return new Map(NOUNS.map((noun) => [inflectNoun(noun, grammaticalCase), noun]));
}

/** Returns true when a comma or `ve` follows the word at `index`, except inside a term such as "sağlığı ve güvenliği". */
export function isBeforeConjunction(words: string[], index: number): boolean {
  if (words[index + 1] !== 've') return Boolean(words[index]?.endsWith(','));
  return !TURKISH.coordinatedTerms.includes(normalizeWord(words.slice(index, index + 3).join(' ')));
}

export function isGenitive(word = ''): boolean {
  if (!/n,?$/i.test(word)) return false;
  const normalizedWord = normalizeWord(word);
  return /[ıiuü]n$/.test(normalizedWord) && !TURKISH.genitiveLookalikes.includes(normalizedWord);
}

export function isProcessObject(word: string | undefined): boolean {
  return PROCESS_OBJECTS.has(normalizeWord(word));
}

export function isManagedObject(word: string | undefined): boolean {
  return MANAGED_OBJECTS.has(normalizeWord(word));
}

export function isAdverbial(word: string): boolean {
  const isListed = TURKISH.postpositions.includes(word) || TURKISH.adverbs.includes(word) || NOUNS_BY_DATIVE.has(word);
  return isListed || (ADVERBIAL_PATTERN.test(word) && !NOUNS.includes(word));
}

function convertGenitive(word: string): string | null {
  const name = /^(.+)['’]n?[ıiuü]n$/.exec(word)?.[1];
  if (name) return inflectName(name, 'accusative');
  const noun = NOUNS_BY_GENITIVE.get(normalizeWord(word));
  if (noun) return word.charAt(0) + inflectNoun(noun, 'accusative').slice(1);
  return REGULAR_GENITIVE_PATTERN.test(word) ? word.slice(0, -1) : null;
}

/** Returns the nominative and accusative of a word in the ablative, or null when it is not known to be one. */
export function parseAblative(word: string): { nominative: string; accusative: string } | null {
  const stem = word.slice(0, -3);
  if (NOUNS_BY_ABLATIVE.has(normalizeWord(word)) || /(lardan|lerden)$/.test(word)) {
    return { nominative: stem, accusative: inflectNoun(stem, 'accusative') };
  }
  const possessive = stem.slice(0, -1);
  return /[ıiuü]nd[ae]n$/.test(word)
    ? { nominative: possessive, accusative: inflectPossessive(possessive, 'accusative') }
    : null;
}

/** Returns the index after the last postposition or converb, where the closing noun phrase starts. */
export function findPhraseStart(words: string[]): number {
  return words.findLastIndex((word) => TURKISH.postpositions.includes(word) || /[ae]r[ae]k$/.test(word)) + 1;
}

/** Converts the last word of `phrase` and the genitives that are coordinated with it. */
function convertNounPhrase(phrase: string[]): string[] | null {
  const conjuncts = phrase.slice(0, -1).filter((_, index) => isBeforeConjunction(phrase, index));
  const hasPossessor = phrase.slice(0, -1).some((word) => isGenitive(word) && !conjuncts.includes(word));
  // "Fatura kontrolü ve raporların hazırlanması" may be two duties, and "A'nın ve B'nin raporları" has two possessors.
  if (conjuncts.some((word) => /[ıiuü],?$/.test(word) && !UNINFLECTED_WORDS.has(normalizeWord(word)))) return null;
  if (hasPossessor && conjuncts.some(isGenitive)) return null;

  const convertedWords = phrase.map((word, index) => {
    const isObject = isGenitive(word) && (index === phrase.length - 1 || conjuncts.includes(word));
    if (!isObject) return word;
    const accusative = convertGenitive(word.replace(/,$/, ''));
    return accusative && accusative + (word.endsWith(',') ? ',' : '');
  });
  return convertedWords.every((word) => word !== null) ? convertedWords : null;
}

/**
 * Turns the words before a passive verbal noun into the words before its active verb: the genitive subject
 * becomes an accusative object. Returns null when the roles of the words are uncertain.
 */
export function convertSubjectToObject(words: string[]): string[] | null {
  const lastWord = normalizeWord(words.findLast((word) => !/^\(.*\)$/.test(word)));
  const objectIndex = words.findLastIndex(isGenitive);
  if (objectIndex < 0) {
    const hasSecondDuty = words.slice(findPhraseStart(words)).some((word) => word === 've' || word.endsWith(','));
    return hasSecondDuty ? null : words;
  }
  if (TURKISH.bareObjects.includes(lastWord)) return words;
  if (objectIndex < words.length - 1 && !isAdverbial(lastWord) && !isGenitive(lastWord)) return null;

  const startIndex = findPhraseStart(words.slice(0, objectIndex));
  const object = convertNounPhrase(words.slice(startIndex, objectIndex + 1));
  return object && [...words.slice(0, startIndex), ...object, ...words.slice(objectIndex + 1)];
}
