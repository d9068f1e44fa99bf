import { unescape } from 'node:querystring';
import type { CvImportNotices } from '@kerteriz/shared/cv-files';
import { MAX_CV_TITLE_LENGTH, type CvVersion } from '@kerteriz/shared/cv-studio';
import { removeNationalIds, truncateText } from '@kerteriz/shared/text';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { DEFAULT_CV_TITLE } from '../../locales/cvFiles.ts';
import { createCvVersion, getAnalysisOptions } from '../cv-studio/versions.ts';
import { runCvTask } from './cvWorkerPool.ts';
import type { ParsedCv } from './parseDocument.ts';

interface CvSource {
  file?: { buffer: Buffer; originalname: string };
  text?: string;
}

function parseSource({ file, text }: CvSource): Promise<ParsedCv> {
  if (file) return runCvTask('parseFile', file.buffer);
  if (text !== undefined) return runCvTask('parseText', text);
  throw new ApiError('validation_failed', 'The request needs a multipart file or a text field', { field: 'file' });
}

/** React Native sends `encodeURIComponent(fileName)`. A name with any other character was sent unencoded. */
function decodeFileName(fileName: string): string {
  return /^[\w.!~*'()%-]+$/.test(fileName) ? unescape(fileName) : fileName;
}

function convertFileNameToTitle(fileName: string): string {
  const stem = decodeFileName(fileName)
    .toWellFormed()
    .normalize('NFC')
    .replace(/\.(pdf|docx?)$/i, '')
    .replace(/[_\p{Cc}]/gu, ' ');
  return truncateText(removeNationalIds(stem).replace(/\s+/g, ' ').trim(), MAX_CV_TITLE_LENGTH);
}

/** Parses a file or pasted text and stores its lines as the active CV. The file itself is not kept. */
export async function importCv(context: UserContext, source: CvSource): Promise<CvVersion & CvImportNotices> {
  const { lines, removedData } = await parseSource(source);
  const analysis = await runCvTask('analyze', { lines, options: await getAnalysisOptions(context) });
  // A cancelled upload must not replace the active CV.
  context.signal?.throwIfAborted();
  const title = convertFileNameToTitle(source.file?.originalname ?? '') || DEFAULT_CV_TITLE[context.user.language];
  return { ...(await createCvVersion(context, { lines, title, origin: 'import' }, analysis)), removedData };
}
