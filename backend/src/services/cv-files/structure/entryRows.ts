import type { DateRangeMatch } from '@kerteriz/shared/cv';
import { findBodyStyle, type SourceLine } from '../sourceDocument.ts';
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

/** How the first line of a section is set. */
interface HeadFormat {
  isBulleted: boolean;
  /** Undefined when the body text has the same style. */
  style: string | undefined;
}

const MAX_HEAD_LINE_LENGTH = 220;
const MAX_STYLED_NAME_LENGTH = 70;

export function getNameFields(rows: EntryRow[]): EntryField[] {
  return rows.flatMap((row) => row.fields).filter((field) => field.role !== 'detail');
}

export function namesRoleOrEmployer(text: string): boolean {
  return mentionsAny(text, 'jobTitles', 'legalForms', 'organizations', 'schools', 'degrees');
}

/** Returns true for a duty that mentions a date, as opposed to the dated head of an entry. */
function isDatedDuty(
  { text, isBullet }: SourceLine,
  date: DateRangeMatch,
  firstName: string,
  heads: HeadFormat,
): boolean {
  if (text.includes('\t') || (!date.isSingleDate && !isBullet && !endsSentence(text))) return false;
  if (isProse(firstName) || (endsSentence(text) && isProse(text))) return true;
  const namesRole = !date.isSingleDate && mentionsAny(firstName.split(' ').at(-1) ?? '', 'jobTitles');
  return isBullet && !heads.isBulleted && date.startIndex > 0 && !namesRole;
}

function createRow(line: SourceLine, heads: HeadFormat): EntryRow {
  const description: EntryRow = { line, type: 'description', date: undefined, fields: [] };
  if (line.text.length > MAX_HEAD_LINE_LENGTH) return description;
  const dateMatch = findDateField(line.text);
  const hasHeadStyle = line.style === heads.style && line.text.length <= MAX_STYLED_NAME_LENGTH;
  if (!dateMatch && !hasHeadStyle && !parseLabelledField(line.text) && isProse(line.text)) return description;

  const { date, fields } = splitEntryFields(line, dateMatch);
  const firstName = fields.find((field) => field.role !== 'detail');
  if (firstName) {
    return dateMatch && isDatedDuty(line, dateMatch, firstName.text, heads)
      ? description
      : { line, type: 'name', date, fields };
  }
  const isLabelledBullet = line.isBullet && fields.some((field) => field.text.includes(': '));
  return isLabelledBullet ? description : { line, type: 'detail', date, fields };
}

export function createEntryRows(lines: SourceLine[]): EntryRow[] {
  const { style, isBullet = false } = lines[0] ?? {};
  const heads = { isBulleted: isBullet, style: style === findBodyStyle(lines) ? undefined : style };
  const rows = normalizeEntryCells(lines).map((line) => createRow(line, heads));
  // A bullet names an entry only when it has a date, or when the unmarked line under it goes on with the head.
  return rows.map((row, index) => {
    const next = rows[index + 1];
    if (!row.line.isBullet || row.date || row.type !== 'name') return row;
    const opensHead =
      isBullet && row.line.style === style && next && !next.line.isBullet && next.type !== 'description';
    return opensHead ? row : { ...row, type: 'description', fields: [] };
  });
}
