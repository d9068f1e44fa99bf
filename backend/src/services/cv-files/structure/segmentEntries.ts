import { getNameFields, namesRoleOrEmployer, type EntryRow } from './entryRows.ts';
import { findDatedStarts } from './entryStarts.ts';
import { mentionsAny } from './lexicon.ts';

export interface EntrySegment {
  /** The rows with the title, employer and date. Empty for the text before the first entry. */
  head: EntryRow[];
  body: EntryRow[];
}

const MAX_HEAD_ROW_COUNT = 8;
/** How much more space, in font sizes, stands above an entry than inside it. */
const MIN_ENTRY_GAP = 0.3;

/** Returns true when the head already has both a title and an employer. */
function isHeadComplete(head: EntryRow[]): boolean {
  const names = getNameFields(head);
  const separateCount = names.filter((field) => ['line', 'cell', 'at', 'style'].includes(field.boundary)).length;
  const hasEmployer = names.some(
    (field) =>
      mentionsAny(field.text, 'legalForms', 'organizations', 'schools') && !mentionsAny(field.text, 'jobTitles'),
  );
  const hasTitle = names.some((field) => mentionsAny(field.text, 'jobTitles', 'degrees'));
  const lineCount = head.filter((row) => row.type === 'name').length;
  return hasTitle ? separateCount >= 2 || (hasEmployer && names.length >= 2) : lineCount >= 2;
}

function countHeadRows(rows: EntryRow[], startIndex: number): number {
  const candidates = rows.slice(startIndex, startIndex + MAX_HEAD_ROW_COUNT);
  const head = candidates.slice(
    0,
    Math.max(
      0,
      candidates.findIndex((row) => row.date),
    ) + 1,
  );
  for (const row of candidates.slice(head.length)) {
    const lacksTitle = !head.some(({ line }) => mentionsAny(line.text, 'jobTitles', 'degrees'));
    const isNeeded = lacksTitle && mentionsAny(row.line.text, 'jobTitles', 'degrees');
    if (row.type === 'description' || (row.type === 'name' && !isNeeded && isHeadComplete(head))) break;
    head.push(row);
  }
  return head.findLastIndex((row) => row.type === 'name' || row.date) + 1;
}

/** An entry with no date starts in the style of the other heads, or names a role above its own bullets. */
function startsUndatedEntry(rows: EntryRow[], index: number, headStyle: string | undefined): boolean {
  const [row, ...nextRows] = rows.slice(index, index + 4);
  if (row?.type !== 'name' || row.line.text.endsWith(':') || nextRows.length === 0) return false;
  if (headStyle) return row.line.style === headStyle;
  const isSetApart = row.line.gapBefore > (nextRows[0]?.line.gapBefore ?? 0) + MIN_ENTRY_GAP;
  if (isSetApart && rows[index - 1]?.type === 'description' && !rows.some((other) => other.date)) return true;
  return (isSetApart || (rows[index - 1]?.line.isBullet ?? false)) && namesRoleOrEmployer(row.line.text);
}

/** A form can name the employer after the duties. */
function hasMissingLabelledField(row: EntryRow, head: EntryRow[]): boolean {
  const headRoles = getNameFields(head).map((field) => field.role);
  return getNameFields([row]).some(({ role }) => role !== 'name' && !headRoles.includes(role)) && !isHeadComplete(head);
}

/** A date that stands under or beside the duties belongs to the undated entry above it. */
function attachLoneDates(segments: EntrySegment[]): EntrySegment[] {
  const result: EntrySegment[] = [];
  for (const segment of segments) {
    const previous = result.at(-1);
    if (previous?.head.length && !previous.head.some((row) => row.date) && getNameFields(segment.head).length === 0) {
      result.splice(-1, 1, { head: [...previous.head, ...segment.head], body: [...previous.body, ...segment.body] });
    } else result.push(segment);
  }
  return result;
}

function splitUndatedEntries(rows: EntryRow[], headStyle: string | undefined): EntrySegment[] {
  const segments: EntrySegment[] = [{ head: [], body: [] }];
  let nextIndex = 0;
  for (const [index, row] of rows.entries()) {
    if (index < nextIndex) continue;
    const isStart = index === 0 ? row.type === 'name' || row.date : startsUndatedEntry(rows, index, headStyle);
    const head = segments.at(-1)?.head ?? [];
    if (index > 0 && hasMissingLabelledField(row, head)) head.push(row);
    else if (isStart) {
      nextIndex = index + countHeadRows(rows, index);
      segments.push({ head: rows.slice(index, nextIndex), body: [] });
    } else segments.at(-1)?.body.push(row);
  }
  return segments.filter(({ head, body }) => head.length + body.length > 0);
}

/** Splits the rows of a section into its jobs, degrees or projects. */
export function segmentEntries(rows: EntryRow[]): EntrySegment[] {
  const datedStarts = findDatedStarts(rows);
  const firstStyle = rows[datedStarts[0] ?? 0]?.line.style;
  const isBodyStyle =
    rows.some((row) => row.type === 'description' && !row.line.isBullet && row.line.style === firstStyle) ||
    rows.every((row) => row.line.style === firstStyle);
  const starts = [...new Set([0, ...datedStarts])];
  return attachLoneDates(
    starts.flatMap((start, index) =>
      splitUndatedEntries(rows.slice(start, starts[index + 1]), isBodyStyle ? undefined : firstStyle),
    ),
  );
}
