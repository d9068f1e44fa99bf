import { GAP_FACTOR_NAMES, skillEntity, type Skill } from '@kerteriz/shared/skills';
import { foldText } from '@kerteriz/shared/text';
import difference from 'lodash/difference';
import pick from 'lodash/pick';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, useSchemaForm } from '../../components/forms';
import { Button, CoachNote, playHaptic, SegmentedControl } from '../../components/ui';
import { generateId } from '../../services/generateId';
import { useRecordWriter } from '../../services/sync/useRecordWriter';
import { useOriginalRecord } from '../../services/sync/useSaveChanges';
import { FactorFields } from './FactorFields';
import { skillFormSchema, type SkillFormInput } from './formSchema';
import { useGapEstimate, useSkills } from './queries';
import { UsageFields } from './UsageFields';
import { useSaveSkill } from './useSaveSkill';

const EMPTY_VALUES: SkillFormInput = {
  name: '',
  isGap: true,
  level: 1,
  lastUsed: null,
  premium: null,
  outlook: null,
  weeksToBridge: null,
};

interface SkillFormProps {
  /** Undefined adds a skill. */
  skill: Skill | undefined;
  onClose: () => void;
}

export function SkillForm({ skill, onClose }: SkillFormProps): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const [id] = useState(() => skill?.id ?? generateId());
  const originalSkill = useOriginalRecord(skill);
  const otherSkills = (useSkills().data ?? []).filter((item) => item.id !== id);
  const saveSkill = useSaveSkill();
  const { deleteRecord } = useRecordWriter(skillEntity);
  const { control, handleSubmit, setError, clearDraft, formState } = useSchemaForm(
    skillFormSchema,
    { ...EMPTY_VALUES, ...(skill && pick(skill, 'name', 'isGap', 'level', 'lastUsed')) },
    `skill:${skill?.id ?? 'new'}`,
  );
  const isGapField = useController({ control, name: 'isGap' }).field;
  const estimate = useGapEstimate(useWatch({ control, name: 'name' }), skill);
  const estimatedFactors = skill?.estimatedFactors ?? GAP_FACTOR_NAMES;
  const prefill = { ...estimate, ...pick(skill, difference(GAP_FACTOR_NAMES, estimatedFactors)), estimatedFactors };
  const hasFactorError = GAP_FACTOR_NAMES.some((name) => formState.errors[name]);

  function finishEditing(): void {
    clearDraft();
    onClose();
  }

  const submitForm = handleSubmit((fields) => {
    const isDuplicate = otherSkills.some(({ name }) => foldText(name) === foldText(fields.name));
    if (isDuplicate && fields.name !== originalSkill?.name) return setError('name', { message: t('form.duplicate') });
    if (!saveSkill({ id, skill: originalSkill, fields, prefill })) return;
    playHaptic('accept');
    finishEditing();
  });

  return (
    <>
      {skill?.reason ? <CoachNote text={skill.reason} /> : null}
      <FormTextField control={control} name="name" label={t('form.name')} />
      <SegmentedControl
        label={t('form.status')}
        options={(['gap', 'owned'] as const).map((value) => ({ value, label: t(`form.${value}`) }))}
        value={isGapField.value ? 'gap' : 'owned'}
        onChange={(status) => isGapField.onChange(status === 'gap')}
      />
      {(isGapField.value || hasFactorError) && <FactorFields control={control} prefill={prefill} />}
      <UsageFields control={control} />
      <Button label={t('common:actions.save')} onPress={submitForm} />
      {skill && (
        <Button
          label={t('form.delete')}
          variant="danger"
          size="small"
          onPress={() => deleteRecord(skill, t('deleted')) && finishEditing()}
        />
      )}
    </>
  );
}
