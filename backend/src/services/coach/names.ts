import type { Language } from '@kerteriz/shared/locale';
import { foldTextPreservingOffsets, toLowerCase } from '@kerteriz/shared/text';
import { findKeywords } from '../keywords/index.ts';

const LEGAL_FORM_PATTERN =
  /,? (?:(?:san\.?|sanayi) (?:ve )?)?(?:(?:tic\.?|ticaret) )?(?:a\. ?s\.?|ltd\.?(?: ?sti\.?)?|(?:anonim|limited) sirketi|inc\.?)$/;
const CONJUNCTION_PATTERN = /^(?:VE|AND|OF)$/;
const SHORT_WORD_PATTERN = /^(?:İŞ|İŞE|İÇ|DIŞ|ÖN|AĞ|BAŞ|MAL|WEB|EGE|SU|UN)$/;
const MAX_ACRONYM_LENGTH = 3;

/** Returns "Toros Gıda" for "Toros Gıda San. ve Tic. A.Ş.". */
export function removeLegalForm(company: string): string {
  return company.slice(0, LEGAL_FORM_PATTERN.exec(foldTextPreservingOffsets(company))?.index);
}

function isAcronym(word: string): boolean {
  if (SHORT_WORD_PATTERN.test(word)) return false;
  return word.length <= MAX_ACRONYM_LENGTH || !/[AEIİOÖUÜ]/.test(word) || findKeywords(word)[0]?.term === word;
}

/** Converts a name of several words from upper case to title case. Any other `name` is returned unchanged. */
export function normalizeNameCase(name: string, language: Language): string {
  const hasTurkishLetter = /[ÇĞİÖŞÜ]/.test(name);
  // In a Turkish document, an ASCII "I" can stand for either "i" or "ı".
  const isAmbiguous = language === 'tr' && !hasTurkishLetter && /\p{L}I/u.test(name);
  if (/\p{Ll}/u.test(name) || !name.includes(' ') || isAmbiguous) return name;
  return name.replace(/\p{L}+/gu, (word) => {
    if (CONJUNCTION_PATTERN.test(word)) return word.toLowerCase();
    return isAcronym(word) ? word : word.charAt(0) + toLowerCase(word.slice(1), hasTurkishLetter ? 'tr' : 'en');
  });
}
