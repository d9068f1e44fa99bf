import { containsDatePart } from '@kerteriz/shared/cv';
import flatMap from 'lodash/flatMap.js';
import partition from 'lodash/partition.js';
import { createSourceLine, mergeLines, type SourceLine } from '../sourceDocument.ts';
import { parseLabelledField } from './fieldLabels.ts';
import { mentionsAny } from './lexicon.ts';
import { isDateOnly, isProse } from './textShape.ts';

/** How the first entry of a section is set. */
export interface HeadFormat {
  isBulleted: boolean;
  /** The style of its first line. Undefined when the body text has the same style. */
  style: string | undefined;
}

const RANGE_DASH = ' – ';
const CLIENT_LABEL_PATTERN = /^(?:client|müşteri): /i;

/** Rewrites a start cell and an end cell, with or without labels, as one range. */
function joinDateCells(line: SourceLine): SourceLine {
  if (!/[\t|:]/.test(line.text)) return line;
  const cells = line.text.split(/\t| \| /).map((cell, index, allCells) => {
    const field = parseLabelledField(cell);
    if (field?.fieldName === 'endDate') return RANGE_DASH + field.value;
    const previousCell = allCells[index - 1] ?? '';
    const endsRange = containsDatePart(previousCell) && isDateOnly(previousCell + RANGE_DASH + cell);
    return endsRange ? RANGE_DASH + cell : `\t${cell}`;
  });
  return cells.some((cell) => cell.startsWith(RANGE_DASH))
    ? { ...line, text: cells.join('').replace(/^\t/, '') }
    : line;
}

/** Gives a duty its own line when it shares a row with its label, a date or an employer. */
function separateDuties(line: SourceLine, heads: HeadFormat): SourceLine[] {
  const field = parseLabelledField(line.text);
  if (field?.fieldName === 'duties' && field.value) return [createSourceLine(field.value, { isBullet: true })];
  if (!line.text.includes('\t')) return [line];
  const isDuty = (cell: string): boolean => {
    const isFirstCell = line.text.startsWith(cell);
    if (isFirstCell && !line.isBullet && line.style === heads.style) return false;
    if (isFirstCell && line.isBullet && !heads.isBulleted && !mentionsAny(cell, 'jobTitles')) return true;
    return isProse(cell.replace(/^•/, '')) && !parseLabelledField(cell);
  };
  const [duties, others] = partition(line.text.split('\t'), isDuty);
  if (duties.length === 0 || others.length === 0) return [line];
  return [
    { ...line, text: others.join('\t'), isBullet: false },
    createSourceLine(duties.join(' '), { isBullet: line.isBullet }),
  ];
}

/** A consultant's entries start with their client, which is then the organization. Elsewhere a client is a detail. */
function removeClientLabels(lines: SourceLine[]): SourceLine[] {
  if (!CLIENT_LABEL_PATTERN.test(lines[0]?.text ?? '')) return lines;
  return lines.map((line) => ({ ...line, text: line.text.replace(CLIENT_LABEL_PATTERN, '') }));
}

/** Undoes the table layouts of an entry, so that each line is either part of a head or a duty. */
export function normalizeEntryCells(lines: SourceLine[], heads: HeadFormat): SourceLine[] {
  const joinEndDate = (previous: SourceLine, { text }: SourceLine): string | undefined =>
    text.startsWith(RANGE_DASH) ? previous.text + text : undefined;
  const joinedLines = mergeLines(removeClientLabels(lines).map(joinDateCells), joinEndDate);
  return flatMap(joinedLines, (line) => separateDuties(line, heads));
}
