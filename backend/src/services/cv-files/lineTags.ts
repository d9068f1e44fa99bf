import { CV_LINE_KINDS, CV_SECTIONS, type CvLine } from '@kerteriz/shared/cv';
import { hasContent, type TaggedText } from './sourceDocument.ts';

// An export wraps each line in an invisible tag (PDF marked content, DOCX bookmark) that names its section, kind
// and entry but holds no text. Importing the file then keeps the structure that the user has corrected.

/** A line before it has an id. */
export type DraftLine = Omit<CvLine, 'id'>;
export type TaggedLine = CvLine & { tag: string };

// Word hides a bookmark that starts with an underscore, and allows 40 characters.
const TAG_PREFIX = '_cv_';

export function isLineTag(name: string | undefined): boolean {
  return name?.startsWith(TAG_PREFIX) ?? false;
}

export function addLineTags(lines: readonly CvLine[]): TaggedLine[] {
  const entryIndexes = new Map(
    [...new Set(lines.map((line) => line.entryId))].map((entryId, index) => [entryId, index]),
  );
  return lines.map((line, index) => {
    const entryIndex = line.entryId ? entryIndexes.get(line.entryId) : '';
    return { ...line, tag: TAG_PREFIX + [index, line.section, line.kind, entryIndex].join('_') };
  });
}

function parseTaggedLine(tag: string, pieces: TaggedText[]): DraftLine | null {
  const [, sectionName, kindName, entryId] = tag.slice(TAG_PREFIX.length).split('_');
  const section = CV_SECTIONS.find((name) => name === sectionName);
  const kind = CV_LINE_KINDS.find((name) => name === kindName);
  const text = pieces
    .map((piece) => piece.text)
    .join('')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .toWellFormed()
    .trim();
  return section && kind ? { text, section, kind, entryId: entryId || undefined } : null;
}

/** Returns the lines of our own export, or null when any text has no tag: another or an extended document. */
export function readTaggedLines(taggedTexts: TaggedText[]): DraftLine[] | null {
  if (taggedTexts.length === 0 || taggedTexts.some((piece) => !piece.tag && hasContent(piece))) return null;
  const lines = [...Map.groupBy(taggedTexts, (piece) => piece.tag)].flatMap(([tag, pieces]) =>
    tag ? [parseTaggedLine(tag, pieces)] : [],
  );
  return lines.every((line) => line !== null) ? lines : null;
}
