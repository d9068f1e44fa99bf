import flatMap from 'lodash/flatMap.js';
import flatten from 'lodash/flatten.js';
import { hasContent } from '../sourceDocument.ts';
import { findHeadingSection, MAX_HEADING_LENGTH } from '../structure/headingWords.ts';
import { isSplitAddress, joinRowTexts } from '../structure/joinWrappedLines.ts';
import { canBeDateRow, isDateOnly, isProse } from '../structure/textShape.ts';
import { classifyText, type Span } from './spans.ts';

/** The space that a table keeps between two cells, in font sizes. */
const CELL_PADDING = 1.5;
/** The limits of a table's left cell, such as an employer above its city and dates: rows, and width in points. */
const SIDE_CELL = { maxRowCount: 4, maxWidth: 200 };
const MAX_STACKED_ROW_LENGTH = 45;

function isDirectlyBelow(upper: Span | undefined, lower: Span, maxDistance = 2): boolean {
  if (!upper) return false;
  const distance = (lower.baseline - upper.baseline) / upper.fontSize;
  return distance > 0.5 && distance < maxDistance && lower.left < upper.right && upper.left < lower.right;
}

/** Returns true when the first word of `lower` would not have fitted between `upper` and `rightEdge`. */
export function isRowFull(upper: Span, lower: Span, rightEdge: number): boolean {
  const { text, left, right, fontSize } = lower;
  const wordWidth = ((right - left) * ((text.split(' ', 1)[0]?.length ?? 0) + 1)) / text.length;
  return upper.right + 1.15 * wordWidth + fontSize > rightEdge;
}

/** Returns the text of `stack` when its spans can be the rows of one short cell. */
function joinCellRows(stack: Span[]): string | undefined {
  if (stack.length < 2 || !stack.slice(1).every((span, index) => isDirectlyBelow(stack[index], span))) return undefined;
  const joinedLength = stack.reduce((length, { text }) => length + text.length, stack.length - 1);
  return joinedLength > MAX_HEADING_LENGTH ? undefined : stack.map((span) => span.text).join(' ');
}

function joinDateStack(stack: Span[]): string | undefined {
  if (!stack.every(({ isDate, text }) => isDate || canBeDateRow(text))) return undefined;
  const [start, end, third] = stack;
  // A timeline draws its dash as a shape, which leaves an empty row between the two dates.
  const timelineRange =
    start?.isDate && end && !third && isDirectlyBelow(start, end, 3.5) && `${start.text} – ${end.text}`;
  if (timelineRange && isDateOnly(timelineRange)) return timelineRange;

  const text = joinCellRows(stack);
  const texts = stack.filter(hasContent).map((span) => span.text);
  return text && [text, texts.join(' – '), texts.toReversed().join(' – '), texts.join(' · ')].find(isDateOnly);
}

function joinHeadingStack(stack: Span[]): string | undefined {
  if (stack.some((span) => span.style !== stack[0]?.style)) return undefined;
  // "WORK" above "EXPERIENCE" is one heading, and "EDUCATION" above "SKILLS" is two.
  const isOneTerm = stack.every(
    ({ text, isHeading }) => isHeading && !text.includes(' ') && findHeadingSection(text) === 'experience',
  );
  if (stack.every((span) => span.isHeading) && !isOneTerm) return undefined;
  const text = joinCellRows(stack);
  return text && findHeadingSection(text) ? text : undefined;
}

/** Joins a date or a heading that a narrow cell has wrapped onto two or three rows. `spans` are in drawing order. */
export function joinStackedSpans(spans: Span[]): Span[] {
  let nextIndex = 0;
  return flatMap(spans, (span, index) => {
    if (index < nextIndex) return [];
    if (span.text.length > MAX_STACKED_ROW_LENGTH) return [span];
    for (const rowCount of [3, 2]) {
      const stack = spans.slice(index, index + rowCount);
      const text = stack.some(({ isDate }) => isDate) ? joinDateStack(stack) : joinHeadingStack(stack);
      if (!text) continue;
      nextIndex = index + rowCount;
      return [{ ...span, ...classifyText(text) }];
    }
    return [span];
  });
}

function continuesCell(upper: Span, lower: Span, neighbor: Span | undefined): boolean {
  const isAligned = Math.abs(lower.left - upper.textLeft) < 1 && isDirectlyBelow(upper, lower);
  if (!isAligned || lower.style !== upper.style || lower.isDate || upper.isDate) return false;
  if (isSplitAddress(upper.text, lower.text)) return true;
  if (!neighbor || !upper.text.includes(' ') || !/^[\p{L}\d(&]/u.test(lower.text)) return false;
  return isRowFull(upper, lower, neighbor.left - CELL_PADDING * upper.fontSize);
}

/** Moves text that wrapped inside a cell, such as a long title beside its date, up into the cell's first row. */
export function joinWrappedCells(rows: Span[][]): Span[][] {
  if (rows.every((row) => row.length === 1)) return rows;
  const spansByDrawIndex = new Map(flatten(rows).map((span) => [span.drawIndex, span]));
  const joinedSpans = new Set<Span>();
  const readCell = (upper: Span, neighbor: Span | undefined): string => {
    const lower = spansByDrawIndex.get(upper.drawIndex + 1);
    if (!lower || !continuesCell(upper, lower, neighbor)) return upper.text;
    joinedSpans.add(lower);
    const rest = readCell(lower, neighbor);
    return isSplitAddress(upper.text, lower.text) ? upper.text + rest : joinRowTexts(upper.text, rest);
  };
  return rows.map((wholeRow) => {
    const row = wholeRow.filter((span) => !joinedSpans.has(span));
    return row.length > 1 ? row.map((span, index) => ({ ...span, text: readCell(span, row[index + 1]) })) : row;
  });
}

function isListMarker(span: Span): boolean {
  return !hasContent(span) || /^\d{1,2}[.)]$/.test(span.text);
}

/** Reads all rows of a table's left cell before the text beside it, instead of interleaving the two. */
export function separateSideCells(rows: Span[][]): Span[][] {
  const movedSpans = new Set<Span>();
  return flatMap(rows, (wholeRow, rowIndex) => {
    const row = wholeRow.filter((span) => !movedSpans.has(span));
    const [top, neighbor] = row;
    if (!top || !neighbor || isListMarker(top) || neighbor.isDate || neighbor.left - top.left > SIDE_CELL.maxWidth)
      return [row];
    if (neighbor.drawIndex - top.drawIndex > 2 * SIDE_CELL.maxRowCount) return [row];
    const cellSpans = rows
      .slice(rowIndex + 1, rowIndex + 2 * SIDE_CELL.maxRowCount)
      .flat()
      .filter(
        (span) => span.drawIndex > top.drawIndex && span.drawIndex < neighbor.drawIndex && span.right < neighbor.left,
      );
    if (
      cellSpans.length >= SIDE_CELL.maxRowCount ||
      cellSpans.some((span) => span.isHeading || (span.isDate && top.isDate))
    )
      return [row];
    for (const span of cellSpans) movedSpans.add(span);
    const cellRows = cellSpans.map((span) => [span]);
    return cellRows.length > 0 && isProse(neighbor.text) ? [[top], ...cellRows, row.slice(1)] : [row, ...cellRows];
  });
}
