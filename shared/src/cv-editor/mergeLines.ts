import { groupCvEntries, type CvLine } from '../cv/index.ts';
import { removeLines, replaceLines, restoreLines } from './lineOperations.ts';
import { buildOutline } from './outline.ts';

const COMPARED_FIELDS = ['id', 'text', 'section', 'kind', 'entryId'] as const;

function isSameLine(first: CvLine | undefined, second: CvLine | undefined): boolean {
  return COMPARED_FIELDS.every((field) => first?.[field] === second?.[field]);
}

export function areLinesEqual(first: CvLine[], second: CvLine[]): boolean {
  return first.length === second.length && first.every((line, index) => isSameLine(line, second[index]));
}

function indexLines(lines: CvLine[]): Map<string, CvLine> {
  return new Map(lines.map((line) => [line.id, line]));
}

function isReordered(base: CvLine[], lines: CvLine[]): boolean {
  const retainedBase = removeLines(base, removeLines(base, lines));
  const retainedLines = removeLines(lines, removeLines(lines, base));
  return retainedLines.some(({ id }, index) => id !== retainedBase[index]?.id);
}

function hasLineConflict(base: CvLine[], local: CvLine[], remote: CvLine[]): boolean {
  const localById = indexLines(local);
  const remoteById = indexLines(remote);
  return base.some((line) => {
    const localLine = localById.get(line.id);
    const remoteLine = remoteById.get(line.id);
    return !isSameLine(line, localLine) && !isSameLine(line, remoteLine) && !isSameLine(localLine, remoteLine);
  });
}

/** Counts sections with no heading, entries with no title, and entries that other lines interrupt. */
function countFragments(lines: CvLine[]): number {
  const sections = buildOutline(lines);
  const entryBlocks = sections.flatMap(({ blocks }) => blocks).filter(({ entryId }) => entryId);
  const titledEntries = groupCvEntries(lines).filter(({ title }) => title);
  return sections.filter(({ heading }) => !heading).length + entryBlocks.length - titledEntries.length;
}

/** Applies the edits, removals and additions between `base` and `source` to `target`. */
function applyChanges(base: CvLine[], source: CvLine[], target: CvLine[]): CvLine[] {
  const baseById = indexLines(base);
  const editedLines = source.filter((line) => !isSameLine(line, baseById.get(line.id)));
  const retainedLines = removeLines(replaceLines(target, editedLines), removeLines(base, source));
  return restoreLines(retainedLines, source, removeLines(source, base));
}

/**
 * Returns the three-way merge by line id, or null when both sides changed the same line, both reordered, or the
 * result would separate a line from its entry or heading.
 */
export function mergeLines(base: CvLine[], local: CvLine[], remote: CvLine[]): CvLine[] | null {
  const isRemoteReordered = isReordered(base, remote);
  if (hasLineConflict(base, local, remote) || (isRemoteReordered && isReordered(base, local))) return null;
  const merged = isRemoteReordered ? applyChanges(base, local, remote) : applyChanges(base, remote, local);
  return countFragments(merged) > Math.max(countFragments(local), countFragments(remote)) ? null : merged;
}
