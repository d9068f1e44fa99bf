import { CV_SECTIONS, type CvSection } from '@kerteriz/shared/cv';
import { foldText } from '@kerteriz/shared/text';
import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';
import { toLookupKey, wordListSchema } from './lexicon.ts';

export const MAX_HEADING_LENGTH = 60;
/** As in "Experience (8 years)". Months are left out, because "Staj (3 ay)" is an entry. */
const TRAILING_COUNT_PATTERN = / \(\d{1,2}\+?(?: (?:adet|y[ıi]l|years))?\)$/i;

const sectionSchema = z.enum(CV_SECTIONS);
const headings = loadContent(
  'cv-files/headings.yaml',
  z.object({
    sections: z.record(sectionSchema, wordListSchema),
    qualifiers: wordListSchema,
    endings: wordListSchema,
    exceptions: z.record(z.string(), sectionSchema),
  }),
);

const SECTIONS_BY_WORD = new Map(
  CV_SECTIONS.flatMap((section) => headings.sections[section].map((word) => [toLookupKey(word), section])),
);
const EXCEPTIONS = new Map(Object.entries(headings.exceptions).map(([text, section]) => [toLookupKey(text), section]));
const FINAL_WORDS = new Set([...SECTIONS_BY_WORD.keys(), ...headings.endings.map(toLookupKey)]);
const WORDS_LONGEST_FIRST = [...FINAL_WORDS, ...headings.qualifiers.map(toLookupKey)].sort(
  (first, second) => second.length - first.length,
);
const WORD_PATTERN = new RegExp(WORDS_LONGEST_FIRST.join('|'), 'gy');

const PHRASES_BY_KEY = new Map(
  [...Object.values(headings.sections).flat(), ...headings.qualifiers].map((phrase) => [toLookupKey(phrase), phrase]),
);

/** pdf.js misplaces the word gaps of letter-spaced text. Turns "İŞDENEYİMİ" into "İŞ DENEYİMİ". */
export function restoreHeadingSpaces(text: string): string {
  if (text.includes('&') && findHeadingSection(text)) return text.split(/ ?& ?/).map(restoreHeadingSpaces).join(' & ');
  const keys = toLookupKey(text).match(WORD_PATTERN) ?? [];
  const spacedPhrase = keys.map((key) => PHRASES_BY_KEY.get(key) ?? key).join(' ');
  if (foldText(spacedPhrase) === foldText(text)) return text;
  const letters = [...text.replaceAll(' ', '')];
  if (keys.join('').length !== letters.length) return text;
  return spacedPhrase.replace(/\S/g, () => letters.shift() ?? '');
}

/** Returns the section that `text` names when it consists of heading words only. Spacing does not matter. */
export function findHeadingSection(text: string): CvSection | undefined {
  if (text.length > MAX_HEADING_LENGTH || /[.,]$|^(?:and|ve) |@|\d{3}/i.test(text)) return undefined;
  const numberedKey = toLookupKey(text.endsWith(')') ? text.replace(TRAILING_COUNT_PATTERN, '') : text);
  const key = numberedKey.replace(/^\d{1,2}/, '');
  if (EXCEPTIONS.has(key)) return EXCEPTIONS.get(key);
  const words = key.match(WORD_PATTERN);
  if (words?.join('') !== key || !FINAL_WORDS.has(words.at(-1) ?? '')) return undefined;
  return words.map((word) => SECTIONS_BY_WORD.get(word)).find(Boolean);
}
