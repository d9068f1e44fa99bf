import { foldText, isPlainText } from '@kerteriz/shared/text';
import { canStartQuantity } from '../../fact-guard/numberLexicon.ts';
import { findQuantities, type Quantity } from '../../fact-guard/quantities.ts';

const MONTH_NAMES =
  'ocak|şubat|mart|nisan|mayıs|haziran|temmuz|ağustos|eylül|ekim|kasım|aralık|january|february|march|april|may|june|july|august|september|october|november|december';
const DATE_PATTERN = new RegExp(
  `\\b(?:\\d{1,2}[./-]){1,2}(?:19|20)\\d\\d\\b|\\b(?:19|20)\\d\\d[/–-]\\d{1,4}\\b|\\b\\d{1,2} (?:${MONTH_NAMES})(?!\\p{L})`,
  'giu',
);
export const PHONE_PATTERN =
  /(?<![\d.,])(?:\+\d{1,3}[ -]?)?\(?0? ?\(?\d{3}\)?[ –-]{0,2}\d{3}[ –-]?\d{2}[ –-]?\d{1,2}(?!\d)|\+\d[\d ()-]{8,16}\d/;
const ALL_PHONES_PATTERN = new RegExp(PHONE_PATTERN, 'g');
/** Methods and technologies whose name reads as a number. */
const NUMERIC_TERM_PATTERN =
  /\b(?:\d[SD]|zero[- ](?:trust|day)|(?:6|six|Six|[Aa]ltı) [Ss]igma|5 (?:[Nn]eden|[Ww]hys?)|three-statement|one-(?:on|to)-ones?)\b/g;
/** A percentage, or a small count before a lower-case word. Most quantified sentences have one and need no parsing. */
const PLAIN_QUANTITY_PATTERN = new RegExp(
  ` %\\d| \\d+%|(?:^|^\\p{Lu}\\p{Ll}+[dt][ae] | \\p{Ll}+ )[1-9]\\d{1,2} (?!${MONTH_NAMES}|sayılı|derece)\\p{Ll}`,
  'u',
);
/** A capitalized word before a bare number makes it a version or a name: `ISO 9001`, `Fortune 500`. */
const NAME_PREFIX_PATTERN =
  /(?: \(?\p{Lu}[\p{L}.]*|^\p{Lu}{2,}|^(?:Java|Python|Angular|Vue|Windows|Office|Microsoft))[ -]?$/u;

function isMeasurement(sentence: string, { unit, start, end }: Quantity): boolean {
  if (unit === 'calendarYear' || unit === 'ordinal') return false;
  if (unit !== 'count') return true;
  const textBefore = sentence.slice(Math.max(0, start - 30), start);
  const textAfter = sentence.slice(end, end + 12);
  const isLabel = /^\p{L}+ $/u.test(textBefore) && /^[.;,]?$/.test(textAfter);
  const isCode = /[\p{L}/:]$/u.test(textBefore) || /^(\/|:\d| sayılı| derece|\. \p{Ll})/u.test(textAfter);
  return !isLabel && !isCode && !NAME_PREFIX_PATTERN.test(textBefore);
}

/** Returns true only when no word or symbol of `sentence` can start a quantity, which spares it the parsing. */
function lacksNumberWord(sentence: string): boolean {
  return (
    isPlainText(sentence) &&
    !foldText(sentence)
      .match(/[a-z]+|[%$+]/g)
      ?.some(canStartQuantity)
  );
}

/** Returns true when `sentence` measures something. Dates, phone numbers, versions and standards do not. */
export function isQuantified(sentence: string): boolean {
  const hasDigit = /\d/.test(sentence);
  if (hasDigit && PLAIN_QUANTITY_PATTERN.test(sentence)) return true;
  if (!hasDigit && lacksNumberWord(sentence)) return false;
  const text = sentence.replace(NUMERIC_TERM_PATTERN, '').replace(DATE_PATTERN, '').replace(ALL_PHONES_PATTERN, '');
  return findQuantities(text).some((quantity) => isMeasurement(text, quantity));
}
