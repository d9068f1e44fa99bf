import type { CvLine } from '@kerteriz/shared/cv';
import type { ReactElement } from 'react';
import { RowText } from '../../cv-studio/CvDocument';

/** One line in the typography of `CvDocument`. */
export function LineText({ line: { id, kind, text, highlights } }: { line: CvLine }): ReactElement {
  return <RowText row={{ id, kind, text, highlights, lineIds: [id] }} className="min-w-0 flex-1 py-2" />;
}
