import type { CvFix, CvVersion } from '@kerteriz/shared/cv-studio';
import { truncateText } from '@kerteriz/shared/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/ui';

const MAX_LABEL_LENGTH = 70;

interface PlacementFieldProps {
  cv: CvVersion;
  keyword: NonNullable<CvFix['keyword']>;
  lineId: string;
  onChange: (lineId: string) => void;
}

/** Lets the user say which line a keyword belongs to. */
export function PlacementField({ cv, keyword, lineId, onChange }: PlacementFieldProps): ReactElement {
  const { t } = useTranslation('cvStudio');
  const options = cv.lines
    .filter(({ id }) => keyword.placements.some((placement) => placement.lineId === id))
    .map(({ id, section, text }) => ({
      value: id,
      label: section === 'skills' ? t('fix.skillsOnly') : truncateText(text, MAX_LABEL_LENGTH),
    }));
  return <SelectField label={t('fix.placement')} options={options} value={lineId} onChange={onChange} />;
}
