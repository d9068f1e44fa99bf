import { assertTextLength, parseDocument, type ParsedCv } from './parseDocument.ts';
import { collapseLetterSpacing, repairText } from './repairText.ts';
import { createSourceLine, hasContent, type SourceLine } from './sourceDocument.ts';

const MARKDOWN_HEADING_PATTERN = /^#{1,6} /;
const PAGE_NUMBER_PATTERN = /^(?:page|sayfa) \d{1,2}(?: ?(?:of|\/) ?\d{1,2})?$/i;
const RULE_PATTERN = /[=_*~─━-]{3,}|\*\*/g;

function createTextLine(row: string, blankRowCount: number): SourceLine {
  const text = collapseLetterSpacing(repairText(row).replace(MARKDOWN_HEADING_PATTERN, '').replace(RULE_PATTERN, ''));
  return createSourceLine(text, {
    style: MARKDOWN_HEADING_PATTERN.exec(row)?.[0] ?? '',
    gapBefore: blankRowCount,
    continuation: blankRowCount > 0 ? 'no' : 'unknown',
  });
}

/** Parses a CV pasted as plain text or Markdown. */
export function parseCvText(text: string): ParsedCv {
  assertTextLength(text.length);
  const lines: SourceLine[] = [];
  let blankRowCount = 0;
  for (const row of text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)) {
    const isBlank = !hasContent({ text: row }) || PAGE_NUMBER_PATTERN.test(row.trim());
    if (!isBlank) lines.push(createTextLine(row, blankRowCount));
    blankRowCount = isBlank ? blankRowCount + 1 : 0;
  }
  // In double-spaced text, one blank row is no gap.
  const usualGap = lines.slice(1).every((line) => line.gapBefore > 0) ? 1 : 0;
  const flow = lines.filter(hasContent).map((line) => ({ ...line, gapBefore: Math.max(0, line.gapBefore - usualGap) }));
  return parseDocument({ flows: [flow], footer: [], taggedTexts: [] });
}
