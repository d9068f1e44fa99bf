import { formatPhoneNumber, normalizePhoneNumber } from '../account/phoneNumber.ts';
import type { Language } from '../locale/index.ts';
import { capitalizeFirstLetter, toUpperCase } from '../text/index.ts';

const MINOR_WORD_PATTERN = /^(?:ve|ile|için|and|of|the|for|in|at|on|with)$/;
const ACRONYM_PATTERN = /^(?:ik|it|iso|ifrs|seo|sap|erp|(?!ltd|dr$)[b-df-hj-np-tv-xz]{2,4})$/;
/** Foreign words whose capital is I in Turkish text too. */
const FOREIGN_WORD_PATTERN = /^(?:it$|iso$|ifrs|instagram|illustrator|indesign|influencer|intern$)/;
/** A dash between two dates, as opposed to one inside a date such as "2021-03". */
const RANGE_DASH_PATTERN = / [-–—] |(?<=\d{4}) ?[-–—] ?(?=\p{L}|\d{4}|\d\d?[./]\d{4})/u;

function capitalizeWord(word: string, language: Language): string {
  const isTurkish = (language === 'tr' || /[çğıöşü]/.test(word)) && !FOREIGN_WORD_PATTERN.test(word);
  const capitalize = ACRONYM_PATTERN.test(word) ? toUpperCase : capitalizeFirstLetter;
  return capitalize(word, isTurkish ? 'tr' : 'en');
}

/** Capitalizes the words of a name or title that has no capital. Any other `text` is returned unchanged. */
export function capitalizeName(text: string, language: Language): string {
  if (text !== text.toLowerCase()) return text;
  return text.replace(/(?<![\p{L}\p{M}\d'’])\p{L}+/gu, (word, index: number) =>
    index > 0 && MINOR_WORD_PATTERN.test(word) ? word : capitalizeWord(word, language),
  );
}

/** Capitalizes the first word of `text`, unless it is a term such as "e-Fatura" or "iOS". */
export function capitalizeSentence(text: string, language: Language): string {
  return text.replace(/^\p{Ll}+(?=$|[\s,'’])/u, (word) => capitalizeWord(word, language));
}

/** Returns "Temmuz 2025 – Eylül 2025" for "temmuz 2025-eylül 2025". */
export function formatTypedPeriod(text: string, language: Language): string {
  return text
    .replace(/\s+/g, ' ')
    .split(RANGE_DASH_PATTERN)
    .map((date) => capitalizeSentence(date, language))
    .join(' – ');
}

/** Groups a Turkish number that was typed with no separators. Any other `text` is returned unchanged. */
export function formatTypedPhone(text: string): string {
  const phoneNumber = /^(?:\+?90|0|(?=5))\d{10}$/.test(text) ? normalizePhoneNumber(text) : undefined;
  return phoneNumber ? formatPhoneNumber(phoneNumber) : text;
}
