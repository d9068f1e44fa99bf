import { z } from 'zod';
import type { CvLine } from '../cv/index.ts';

export const tailoringChangeSchema = z.object({
  id: z.string(),
  /** `move` lifts a line within its job, and `reorder` sorts the items of one line. */
  kind: z.enum(['move', 'reorder', 'term', 'reword', 'highlight']),
  lineId: z.string(),
  before: z.string(),
  after: z.string(),
  /** The line that a moved line goes above. */
  beforeLineId: z.string().optional(),
  /** The parts of `after` that the variant sets in bold. */
  highlights: z.array(z.string()),
  reason: z.string().min(1),
  isSelected: z.boolean(),
});
export type TailoringChange = z.infer<typeof tailoringChangeSchema>;

function editLine(line: CvLine, { before, after, highlights }: TailoringChange): CvLine {
  return { ...line, ...(after !== before && { text: after }), ...(highlights.length > 0 && { highlights }) };
}

/** Returns `sourceLines` with the selected changes applied. Any subset of a tailoring's changes is valid. */
export function applyChanges(sourceLines: readonly CvLine[], changes: readonly TailoringChange[]): CvLine[] {
  const lines = [...sourceLines];
  for (const change of changes.filter(({ isSelected }) => isSelected)) {
    const index = lines.findIndex(({ id }) => id === change.lineId);
    const line = lines[index];
    if (!line) continue;
    const targetIndex = lines.findIndex(({ id }) => id === change.beforeLineId);
    lines.splice(index, 1);
    lines.splice(targetIndex < 0 ? index : Math.min(index, targetIndex), 0, editLine(line, change));
  }
  return lines;
}

export function selectChanges(changes: readonly TailoringChange[], selectedIds: readonly string[]): TailoringChange[] {
  return changes.map((change) => ({ ...change, isSelected: selectedIds.includes(change.id) }));
}
