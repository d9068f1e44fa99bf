import takeWhile from 'lodash/takeWhile.js';
import { CV_SECTIONS, type CvLine, type CvSection } from '../cv/index.ts';
import type { Language } from '../locale/index.ts';
import { toUpperCase } from '../text/index.ts';
import { SECTION_LABELS } from './wording.ts';

export type MoveOffset = -1 | 1;

export function createHeading(id: string, section: CvSection, language: Language): CvLine {
  return { id, section, kind: 'heading', text: toUpperCase(SECTION_LABELS[section][language], language) };
}

export function removeLines(lines: CvLine[], removedLines: CvLine[]): CvLine[] {
  const removedIds = new Set(removedLines.map(({ id }) => id));
  return lines.filter(({ id }) => !removedIds.has(id));
}

/** Replaces each line that has the id of one of `replacements`. */
export function replaceLines(lines: CvLine[], replacements: CvLine[]): CvLine[] {
  const replacementsById = new Map(replacements.map((line) => [line.id, line]));
  return lines.map((line) => replacementsById.get(line.id) ?? line);
}

/** Inserts `newLines` after the last line that `isAnchor` accepts, or at index 0 when there is none. */
export function insertLines(lines: CvLine[], newLines: CvLine[], isAnchor: (line: CvLine) => boolean): CvLine[] {
  const index = lines.map(isAnchor).lastIndexOf(true) + 1;
  return [...lines.slice(0, index), ...newLines, ...lines.slice(index)];
}

export function appendToGroup(lines: CvLine[], newLines: CvLine[], group: CvLine[]): CvLine[] {
  const groupIds = new Set(group.map(({ id }) => id));
  return insertLines(lines, newLines, ({ id }) => groupIds.has(id));
}

/** Inserts a section after those that precede it in `CV_SECTIONS`. The header section gets no heading. */
export function addSection(lines: CvLine[], heading: CvLine, content: CvLine[]): CvLine[] {
  const sectionIndex = CV_SECTIONS.indexOf(heading.section);
  const newLines = heading.section === 'header' ? content : [heading, ...content];
  return insertLines(lines, newLines, ({ section }) => CV_SECTIONS.indexOf(section) <= sectionIndex);
}

/** Inserts each of `restoredLines` after its nearest predecessor in `sourceLines` that `lines` still has. */
export function restoreLines(lines: CvLine[], sourceLines: CvLine[], restoredLines: CvLine[]): CvLine[] {
  return removeLines(restoredLines, lines).reduce((result, line) => {
    const presentIds = new Set(result.map(({ id }) => id));
    const predecessors = takeWhile(sourceLines, ({ id }) => id !== line.id);
    const anchor = predecessors.reverse().find(({ id }) => presentIds.has(id));
    return insertLines(result, [line], ({ id }) => id === anchor?.id);
  }, lines);
}

/** Swaps `groups[index]` with the group at `offset`. `groups` are adjacent lines, entries or sections. */
export function moveLineGroup(lines: CvLine[], groups: CvLine[][], index: number, offset: MoveOffset): CvLine[] {
  const upperIndex = Math.min(index, index + offset);
  const upperGroup = groups[upperIndex];
  const anchor = groups[upperIndex + 1]?.at(-1);
  if (!upperGroup || !anchor) return lines;
  return insertLines(removeLines(lines, upperGroup), upperGroup, ({ id }) => id === anchor.id);
}

/** Returns the lines after `line`, up to the end of its section. */
function listFollowingLines(lines: CvLine[], line: CvLine): CvLine[] {
  const laterLines = lines.slice(lines.indexOf(line) + 1);
  return takeWhile(laterLines, ({ kind, section }) => kind !== 'heading' && section === line.section);
}

function startSection(lines: CvLine[], original: CvLine, heading: CvLine): CvLine[] {
  const content = listFollowingLines(lines, original).map((line) => ({
    ...line,
    section: heading.section,
    entryId: line.entryId === original.entryId ? undefined : line.entryId,
  }));
  return replaceLines(lines, [{ ...heading, entryId: undefined }, ...content]);
}

function startEntry(lines: CvLine[], original: CvLine, firstLine: CvLine): CvLine[] {
  const content = takeWhile(listFollowingLines(lines, original), ({ entryId }) => entryId === original.entryId);
  return replaceLines(lines, [firstLine, ...content.map((line) => ({ ...line, entryId: firstLine.entryId }))]);
}

function relocateLine(lines: CvLine[], line: CvLine, fallbackHeading: CvLine): CvLine[] {
  const otherLines = removeLines(lines, [line]);
  const isInEntry = ({ entryId }: CvLine): boolean => entryId !== undefined && entryId === line.entryId;
  const isInSection = ({ section }: CvLine): boolean => section === line.section;
  const isAnchor = [isInEntry, isInSection].find((predicate) => otherLines.some(predicate));
  return isAnchor ? insertLines(otherLines, [line], isAnchor) : addSection(otherLines, fallbackHeading, [line]);
}

/**
 * Replaces the line that has the id of `line`. A heading gives its section to the lines under it, and an unused
 * `entryId` splits the entry at this line. Any other change of section or entry moves the line to the end of its
 * destination, under `fallbackHeading` when the CV lacks that section.
 */
export function updateLine(lines: CvLine[], line: CvLine, fallbackHeading: CvLine): CvLine[] {
  const original = lines.find(({ id }) => id === line.id);
  if (!original) return relocateLine(lines, line, fallbackHeading);
  if (line.kind === 'heading') return startSection(lines, original, line);
  if (line.section !== original.section) return relocateLine(lines, line, fallbackHeading);
  if (line.entryId === original.entryId) return replaceLines(lines, [line]);

  const isNewEntry = line.entryId !== undefined && !lines.some(({ entryId }) => entryId === line.entryId);
  return isNewEntry ? startEntry(lines, original, line) : relocateLine(lines, line, fallbackHeading);
}
