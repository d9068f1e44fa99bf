import { GAP_FACTOR_NAMES, skillEntity, type GapFactors, type Skill, type SkillFields } from '@kerteriz/shared/skills';
import pick from 'lodash/pick';
import { pickChangedFields, useRecordWriter } from '../../services/sync/useRecordWriter';

const NEW_SKILL_VALUES = { level: 1, lastUsed: null, keywordId: null, reason: null, refreshAdvice: null };

interface SkillEdit {
  id: string;
  /** Undefined creates the skill. */
  skill?: Skill;
  /** An undefined factor keeps its stored value or its estimate. */
  fields: SkillFields;
  /** Shown for the undefined factors until the server answers. */
  prefill: GapFactors;
}

/** Returns a function that queues an edit and returns false when the account is read-only. */
export function useSaveSkill(): (edit: SkillEdit) => boolean {
  const { createRecord, updateRecord } = useRecordWriter(skillEntity);
  return ({ id, skill, fields, prefill }) => {
    const typedFactorNames = GAP_FACTOR_NAMES.filter((name) => fields[name] !== undefined);
    const typedFactors = pick(fields, typedFactorNames);
    const changedFields = {
      ...pickChangedFields(skill ?? {}, pick(fields, 'name', 'level', 'lastUsed', 'isGap')),
      ...typedFactors,
    };
    const estimatedFactors = (skill?.estimatedFactors ?? GAP_FACTOR_NAMES).filter(
      (name) => !typedFactorNames.includes(name),
    );
    const optimisticFields = { ...pick(prefill, GAP_FACTOR_NAMES), ...typedFactors, estimatedFactors };
    if (skill) return updateRecord(id, changedFields, optimisticFields);
    return (
      createRecord({ ...changedFields, name: fields.name }, { ...NEW_SKILL_VALUES, ...optimisticFields, id }) !== null
    );
  };
}
