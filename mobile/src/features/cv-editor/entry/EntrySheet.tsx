import {
  DEGREE_LABELS,
  DEGREES,
  entryFieldsSchema,
  INVALID_PERIOD_ISSUE,
  type EntryAnswers,
  type EntryFields,
  type EntryType,
} from '@kerteriz/shared/cv-editor';
import type { Language } from '@kerteriz/shared/locale';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, useSchemaForm } from '../../../components/forms';
import { ChipGroup, Field, Sheet } from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { FormActions } from '../FormActions';
import { BulletPrompts } from './BulletPrompts';

const EMPTY_FIELDS: EntryFields = {
  title: '',
  organization: '',
  degree: null,
  period: '',
  task: '',
  method: '',
  result: '',
};

export interface EntrySelection {
  id: string;
  type: EntryType;
  /** Missing for a new entry. */
  fields?: EntryFields;
  onSave: (entry: EntryAnswers) => void;
  onDelete?: () => void;
}

interface EntrySheetProps<Selection> {
  selection: Selection;
  cvLanguage: Language;
  onClose: () => void;
}

function DegreeField({ control }: { control: Control<EntryFields, unknown, EntryFields> }): ReactElement {
  const { t } = useTranslation('cvEditor');
  const language = useLanguage();
  const { field } = useController({ control, name: 'degree' });
  const options = DEGREES.map((value) => ({ value, label: DEGREE_LABELS[value][language] }));
  return (
    <Field label={t('entry.degree')}>
      <ChipGroup label={t('entry.degree')} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

function EntryForm({ selection, cvLanguage, onClose }: EntrySheetProps<EntrySelection>): ReactElement {
  const { t } = useTranslation('cvEditor');
  const { id, type, fields, onSave, onDelete } = selection;
  const form = useSchemaForm(entryFieldsSchema, fields ?? EMPTY_FIELDS, `cvEntry:${fields ? id : type}`);
  const periodExample = t('entry.periodExample', { lng: cvLanguage });
  return (
    <>
      {(['title', 'organization'] as const).map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`entryTypes.${type}.${name}`)}
          placeholder={t('entry.example', { example: t(`entryTypes.${type}.${name}Example`, { lng: cvLanguage }) })}
          autoCapitalize="words"
        />
      ))}
      <FormTextField
        control={form.control}
        name="period"
        label={t('entry.period')}
        placeholder={t('entry.example', { example: type === 'education' ? '2022 – 2026' : periodExample })}
        hint={t('entry.periodHint', { example: t('entry.ongoingExample', { lng: cvLanguage }) })}
        errorMessages={{ [INVALID_PERIOD_ISSUE]: t('entry.invalidPeriod', { example: periodExample }) }}
      />
      {type === 'education' ? (
        <DegreeField control={form.control} />
      ) : (
        <BulletPrompts control={form.control} cvLanguage={cvLanguage} />
      )}
      <FormActions
        form={form}
        onSave={(values) => onSave({ ...values, id, type })}
        onDelete={onDelete}
        onClose={onClose}
      />
    </>
  );
}

export function EntrySheet({ selection, ...props }: EntrySheetProps<EntrySelection | null>): ReactElement {
  const { t } = useTranslation('cvEditor');
  return (
    <Sheet
      isOpen={selection !== null}
      onClose={props.onClose}
      title={selection ? t(`entryTypes.${selection.type}.name`) : ''}
    >
      {selection && <EntryForm selection={selection} {...props} />}
    </Sheet>
  );
}
