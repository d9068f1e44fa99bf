import { MAX_CV_PAGE_COUNT } from '@kerteriz/shared/cv-files';
import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { getResolvedPDFJS, type getDocumentProxy } from 'unpdf';
import { ApiError } from '../../../errors.ts';
import { isLineTag } from '../lineTags.ts';
import { assertTextLength } from '../parseDocument.ts';
import { createRefusal } from '../refusal.ts';
import type { TaggedText } from '../sourceDocument.ts';
import { joinSpacedLetters, lacksWordGaps, restoreWordGaps } from './letterSpacing.ts';

/** A run of glyphs. Coordinates are points from the page's top left corner. */
export interface PdfItem extends TaggedText {
  left: number;
  right: number;
  baseline: number;
  fontName: string;
  fontSize: number;
}

export interface PdfPage {
  width: number;
  height: number;
  /** In the order in which the file draws them. None is blank. */
  items: PdfItem[];
}

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type PdfPageProxy = Awaited<ReturnType<PdfDocument['getPage']>>;
type PdfViewport = ReturnType<PdfPageProxy['getViewport']>;
type PdfTextContent = Awaited<ReturnType<PdfPageProxy['getTextContent']>>;
type PdfTextItem = Extract<PdfTextContent['items'][number], { str: string }>;

/** zlib inflates one page on another thread while pdf.js parses the others. The limit bounds their memory. */
const MAX_CONCURRENT_PAGE_COUNT = 4;

/** Returns the characters of the page's glyphs in drawing order. It takes about as long as text extraction. */
async function readGlyphText(page: PdfPageProxy): Promise<string> {
  const { OPS, AnnotationMode } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const glyphs: ({ unicode: string } | number)[] = argsArray.flatMap((args, index) =>
    fnArray[index] === OPS.showText ? args[0] : [],
  );
  return glyphs.map((glyph) => (typeof glyph === 'number' ? '' : glyph.unicode)).join('');
}

function createItem(
  { str, transform, width, fontName }: PdfTextItem,
  tag: string | undefined,
  viewport: PdfViewport,
): PdfItem {
  const [, , skew, scale, x, y] = transform;
  const [left, baseline] = viewport.convertToViewportPoint(x, y);
  const fontSize = Math.round(10 * Math.hypot(skew, scale)) / 10 || 1;
  return { text: str, tag, left, right: left + width, baseline, fontName, fontSize };
}

function listItems(content: PdfTextContent, viewport: PdfViewport): PdfItem[] {
  const items: PdfItem[] = [];
  let tag: string | undefined;
  for (const item of content.items) {
    if (!('str' in item)) {
      // pdf.js reports the `tag` of marked content, but its types leave it out.
      tag = 'tag' in item && isLineTag(String(item.tag)) ? String(item.tag) : undefined;
    } else if (item.str.trim()) {
      items.push(createItem(item, tag, viewport));
    }
  }
  return items;
}

async function readPage(document: PdfDocument, pageNumber: number): Promise<PdfPage> {
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const items = listItems(await page.getTextContent({ includeMarkedContent: true }), viewport);
  // Only the first page, with the name and the headline, is worth a second pass.
  const glyphText = pageNumber === 1 && items.some(lacksWordGaps) ? await readGlyphText(page) : '';
  const spacedItems = glyphText ? items.map((item) => restoreWordGaps(item, glyphText)) : items;
  return { width: viewport.width, height: viewport.height, items: joinSpacedLetters(spacedItems) };
}

async function readPages(document: PdfDocument): Promise<PdfPage[]> {
  if (document.numPages > MAX_CV_PAGE_COUNT) {
    throw createRefusal('too_many_pages', `The PDF has ${document.numPages} pages; the limit is ${MAX_CV_PAGE_COUNT}`);
  }
  const pages: PdfPage[] = [];
  let characterCount = 0;
  for (const pageNumbers of chunk(range(1, document.numPages + 1), MAX_CONCURRENT_PAGE_COUNT)) {
    const batch = await Promise.all(pageNumbers.map((pageNumber) => readPage(document, pageNumber)));
    for (const { items } of batch) characterCount += sumBy(items, (item) => item.text.length);
    assertTextLength(characterCount);
    pages.push(...batch);
  }
  return pages;
}

export async function readPdfPages(bytes: Uint8Array): Promise<PdfPage[]> {
  // `getDocumentProxy` would look for the absent pdfjs-dist package on every call.
  const { getDocument } = await getResolvedPDFJS();
  // pdf.js takes ownership of its input, and its warnings can quote the file. `maxImageSize` keeps it from decoding images.
  const loadingTask = getDocument({ data: new Uint8Array(bytes), verbosity: 0, useSystemFonts: true, maxImageSize: 0 });
  try {
    return await readPages(await loadingTask.promise);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (error instanceof Error && error.name === 'PasswordException')
      throw createRefusal('encrypted', 'The PDF needs a password');
    throw createRefusal('corrupt', 'The PDF structure is invalid');
  } finally {
    await loadingTask.destroy();
  }
}
