import { randomUUID } from 'node:crypto';
import type { CvLine } from '@kerteriz/shared/cv';
import type { FixOperation } from '@kerteriz/shared/cv-studio';
import partition from 'lodash/partition.js';
import { isWorkLine } from './scoring/lineFacts.ts';

export interface LineEdit {
  operation: FixOperation;
  lineId: string;
  text: string;
}

function splitRows(text: string): string[] {
  return text.split('\n').flatMap(
    (row) =>
      row
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^[•*–-] /, '') || [],
  );
}

function insertBefore(lines: CvLine[], beforeLineId: string | null, newLines: CvLine[]): CvLine[] {
  const index = lines.findIndex((line) => line.id === beforeLineId);
  return lines.toSpliced(index < 0 ? lines.length : index, 0, ...newLines);
}

function replaceText(line: CvLine, text: string): CvLine[] {
  const rows = splitRows(text);
  const kind = rows.length > 1 && isWorkLine(line) ? 'bullet' : line.kind;
  return rows.map((row, index) => ({ ...line, id: index === 0 ? line.id : randomUUID(), kind, text: row }));
}

/** Also removes the heading of a section that the removal leaves empty. */
function removeLine(lines: CvLine[], lineId: string): CvLine[] {
  const index = lines.findIndex((line) => line.id === lineId);
  const isOnlyLine = lines[index - 1]?.kind === 'heading' && (lines[index + 1]?.kind ?? 'heading') === 'heading';
  return isOnlyLine ? lines.toSpliced(index - 1, 2) : lines.toSpliced(index, 1);
}

/** Returns `lines` after the edit. Unchanged lines keep their identity. */
export function applyFix(lines: CvLine[], { operation, lineId, text }: LineEdit): CvLine[] {
  if (operation.type === 'insert') {
    const { heading, line, beforeLineId } = operation;
    const newLines = splitRows(text).map((row): CvLine => ({ ...line, id: randomUUID(), text: row }));
    if (heading) newLines.unshift({ id: randomUUID(), section: line.section, kind: 'heading', text: heading });
    return insertBefore(lines, beforeLineId, newLines);
  }

  const index = lines.findIndex(({ id }) => id === lineId);
  const line = lines[index];
  const isTextUnchanged = line?.text === text;
  const editedLines = !line || isTextUnchanged ? lines : lines.toSpliced(index, 1, ...replaceText(line, text));
  if (operation.type === 'move') {
    const movedIds = new Set(operation.lineIds);
    const [movedLines, otherLines] = partition(editedLines, ({ id }) => movedIds.has(id));
    return insertBefore(otherLines, operation.beforeLineId, movedLines);
  }
  // A user who rewords a line that was proposed for removal wants to keep it.
  return operation.type === 'remove' && isTextUnchanged ? removeLine(lines, lineId) : editedLines;
}
