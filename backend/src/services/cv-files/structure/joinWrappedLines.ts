import { findDateRange, MAX_CV_LINE_LENGTH } from '@kerteriz/shared/cv';
import { mergeLines, type SourceLine } from '../sourceDocument.ts';
import { findHeadingSection } from './headingWords.ts';
import {
  canBeDateRow,
  canContainYear,
  endsSentence,
  findDateField,
  hasContactDetail,
  isDateOnly,
  isProse,
  startsWithLabel,
} from './textShape.ts';

const OPEN_ENDING_PATTERN = /(?:[,&]|\p{L}-| (?:and|or|of|the|to|for|with|in|by|a|an|ve|veya|ile|için))$/u;
/** A shorter line ended before the margin, so it did not wrap. */
const MIN_WRAPPED_LENGTH = 45;
const MAX_DATE_LENGTH = 30;
/** Prefixes whose hyphen belongs to the word, also at the end of a row. */
const COMPOUND_PREFIX_PATTERN =
  /(?:^|[ -])(?:\p{L}|\p{Lu}+|cross|self|full|part|high|low|real|end|front|back|long|short|well|non|user|data|large|open|third|month|year|to)-$/u;
const COMPOUND_SUFFIX_PATTERN = /^(?:based|driven|facing|focused|friendly|level|oriented|related|specific)\b/;

/** Returns true when `text` is the rest of an e-mail address or a link that ends `previous`. */
export function isSplitAddress(previous: string, text: string, isLikelyWrap = false): boolean {
  if (!/^[a-z\d.@]/.test(text)) return false;
  const ending = previous.slice(previous.lastIndexOf(' ') + 1);
  if (/@[\w-]*\.?$|@[\w.-]+\.\w$/.test(ending)) return /^[a-z.][\w.-]*$/.test(text);
  if (/@[\w.-]+\.co$/.test(ending)) return /^m(?:\.tr)?$/.test(text);
  if (isLikelyWrap && hasContactDetail(ending) && /^[a-z\d]{1,8}$/.test(text)) return true;
  return /^@[\w-]+\.\w/.test(text) || (hasContactDetail(ending) && /-$|\/in\/$/.test(ending) && /^[a-z\d]/.test(text));
}

/** Returns true when the two rows together hold only a date. */
function isWrappedDate(previous: string, text: string): boolean {
  if (previous.length + text.length >= MIN_WRAPPED_LENGTH) return false;
  const joinedText = `${previous} ${text}`;
  return canContainYear(joinedText) && (canContainYear(previous) || canBeDateRow(previous)) && isDateOnly(joinedText);
}

/** Returns true when one date range starts at the end of `previous` and ends in `text`. */
function isSplitDateRange(previous: string, text: string): boolean {
  if (
    !/^[^\t]{0,12}(?:\d{4}|\)$)|^\S+(?: \S+)?(?:$|\t)/.test(text) ||
    !/\d{4}(?: ?[-–—])?$|[|(,–—-] ?\p{L}{3,9}$/u.test(previous)
  )
    return false;
  const match = findDateRange(`${previous} ${text}`);
  if (!match || match.isSingleDate || match.startIndex >= previous.length || match.endIndex <= previous.length + 1)
    return false;
  return /[-–—]/.test(`${previous} ${text}`.slice(match.startIndex, match.endIndex));
}

/** Returns true when the letter case, punctuation and length of the two rows read as one sentence. */
function readsAsOneSentence({ text: previousText, isBullet }: SourceLine, { text, continuation }: SourceLine): boolean {
  const isLikely = continuation === 'likely';
  if (/^[\p{Ll}%(]/u.test(text))
    return (
      isLikely ||
      (previousText.length >= MIN_WRAPPED_LENGTH && !endsSentence(previousText) && !findHeadingSection(text))
    );
  if (!isLikely || endsSentence(previousText)) return false;
  return isProse(previousText) || previousText.split(',').length > 3 || (isBullet && isProse(text));
}

function hasContactOrDateField({ text }: SourceLine): boolean {
  return hasContactDetail(text) || (findDateField(text)?.isSingleDate === false && !isProse(text));
}

function continuesLine(previous: SourceLine, line: SourceLine): boolean {
  if (line.isBullet || line.continuation === 'no' || previous.text.length > MAX_CV_LINE_LENGTH) return false;
  if (line.continuation === 'yes') return true;
  if (isWrappedDate(previous.text, line.text)) return true;
  if (isSplitDateRange(previous.text.slice(-MAX_DATE_LENGTH), line.text)) return true;

  const isWrapped =
    OPEN_ENDING_PATTERN.test(previous.text.slice(-8)) ||
    (readsAsOneSentence(previous, line) && ![previous, line].some(hasContactOrDateField));
  return isWrapped && !startsWithLabel(line.text) && !previous.text.endsWith(':') && !findHeadingSection(previous.text);
}

export function joinRowTexts(previous: string, text: string): string {
  const ending = previous.slice(-12);
  if (!/\p{L}[-‐]$/u.test(ending)) return `${previous} ${text}`;
  const isHyphenation =
    /^\p{Ll}/u.test(text) && !COMPOUND_PREFIX_PATTERN.test(ending) && !COMPOUND_SUFFIX_PATTERN.test(text);
  return (isHyphenation ? previous.slice(0, -1) : previous) + text;
}

/** Joins the rows of each wrapped bullet, paragraph or address into one line. */
export function joinWrappedLines(lines: SourceLine[]): SourceLine[] {
  return mergeLines(lines, (previous, line) => {
    if (isSplitAddress(previous.text.slice(-100), line.text, line.continuation === 'likely'))
      return previous.text + line.text;
    return continuesLine(previous, line) ? joinRowTexts(previous.text, line.text) : undefined;
  });
}

/** Joins the rows that follow a full row, where the section makes a wrap more probable than a new line. */
export function joinLikelyWraps(
  lines: SourceLine[],
  canJoin: (previous: SourceLine, line: SourceLine) => boolean,
): SourceLine[] {
  return mergeLines(lines, (previous, line) =>
    line.continuation === 'likely' && canJoin(previous, line) ? joinRowTexts(previous.text, line.text) : undefined,
  );
}
