import orderBy from 'lodash/orderBy.js';
import { groupCvEntries, parseDateRange, type CvLine } from '../cv/index.ts';
import type { EntryAnswers } from './entryAnswers.ts';
import { appendToGroup } from './lineOperations.ts';

const OPEN_END_MONTH = '9999-12';

/** Returns `YYYY-MM`. The month of a `period` with no end is later than every real one. */
export function getEndMonth(period = ''): string {
  return parseDateRange(period)?.end ?? OPEN_END_MONTH;
}

/** Sorts in reverse chronological order. */
export function sortEntries(entries: EntryAnswers[]): EntryAnswers[] {
  return orderBy(entries, ({ period }) => getEndMonth(period), 'desc');
}

/** Inserts a dated entry before the first entry of `sectionLines` that ended earlier. Other lines are appended. */
export function insertIntoSection(lines: CvLine[], newLines: CvLine[], sectionLines: CvLine[]): CvLine[] {
  const period = newLines.find(({ kind }) => kind === 'dateRange')?.text;
  const olderEntry = groupCvEntries(sectionLines).find(
    ({ dateRange }) => getEndMonth(dateRange?.text) < getEndMonth(period),
  );
  if (!period || !olderEntry) return appendToGroup(lines, newLines, sectionLines);
  const index = lines.findIndex(({ entryId }) => entryId === olderEntry.id);
  return appendToGroup(lines, newLines, lines.slice(0, index));
}
