import type { CvLine } from '@kerteriz/shared/cv';
import { diffArrays } from 'diff/lib/diff/array.js';

export interface LineChange {
  type: 'added' | 'removed' | 'changed' | 'moved';
  before: string;
  after: string;
}

/** Removes and returns the first line that `isMatch` accepts. */
function removeFirstMatch(lines: CvLine[], isMatch: (line: CvLine) => boolean): CvLine | undefined {
  const index = lines.findIndex(isMatch);
  return index < 0 ? undefined : lines.splice(index, 1)[0];
}

/** Compares by text, since two uploads share no line ids. An id pairs a line with its rewording. */
export function diffLines(beforeLines: CvLine[], afterLines: CvLine[]): LineChange[] {
  const hunks = diffArrays(beforeLines, afterLines, { comparator: (first, second) => first.text === second.text });
  const removedLines = hunks.flatMap(({ removed, value }) => (removed ? value : []));
  const addedLines = hunks.flatMap(({ added, value }) => (added ? value : []));
  const movedLines = new Set(
    addedLines.filter(({ text }) => removeFirstMatch(removedLines, (line) => line.text === text)),
  );

  const changes = addedLines.map((line): LineChange => {
    if (movedLines.has(line)) return { type: 'moved', before: line.text, after: line.text };
    const original = removeFirstMatch(removedLines, ({ id }) => id === line.id);
    return { type: original ? 'changed' : 'added', before: original?.text ?? '', after: line.text };
  });
  return [...changes, ...removedLines.map(({ text }): LineChange => ({ type: 'removed', before: text, after: '' }))];
}
