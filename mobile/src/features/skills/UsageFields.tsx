import { endOfToday } from 'date-fns/endOfToday';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionalDateField } from '../../components/forms/OptionalDateField';
import { Field, SegmentedControl } from '../../components/ui';
import type { SkillFormInput, SkillFormOutput } from './formSchema';

const LEVEL_NAMES = ['beginner', 'basic', 'intermediate', 'advanced', 'expert'] as const;

export function UsageFields({ control }: { control: Control<SkillFormInput, unknown, SkillFormOutput> }): ReactElement {
  const { t } = useTranslation('skills');
  const levelField = useController({ control, name: 'level' }).field;
  const dateField = useController({ control, name: 'lastUsed' }).field;
  const levelLabel = t('form.level', { level: t(`form.levels.${LEVEL_NAMES[levelField.value - 1] ?? 'beginner'}`) });
  return (
    <>
      <Field label={levelLabel}>
        <SegmentedControl
          label={levelLabel}
          options={LEVEL_NAMES.map((_name, index) => ({ value: index + 1, label: String(index + 1) }))}
          value={levelField.value}
          onChange={levelField.onChange}
        />
      </Field>
      <OptionalDateField
        label={t('form.lastUsed')}
        clearLabel={t('form.clearLastUsed')}
        maximumDate={endOfToday()}
        value={dateField.value}
        onChange={dateField.onChange}
      />
    </>
  );
}
