import { containsDatePart, findDateRange, type DateRangeMatch } from '@kerteriz/shared/cv';
import { foldText, foldTextPreservingOffsets } from '@kerteriz/shared/text';
import { mentionsAny } from './lexicon.ts';

export const EMAIL_PATTERN = /[\p{L}\d._%+-]{1,64}@[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,5}/u;
export const PHONE_PATTERN = /(?<![\w/.-])\(?\+?\(?\d(?:[ ().–‑-]{0,3}\d){9,14}(?!\d)/;
export const URL_PATTERN = /(?<!\S)(?:(?:https?:\/\/|www\.)\S+|[\w.-]{1,63}\.(?:com|net|org|io|dev|me|tr)\/\S*)/i;
/** What separates fields on one line. */
export const FIELD_SEPARATOR_PATTERN = / ?[\t|•·∙⋅⋄][\t|•·∙⋅⋄ ]*/;

const DURATION =
  '(?:less than a year|bir yildan az|(?:yaklasik |about )?(?:\\d{1,2}(?:[.,]\\d|\\+)? ?(?:years?|yrs?|months?|mos?|weeks?|yil|sene|ay|hafta|is gunu),? ?){1,2})';
const DURATION_PATTERN = new RegExp(`^\\(? ?${DURATION}\\)?$`);
const TRAILING_DURATION_PATTERN = new RegExp(`^ ?(?:\\( ?${DURATION}\\)|[·•] ${DURATION}(?![a-z]))`);
const UNFILLED_YEAR_PATTERN = /\b(?:(?:19|20)xx|yyyy|year(?= ?[-–] ?year)|(?<=year ?[-–] ?)year)\b/gi;
const TURKISH_PREDICATE_PATTERN =
  /(?:^| )[a-zçğıöşüâîû]{2,30}(?:[dt][ıiuü][mk]|[ln]d[ıiuü]|m[ae]s[ıi]|m[ae]k|yorum|[ıiuü]yor)$/;
const MINOR_WORD_PATTERN = /^(?:and|of|the|for|in|at|to|on|de|ve|ile)$/;
const MAX_NAME_WORD_COUNT = 14;
/** The longest row of a wrapped date that has no date part, such as "until" or "months)". */
const MAX_DATE_CONNECTOR_LENGTH = 8;

export function getLastWord(text: string): string {
  return text.slice(text.lastIndexOf(' ') + 1);
}

export function hasContactDetail(text: string): boolean {
  if (text.includes('@') && EMAIL_PATTERN.test(text)) return true;
  if (/\/|www/i.test(text) && URL_PATTERN.test(text)) return true;
  return PHONE_PATTERN.test(text) && findDateRange(text)?.isSingleDate !== false;
}

export function isDuration(text: string): boolean {
  return DURATION_PATTERN.test(foldText(text));
}

/** Returns false for a text that certainly has no year and no placeholder for one. */
export function canContainYear(text: string): boolean {
  return /\d\d|yyyy|year/i.test(text);
}

/** Returns false for a text that is certainly no row of a wrapped date. */
export function canBeDateRow(text: string): boolean {
  return text.length <= MAX_DATE_CONNECTOR_LENGTH || containsDatePart(text) || isDuration(text);
}

/** Finds a date that stands as a field of its own, with any duration after it. A template's "20XX" counts. */
export function findDateField(text: string): DateRangeMatch | null {
  if (!canContainYear(text)) return null;
  const match = findDateRange(text.replace(UNFILLED_YEAR_PATTERN, '2000').replaceAll('\t', ' '));
  if (!match || match.endIndex - match.startIndex === text.length) return match;
  const duration = TRAILING_DURATION_PATTERN.exec(foldTextPreservingOffsets(text.slice(match.endIndex)))?.[0] ?? '';
  const endIndex = match.endIndex + duration.trimEnd().length;
  const opensField = /(?:^|[\t|•·,:([/–—-]|expected|beklenen) ?$/i.test(text.slice(0, match.startIndex));
  const closesField = /^ ?(?:\.?$|[\t|•·,:()\]/–—-])/.test(text.slice(endIndex));
  const isBareYear = endIndex - match.startIndex === 4;
  const isField = isBareYear ? opensField && closesField : opensField || closesField || !match.isSingleDate;
  return isField ? { ...match, endIndex } : null;
}

export function isDateOnly(text: string): boolean {
  const match = findDateField(text);
  return match !== null && match.endIndex - match.startIndex >= text.length - 2;
}

/** Returns true when `text` ends in sentence punctuation or in a Turkish verb. */
export function endsSentence(text: string): boolean {
  const ending = text.slice(-40);
  return /[.!?;]$/.test(ending) || TURKISH_PREDICATE_PATTERN.test(ending);
}

/** Commas separate fields too in "Software engineer, Acme, Paris.", where a role starts a list of names. */
function getFirstField(text: string): string {
  const endIndex = text.search(/[\t|•·(]| [-–—@] /);
  const field = endIndex < 0 ? text : text.slice(0, endIndex);
  if (!field.includes(', ')) return field;
  const [firstPart = '', ...otherParts] = field.split(', ');
  const isNameList = otherParts.every((part) => /^\p{Lu}/u.test(part) && !/ \p{Ll}{4}/u.test(part));
  return isNameList && mentionsAny(getLastWord(firstPart), 'jobTitles', 'degrees') ? firstPart : field;
}

/** Returns true when `text` reads as a sentence or a duty, not as the name of a role or an employer. */
export function isProse(text: string): boolean {
  if (text.length <= 2 * MAX_NAME_WORD_COUNT && !/(?:^| )\p{Ll}/u.test(text)) return false;
  const firstField = getFirstField(text);
  const words = firstField.split(' ').filter((word) => /^\p{L}/u.test(word) && !MINOR_WORD_PATTERN.test(word));
  const lowerCaseCount = words.filter((word) => /^\p{Ll}/u.test(word)).length;
  if (words.length > MAX_NAME_WORD_COUNT) return true;
  if (lowerCaseCount === 0 || words.length < 2) return false;
  if (TURKISH_PREDICATE_PATTERN.test(firstField.replace(/\.$/, ''))) return true;
  if (endsSentence(firstField) && !mentionsAny(firstField.slice(-12), 'legalForms')) return true;
  if (lowerCaseCount < 0.4 * words.length) return false;
  if (words.length > 6 || /^\p{L}{2,}ed /u.test(firstField)) return true;

  return words.length > 2 && !mentionsAny(firstField, 'jobTitles', 'legalForms', 'schools', 'degrees');
}

/** Returns true for a line such as "Şehir: Ankara" or "Achievements:". */
export function startsWithLabel(text: string): boolean {
  return text.includes(':') && /^\p{L}[\p{L} ./&-]{0,35}:(?!\/\/)/u.test(text);
}

/** Names of roles and employers are capitalized; a short duty such as "Stok takibi" is not. */
export function endsInLowerCaseWord(text: string): boolean {
  return / \p{Ll}{4,30}$/u.test(text);
}

/** Returns true for a subheading inside an entry, such as "Key Achievements" or "Görev ve Sorumluluklar". */
export function isDutyHeading(text: string): boolean {
  return mentionsAny(getLastWord(text), 'dutyHeadings') && /^(?:(?:\p{Lu}\p{L}*|and|ve|[&/]) ){0,4}\p{L}+$/u.test(text);
}
