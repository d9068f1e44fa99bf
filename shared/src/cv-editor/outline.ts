import type { CvLine, CvSection } from '../cv/index.ts';

/** The consecutive lines of one entry, or one line that belongs to no entry. */
export interface OutlineBlock {
  id: string;
  entryId: string | undefined;
  lines: CvLine[];
}

/** A heading and the lines under it. A CV may have several with the same `section`. */
export interface OutlineSection {
  id: string;
  section: CvSection;
  heading: CvLine | undefined;
  blocks: OutlineBlock[];
  /** Includes the heading. */
  lines: CvLine[];
}

type LineGroup = [CvLine, ...CvLine[]];

function groupAdjacentLines(lines: CvLine[], isContinuation: (line: CvLine, first: CvLine) => boolean): LineGroup[] {
  const groups: LineGroup[] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (group && isContinuation(line, group[0])) group.push(line);
    else groups.push([line]);
  }
  return groups;
}

/** Returns the smallest line id, which does not change when the lines are reordered. */
function getGroupId(group: LineGroup): string {
  return group.reduce((smallestId, { id }) => (id < smallestId ? id : smallestId), group[0].id);
}

function buildBlocks(lines: CvLine[]): OutlineBlock[] {
  const groups = groupAdjacentLines(lines, (line, first) => Boolean(line.entryId) && line.entryId === first.entryId);
  return groups.map((group) => ({ id: getGroupId(group), entryId: group[0].entryId, lines: group }));
}

export function buildOutline(lines: CvLine[]): OutlineSection[] {
  const groups = groupAdjacentLines(lines, (line, first) => line.kind !== 'heading' && line.section === first.section);
  return groups.map((group) => {
    const heading = group[0].kind === 'heading' ? group[0] : undefined;
    const blocks = buildBlocks(heading ? group.slice(1) : group);
    return { id: getGroupId(group), section: group[0].section, heading, blocks, lines: group };
  });
}

/** Returns the entry's title and organization, or its first line when it has neither. */
export function getEntryLabel(lines: CvLine[]): string {
  const namingLines = lines.filter(({ kind }) => kind === 'title' || kind === 'organization');
  return (namingLines.length > 0 ? namingLines : lines.slice(0, 1)).map(({ text }) => text).join(' · ');
}
