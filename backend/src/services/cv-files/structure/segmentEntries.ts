import { startsWithDegree } from './degrees.ts';
import { getNameFields, hasTitleAndEmployer, namesRoleOrEmployer, type EntryRow } from './entryRows.ts';
import { findDatedStarts } from './entryStarts.ts';
import { isContractType, isLocation, mentionsAny, type WordClass } from './lexicon.ts';
import { getLastWord } from './textShape.ts';

export interface EntrySegment {
  /** The rows with the title, employer and date. Empty for the text before the first entry. */
  head: EntryRow[];
  body: EntryRow[];
}

const MAX_HEAD_ROW_COUNT = 8;
/** How much more space, in font sizes, stands above an entry than inside it. */
const MIN_ENTRY_GAP = 0.3;

/** Returns true when the head already has both a title and an employer. */
function isHeadComplete(head: EntryRow[], titleWords: WordClass): boolean {
  const names = getNameFields(head).filter(({ text, boundary }) => boundary !== 'cell' || !isContractType(text));
  const separateCount = names.filter((field) => ['line', 'cell', 'at', 'style'].includes(field.boundary)).length;
  const hasTitle = names.some((field) => mentionsAny(field.text, titleWords));
  const lineCount = head.filter((row) => row.type === 'name').length;
  return hasTitle ? separateCount >= 2 || hasTitleAndEmployer(head, titleWords) : lineCount >= 2;
}

/** Describes a row such as "Uzman - Lodos" by its separator and by the side that has the title. */
function getRowPattern(row: EntryRow, titleWords: WordClass): string | undefined {
  const [first, second] = getNameFields([row]);
  if (!first || !second) return undefined;
  const [isTitleFirst, isTitleSecond] = [first, second].map(({ text }) => mentionsAny(getLastWord(text), titleWords));
  return isTitleFirst === isTitleSecond ? undefined : [row.line.style, isTitleFirst, second.separator].join();
}

/** Returns true when `row` is a whole entry like `firstRow`, as in a list with one job or degree a row. */
function isParallelEntry(row: EntryRow, firstRow: EntryRow | undefined, titleWords: WordClass): boolean {
  if (row.type !== 'name' || !firstRow) return false;
  const rows = [row, firstRow];
  if (rows.every(({ line }) => startsWithDegree(line.text))) return true;
  if (row.fields.length < 2) return false;
  const pattern = getRowPattern(row, titleWords);
  return (
    (pattern !== undefined && pattern === getRowPattern(firstRow, titleWords)) ||
    rows.every((each) => hasTitleAndEmployer([each], titleWords))
  );
}

/** Each entry of a form starts with the same label, such as "Firma:". */
function repeatsFirstLabel(row: EntryRow, head: EntryRow[]): boolean {
  const role = row.fields[0]?.role;
  return (role === 'title' || role === 'organization') && role === head[0]?.fields[0]?.role;
}

/** An employer's row has a legal form, a school or a location. */
function isEmployerRow({ line, fields }: EntryRow): boolean {
  return (
    mentionsAny(line.text, 'legalForms', 'schools') ||
    fields.some(({ role, text }) => role === 'detail' && isLocation(text))
  );
}

/** Returns true when `row` clearly names a title or an employer, and no row of `head` does. */
function addsMissingName(row: EntryRow, head: EntryRow[], titleWords: WordClass): boolean {
  const { style } = row.line;
  const startsNextHead = style === head[0]?.line.style && style !== head.at(-1)?.line.style;
  const isTitleRow = ({ line }: EntryRow): boolean => mentionsAny(line.text, titleWords);
  return !startsNextHead && [isTitleRow, isEmployerRow].some((hasName) => hasName(row) && !head.some(hasName));
}

function countHeadRows(rows: EntryRow[], startIndex: number, titleWords: WordClass): number {
  const candidates = rows.slice(startIndex, startIndex + MAX_HEAD_ROW_COUNT);
  const head = candidates.slice(
    0,
    Math.max(
      0,
      candidates.findIndex((row) => row.date),
    ) + 1,
  );
  for (const row of candidates.slice(head.length)) {
    if (row.type === 'description' || repeatsFirstLabel(row, head) || isParallelEntry(row, head[0], titleWords)) break;
    if (row.type === 'name' && !addsMissingName(row, head, titleWords) && isHeadComplete(head, titleWords)) break;
    head.push(row);
  }
  return head.findLastIndex((row) => row.type === 'name' || row.date) + 1;
}

/** An entry with no date starts in the style of the other heads, or names a role above its own bullets. */
function startsUndatedEntry(rows: EntryRow[], index: number, headStyle: string | undefined): boolean {
  const [row, ...nextRows] = rows.slice(index, index + 4);
  if (row?.type !== 'name' || row.line.text.endsWith(':') || nextRows.length === 0) return false;
  if (headStyle) return row.line.style === headStyle;
  const hasEntryGap = row.line.gapBefore > (nextRows[0]?.line.gapBefore ?? 0) + MIN_ENTRY_GAP;
  const previous = rows[index - 1];
  const followsBullet = previous?.type === 'description' && previous.line.isBullet;
  const isBetweenLists = followsBullet && nextRows[0]?.line.isBullet;
  const namesJob = [row, nextRows[0]].some((each) => each?.type === 'name' && namesRoleOrEmployer(each.line.text));
  if (previous?.type === 'description' && !rows.some((other) => other.date))
    return hasEntryGap || isBetweenLists || namesJob;
  return (hasEntryGap || followsBullet) && namesJob;
}

/** A form can name the employer after the duties. */
function hasMissingLabelledField(row: EntryRow, head: EntryRow[], titleWords: WordClass): boolean {
  const headRoles = getNameFields(head).map((field) => field.role);
  return (
    getNameFields([row]).some(({ role }) => role !== 'name' && !headRoles.includes(role)) &&
    !isHeadComplete(head, titleWords)
  );
}

/** A date that stands under or beside the duties belongs to the entry above it: as its date, or else as a note. */
function attachLoneDates(segments: EntrySegment[]): EntrySegment[] {
  const result: EntrySegment[] = [];
  for (const segment of segments) {
    const previous = result.at(-1);
    if (!previous?.head.length || getNameFields(segment.head).length > 0) result.push(segment);
    else {
      (previous.head.some((row) => row.date) ? previous.body : previous.head).push(...segment.head);
      previous.body.push(...segment.body);
    }
  }
  return result;
}

function splitUndatedEntries(rows: EntryRow[], headStyle: string | undefined, titleWords: WordClass): EntrySegment[] {
  const segments: EntrySegment[] = [{ head: [], body: [] }];
  let nextIndex = 0;
  for (const [index, row] of rows.entries()) {
    if (index < nextIndex) continue;
    const head = segments.at(-1)?.head ?? [];
    const isStart =
      index === 0
        ? row.type === 'name' || row.date
        : repeatsFirstLabel(row, head) ||
          startsUndatedEntry(rows, index, headStyle) ||
          isParallelEntry(row, head[0], titleWords);
    if (index > 0 && hasMissingLabelledField(row, head, titleWords)) head.push(row);
    else if (isStart) {
      nextIndex = index + countHeadRows(rows, index, titleWords);
      segments.push({ head: rows.slice(index, nextIndex), body: [] });
    } else segments.at(-1)?.body.push(row);
  }
  return segments.filter(({ head, body }) => head.length + body.length > 0);
}

/** Splits the rows of a section into its jobs, degrees or projects. `titleWords` are the words of their titles. */
export function segmentEntries(rows: EntryRow[], titleWords: WordClass): EntrySegment[] {
  const datedStarts = findDatedStarts(rows);
  const firstStyle = rows[datedStarts[0] ?? 0]?.line.style;
  const isBodyStyle =
    rows.some((row) => row.type === 'description' && !row.line.isBullet && row.line.style === firstStyle) ||
    rows.every((row) => row.line.style === firstStyle);
  const starts = [...new Set([0, ...datedStarts])];
  return attachLoneDates(
    starts.flatMap((start, index) =>
      splitUndatedEntries(rows.slice(start, starts[index + 1]), isBodyStyle ? undefined : firstStyle, titleWords),
    ),
  );
}
