import type { CvLine } from '@kerteriz/shared/cv';
import type { TailoringChange } from '@kerteriz/shared/tailoring';

export function createChange(
  kind: TailoringChange['kind'],
  line: CvLine,
  fields: Pick<TailoringChange, 'reason'> & Partial<Pick<TailoringChange, 'after' | 'beforeLineId' | 'highlights'>>,
): TailoringChange {
  return {
    id: `${kind}:${line.id}`,
    kind,
    lineId: line.id,
    before: line.text,
    after: line.text,
    highlights: [],
    isSelected: true,
    ...fields,
  };
}
