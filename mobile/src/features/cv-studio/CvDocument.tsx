import type { CvLine, CvLineKind } from '@kerteriz/shared/cv';
import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { HighlightedText, type TextProps } from '../../components/ui';
import { groupDocumentRows, type DocumentRow } from './documentRows';

const ROW_APPEARANCES: Record<CvLineKind, TextProps> = {
  name: { variant: 'heading' },
  contact: { variant: 'small', color: 'secondary' },
  heading: { variant: 'caption', weight: 'semibold', color: 'secondary', role: 'heading' },
  title: { weight: 'semibold' },
  organization: { variant: 'small', color: 'secondary' },
  dateRange: { variant: 'small', color: 'secondary' },
  bullet: { variant: 'small' },
  text: { variant: 'small' },
};

export function RowText({ row, ...textProps }: { row: DocumentRow } & TextProps): ReactElement {
  return (
    <HighlightedText
      text={row.text}
      highlights={row.highlights}
      {...ROW_APPEARANCES[row.kind]}
      className={row.kind === 'bullet' ? 'py-1' : ''}
      {...textProps}
    />
  );
}

interface CvDocumentProps {
  lines: CvLine[];
  renderRow?: (row: DocumentRow) => ReactNode;
  /** Drawn behind the rows, in the coordinates that their `onLayout` reports. */
  backdrop?: ReactNode;
}

/** A read-only CV. */
export function CvDocument({
  lines,
  renderRow = (row) => <RowText row={row} />,
  backdrop,
}: CvDocumentProps): ReactElement {
  const rows = useMemo(() => groupDocumentRows(lines), [lines]);
  return (
    <View className="gap-0.5 overflow-hidden rounded-card border border-border bg-background p-4">
      {backdrop}
      {rows.map((row, index) => {
        const startsBlock =
          index > 0 && (row.kind === 'heading' || row.kind === 'title') && rows[index - 1]?.kind !== 'heading';
        return (
          <Fragment key={row.id}>
            {startsBlock && <View className={row.kind === 'heading' ? 'h-3' : 'h-1.5'} />}
            {renderRow(row)}
          </Fragment>
        );
      })}
    </View>
  );
}
