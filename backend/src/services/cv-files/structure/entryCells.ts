import partition from 'lodash/partition.js';
import { createSourceLine, mergeLines, type SourceLine } from '../sourceDocument.ts';
import { parseLabelledField } from './fieldLabels.ts';
import { mentionsAny } from './lexicon.ts';
import { isDateOnly, isProse } from './textShape.ts';

const RANGE_DASH = ' – ';

/** Rewrites a start cell and an end cell, with or without labels, as one range. */
function joinDateCells(line: SourceLine): SourceLine {
  if (!/[\t|:]/.test(line.text)) return line;
  const cells = line.text.split(/\t| \| /).map((cell, index, allCells) => {
    const field = parseLabelledField(cell);
    if (field?.fieldName === 'endDate') return RANGE_DASH + field.value;
    return index > 0 && isDateOnly(allCells[index - 1] + RANGE_DASH + cell) ? RANGE_DASH + cell : `\t${cell}`;
  });
  return cells.some((cell) => cell.startsWith(RANGE_DASH))
    ? { ...line, text: cells.join('').replace(/^\t/, '') }
    : line;
}

/** Gives a duty its own line when it shares a row with its label, a date or an employer. */
function separateDuties(line: SourceLine, hasBulletedHeads: boolean): SourceLine[] {
  const field = parseLabelledField(line.text);
  if (field?.fieldName === 'duties' && field.value) return [createSourceLine(field.value, { isBullet: true })];
  if (!line.text.includes('\t')) return [line];
  const [duties, others] = partition(
    line.text.split('\t'),
    (cell) =>
      (line.isBullet && !hasBulletedHeads && line.text.startsWith(cell) && !mentionsAny(cell, 'jobTitles')) ||
      (isProse(cell.replace(/^•/, '')) && !parseLabelledField(cell)),
  );
  if (duties.length === 0 || others.length === 0) return [line];
  return [
    { ...line, text: others.join('\t'), isBullet: false },
    createSourceLine(duties.join(' '), { isBullet: line.isBullet }),
  ];
}

/** Undoes the table layouts of an entry, so that each line is either part of a head or a duty. */
export function normalizeEntryCells(lines: SourceLine[]): SourceLine[] {
  const joinEndDate = (previous: SourceLine, { text }: SourceLine): string | undefined =>
    text.startsWith(RANGE_DASH) ? previous.text + text : undefined;
  return mergeLines(lines.map(joinDateCells), joinEndDate).flatMap((line) =>
    separateDuties(line, lines[0]?.isBullet ?? false),
  );
}
