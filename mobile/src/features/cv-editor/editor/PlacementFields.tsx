import { CV_LINE_KINDS, CV_SECTIONS, groupCvEntries, type CvLine, type CvSection } from '@kerteriz/shared/cv';
import { findEntryType, getEntryLabel, SECTION_LABELS } from '@kerteriz/shared/cv-editor';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, SelectField } from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { generateId } from '../../../services/generateId';
import type { LineFields } from './lineFields';

interface PlacementFieldsProps {
  control: Control<LineFields, unknown, LineFields>;
  line: CvLine;
  lines: CvLine[];
}

/** Corrects the kind, section and entry of `line`. */
export function PlacementFields({ control, line, lines }: PlacementFieldsProps): ReactElement {
  const { t } = useTranslation('cvEditor');
  const language = useLanguage();
  const [newEntryId] = useState(generateId);
  const kind = useController({ control, name: 'kind' }).field;
  const section = useController({ control, name: 'section' }).field;
  const entryId = useController({ control, name: 'entryId' }).field;

  const selectSection = (value: CvSection): void => {
    section.onChange(value);
    entryId.onChange(value === line.section ? (line.entryId ?? '') : '');
  };
  const entries = groupCvEntries(lines).filter((entry) => entry.section === section.value);
  const entryOptions = [
    ...entries.map((entry) => ({ value: entry.id, label: getEntryLabel(entry.lines) })),
    { value: newEntryId, label: t('line.newEntry') },
    { value: '', label: t('line.noEntry') },
  ];
  const isHeading = kind.value === 'heading';
  return (
    <>
      <Field label={t('line.kind')}>
        <ChipGroup
          label={t('line.kind')}
          options={CV_LINE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind.value}
          onChange={kind.onChange}
        />
      </Field>
      <SelectField
        label={t('line.section')}
        hint={isHeading ? t('line.headingHint') : undefined}
        options={CV_SECTIONS.map((value) => ({ value, label: SECTION_LABELS[value][language] }))}
        value={section.value}
        onChange={selectSection}
      />
      {!isHeading && (entries.length > 0 || findEntryType(section.value)) && (
        <SelectField label={t('line.entry')} options={entryOptions} value={entryId.value} onChange={entryId.onChange} />
      )}
    </>
  );
}
