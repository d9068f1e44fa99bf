import type { DateRangeMatch } from '@kerteriz/shared/cv';
import partition from 'lodash/partition.js';
import { findBodyStyle, type SourceLine } from '../sourceDocument.ts';
import { normalizeEntryCells, type HeadFormat } from './entryCells.ts';
import { splitEntryFields, type EntryField } from './entryFields.ts';
import { parseLabelledField } from './fieldLabels.ts';
import { mentionsAny, mentionsEmployer, type WordClass } from './lexicon.ts';
import { endsSentence, findDateField, getLastWord, isDutyHeading, isProse } from './textShape.ts';

/** A line of a section that has entries. */
export interface EntryRow {
  line: SourceLine;
  /** A `name` row can hold a title or an employer. A `detail` row holds only a date, a location, a link or the like. */
  type: 'name' | 'detail' | 'description';
  date: string | undefined;
  fields: EntryField[];
}

const MAX_HEAD_LINE_LENGTH = 220;
const HONOUR_PATTERN = /(?:dean['’]s list|honou?r (?:roll|list)|scholarship|bursu|onur (?:listesi|belgesi)),? \(?$/i;
const MAX_STYLED_NAME_LENGTH = 70;

export function getFields(rows: EntryRow[]): EntryField[] {
  const fields: EntryField[] = [];
  for (const row of rows) fields.push(...row.fields);
  return fields;
}

export function getNameFields(rows: EntryRow[]): EntryField[] {
  return getFields(rows).filter((field) => field.role !== 'detail');
}

export function namesRoleOrEmployer(text: string): boolean {
  return mentionsAny(text, 'jobTitles', 'legalForms', 'organizations', 'schools', 'degrees');
}

/** Returns true when one field of `rows` has a word of `titleWords` and another names an employer. */
export function hasTitleAndEmployer(rows: EntryRow[], titleWords: WordClass): boolean {
  const [titles, others] = partition(getNameFields(rows), ({ text }) => mentionsAny(text, titleWords));
  return titles.length > 0 && others.some(({ text }) => mentionsEmployer(text));
}

function endsInEmployerWord(text: string): boolean {
  const word = getLastWord(text);
  return /^\p{Lu}/u.test(word) && mentionsAny(word, 'schools', 'legalForms');
}

/** Returns true for a duty that mentions a date, as opposed to the dated head of an entry. */
function isDatedDuty(
  { text, isBullet }: SourceLine,
  date: DateRangeMatch,
  firstName: string,
  heads: HeadFormat,
): boolean {
  if (/\p{Ll} (?:in|during) $/u.test(text.slice(0, date.startIndex)) && !mentionsAny(firstName, 'jobTitles', 'degrees'))
    return true;
  if (text.includes('\t') || (!date.isSingleDate && !isBullet && !endsSentence(text))) return false;
  if (isProse(firstName) || (endsSentence(text) && isProse(text))) return true;
  const namesRole = !date.isSingleDate && mentionsAny(getLastWord(firstName), 'jobTitles');
  return isBullet && !heads.isBulleted && date.startIndex > 0 && !namesRole;
}

function createRow(line: SourceLine, heads: HeadFormat): EntryRow {
  const description: EntryRow = { line, type: 'description', date: undefined, fields: [] };
  if (line.text.length > MAX_HEAD_LINE_LENGTH) return description;
  const dateMatch = findDateField(line.text);
  const isDutyBullet = line.isBullet && !heads.isBulleted && !dateMatch && / \p{Ll}\S* \p{Ll}/u.test(line.text);
  if (isDutyBullet || (!dateMatch && isDutyHeading(line.text))) return description;
  // The years of an honour are not those of a degree.
  if (dateMatch && HONOUR_PATTERN.test(line.text.slice(0, dateMatch.startIndex))) return description;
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

export function createEntryRows(lines: SourceLine[], titleWords: WordClass): EntryRow[] {
  const { style, isBullet = false } = lines[0] ?? {};
  const heads = { isBulleted: isBullet, style: style === findBodyStyle(lines) ? undefined : style };
  const rows = normalizeEntryCells(lines, heads).map((line) => createRow(line, heads));
  // A bullet is part of a head only when it has a date, opens a head like the first line, or is a lone employer.
  return rows.map((row, index) => {
    const next = rows[index + 1];
    if (!row.line.isBullet || row.date || row.type !== 'name') return row;
    const isContinued = next && !next.line.isBullet && next.type !== 'description';
    const opensHead = isBullet && row.line.style === style && (isContinued || hasTitleAndEmployer([row], titleWords));
    const isEmployerItem =
      rows[index - 1]?.line.isBullet === false && !next?.line.isBullet && endsInEmployerWord(row.line.text);
    return opensHead || isEmployerItem ? row : { ...row, type: 'description', fields: [] };
  });
}
