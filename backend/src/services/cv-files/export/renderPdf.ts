import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import memoize from 'lodash/memoize.js';
import PDFDocument from 'pdfkit';
import {
  createParagraphs,
  getDocumentTitle,
  PAGE,
  RULE_COLOR,
  type ExportedCv,
  type ExportParagraph,
} from './paragraphs.ts';
import { layOutRows, type MeasureText, type PositionedText } from './pdfRows.ts';

function readFont(variant: string): Buffer {
  return readFileSync(new URL(import.meta.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`)));
}

const FONTS = { regular: readFont('400Regular'), bold: readFont('600SemiBold') };
const LINE_HEIGHT = 1.4;
const PAGE_BOTTOM = PAGE.height - PAGE.margin;
/** A heading, a title, an employer and the first bullet. */
const MAX_KEPT_PARAGRAPH_COUNT = 4;

function getFontName(isBold: boolean): keyof typeof FONTS {
  return isBold ? 'bold' : 'regular';
}

/**
 * Inter's contextual alternates would draw "3x4" as "3×4" and "->" as an arrow. Its lookups for combining marks take
 * a third of the layout time, so only text with such a mark uses them. The types omit this object form.
 */
function createTextOptions(text: string): PDFKit.Mixins.TextOptions {
  const hasMark = /\p{M}/u.test(text);
  const features = { calt: false, ccmp: hasMark, mark: hasMark, mkmk: hasMark };
  return { lineBreak: false, features: features as unknown as PDFKit.Mixins.OpenTypeFeatures[] };
}

/** Returns the height that the first paragraph needs on the page, so that no heading is left at the bottom. */
function measureKeptHeight([paragraph, ...following]: ExportParagraph[]): number {
  if (!paragraph) return 0;
  const { spaceBefore, fontSize, keepsWithNext } = paragraph.style;
  return spaceBefore + LINE_HEIGHT * fontSize + (keepsWithNext ? measureKeptHeight(following) : 0);
}

function drawRow(document: PDFKit.PDFDocument, row: PositionedText[], height: number): void {
  if (document.y + height > PAGE_BOTTOM) document.addPage();
  const top = document.y;
  for (const { text, tag, offset, isBold } of row) {
    if (tag) document.markContent(tag);
    document.font(getFontName(isBold)).text(text, PAGE.margin + offset, top, createTextOptions(text));
    if (tag) document.endMarkedContent();
  }
  document.y = top + height;
}

/** Returns the width of text at a font size of one point. PDFKit caches no layout for text with features. */
function createUnitMeasurer(document: PDFKit.PDFDocument): MeasureText {
  return memoize(
    (text: string, isBold: boolean) =>
      document.font(getFontName(isBold), 1).widthOfString(text, createTextOptions(text)),
    (text, isBold) => `${isBold} ${text}`,
  );
}

function drawParagraph(document: PDFKit.PDFDocument, paragraph: ExportParagraph, measureUnitWidth: MeasureText): void {
  const { fontSize, color } = paragraph.style;
  const rows = layOutRows(paragraph, (text, isBold) => fontSize * measureUnitWidth(text, isBold));
  document.fontSize(fontSize).fillColor(color);
  for (const row of rows) drawRow(document, row, LINE_HEIGHT * fontSize);
  if (paragraph.kind === 'heading') {
    const ruleY = document.y + 1;
    document
      .moveTo(PAGE.margin, ruleY)
      .lineTo(PAGE.width - PAGE.margin, ruleY)
      .lineWidth(0.6)
      .stroke(RULE_COLOR);
  }
}

export function renderPdf(cv: ExportedCv): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: PAGE.margin,
    lang: cv.language,
    info: { Title: getDocumentTitle(cv) },
  });
  document.registerFont('regular', FONTS.regular).registerFont('bold', FONTS.bold);
  const measureUnitWidth = createUnitMeasurer(document);
  const paragraphs = createParagraphs(cv.lines);
  for (const [index, paragraph] of paragraphs.entries()) {
    const keptHeight = measureKeptHeight(paragraphs.slice(index, index + MAX_KEPT_PARAGRAPH_COUNT));
    if (document.y + keptHeight > PAGE_BOTTOM) document.addPage();
    else document.y += paragraph.style.spaceBefore;
    drawParagraph(document, paragraph, measureUnitWidth);
  }
  document.end();
  return buffer(document);
}
