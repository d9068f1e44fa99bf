import type { SourceLine } from '../sourceDocument.ts';
import { normalizeEntryCells } from './entryCells.ts';
import { splitEntryFields, type EntryField } from './entryFields.ts';
import { parseLabelledField } from './fieldLabels.ts';
import { mentionsAny } from './lexicon.ts';
import { endsSentence, findDateField, isProse } from './textShape.ts';

/** A line of a section that has entries. */
export interface EntryRow {
  line: SourceLine;
  /** A `name` row can hold a title or an employer. A `detail` row holds only a date, a place, a link or the like. */
  type: 'name' | 'detail' | 'description';
  date: string | undefined;
  fields: EntryField[];
}

const MAX_HEAD_LINE_LENGTH = 220;

export function getNameFields(rows: EntryRow[]): EntryField[] {
  return rows.flatMap((row) => row.fields).filter((field) => field.role !== 'detail');
}

export function namesRoleOrEmployer(text: string): boolean {
  return mentionsAny(text, 'jobTitles', 'legalForms', 'organizations', 'schools', 'degrees');
}

function createRow(line: SourceLine, hasBulletedHeads: boolean): EntryRow {
  const description: EntryRow = { line, type: 'description', date: undefined, fields: [] };
  if (line.text.length > MAX_HEAD_LINE_LENGTH) return description;
  const dateMatch = findDateField(line.text);
  if (!dateMatch && !parseLabelledField(line.text) && isProse(line.text)) return description;

  const { date, fields } = splitEntryFields(line);
  const firstName = fields.find((field) => field.role !== 'detail');
  if (!firstName)
    return line.isBullet && fields.some((field) => field.text.includes(': '))
      ? description
      : { line, type: 'detail', date, fields };
  if (dateMatch) {
    const isSetApart =
      line.text.includes('\t') || (!dateMatch.isSingleDate && !line.isBullet && !endsSentence(line.text));
    const isBulletWithDate =
      line.isBullet &&
      !hasBulletedHeads &&
      dateMatch.startIndex > 0 &&
      (dateMatch.isSingleDate || !mentionsAny(firstName.text.split(' ').at(-1) ?? '', 'jobTitles'));
    if (!isSetApart && (isBulletWithDate || isProse(firstName.text) || (endsSentence(line.text) && isProse(line.text))))
      return description;
  }
  return { line, type: 'name', date, fields };
}

export function createEntryRows(lines: SourceLine[]): EntryRow[] {
  const rows = normalizeEntryCells(lines).map((line) => createRow(line, lines[0]?.isBullet ?? false));
  // A bullet names an entry only when it has a date, or when the unmarked line under it goes on with the head.
  return rows.map((row, index) => {
    const next = rows[index + 1];
    if (!row.line.isBullet || row.date || row.type !== 'name') return row;
    const opensHead =
      next &&
      !next.line.isBullet &&
      next.type !== 'description' &&
      rows[0]?.line.isBullet &&
      row.line.style === rows[0].line.style;
    return opensHead ? row : { ...row, type: 'description', fields: [] };
  });
}
