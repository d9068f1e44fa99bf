import { foldWords } from './wordPatterns.ts';

const LEGAL_FORM_PATTERN = / (t a s|t a o|a s|a o|as|anonim (sirketi|ortakligi)|ltd( sti)?|limited sirketi|inc|gmbh)$/;
const GENERIC_WORDS = new Set(['ve', 'sanayi', 'sanayii', 'san', 'ticaret', 'tic']);

/** Returns the folded words that identify a company: "Ege Gıda San. ve Tic. A.Ş." gives `ege gida`. */
export function normalizeCompanyName(name: string): string {
  const words = foldWords(name).replace(LEGAL_FORM_PATTERN, '').split(' ');
  return words.filter((word, index) => index === 0 || !GENERIC_WORDS.has(word)).join(' ');
}

/** Returns the leading parts of a normalized name that have at least two words. */
export function listNamePrefixes(normalizedName: string): string[] {
  const words = normalizedName.split(' ');
  return words.slice(1).map((_, index) => words.slice(0, index + 2).join(' '));
}
