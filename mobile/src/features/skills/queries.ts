import { getIstanbulDate } from '@kerteriz/shared/locale';
import {
  DEFAULT_GAP_FACTORS,
  rankGaps,
  selectStaleSkills,
  SKILL_MARKET_PATH,
  skillEntity,
  skillFieldsSchema,
  type GapFactors,
  type Skill,
  type SkillMarket,
} from '@kerteriz/shared/skills';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useRecords, type QueryState, type RecordsState } from '../../services/sync/useRecords';

export function useSkills(): RecordsState<Skill> {
  return useRecords(skillEntity);
}

export function useSkillMarket(): QueryState<SkillMarket> {
  return useApiQuery<SkillMarket>(SKILL_MARKET_PATH);
}

/** Returns the factors of `skill` while `name` is unchanged, else the estimate for `name`, or offline the default. */
export function useGapEstimate(name: string, skill: Skill | undefined): GapFactors {
  const validName = skillFieldsSchema.shape.name.safeParse(name).data;
  const isUnchanged = skill !== undefined && validName === skill.name;
  const { data } = useApiQuery<GapFactors>(`/skill-estimate?name=${encodeURIComponent(validName ?? '')}`, {
    enabled: validName !== undefined && !isUnchanged,
    gcTime: 0,
    // Otherwise the factors would return to their defaults at each keystroke.
    placeholderData: keepPreviousData,
  });
  return isUnchanged ? skill : (data ?? DEFAULT_GAP_FACTORS);
}

/** Returns a text such as "4 gaps · 2 fading", or undefined when there is nothing to count. */
export function useSkillsSummary(): string | undefined {
  const { t } = useTranslation('skills');
  const skills = useSkills().data ?? [];
  const gapCount = rankGaps(skills).length;
  const staleCount = selectStaleSkills(skills, getIstanbulDate(new Date())).length;
  const parts = [
    gapCount > 0 && t('summary.gaps', { count: gapCount }),
    staleCount > 0 && t('summary.stale', { staleCount }),
  ];
  return parts.filter(Boolean).join(' · ') || undefined;
}
