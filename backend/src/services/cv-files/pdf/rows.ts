import flatMap from 'lodash/flatMap.js';
import max from 'lodash/max.js';
import { createSourceLine, hasContent, type SourceLine } from '../sourceDocument.ts';
import { hasContactDetail } from '../structure/textShape.ts';
import { BASELINE_TOLERANCE, findMaxFontSize, type Span } from './spans.ts';
import { isRowFull, joinWrappedCells, separateSideCells } from './wrappedCells.ts';

interface Row {
  line: SourceLine;
  /** The first and last spans that have text. */
  first: Span;
  last: Span;
}

interface ColumnMetrics {
  rightEdge: number;
  wrapPitchBySize: Map<number, number>;
}

const MAX_HEADER_ROW_COUNT = 10;
const MIN_LONG_ROW_LENGTH = 25;
const FONT_SIZE_TOLERANCE_POINTS = 0.6;
// Distances are multiples of the font size.
const MIN_CELL_GAP = 1.3;
const DEFAULT_LINE_PITCH = 1.5;
const MAX_LINE_PITCH = 2.1;
const LINE_PITCH_TOLERANCE = 0.1;
const ALIGNMENT_TOLERANCE = 0.3;

function groupByBaseline(sortedSpans: Span[]): Span[][] {
  const groups: Span[][] = [];
  for (const span of sortedSpans) {
    const group = groups.at(-1);
    const top = group?.[0];
    if (top && span.baseline - top.baseline < BASELINE_TOLERANCE * Math.min(span.fontSize, top.fontSize) + 1)
      group.push(span);
    else groups.push([span]);
  }
  return groups.map((group) => group.sort((first, second) => first.left - second.left));
}

/** Justified text has wide spaces too, so a moderate gap between single words of one font separates no cells. */
function getSeparator(previous: Span | undefined, span: Span): string {
  if (!previous) return '';
  const gap = (span.left - previous.right) / span.fontSize;
  if (Math.abs(gap) < 0.1) return '';
  const isJustified =
    previous.style === span.style &&
    [previous, span].every(({ text }) => !text.includes(' ') && !hasContactDetail(text));
  return gap > MIN_CELL_GAP || previous.isDate || (gap > 0.6 && !isJustified) ? '\t' : ' ';
}

function createRow(spans: Span[]): Row | undefined {
  const textSpans = spans.filter(hasContent);
  const first = textSpans[0];
  const last = textSpans.at(-1);
  if (!first || !last) return undefined;
  const text = spans.reduce((start, span, index) => start + getSeparator(spans[index - 1], span) + span.text, '');
  const line = createSourceLine(text, {
    style: first.style,
    fontSize: findMaxFontSize(textSpans),
    styleRuns: flatMap(spans, (span) => span.styleRuns),
  });
  return { line, first, last: line.text.includes('\t') ? last : { ...first, right: last.right } };
}

function getPitch(upper: Row, lower: Row): number {
  return (lower.first.baseline - upper.last.baseline) / lower.first.fontSize;
}

/** Returns the margin at which the body text wraps. Dates, and a header above the first heading, can be wider. */
function findRightEdge(rows: Row[]): number {
  const bodyRows = rows.slice(
    Math.max(
      0,
      rows.slice(0, MAX_HEADER_ROW_COUNT).findIndex((row) => row.first.isHeading),
    ),
  );
  const longSpans = bodyRows
    .map((row) => row.last)
    .filter((span) => !span.isDate && span.text.length > MIN_LONG_ROW_LENGTH);
  return max(longSpans.map((span) => span.right)) ?? Infinity;
}

/** A full row followed by a small letter has wrapped. The median pitch of such rows is the line pitch of their font size. */
function measureColumn(rows: Row[]): ColumnMetrics {
  const rightEdge = findRightEdge(rows);
  const wraps: { fontSize: number; pitch: number }[] = [];
  rows.forEach((row, index) => {
    const upper = rows[index - 1];
    const hasWrapped = upper && /^\p{Ll}/u.test(row.first.text) && isRowFull(upper.last, row.first, rightEdge);
    if (hasWrapped) wraps.push({ fontSize: row.first.fontSize, pitch: Math.max(1, getPitch(upper, row)) });
  });
  wraps.sort((first, second) => first.pitch - second.pitch);
  const wrapPitchBySize = new Map<number, number>();
  for (const [fontSize, group] of Map.groupBy(wraps, (wrap) => wrap.fontSize))
    wrapPitchBySize.set(fontSize, group[Math.floor((group.length - 1) / 2)]?.pitch ?? DEFAULT_LINE_PITCH);
  return { rightEdge, wrapPitchBySize };
}

/** `bulletRow` is the first row of the bullet that `upper` belongs to, if any. */
function getContinuation(
  upper: Row,
  row: Row,
  bulletRow: Row | undefined,
  column: ColumnMetrics,
): SourceLine['continuation'] {
  const { left, fontSize } = row.first;
  const pitch = getPitch(upper, row);
  const isNextRow = pitch > BASELINE_TOLERANCE && pitch < MAX_LINE_PITCH;
  const hasSameSize = Math.abs(fontSize - upper.last.fontSize) <= FONT_SIZE_TOLERANCE_POINTS;
  if (!isNextRow || !hasSameSize || row.line.isBullet || row.line.text.includes('\t')) return 'no';

  const hasWrapPitch = pitch <= (column.wrapPitchBySize.get(fontSize) ?? DEFAULT_LINE_PITCH) + LINE_PITCH_TOLERANCE;
  if (!hasWrapPitch || !isRowFull(upper.last, row.first, column.rightEdge)) return 'unknown';
  return bulletRow && left > bulletRow.last.left + fontSize * ALIGNMENT_TOLERANCE ? 'yes' : 'likely';
}

/** Converts the spans of one column of one page into lines, and marks the rows that wrapped. */
export function createColumnLines(sortedSpans: Span[]): SourceLine[] {
  const rows = separateSideCells(joinWrappedCells(groupByBaseline(sortedSpans)))
    .map(createRow)
    .filter((row) => row !== undefined);
  const column = measureColumn(rows);
  let bulletRow: Row | undefined;
  return rows.map((row, index) => {
    const upper = rows[index - 1];
    const continuation = upper ? getContinuation(upper, row, bulletRow, column) : 'unknown';
    if (continuation !== 'yes') bulletRow = row.line.isBullet ? row : undefined;
    const gapBefore = upper
      ? (row.first.baseline - upper.last.baseline - 1.2 * row.line.fontSize) / upper.last.fontSize
      : 1;
    return { ...row.line, continuation, gapBefore };
  });
}
