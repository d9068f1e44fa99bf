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
const MAX_SYMBOL_SHARE = 0.5;
/** The first class rejects Latin letters several times faster than the Unicode property does. */
const SYMBOL_PATTERN = /[^\w .À-ÖØ-öø-ɏ-](?<![\p{L}\s])/gu;

function assertTextLayer(items: PdfItem[], pageCount: number): void {
  if (items.some((item) => item.tag)) return;
  const text = items.map((item) => item.text).join('');
  const characterCount = text.replace(/[\s._-]/g, '').length;
  if (characterCount < MIN_CHARACTERS_PER_PAGE * pageCount) throw createRefusal('scanned', 'The PDF has no text layer');
  const symbolCount = text.match(SYMBOL_PATTERN)?.join('').length ?? 0;
  if (symbolCount > MAX_SYMBOL_SHARE * characterCount) {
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
