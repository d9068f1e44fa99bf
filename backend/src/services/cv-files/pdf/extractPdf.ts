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

function assertTextLayer(items: PdfItem[], pageCount: number): void {
  if (items.some((item) => item.tag)) return;
  const text = items
    .map((item) => item.text)
    .join('')
    .replace(/[\s._-]/g, '');
  if (text.length < MIN_CHARACTERS_PER_PAGE * pageCount) throw createRefusal('scanned', 'The PDF has no text layer');
  const symbolCount = text.replace(/[\p{L}\d]+/gu, '').length;
  if (text.length - symbolCount < MIN_LETTER_SHARE * text.length) {
    throw createRefusal('garbled_text', 'The fonts of the PDF do not map to Unicode text');
  }
}

function listTaggedTexts(items: PdfItem[]): TaggedText[] {
  if (!items.some((item) => item.tag)) return [];
  return items.map(({ text, tag, left, baseline }, index) => {
    const previous = items[index - 1];
    const touchesPrevious = baseline === previous?.baseline && left - previous.right < 1;
    return { tag, text: touchesPrevious ? text : ` ${text}` };
  });
}

export async function extractPdf(bytes: Uint8Array): Promise<SourceDocument> {
  const itemPages = await readPdfPages(bytes);
  const items = itemPages.flatMap((page) => page.items);
  assertTextLayer(items, itemPages.length);

  const fontDefects = findFontDefects(items);
  const { pages, footer } = removeRunningText(
    itemPages.map((page) => ({ ...page, spans: joinStackedSpans(createSpans(page.items, fontDefects)) })),
  );
  const columnPages = pages.map((page) => splitColumns(page.spans, page.width));
  return {
    flows: [
      columnPages.flatMap((page) => createColumnLines(page.main)),
      columnPages.flatMap((page) => page.sidebars.flatMap(createColumnLines)),
    ],
    footer: createColumnLines(footer),
    taggedTexts: listTaggedTexts(items),
  };
}
