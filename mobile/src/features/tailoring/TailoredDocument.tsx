import type { CvLine } from '@kerteriz/shared/cv';
import { applyChanges, type TailoringChange } from '@kerteriz/shared/tailoring';
import type { ReactElement } from 'react';
import { CvDocument, RowText } from '../cv-studio/CvDocument';
import type { DocumentRow } from '../cv-studio/documentRows';
import { HighlightedText } from './HighlightedText';

/** The whole CV with the selected changes applied. */
export function TailoredDocument({
  sourceLines,
  changes,
}: {
  sourceLines: CvLine[];
  changes: TailoringChange[];
}): ReactElement {
  function renderRow(row: DocumentRow): ReactElement {
    const highlights = changes.flatMap((change) =>
      change.isSelected && change.lineId === row.id ? change.highlights : [],
    );
    if (highlights.length === 0) return <RowText row={row} />;
    return <HighlightedText text={row.text} highlights={highlights} isMarked className="py-1" />;
  }
  return <CvDocument lines={applyChanges(sourceLines, changes)} renderRow={renderRow} />;
}
