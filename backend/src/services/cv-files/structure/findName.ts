import flatMap from 'lodash/flatMap.js';
import flatten from 'lodash/flatten.js';
import maxBy from 'lodash/maxBy.js';
import type { SourceLine } from '../sourceDocument.ts';
import { findFieldName, isKnownLabel } from './fieldLabels.ts';
import { findHeadingSection } from './headingWords.ts';
import { isGivenName, isLocation, mentionsAny, splitLookupWords, toLookupKey } from './lexicon.ts';
import {
  EMAIL_PATTERN,
  FIELD_SEPARATOR_PATTERN,
  findDateField,
  getLastWord,
  isProse,
  PHONE_PATTERN,
  URL_PATTERN,
} from './textShape.ts';

export interface NameMatch {
  name: string;
  /** One line, or two when the surname is set under the first name. */
  lines: SourceLine[];
  /** The other text of those lines. */
  remainder: string;
  isLabelled?: boolean;
}

interface Candidate {
  match: NameMatch;
  /** The position of the line in its flow, not counting a title such as "Özgeçmiş". */
  index: number;
  isUnderHeading: boolean;
  /** The font size relative to the body text. */
  sizeRatio: number;
}

const NAME_PATTERN = /^\p{L}[\p{L}.'’-]{0,30}(?: [\p{L}("“][\p{L}.'’)"”-]{0,30}){0,4}$/u;
const MONOGRAM_PATTERN = /^(?:\p{Lu}\.? ?){1,2}$/u;
const NAME_BOUNDARY_PATTERN = new RegExp(
  [
    FIELD_SEPARATOR_PATTERN.source,
    EMAIL_PATTERN.source,
    PHONE_PATTERN.source,
    URL_PATTERN.source,
    ':-?|[,_#[\\]]| [-–—/] | (?=\\d|\\(\\p{L}+/)',
    ' (?=(?:e-?mail|e-?posta|phone|mobile|tel|telefon|address|adres) ?:)',
    "(?:['’]s)? (?:CV|R[eé]sum[eé]|Curriculum Vitae|Özgeçm[iİ]ş)$",
    '^(?:CV|R[eé]sum[eé]|Curriculum Vitae)(?: of)? ',
    "(?:^| )(?:I['’]m|I am|(?<=, )ben|Mr\\.|Mrs\\.|Ms\\.) ",
  ].join('|'),
  'iu',
);
/** The part of an e-mail or LinkedIn address that usually holds the name. */
const USER_NAME_PATTERN = /[\w.-]{1,64}(?=@)|(?<=\/in\/)[\w-]+/g;
const MAX_SEARCHED_LINE_COUNT = 80;
const NAME_PART_LABEL_PATTERN = /^(?:(?:soy)?(?:ad[ıI]?|[iİ]s[iİ]m)|first name|last name|surname)\s?:\s?/i;
const BARE_NAME_LABEL_PATTERN = /^ad[ıI]?[ /-]{1,3}soyad[ıI]?(?= \p{L})/iu;
const MIN_DISPLAY_FONT_SIZE = 14;
const MAX_NAME_LINE_LENGTH = 200;

function isNameLike(text: string): boolean {
  if (!NAME_PATTERN.test(text) || MONOGRAM_PATTERN.test(text) || findHeadingSection(text) || isKnownLabel(text))
    return false;
  return (
    !mentionsAny(text, 'documentTitles', 'schools') &&
    !/\p{Ll}\.\p{Ll}|\p{Ll}{3}\.$/u.test(text) &&
    (text === text.toLowerCase() || !isProse(text))
  );
}

/** Matches a first name with the surname set under it. */
function matchStackedName(line: SourceLine, followingLines: SourceLine[]): NameMatch | undefined {
  const minFontSize = Math.min(0.8 * line.fontSize, MIN_DISPLAY_FONT_SIZE);
  const surnameLine = followingLines.find((next) => next.fontSize >= minFontSize);
  if (!surnameLine) return undefined;
  const [surname = '', ...secondRemainder] = surnameLine.text.replace(NAME_PART_LABEL_PATTERN, '').split('\t');
  if (surname.includes(' ')) return undefined;
  const [firstName = '', ...firstRemainder] = line.text.replace(NAME_PART_LABEL_PATTERN, '').split('\t');
  const name = `${firstName} ${surname}`;
  const isLabelled = [line, surnameLine].every(({ text }) => NAME_PART_LABEL_PATTERN.test(text));
  const isCertainPair = isLabelled || (line.fontSize >= MIN_DISPLAY_FONT_SIZE && surnameLine.style === line.style);
  if (firstName.includes(' ') && !isCertainPair) return undefined;
  if (![name, firstName, surname].every(isNameLike)) return undefined;
  if (!isCertainPair && (isLocation(surname) || mentionsAny(surname, 'jobTitles'))) return undefined;
  return {
    name,
    isLabelled,
    lines: [line, surnameLine],
    remainder: [...firstRemainder, ...secondRemainder].join('\t'),
  };
}

function matchName(line: SourceLine): NameMatch | undefined {
  // Wide word spacing in a display font reads as a cell boundary.
  const isSpacedName = line.fontSize >= MIN_DISPLAY_FONT_SIZE && /^\p{L}+(?:\t\p{L}+){1,2}$/u.test(line.text);
  const text = isSpacedName ? line.text.replaceAll('\t', ' ') : line.text.replace(BARE_NAME_LABEL_PATTERN, '$&:');
  if (text.length > MAX_NAME_LINE_LENGTH) return undefined;
  const fields = text
    .split(NAME_BOUNDARY_PATTERN)
    .map((field) => field.trim())
    .filter(Boolean);
  const [label = '', value = ''] = fields;
  if (findFieldName(label) === 'name' && isNameLike(value)) {
    return { name: value, lines: [line], remainder: text.slice(text.indexOf(value) + value.length), isLabelled: true };
  }
  const name = fields.find(
    (field) =>
      (field.includes(' ') || field === text) && isNameLike(field) && !isLocation(field) && !text.includes(`${field}:`),
  );
  return name ? { name, lines: [line], remainder: text.replace(name, '\t') } : undefined;
}

function listCandidates(flow: SourceLine[], bodyFontSize: number): Candidate[] {
  const lines = flow.slice(0, MAX_SEARCHED_LINE_COUNT);
  const titleLineCount = Number(mentionsAny(lines[0]?.text ?? '', 'documentTitles'));
  const headingIndex = lines.findIndex((line) => (findHeadingSection(line.text) ?? 'header') !== 'header');
  return flatMap(lines, (line, index) => {
    const isUnderHeading = headingIndex >= 0 && index > headingIndex;
    const isSmall = line.fontSize <= bodyFontSize || line.fontSize < (lines[headingIndex]?.fontSize ?? 0);
    if (isUnderHeading && bodyFontSize && isSmall) return [];
    const match = matchStackedName(line, flow.slice(index + 1, index + 3)) ?? matchName(line);
    if (!match || findDateField(line.text)?.isSingleDate === false) return [];
    // A single large word between sections is an unlisted heading.
    if (isUnderHeading && !match.name.includes(' ')) return [];
    const sizeRatio = bodyFontSize ? line.fontSize / bodyFontSize : 1;
    return [{ match, index: Math.max(0, index - titleLineCount), isUnderHeading, sizeRatio }];
  });
}

function scoreCandidate({ match, index, isUnderHeading, sizeRatio }: Candidate, userNames: string): number {
  const words = splitLookupWords(match.name);
  const hasGivenName = words.length > 1 && isGivenName(words[0] ?? '');
  return (
    8 * (sizeRatio - 1) +
    3 / (1 + index) +
    3 * Number(words.some((word) => word.length > 2 && userNames.includes(word))) +
    2 * Number(hasGivenName) +
    8 * Number(match.isLabelled ?? false) -
    // A surname can be a trade, as in "Kemal Usta", so a role word weighs less on the first line or after a given name.
    (index === 0 || hasGivenName ? 2.5 : 5) *
      Number(mentionsAny(match.name, 'jobTitles', 'legalForms', 'organizations')) -
    5 * Number(!hasGivenName && mentionsAny(getLastWord(match.name), 'degrees', 'jobFields')) -
    2 * Number(isUnderHeading) -
    2.8 * Number(words.length === 1)
  );
}

/** Finds the person's name: the name-like text that is largest, earliest and most like the e-mail address. */
export function findName(flows: SourceLine[][]): NameMatch | undefined {
  const lines = flatten(flows);
  const addressLines = lines.filter(({ text }) => text.includes('@') || text.includes('/in/')).slice(0, 2);
  const userNames = toLookupKey(addressLines.flatMap(({ text }) => text.match(USER_NAME_PATTERN) ?? []).join(''));
  const fontSizes = lines.map((line) => line.fontSize).sort((first, second) => first - second);
  const medianFontSize = fontSizes[Math.floor(lines.length / 2)] ?? 0;
  const candidates = flows.flatMap((flow) => listCandidates(flow, medianFontSize));
  const scoredMatches = candidates.map((candidate) => ({
    match: candidate.match,
    score: scoreCandidate(candidate, userNames),
  }));
  const best = maxBy(scoredMatches, ({ score }) => score);
  return best && best.score > 0 ? best.match : undefined;
}
