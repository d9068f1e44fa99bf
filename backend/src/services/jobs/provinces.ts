import { findProvince, PROVINCES, type Province } from '@kerteriz/shared/career';
import { foldText, foldTextPreservingOffsets } from '@kerteriz/shared/text';
import uniq from 'lodash/uniq.js';
import { URL_PATTERN } from './clauses.ts';

/** A street, a station or a university that is named after a province gives no location. */
const OTHER_NAME_END = String.raw` (?:(?:cad|cadde|cd|sok|sk|blv|mah|metro)\b|caddesi|soka[kg]|bulvar|mahalle|yolu|duragi|universitesi|university)`;
const PROVINCE_PATTERN = new RegExp(`(${PROVINCES.map(foldText).join('|')})(?!${OTHER_NAME_END})(?:[dt][ae])?`, 'g');
/** These names are also common words, so they count only with a capital or before an apostrophe. */
const AMBIGUOUS_NAMES = new Set(['agri', 'aydin', 'batman', 'bolu', 'kars', 'mus', 'ordu', 'tokat', 'usak', 'van']);

/** Where line breaks were lost, a capital after a lower-case letter also starts a word. */
function isWordBoundary(text: string, offset: number): boolean {
  return !/\p{L}\p{Ll}|\p{Lu}\p{Lu}/u.test(text.charAt(offset - 1) + text.charAt(offset));
}

/** Returns the provinces that `sourceText` names outside its links and e-mail addresses. */
export function findProvinces(sourceText: string): Province[] {
  const text = sourceText.replace(URL_PATTERN, ' ');
  const provinces = [...foldTextPreservingOffsets(text).matchAll(PROVINCE_PATTERN)].flatMap(
    ({ 0: word, 1: name = '', index: start }) => {
      const end = start + word.length;
      const isName = !AMBIGUOUS_NAMES.has(name) || /^\p{Lu}|['’]$/u.test(text.slice(start, end + 1));
      return isName && isWordBoundary(text, start) && isWordBoundary(text, end) ? (findProvince(name) ?? []) : [];
    },
  );
  return uniq(provinces);
}
