import { strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';
import uniqBy from 'lodash/uniqBy.js';
import { ApiError } from '../../../errors.ts';
import { isLineTag } from '../lineTags.ts';
import { createRefusal } from '../refusal.ts';
import type { SourceDocument, SourceLine, TaggedText } from '../sourceDocument.ts';
import { readBlocks } from './blocks.ts';
import { getRunText, type StyleSheet } from './paragraphs.ts';
import { findOutermost, parseXml, type XmlElement } from './xml.ts';

const MAX_INFLATED_BYTES = 8 * 1024 * 1024;
const PART_PATTERN = /^word\/(document|styles|header|footer)\d*\.xml$/;
const PAGE_NUMBER_PATTERN = /^(?:page|sayfa)?[\s\d/|]*(?:of[\s\d]*)?$/i;

function unzipParts(bytes: Uint8Array): Record<string, Uint8Array> {
  let inflatedByteCount = 0;
  // fflate inflates into a buffer of the declared size, so a false size cannot take more memory.
  const filter = ({ name, originalSize }: UnzipFileInfo): boolean => {
    if (!PART_PATTERN.test(name)) return false;
    inflatedByteCount += originalSize;
    if (inflatedByteCount > MAX_INFLATED_BYTES)
      throw createRefusal('too_complex', `The DOCX text inflates to more than ${MAX_INFLATED_BYTES} bytes`);
    return true;
  };
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw error instanceof ApiError ? error : createRefusal('corrupt', 'The DOCX archive is invalid');
  }
}

function listTaggedTexts(container: XmlElement): TaggedText[] {
  let tag: string | undefined;
  return findOutermost(container, 'bookmarkStart', 'bookmarkEnd', 'r').flatMap((element) => {
    if (element.name === 'r') return [{ text: getRunText(element), tag }, ...listTaggedTexts(element)];
    tag = isLineTag(element.attributes.name) ? element.attributes.name : undefined;
    return [];
  });
}

export function extractDocx(bytes: Uint8Array): SourceDocument {
  const parts = Object.entries(unzipParts(bytes));
  const parseParts = (partName: string): XmlElement[] =>
    parts.filter(([path]) => path.startsWith(`word/${partName}`)).map(([, content]) => parseXml(strFromU8(content)));
  const [body] = parseParts('document');
  if (!body) throw createRefusal('unsupported_type', 'The archive is not a DOCX: it has no word/document.xml');
  if (findOutermost(body, 'body').length === 0) throw createRefusal('corrupt', 'word/document.xml has no body');

  const styles = parseParts('styles').flatMap((part) => findOutermost(part, 'style'));
  const styleSheet: StyleSheet = new Map(styles.map((style) => [style.attributes.styleId, style]));
  // The first, odd and even pages can each have a copy of the header.
  const readMargin = (partName: string): SourceLine[] =>
    uniqBy(
      parseParts(partName).flatMap((part) => readBlocks(part, styleSheet)),
      'text',
    ).filter(({ text }) => /\d{3}/.test(text) || !PAGE_NUMBER_PATTERN.test(text));
  const [header, bodyLines, footer] = [readMargin('header'), readBlocks(body, styleSheet), readMargin('footer')];
  if (bodyLines.length === 0 && findOutermost(body, 'drawing', 'pict').length > 0)
    throw createRefusal('scanned', 'The DOCX holds only pictures');

  const marginTexts = [...header, ...footer].map(({ text }) => ({ text, tag: undefined }));
  return { flows: [header, bodyLines], footer, taggedTexts: [...listTaggedTexts(body), ...marginTexts] };
}
