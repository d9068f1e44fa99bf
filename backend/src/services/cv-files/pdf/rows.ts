import { createSourceLine, hasContent, type SourceLine } from '../sourceDocument.ts';
import { BASELINE_TOLERANCE, type Span } from './spans.ts';

interface Row {
  line: SourceLine;
  /** The first and last spans that have text. */
  first: Span;
  last: Span;
}

// Distances are multiples of the font size.
const MIN_CELL_GAP = 1.3;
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

/** Justified text has wide spaces too, so a moderate gap separates cells only where the font changes. */
function getSeparator(previous: Span | undefined, span: Span): string {
  if (!previous) return '';
  const gap = (span.left - previous.right) / span.fontSize;
  if (Math.abs(gap) < 0.1) return '';
  return gap > MIN_CELL_GAP || previous.isDate || (gap > 0.6 && previous.style !== span.style) ? '\t' : ' ';
}

function createRow(spans: Span[]): Row[] {
  const textSpans = spans.filter(hasContent);
  const [first, last] = [textSpans[0], textSpans.at(-1)];
  if (!first || !last) return [];
  const text = spans.map((span, index) => getSeparator(spans[index - 1], span) + span.text).join('');
  const fontSize = Math.max(...textSpans.map((span) => span.fontSize));
  const line = createSourceLine(text, {
    style: first.style,
    fontSize,
    styleRuns: spans.flatMap((span) => span.styleRuns),
  });
  return [{ line, first, last: line.text.includes('\t') ? last : { ...first, right: last.right } }];
}

function getPitch(upper: Row, lower: Row): number {
  return (lower.first.baseline - upper.last.baseline) / lower.first.fontSize;
}

/** Returns true when the first word of `lower` would not have fitted at the end of `upper`. */
function isFull(upper: Row, lower: Row, columnRight: number): boolean {
  const { text, left, right, fontSize } = lower.first;
  const wordWidth = ((right - left) * ((text.split(' ', 1)[0]?.length ?? 0) + 1)) / text.length;
  return upper.last.right + 1.15 * wordWidth + fontSize > columnRight;
}

/** Converts the spans of one column of one page into lines, and marks the rows that wrapped. */
export function createColumnLines(sortedSpans: Span[]): SourceLine[] {
  const rows = groupByBaseline(sortedSpans).flatMap(createRow);
  // Right-aligned dates can lie beyond the margin at which the text wraps.
  const columnRight =
    Math.max(...rows.filter((row) => !row.last.isDate && row.last.text.length > 25).map((row) => row.last.right), 0) ||
    Infinity;
  const wrapPitches = rows.flatMap((row, index) => {
    const upper = rows[index - 1];
    return upper && /^\p{Ll}/u.test(row.first.text) && isFull(upper, row, columnRight)
      ? [[row.first.fontSize, getPitch(upper, row)] as const]
      : [];
  });
  const wrapPitchBySize = new Map(wrapPitches.sort(([, first], [, second]) => second - first));

  let bulletRow: Row | undefined;
  const getContinuation = (upper: Row, row: Row): SourceLine['continuation'] => {
    const { left, fontSize } = row.first;
    const pitch = getPitch(upper, row);
    if (
      row.line.isBullet ||
      row.line.text.includes('\t') ||
      pitch > MAX_LINE_PITCH ||
      Math.abs(fontSize - upper.last.fontSize) > 0.6
    )
      return 'no';
    if (pitch > (wrapPitchBySize.get(fontSize) ?? 1.5) + LINE_PITCH_TOLERANCE || !isFull(upper, row, columnRight))
      return 'unknown';
    const hangsUnderBullet =
      bulletRow && left > Math.min(bulletRow.last.left + fontSize * ALIGNMENT_TOLERANCE, bulletRow.last.textLeft + 1);
    return hangsUnderBullet ? 'yes' : 'likely';
  };

  return rows.map((row, index) => {
    const upper = rows[index - 1];
    const continuation = upper ? getContinuation(upper, row) : 'unknown';
    if (continuation !== 'yes') bulletRow = row.line.isBullet ? row : undefined;
    const gapBefore = upper
      ? (row.first.baseline - upper.last.baseline - 1.2 * row.line.fontSize) / upper.last.fontSize
      : 1;
    return { ...row.line, continuation, gapBefore };
  });
}
