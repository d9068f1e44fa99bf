import type { TaggedText } from '../sourceDocument.ts';
import { BULLET_INDENT, CONTACT_SEPARATOR, TEXT_WIDTH, type ExportParagraph } from './paragraphs.ts';

/** `offset` is the distance from the left margin, in points. */
export type PlacedText = TaggedText & { offset: number };
type MeasureText = (text: string) => number;

const MIN_DATE_GAP = 16;

function breakLongWord(word: string, maxWidth: number, measureText: MeasureText): string[] {
  if (measureText(word) <= maxWidth) return [word];
  const characters = [...word];
  const middle = Math.ceil(characters.length / 2);
  return [characters.slice(0, middle), characters.slice(middle)].flatMap((half) =>
    breakLongWord(half.join(''), maxWidth, measureText),
  );
}

/** Wraps at spaces only. PDFKit also wraps after a hyphen, which splits a keyword such as "e-Fatura" for an ATS. */
function wrapText(text: string, maxWidth: number, measureText: MeasureText): string[] {
  const rows: string[] = [];
  let rowWidth = Infinity;
  for (const word of text.split(' ').flatMap((wholeWord) => breakLongWord(wholeWord, maxWidth, measureText))) {
    const extendedWidth = rowWidth + measureText(' ') + measureText(word);
    const isFitting = extendedWidth <= maxWidth;
    rows.push(isFitting ? `${rows.pop()} ${word}` : word);
    rowWidth = isFitting ? extendedWidth : measureText(word);
  }
  return rows;
}

/** Breaks a paragraph into rows of positioned text. */
export function layOutRows({ kind, lines, date }: ExportParagraph, measureText: MeasureText): PlacedText[][] {
  const indent = kind === 'bullet' ? BULLET_INDENT : 0;
  const rows: PlacedText[][] = [];
  for (const line of date ? [...lines, date] : lines) {
    const { text, tag } = line;
    const row = rows.at(-1) ?? [];
    const lastText = row.at(-1);
    const rowEnd = lastText ? lastText.offset + measureText(lastText.text) : Infinity;
    const gap = line === date ? MIN_DATE_GAP : measureText(CONTACT_SEPARATOR);

    if (rowEnd + gap + measureText(text) > TEXT_WIDTH) {
      rows.push(
        ...wrapText(text, TEXT_WIDTH - indent, measureText).map((rowText) => [{ text: rowText, tag, offset: indent }]),
      );
    } else if (line === date) row.push({ text, tag, offset: TEXT_WIDTH - measureText(text) });
    else row.push({ text: CONTACT_SEPARATOR, tag: undefined, offset: rowEnd }, { text, tag, offset: rowEnd + gap });
  }
  if (kind === 'bullet') rows[0]?.unshift({ text: '•', tag: undefined, offset: 1 });
  return rows;
}
