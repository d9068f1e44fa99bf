import { extractDocx } from './docx/extractDocx.ts';
import { parseDocument, type ParsedCv } from './parseDocument.ts';
import { extractPdf } from './pdf/extractPdf.ts';
import { createRefusal } from './refusal.ts';
import type { SourceDocument } from './sourceDocument.ts';

/** The container of Word 97–2003 files, and of a DOCX that has a password. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const PDF_SIGNATURE_RANGE = 1024;

async function extractDocument(bytes: Uint8Array): Promise<SourceDocument> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const start = buffer.toString('latin1', 0, PDF_SIGNATURE_RANGE);
  if (start.startsWith('PK')) return extractDocx(bytes);
  if (start.includes('%PDF-')) return extractPdf(bytes);

  if (start === '') throw createRefusal('empty', 'file has 0 bytes');
  if (!start.startsWith(COMPOUND_FILE_SIGNATURE)) throw createRefusal('unsupported_type', 'file is not a PDF or DOCX');
  if (buffer.includes('EncryptedPackage', 0, 'utf16le')) throw createRefusal('encrypted', 'The DOCX needs a password');
  throw createRefusal('legacy_doc', 'file is a Word 97–2003 document; save it as DOCX or PDF');
}

/** Parses a PDF or DOCX, told apart by content. It sets no time or memory limit: requests use `runCvTask`. */
export async function parseCvFile(bytes: Uint8Array): Promise<ParsedCv> {
  return parseDocument(await extractDocument(bytes));
}
