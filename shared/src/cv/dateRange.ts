import { foldText, foldTextPreservingOffsets } from '../text/index.ts';

export interface DateRange {
  /** `YYYY-MM`. A year with no month starts in January. */
  start: string;
  /** `YYYY-MM`, or null when `isCurrent`. A year with no month ends in December. A single date is also its own end. */
  end: string | null;
  isCurrent: boolean;
}

export interface DateRangeMatch extends DateRange {
  startIndex: number;
  endIndex: number;
  isSingleDate: boolean;
}

const MONTH_NAMES = [
  'ocak|oca|january|jan|winter|kis',
  'subat|sub|february|feb',
  'mart|march|mar|spring|ilkbahar|bahar',
  'nisan|nis|april|apr',
  'mayis|may',
  'haziran|haz|june|jun|summer|yazi|yaz',
  'temmuz|tem|july|jul',
  'agustos|agu|august|aug',
  'eylul|eyl|september|sept|sep|fall|autumn|sonbahar|guz',
  'ekim|eki|october|oct',
  'kasim|kas|november|nov',
  'aralik|ara|december|dec',
];
const MONTH_NUMBERS = new Map(MONTH_NAMES.flatMap((names, index) => names.split('|').map((name) => [name, index + 1])));

const MONTH_NAME = `(?:${MONTH_NAMES.join('|')})(?![a-z])(?:\\.| donemi)?`;
const MONTH = '(?:1[0-2]|0?[1-9])';
const DAY = '(?:3[01]|[12]\\d|0?[1-9])';
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th)?`;
const YEAR = '(?:19[4-9]\\d|20[0-4]\\d)';
const DATE = [
  `(?:${ORDINAL_DAY}[ -])?${MONTH_NAME}(?: ${ORDINAL_DAY})?,?[ /-]?${YEAR}`,
  `${MONTH_NAME} ?['’‘] ?(?:${YEAR}|\\d\\d)`,
  `(?:${DAY}[./-])?${DAY}(?:[.-]| ?/ ?)${YEAR}`,
  `${YEAR} ${MONTH_NAME}(?! ?\\d)`,
  `${YEAR}(?:[.-]| ?/ ?)${MONTH}(?:[./-]${DAY})?(?![./]?\\d)`,
  YEAR,
].join('|');
const SHORT_DATE = `${MONTH}/\\d\\d|${MONTH_NAME}[ -]\\d\\d`;
// The end of "2018-19". After a hyphen or slash, a number up to 12 is a month.
const SHORT_END_YEAR = '(?<=\\d{4} ?[-–/] ?)(?:1[3-9]|[2-4]\\d|(?<=–)[01]\\d)';
const CURRENT =
  'hal(?:en|a)(?: (?:devam ediyor|calisiyor)(?:um)?| calismaktayim)?|devam(?: ediyor(?:um)?| etmekte(?:dir)?)?|gunumuze?|guncel|su ?an(?:da)?|simdi|bugun|mevcut|suruyor|calisiyor(?:um)?|present|currently|current|now|today|ongoing|continuing|presently|(?:till |to )?date|till now|still(?: working)?';
// A space alone separates two months, because pdf.js drops a dash that its font maps to a soft hyphen.
const SEPARATOR = `(?: ?(?:[-‐‑‒–—―−~→]{1,3}|to |until |till |and |ile |/) ?| (?=${MONTH_NAME}))`;

const RANGE_PATTERN = new RegExp(
  `(?<![a-z\\d]|\\d[.,/])(?:${[
    `(${DATE}|${SHORT_DATE}|${MONTH_NAME})${SEPARATOR}(?:(${DATE}|${SHORT_DATE}|${SHORT_END_YEAR})|${CURRENT})`,
    `since (${DATE})`,
    `(${DATE})(?:['’]?[dt][ae]n (?:beri|bu yana|itibaren)| (?:${CURRENT})| ?[-–—](?: ?(?:\\.{3}|…))?(?=$| ?\\)))`,
    `(${DATE})`,
  ].join('|')})(?![a-z\\d]|[.,]\\d)`,
  'g',
);

const DATE_PART_PATTERN = new RegExp(`\\d|\\b(?:${MONTH_NAME}|${CURRENT})`);

/** Returns true when `text` has a digit, a month name or a word such as "halen". */
export function containsDatePart(text: string): boolean {
  return DATE_PART_PATTERN.test(foldText(text));
}

function parseDate(text: string): { year?: number; month?: number } {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const namedMonth = MONTH_NUMBERS.get(/[a-z]{3,}/.exec(text)?.[0] ?? '');
  const [first = 0, second] = numbers;
  if (first > 1900) return { year: first, month: namedMonth ?? second };

  const lastNumber = numbers.pop();
  if (lastNumber === undefined) return { month: namedMonth };
  const century = lastNumber < 50 ? 2000 : 1900;
  // Day first, as in Türkiye, unless the second number cannot be a month.
  const numericMonth = numbers.reverse().find((number) => number <= 12);
  return { year: lastNumber < 100 ? century + lastNumber : lastNumber, month: namedMonth ?? numericMonth };
}

function formatYearMonth(year: number, month: number): string {
  return `${year}-${String(month).padStart(2, '0')}`;
}

function convertMatch(match: RegExpExecArray): DateRangeMatch | null {
  const [matchedText, rangeStart, rangeEnd, sinceDate, openStart, singleDate] = match;
  const start = parseDate(rangeStart ?? sinceDate ?? openStart ?? singleDate ?? '');
  const endText = rangeEnd ?? singleDate;
  const end = endText === undefined ? undefined : parseDate(endText);
  const startYear = start.year ?? (end?.year && end.year - Number((start.month ?? 1) > (end.month ?? 12)));
  if (!startYear || (end?.year ?? startYear) < startYear) return null;
  return {
    start: formatYearMonth(startYear, start.month ?? 1),
    end: end ? formatYearMonth(end.year ?? startYear, end.month ?? 12) : null,
    isCurrent: !end,
    startIndex: match.index,
    endIndex: match.index + matchedText.length,
    isSingleDate: singleDate !== undefined,
  };
}

/** Finds the first date range in `text`, or else its last single date. `text` must have single spaces. */
export function findDateRange(text: string): DateRangeMatch | null {
  if (!/\d\d/.test(text)) return null;
  const foldedText = foldTextPreservingOffsets(text);
  let singleDate: DateRangeMatch | null = null;
  // `matchAll` copies its pattern on every call, which costs more than the search itself for one this long.
  RANGE_PATTERN.lastIndex = 0;
  for (let match = RANGE_PATTERN.exec(foldedText); match; match = RANGE_PATTERN.exec(foldedText)) {
    const date = convertMatch(match);
    if (date && !date.isSingleDate) return date;
    singleDate = date ?? singleDate;
  }
  return singleDate;
}

/** Parses a period such as "Oca 2021 – Halen", "03/2019 - 12/2020" or "2018-devam ediyor". */
export function parseDateRange(text: string): DateRange | null {
  const match = findDateRange(text.normalize('NFC').replace(/\s+/g, ' ').trim());
  return match && { start: match.start, end: match.end, isCurrent: match.isCurrent };
}
