import type { CvLine, CvLineKind } from '@kerteriz/shared/cv';

/** What is drawn as one line of the document. Its `id` is that of its first line. */
export interface DocumentRow {
  id: string;
  kind: CvLineKind;
  text: string;
  highlights: CvLine['highlights'];
  lineIds: string[];
}

function isDetailLine({ kind }: CvLine): boolean {
  return kind === 'contact' || kind === 'organization' || kind === 'dateRange';
}

/** Replaces the spaces inside a phone number with no-break spaces. */
function joinDigitGroups(text: string): string {
  return text.replace(/([\d)]) (?=[\d(])/g, '$1\u00A0');
}

/** Joins consecutive contact details, and the employer and dates of an entry, into one row. */
export function groupDocumentRows(lines: CvLine[]): DocumentRow[] {
  const rows: DocumentRow[] = [];
  for (const [index, line] of lines.entries()) {
    const previousLine = lines[index - 1];
    const row = rows.at(-1);
    if (
      row &&
      previousLine &&
      isDetailLine(previousLine) &&
      isDetailLine(line) &&
      previousLine.entryId === line.entryId
    ) {
      row.text += ` · ${joinDigitGroups(line.text)}`;
      row.lineIds.push(line.id);
    } else {
      rows.push({ id: line.id, kind: line.kind, text: line.text, highlights: line.highlights, lineIds: [line.id] });
    }
  }
  return rows;
}
