import { getCharCode } from '@kerteriz/shared/text';
import flatMap from 'lodash/flatMap.js';
import { createRefusal } from '../refusal.ts';
import type { SourceDocument, TaggedText } from '../sourceDocument.ts';
import { splitColumns } from './columns.ts';
import { removeRunningText } from './pageMargins.ts';
import { readPdfPages, type PdfItem } from './readPdfPages.ts';
import { createColumnLines } from './rows.ts';
import { createSpans, findFontDefects } from './spans.ts';
import { joinStackedSpans } from './wrappedCells.ts';

/** A scanner app's watermark is shorter than this. */
const MIN_CHARACTERS_PER_PAGE = 40;
const MIN_LETTER_SHARE = 0.5;

function countAsciiLowerCaseLetters(text: string): number {
  const { length } = text;
  let count = 0;
  for (let index = 0; index < length; index += 1) {
    const code = getCharCode(text, index);
    if (code >= 0x61 && code <= 0x7a) count += 1;
  }
  return count;
}

function assertTextLayer(items: PdfItem[], pageCount: number): void {
  if (items.some((item) => item.tag)) return;
  const spacedText = items.map((item) => item.text).join('');
  const minLength = MIN_CHARACTERS_PER_PAGE * pageCount;
  // Most files pass on a to z alone, which are much faster to count than all of Unicode's letters.
  if (countAsciiLowerCaseLetters(spacedText) >= Math.max(minLength, MIN_LETTER_SHARE * spacedText.length)) return;

  const text = spacedText.replace(/[\s._-]/g, '');
  if (text.length < minLength) throw createRefusal('scanned', 'The PDF has no text layer');
  const symbolCount = text.replace(/[\p{L}\d]+/gu, '').length;
  if (text.length - symbolCount < MIN_LETTER_SHARE * text.length) {
    throw createRefusal('garbled_text', 'The fonts of the PDF do not map to Unicode text');
  }
}

function listTaggedTexts(items: PdfItem[]): TaggedText[] {
  if (!items.some((item) => item.tag)) return [];
  return items.map(({ text, tag, left, baseline }, index) => {
    const previous = items[index - 1];
    const isAdjacent = baseline === previous?.baseline && left - previous.right < 1;
    return { tag, text: isAdjacent ? text : ` ${text}` };
  });
}

export async function extractPdf(bytes: Uint8Array): Promise<SourceDocument> {
  const itemPages = await readPdfPages(bytes);
  const items = flatMap(itemPages, (page) => page.items);
  assertTextLayer(items, itemPages.length);

  const fontDefects = findFontDefects(items);
  const { pages, footer } = removeRunningText(
    itemPages.map((page) => ({ ...page, spans: joinStackedSpans(createSpans(page.items, fontDefects)) })),
  );
  const columnPages = pages.map((page) => splitColumns(page.spans, page.width));
  return {
    flows: [
      flatMap(columnPages, (page) => createColumnLines(page.main)),
      flatMap(columnPages, (page) => flatMap(page.sidebars, createColumnLines)),
    ],
    footer: createColumnLines(footer),
    taggedTexts: listTaggedTexts(items),
  };
}
