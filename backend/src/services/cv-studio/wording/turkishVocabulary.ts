import { foldText, toLowerCase } from '@kerteriz/shared/text';
import { findKeywords, listKeywords } from '../../keywords/index.ts';
import { TURKISH } from './lexicon.ts';
import { normalizeWord, NOUNS } from './turkishObjects.ts';

/** The plural, possessive and case suffixes of a noun, folded. Each is optional. */
export const NOUN_SUFFIXES =
  '(?:l[ae]r)?(?:s?[iu]|[iu]?m(?:[iu]z)?)?(?:[ny]?[iuae]|n?[iu]n|n?[dt][ae](?:n|ki)?|y?l[ae])?';
const NOUN_SUFFIXES_PATTERN = new RegExp(`^${NOUN_SUFFIXES}$`);
const MIN_STEM_LENGTH = 4;

/** The words of the taxonomy's translated skills, such as "Stok yönetimi", are common nouns too. */
const COMMON_WORDS = new Set([
  ...NOUNS,
  ...TURKISH.adjectives,
  ...TURKISH.adverbs,
  ...listKeywords()
    .filter(({ category, label }) => category === 'skill' && label.tr !== label.en && /^\p{Lu}\P{Lu}+$/u.test(label.tr))
    .flatMap(({ label }) => label.tr.split(' ').filter((word) => !label.en.split(' ').includes(word)))
    .map((word) => normalizeWord(word)),
]);

/** Returns true for an uninflected word that is known not to be a name. */
export function isCommonWord(word: string): boolean {
  return COMMON_WORDS.has(normalizeWord(word));
}

/** Returns true for `yaptım` and `yapıyorum`, but not for a noun such as `eğitim`. */
export function isFirstPersonVerb(word = ''): boolean {
  return /(?:(?<!yar)d[ıiuü]m|[çfhkpsşt]t[ıiuü]m|yorum),?$/.test(word);
}

function hasCommonStem(word: string): boolean {
  for (let length = MIN_STEM_LENGTH; length < word.length; length += 1) {
    if (isCommonWord(word.slice(0, length)) && NOUN_SUFFIXES_PATTERN.test(foldText(word.slice(length)))) return true;
  }
  return isCommonWord(word);
}

/** Returns true for a word that keeps its letter case anywhere: an abbreviation, a number or a product. */
export function isProperName(word: string): boolean {
  return /^.+\p{Lu}|[\d'’{]/u.test(word) || (!isCommonWord(word) && findKeywords(word)[0]?.keyword.category === 'tool');
}

/** Lowers the common words of a sentence in which every word has a capital. A word that may be a name keeps it. */
export function convertTitleCase(sentence: string): string {
  if (/ (?!ve |ile |için )\p{Ll}/u.test(sentence)) return sentence;
  // A name takes its suffixes after an apostrophe.
  const isCommon = (word: string): boolean => hasCommonStem(word) || /l[ae]r[ıi]n|m[ae]s[ıi]$|m[ae]k$/.test(word);
  return sentence.replace(/(?<= )\p{Lu}\p{Ll}+(?=$|[, ])/gu, (word) =>
    isCommon(word) || /^(Ve|İle|İçin)$/.test(word) ? toLowerCase(word, 'tr') : word,
  );
}

/** Returns `sentence` as it is written after an opening phrase, or null when its first word may be a name. */
export function uncapitalizeSentence(sentence: string): string | null {
  const [firstWord = '', secondWord = ''] = sentence.slice(0, 80).split(/,? /);
  if (!/^\p{Lu}/u.test(firstWord) || isProperName(firstWord)) return sentence;
  const startsLongerName = /^\p{Lu}\p{Ll}/u.test(secondWord) && !TURKISH.adverbs.includes(normalizeWord(firstWord));
  const isCommon = (hasCommonStem(firstWord) || firstWord.startsWith('E-')) && !startsLongerName;
  return isCommon ? toLowerCase(sentence.charAt(0), 'tr') + sentence.slice(1) : null;
}
