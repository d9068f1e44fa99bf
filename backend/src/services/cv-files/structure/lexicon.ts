import { PROVINCES } from '@kerteriz/shared/career';
import { LANGUAGES } from '@kerteriz/shared/locale';
import { foldText } from '@kerteriz/shared/text';
import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';

const WORD_CLASSES = [
  'jobTitles',
  'jobFields',
  'legalForms',
  'organizations',
  'schools',
  'degrees',
  'dutyHeadings',
  'languages',
  'documentTitles',
] as const;
export type WordClass = (typeof WORD_CLASSES)[number];

export const wordListSchema = z.array(z.string().min(1));
const entryWords = loadContent(
  'cv-files/entry-words.yaml',
  z.record(z.enum([...WORD_CLASSES, 'workArrangements', 'locations', 'stateCodes']), wordListSchema),
);

/** Returns the letters and digits of `text`, folded: the form in which phrases are looked up. */
export function toLookupKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\d]/gu, '');
}

function listCountryNames(): string[] {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const codes = letters.flatMap((first) => letters.map((second) => first + second));
  return LANGUAGES.flatMap((language) => {
    const regionNames = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    return codes.flatMap((code) => regionNames.of(code) ?? []);
  });
}

function listInflections(word: string): string[] {
  const key = toLookupKey(word);
  const suffixes = /[aeiou]$/.test(key) ? ['s', 'si', 'su'] : ['s', 'i', 'u'];
  return key.length < 3 ? [key] : [key, ...suffixes.map((suffix) => key + suffix)];
}

const WORD_SETS = new Map(WORD_CLASSES.map((name) => [name, new Set(entryWords[name].flatMap(listInflections))]));
const LOCATION_KEYS = new Set([...entryWords.locations, ...PROVINCES, ...listCountryNames()].map(toLookupKey));
const LOCATION_AFFIX_PATTERN = /^greater|(?<=.)(?:(?:bay|metropolitan)?area|turkiye|turkey|united(?:states|kingdom))$/g;
const WORK_ARRANGEMENT_KEYS = new Set(entryWords.workArrangements.map(toLookupKey));

/** Splits `text` into folded words. Dots vanish, so "A.Ş." is one word. */
export function splitLookupWords(text: string): string[] {
  return (
    foldText(text.replace(/ as /g, ' '))
      .replace(/\.(?<!\p{L}{3}\.)/gu, '')
      .match(/\p{L}+/gu) ?? []
  );
}

export function hasWordOfClass(words: readonly string[], wordClass: WordClass): boolean {
  const wordSet = WORD_SETS.get(wordClass);
  return words.some((word) => wordSet?.has(word));
}

export function mentionsAny(text: string, ...wordClasses: WordClass[]): boolean {
  const words = splitLookupWords(text);
  return wordClasses.some((wordClass) => hasWordOfClass(words, wordClass));
}

export function mentionsEmployer(text: string): boolean {
  return mentionsAny(text, 'legalForms', 'organizations', 'schools');
}

/** Returns true for "CA" and "CA 94588". */
export function isStateCode(text: string): boolean {
  return entryWords.stateCodes.includes(text.replace(/( \d{5})?\.?$/, ''));
}

/** Returns true when all of `text` names places, such as "Kadıköy/İstanbul" or "Springfield, IL". */
export function isLocation(text: string): boolean {
  const parts = text.split(/[,/(]| [-–] /).map((part) => part.trim());
  if (parts.length === 2 && isStateCode(parts[1] ?? ''))
    return text.split(' ').length <= 4 && !mentionsAny(text, 'organizations', 'schools', 'jobTitles');
  return parts.every((part) => LOCATION_KEYS.has(toLookupKey(part).replace(LOCATION_AFFIX_PATTERN, '')));
}

export function isWorkArrangement(text: string): boolean {
  return WORK_ARRANGEMENT_KEYS.has(toLookupKey(text));
}
