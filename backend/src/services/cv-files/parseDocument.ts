import { MAX_CV_LINE_COUNT, MAX_CV_LINE_LENGTH, type CvLine } from '@kerteriz/shared/cv';
import {
  MAX_CV_TEXT_LENGTH,
  REMOVED_DATA_KINDS,
  type CvImportNotices,
  type RemovedDataKind,
} from '@kerteriz/shared/cv-files';
import flatMap from 'lodash/flatMap.js';
import flatten from 'lodash/flatten.js';
import sumBy from 'lodash/sumBy.js';
import { readTaggedLines, type DraftLine } from './lineTags.ts';
import { createRefusal } from './refusal.ts';
import type { SourceDocument } from './sourceDocument.ts';
import { labelDocument } from './structure/labelDocument.ts';
import { redactText } from './structure/redaction.ts';
import { removeSensitiveStatements } from './structure/sensitiveStatements.ts';

export type ParsedCv = { lines: CvLine[] } & CvImportNotices;

/** Wrapped rows join into fewer lines, so a document may have more rows than a CV has lines. */
const MAX_SOURCE_LINE_COUNT = 3 * MAX_CV_LINE_COUNT;
const LINE_CHUNK_PATTERN = new RegExp(`.{1,${MAX_CV_LINE_LENGTH / 2}}(?: |$)|.{${MAX_CV_LINE_LENGTH / 2}}`, 'gsu');

function assertAtMost(count: number, limit: number, unit: string): void {
  if (count > limit) throw createRefusal('too_much_text', `The CV has ${count} ${unit}; the limit is ${limit}`);
}

export function assertTextLength(characterCount: number): void {
  assertAtMost(characterCount, MAX_CV_TEXT_LENGTH, 'characters');
}

function splitLongText(text: string): string[] {
  return text.length > MAX_CV_LINE_LENGTH ? (text.match(LINE_CHUNK_PATTERN) ?? []) : [text];
}

/** Splitting and joining can expose a number that was part of a longer one, so the final text is redacted too. */
function cleanLine(line: DraftLine, removedKinds: Set<RemovedDataKind>): DraftLine[] {
  return splitLongText(line.text.replace(/\t(?:[•|·]\s?)?/g, ' · '))
    .map((text) => removeSensitiveStatements(redactText(text.trim(), line.section, removedKinds), removedKinds))
    .filter(Boolean)
    .map((text) => ({ ...line, text }));
}

function assignIds(drafts: DraftLine[]): CvLine[] {
  const entryIds = new Map<string, string>();
  return drafts.map(({ text, section, kind, entryId }, index) => {
    const line: CvLine = { id: `l${index + 1}`, text, section, kind };
    if (entryId && !entryIds.has(entryId)) entryIds.set(entryId, `e${entryIds.size + 1}`);
    if (entryId) line.entryId = entryIds.get(entryId);
    return line;
  });
}

/** Turns extracted text into CV lines that hold no national ID or special-category field. */
export function parseDocument(document: SourceDocument): ParsedCv {
  const sourceLines = flatten([...document.flows, document.footer]);
  assertAtMost(sourceLines.length, MAX_SOURCE_LINE_COUNT, 'rows');
  assertTextLength(sumBy(sourceLines, (line) => line.text.length));

  const removedKinds = new Set<RemovedDataKind>();
  const labelledLines = readTaggedLines(document.taggedTexts) ?? labelDocument(document, removedKinds);
  const drafts = flatMap(labelledLines, (line) => cleanLine(line, removedKinds));
  if (drafts.length === 0) throw createRefusal('empty', 'The CV holds no text');
  assertAtMost(drafts.length, MAX_CV_LINE_COUNT, 'lines');
  return { lines: assignIds(drafts), removedData: REMOVED_DATA_KINDS.filter((kind) => removedKinds.has(kind)) };
}
