import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { deflateSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';
import PDFDocument from 'pdfkit';

function resolveFont(variant: string): string {
  return fileURLToPath(import.meta.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`));
}

/** `draw` gets a document in 10-point type, with the fonts `regular` and `bold`. */
export function buildPdf(
  draw: (document: PDFKit.PDFDocument) => unknown,
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const document = new PDFDocument({ size: 'A4', margin: 40, ...options });
  document.registerFont('regular', resolveFont('400Regular')).registerFont('bold', resolveFont('700Bold'));
  draw(document.font('regular').fontSize(10));
  document.end();
  return buffer(document);
}

export function buildScannedPdf(): Promise<Buffer> {
  return buildPdf((document) => document.rect(40, 40, 400, 600).fill('#DDDDDD'));
}

/** Returns a small PDF whose one page inflates to `content`. */
export function buildCompressedPdf(content: Buffer): Buffer {
  const stream = deflateSync(content);
  const head = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R>> endobj
4 0 obj <</Filter/FlateDecode/Length ${stream.length}>> stream\n`;
  return Buffer.concat([Buffer.from(head), stream, Buffer.from('\nendstream endobj\ntrailer <</Root 1 0 R>>\n%%EOF')]);
}

export function buildZip(files: Record<string, string>): Buffer {
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)]))));
}

export function buildParagraphsXml(...texts: string[]): string {
  return texts.map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`).join('');
}

/** Each cell is a list of paragraph texts. */
export function buildTableXml(rows: string[][][]): string {
  const buildRow = (cells: string[][]): string =>
    cells.map((cell) => `<w:tc>${buildParagraphsXml(...cell)}</w:tc>`).join('');
  return `<w:tbl>${rows.map((cells) => `<w:tr>${buildRow(cells)}</w:tr>`).join('')}</w:tbl>`;
}

export function buildDocx(bodyXml: string, otherParts: Record<string, string> = {}): Buffer {
  return buildZip({ 'word/document.xml': `<w:document><w:body>${bodyXml}</w:body></w:document>`, ...otherParts });
}

/** Returns the start of an Office 97–2003 container that has a stream named `streamName`. */
export function buildCompoundFile(streamName: string): Buffer {
  return Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504), Buffer.from(streamName, 'utf16le')]);
}
