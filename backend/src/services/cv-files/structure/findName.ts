import maxBy from 'lodash/maxBy.js';
import type { SourceLine } from '../sourceDocument.ts';
import { findFieldName, isKnownLabel } from './fieldLabels.ts';
import { findHeadingSection } from './headingWords.ts';
import { isLocation, mentionsAny, splitLookupWords, toLookupKey } from './lexicon.ts';
import { EMAIL_PATTERN, FIELD_SEPARATOR_PATTERN, isProse, PHONE_PATTERN } from './textShape.ts';

export interface NameMatch {
  name: string;
  /** One line, or two when the surname is set under the first name. */
  lines: SourceLine[];
  /** The other text of those lines. */
  remainder: string;
  isLabelled?: boolean;
}

const NAME_PATTERN = /^\p{L}[\p{L}.'’-]{0,30}(?: [\p{L}("“][\p{L}.'’)"”-]{0,30}){1,4}$/u;
const NAME_BOUNDARY_PATTERN = new RegExp(
  [
    FIELD_SEPARATOR_PATTERN.source,
    EMAIL_PATTERN.source,
    PHONE_PATTERN.source,
    "[,:]| [-–—/] |(?:['’]s)? (?:CV|R[eé]sum[eé])$",
  ].join('|'),
  'u',
);
const MAX_SEARCHED_LINE_COUNT = 80;
const MAX_NAME_LINE_LENGTH = 200;

function isNameLike(text: string): boolean {
  if (!NAME_PATTERN.test(text) || findHeadingSection(text) || isKnownLabel(text) || isLocation(text)) return false;
  return !mentionsAny(text, 'documentTitles', 'schools') && (text === text.toLowerCase() || !isProse(text));
}

function matchName(line: SourceLine, followingLines: SourceLine[]): NameMatch | undefined {
  const fields = line.text
    .slice(0, MAX_NAME_LINE_LENGTH)
    .split(NAME_BOUNDARY_PATTERN)
    .map((field) => field.trim())
    .filter(Boolean);
  const [firstField = '', secondField = ''] = fields;
  if (findFieldName(firstField) === 'name' && isNameLike(secondField)) {
    const remainder = line.text.slice(line.text.indexOf(secondField) + secondField.length);
    return { name: secondField, lines: [line], remainder, isLabelled: true };
  }

  const surnameLine = followingLines.find((next) => line.fontSize >= 14 && next.fontSize >= 0.8 * line.fontSize);
  const [surname = ''] = surnameLine?.text.split('\t') ?? [];
  const isStacked = !firstField.includes(' ') || surnameLine?.style === line.style;
  if (
    surnameLine &&
    isStacked &&
    !surname.includes(' ') &&
    !findHeadingSection(surname) &&
    !mentionsAny(surname, 'jobTitles') &&
    isNameLike(`${firstField} ${surname}`)
  ) {
    const remainder = `${line.text.replace(firstField, '')}\t${surnameLine.text.replace(surname, '')}`;
    return { name: `${firstField} ${surname}`, lines: [line, surnameLine], remainder };
  }
  const name = fields.find((field) => isNameLike(field) && !line.text.includes(`${field}:`));
  return name ? { name, lines: [line], remainder: line.text.replace(name, '\t') } : undefined;
}

/** Finds the person's name: the name-like text that is largest, earliest and most like the e-mail address. */
export function findName(flows: SourceLine[][]): NameMatch | undefined {
  const lines = flows.flat();
  const email = lines
    .find((line) => line.text.includes('@') && EMAIL_PATTERN.test(line.text))
    ?.text.match(EMAIL_PATTERN)?.[0];
  const mailbox = toLookupKey(email?.split('@')[0] ?? '');
  const fontSizes = lines.map((line) => line.fontSize).sort((first, second) => first - second);
  const medianFontSize = fontSizes[Math.floor(fontSizes.length / 2)];

  const scoreMatch = (
    { name, lines: [line], isLabelled }: NameMatch,
    index: number,
    isUnderHeading: boolean,
  ): number => {
    const sizeRatio = line && medianFontSize ? line.fontSize / medianFontSize : 1;
    const isInMailbox = splitLookupWords(name).some((word) => word.length > 2 && mailbox.includes(word));
    const isRole = mentionsAny(name, 'jobTitles', 'legalForms', 'organizations');
    return (
      5 * (sizeRatio - 1) +
      3 / (1 + index) +
      3 * Number(isInMailbox) +
      8 * Number(isLabelled ?? false) -
      5 * Number(isRole) -
      2 * Number(isUnderHeading)
    );
  };
  const candidates = flows.flatMap((flow) => {
    const searchedLines = flow.slice(0, MAX_SEARCHED_LINE_COUNT);
    const headingIndex = searchedLines.findIndex((line) => (findHeadingSection(line.text) ?? 'header') !== 'header');
    return searchedLines.flatMap((line, index) => {
      const isUnderHeading = headingIndex >= 0 && index > headingIndex;
      if (isUnderHeading && medianFontSize && line.fontSize <= medianFontSize) return [];
      const match = matchName(line, flow.slice(index + 1, index + 3));
      return match ? [{ match, score: scoreMatch(match, index, isUnderHeading) }] : [];
    });
  });
  return maxBy(
    candidates.filter(({ score }) => score > 0),
    'score',
  )?.match;
}
