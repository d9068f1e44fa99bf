import { PROVINCES } from '@kerteriz/shared/career';
import { LANGUAGES } from '@kerteriz/shared/locale';
import { foldText } from '@kerteriz/shared/text';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';
import { termListSchema } from '../../cv-studio/wording/lexicon.ts';

/** A YAML list of comma-separated strings. */
export const wordListSchema = z.array(termListSchema).transform((lists) => lists.flat());

function loadWordLists<Name extends string>(fileName: string, names: Name[]): Record<Name, string[]> {
  return loadContent(`cv-files/${fileName}.yaml`, z.record(z.literal(names), wordListSchema));
}

const titleWords = loadWordLists('job-titles', ['jobTitles', 'seniorities', 'jobFields']);
const { employers, workArrangements, contractTypes, ...otherWords } = {
  ...loadWordLists('organizations', ['legalForms', 'organizations', 'sectors', 'schools', 'employers']),
  ...loadWordLists('entry-words', [
    'degrees',
    'dutyHeadings',
    'workArrangements',
    'contractTypes',
    'languages',
    'documentTitles',
  ]),
};
const { locations, stateCodes } = loadWordLists('locations', ['locations', 'stateCodes']);
const { givenNames } = loadWordLists('given-names', ['givenNames']);
export type WordClass = keyof typeof titleWords | keyof typeof otherWords;

const MAX_EMPLOYER_WORD_COUNT = 3;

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

function listPossessiveForms(word: string): string[] {
  const key = toLookupKey(word);
  const suffixes = /[aeiou]$/.test(key) ? ['si', 'su'] : ['i', 'u'];
  return key.length < 3 ? [key] : [key, ...suffixes.map((suffix) => key + suffix)];
}

function listInflections(word: string): string[] {
  const forms = listPossessiveForms(word);
  return forms.length > 1 ? [...forms, `${forms[0]}s`] : forms;
}

// A title has no plural: "Lodos Builders" is an employer.
const FORMS_BY_CLASS: Record<WordClass, string[]> = {
  ...mapValues(titleWords, (words) => words.flatMap(listPossessiveForms)),
  ...mapValues(otherWords, (words) => words.flatMap(listInflections)),
};
const CLASSES_BY_WORD = new Map<string, WordClass[]>();
for (const [wordClass, forms] of Object.entries(FORMS_BY_CLASS) as [WordClass, string[]][]) {
  for (const form of forms) CLASSES_BY_WORD.set(form, [...getWordClasses(form), wordClass]);
}
const EMPLOYER_KEYS = new Set(employers.map(toLookupKey));
const GIVEN_NAME_KEYS = new Set(givenNames.map(toLookupKey));
const CONTRACT_TYPE_KEYS = new Set(contractTypes.map(toLookupKey));
const LOCATION_KEYS = new Set([...locations, ...PROVINCES, ...listCountryNames()].map(toLookupKey));
const LOCATION_AFFIX_PATTERN = /^greater|(?<=.)(?:(?:bay|metropolitan)?area|turkiye|turkey|united(?:states|kingdom))$/g;
const LOCATION_SEPARATOR_PATTERN = /[,/(]| [-–] /;
const WORK_ARRANGEMENT_KEYS = new Set(workArrangements.map(toLookupKey));

/** Splits `text` into folded words. Dots vanish, so "A.Ş." is one word. */
export function splitLookupWords(text: string): string[] {
  const foldedText = foldText(text.includes(' as ') ? text.replaceAll(' as ', ' ') : text);
  const undottedText = foldedText.includes('.') ? foldedText.replace(/\.(?<!\p{L}{3}\.)/gu, '') : foldedText;
  return undottedText.match(/\p{L}+/gu) ?? [];
}

/** `word` is one of those that `splitLookupWords` returns. */
export function getWordClasses(word: string): readonly WordClass[] {
  return CLASSES_BY_WORD.get(word) ?? [];
}

export function mentionsAny(text: string, ...wordClasses: WordClass[]): boolean {
  for (const word of splitLookupWords(text)) {
    if (getWordClasses(word).some((wordClass) => wordClasses.includes(wordClass))) return true;
  }
  return false;
}

export function startsWithKnownEmployer(text: string): boolean {
  let key = '';
  for (const word of foldText(text).split(/[^a-z\d]+/, MAX_EMPLOYER_WORD_COUNT)) {
    key += word;
    if (EMPLOYER_KEYS.has(key)) return true;
  }
  return false;
}

export function mentionsEmployer(text: string): boolean {
  return mentionsAny(text, 'legalForms', 'organizations', 'sectors', 'schools') || startsWithKnownEmployer(text);
}

export function isGivenName(word: string): boolean {
  return GIVEN_NAME_KEYS.has(toLookupKey(word));
}

/** Returns true for "CA" and "CA 94588". */
export function isStateCode(text: string): boolean {
  return stateCodes.includes(text.replace(/( \d{5})?\.?$/, ''));
}

function isLocationName(text: string): boolean {
  return LOCATION_KEYS.has(toLookupKey(text).replace(LOCATION_AFFIX_PATTERN, ''));
}

/** Returns true when all of `text` names locations, such as "Kadıköy/İstanbul" or "Springfield, IL". */
export function isLocation(text: string): boolean {
  if (!LOCATION_SEPARATOR_PATTERN.test(text)) return isLocationName(text);
  const parts = text.split(LOCATION_SEPARATOR_PATTERN).map((part) => part.trim());
  if (parts.length === 2 && isStateCode(parts[1] ?? ''))
    return text.split(' ').length <= 4 && !mentionsAny(text, 'organizations', 'schools', 'jobTitles');
  return parts.every((part, index) => isLocationName(part) || (index > 0 && isStateCode(part)));
}

export function isWorkArrangement(text: string): boolean {
  return WORK_ARRANGEMENT_KEYS.has(toLookupKey(text));
}

export function isContractType(text: string): boolean {
  return CONTRACT_TYPE_KEYS.has(toLookupKey(text));
}
