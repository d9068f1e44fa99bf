import takeWhile from 'lodash/takeWhile.js';
import type { EntryHead } from './entryHead.ts';
import type { EntryRow } from './entryRows.ts';
import { mentionsAny } from './lexicon.ts';
import type { EntrySegment } from './segmentEntries.ts';

export type Entry = EntryHead & { body: EntryRow[] };

/** Makes all of the first cell of `row` one title field. */
function mergeTitleCell(row: EntryRow): EntryRow {
  const cellFields = takeWhile(row.fields, ({ separator }, index) => index === 0 || separator !== '');
  const text = cellFields.map((field) => field.separator + field.text).join('');
  return {
    ...row,
    fields: [{ text, separator: '', boundary: 'line', role: 'title' }, ...row.fields.slice(cellFields.length)],
  };
}

function markAsDetail(row: EntryRow): EntryRow {
  return { ...row, fields: row.fields.map((field) => ({ ...field, role: 'detail' })) };
}

/** Where employers have their own row and font, a head with only a title's font names no employer, as in "Head, Retail". */
export function markFurtherRoles(segments: EntrySegment[]): EntrySegment[] {
  let titleStyle: string | undefined;
  return segments.map(({ head, body }) => {
    const [first, second] = takeWhile(head, ({ date, type }, index) => index === 0 || !date || type === 'name')
      .filter(({ type }) => type === 'name')
      .map(({ line }) => line);
    if (first && !second && first.style === titleStyle && !mentionsAny(first.text, 'legalForms'))
      return { head: head.map((row) => (row.line === first ? mergeTitleCell(row) : markAsDetail(row))), body };
    const hasEmployerRow = first && second && first.style !== second.style && mentionsAny(second.text, 'jobTitles');
    titleStyle = hasEmployerRow ? second.style : undefined;
    return { head, body };
  });
}

/** Returns the employer of an entry that only introduces the roles under it. */
function getGroupEmployer({ title, organization, body }: Entry): string | undefined {
  if (body.some((row) => row.line.isBullet)) return undefined;
  if (!title) return organization;
  const isJob =
    organization || mentionsAny(title, 'jobTitles', 'jobFields') || body.some((row) => row.type === 'description');
  return isJob ? undefined : title;
}

/** Gives each of several roles under one employer its own copy of the employer. */
export function shareEmployers(entries: Entry[]): Entry[] {
  const result: Entry[] = [];
  for (const entry of entries) {
    const previous = result.at(-1);
    const groupEmployer = previous && getGroupEmployer(previous);
    if (!previous || !entry.title || entry.organization) result.push(entry);
    else if (groupEmployer) {
      const groupTexts = [previous.date ?? [], previous.details, previous.body.map((row) => row.line.text)].flat();
      result.splice(-1, 1, {
        ...entry,
        organization: groupEmployer,
        hasEmployerRow: true,
        details: [...groupTexts, ...entry.details],
      });
    } else if (previous.hasEmployerRow)
      result.push({ ...entry, organization: previous.organization, hasEmployerRow: true });
    else result.push(entry);
  }
  return result;
}
