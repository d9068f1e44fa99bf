import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import { getNameFields, namesRoleOrEmployer, type EntryRow } from './entryRows.ts';
import { endsInLowerCaseWord } from './textShape.ts';

/** How the first entry of a section begins. The other entries usually repeat it. */
interface EntryPattern {
  style: string | undefined;
  rowCountAboveDate: number;
}

const MAX_ROWS_ABOVE_DATE = 4;
/** Gaps that differ by less than this many font sizes count as equal. */
const GAP_TOLERANCE = 0.12;

/** Returns the indexes at which the entry dated at `dateIndex` can start, nearest first. */
function listPossibleStarts(rows: EntryRow[], dateIndex: number): number[] {
  const starts = [dateIndex];
  for (let index = dateIndex - 1; index >= Math.max(0, dateIndex - MAX_ROWS_ABOVE_DATE); index -= 1) {
    const row = rows[index];
    if (!row || row.type === 'description' || row.date) break;
    if (row.type === 'name') starts.push(index);
  }
  return starts;
}

function scoreHeadWording(text: string): number {
  return namesRoleOrEmployer(text) ? 0.75 : -3 * Number(endsInLowerCaseWord(text));
}

function findStart(rows: EntryRow[], dateIndex: number, pattern: EntryPattern): number {
  const starts = listPossibleStarts(rows, dateIndex);
  if (starts.length === 1) return dateIndex;
  const largestGap = Math.max(...starts.map((index) => rows[index]?.line.gapBefore ?? 0));
  const scoreStart = (index: number): number => {
    const { gapBefore = 0, style, text = '' } = rows[index]?.line ?? {};
    return (
      2.5 * Number(gapBefore > largestGap - GAP_TOLERANCE) +
      2 * Number(style === pattern.style) +
      1.5 * Number(dateIndex - index === pattern.rowCountAboveDate) +
      Number(rows[index - 1]?.type !== 'name') +
      Number(getNameFields(rows.slice(index, dateIndex + 3)).length >= 2) +
      (index < dateIndex ? scoreHeadWording(text) : 0)
    );
  };
  return maxBy(starts, scoreStart) ?? dateIndex;
}

/** Each date belongs to one entry, which starts where the spacing, the font and the first entry's pattern agree. */
export function findDatedStarts(rows: EntryRow[]): number[] {
  const [firstDateIndex, ...otherDateIndexes] = range(rows.length).filter((index) => rows[index]?.date);
  if (firstDateIndex === undefined) return [];
  const firstStart = listPossibleStarts(rows, firstDateIndex).at(-1) ?? firstDateIndex;
  const pattern = { style: rows[firstStart]?.line.style, rowCountAboveDate: firstDateIndex - firstStart };
  return [firstStart, ...otherDateIndexes.map((dateIndex) => findStart(rows, dateIndex, pattern))];
}
