import { splitHighlightedText } from '@kerteriz/shared/tailoring';
import sumBy from 'lodash/sumBy.js';
import type { TaggedLine } from '../lineTags.ts';
import type { TaggedText } from '../sourceDocument.ts';
import { BULLET_INDENT, CONTACT_SEPARATOR, PARAGRAPH_STYLES, TEXT_WIDTH, type ExportParagraph } from './paragraphs.ts';

type StyledText = TaggedText & { isBold: boolean };
/** `offset` is the distance from the left margin, in points. */
export type PositionedText = StyledText & { offset: number };
export type MeasureText = (text: string, isBold: boolean) => number;

const MIN_DATE_GAP = 16;
/** A line with more characters rarely fits in one row. */
const MAX_ROW_LENGTH = 100;
/** A longer word fits in no row, so it is split without being measured. */
const MAX_WORD_LENGTH = 250;

/** A word is bold as a whole, so a highlighted keyword keeps its Turkish suffix. */
function splitStyledWords({ text, highlights, kind, tag }: TaggedLine): StyledText[] {
  const words: StyledText[] = [];
  for (const part of splitHighlightedText(text, highlights)) {
    for (const [index, piece] of part.text.split(' ').entries()) {
      const start = index === 0 ? words.pop() : undefined;
      const isBold = PARAGRAPH_STYLES[kind].isBold || Boolean(start?.isBold) || (part.isHighlighted && piece !== '');
      words.push({ text: (start?.text ?? '') + piece, tag, isBold });
    }
  }
  return words;
}

function breakLongWord(word: StyledText, maxWidth: number, measureText: MeasureText): StyledText[] {
  if (word.text.length <= MAX_WORD_LENGTH && measureText(word.text, word.isBold) <= maxWidth) return [word];
  const characters = [...word.text];
  const middle = Math.ceil(characters.length / 2);
  return [characters.slice(0, middle), characters.slice(middle)].flatMap((half) =>
    breakLongWord({ ...word, text: half.join('') }, maxWidth, measureText),
  );
}

/** Wraps at spaces only. PDFKit also wraps after a hyphen, which splits a keyword such as "e-Fatura" for an ATS. */
function wrapLine(line: TaggedLine, indent: number, measureText: MeasureText): PositionedText[][] {
  const { isBold } = PARAGRAPH_STYLES[line.kind];
  // Each measurement has a fixed cost, so a line that fits is measured once instead of word by word.
  if (!line.highlights && line.text.length <= MAX_ROW_LENGTH && indent + measureText(line.text, isBold) <= TEXT_WIDTH)
    return [[{ text: line.text, tag: line.tag, isBold, offset: indent }]];

  const rows: PositionedText[][] = [];
  let offset = Infinity;
  for (const word of splitStyledWords(line).flatMap((wholeWord) =>
    breakLongWord(wholeWord, TEXT_WIDTH - indent, measureText),
  )) {
    if (offset + measureText(word.text, word.isBold) > TEXT_WIDTH) {
      rows.push([]);
      offset = indent;
    }
    const run = rows.at(-1)?.at(-1);
    if (run?.isBold === word.isBold) run.text += ` ${word.text}`;
    else rows.at(-1)?.push({ ...word, offset });
    offset += sumBy([word.text, ' '], (text) => measureText(text, word.isBold));
  }
  return rows;
}

/** Breaks a paragraph into rows of positioned text. */
export function layOutRows({ kind, lines, date }: ExportParagraph, measureText: MeasureText): PositionedText[][] {
  const rows: PositionedText[][] = [];
  const positionText = (text: string, offset: number, tag?: string): PositionedText => ({
    text,
    offset,
    tag,
    isBold: false,
  });
  for (const line of date ? [...lines, date] : lines) {
    const row = rows.at(-1) ?? [];
    const lastRun = row.at(-1);
    const rowEnd = lastRun ? lastRun.offset + measureText(lastRun.text, lastRun.isBold) : Infinity;
    const gap = line === date ? MIN_DATE_GAP : measureText(CONTACT_SEPARATOR, false);
    const width = lastRun ? measureText(line.text, false) : 0;

    if (rowEnd + gap + width > TEXT_WIDTH)
      rows.push(...wrapLine(line, kind === 'bullet' ? BULLET_INDENT : 0, measureText));
    else if (line === date) row.push(positionText(line.text, TEXT_WIDTH - width, line.tag));
    else row.push(positionText(CONTACT_SEPARATOR, rowEnd), positionText(line.text, rowEnd + gap, line.tag));
  }
  if (kind === 'bullet') rows[0]?.unshift(positionText('•', 1));
  return rows;
}
