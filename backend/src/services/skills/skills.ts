import type { Language } from '@kerteriz/shared/locale';
import { GAP_FACTOR_NAMES, rankGaps, type Skill } from '@kerteriz/shared/skills';
import uniqBy from 'lodash/uniqBy.js';
import { skills, type SkillRow } from '../../db/schema/skills.ts';
import type { UserContext } from '../../dependencies.ts';
import { SKILL_MESSAGES } from '../../locales/skills.ts';
import { getKeyword } from '../keywords/index.ts';
import { getRecord } from '../sync/records.ts';
import { estimateGapFactors, getSkillKey } from './estimates.ts';
import { listProposals } from './listProposals.ts';
import type { Proposal } from './proposal.ts';
import { storeProposals } from './storeProposals.ts';

function toSkill(row: SkillRow, proposal: Proposal | undefined, language: Language): Skill {
  const keyword = getKeyword(row.keywordId ?? '');
  const estimate = estimateGapFactors(keyword);
  return {
    ...row,
    premium: row.premium ?? estimate.premium,
    outlook: row.outlook ?? estimate.outlook,
    weeksToBridge: row.weeksToBridge ?? estimate.weeksToBridge,
    estimatedFactors: GAP_FACTOR_NAMES.filter((name) => row[name] === null),
    reason: proposal?.reason ?? null,
    refreshAdvice: SKILL_MESSAGES[language].refreshAdvice[keyword?.category ?? 'skill'](row.name),
  };
}

/** Stores the current proposals, then returns the ranked gaps followed by the other skills. */
export async function listSkills(context: UserContext): Promise<Skill[]> {
  const proposals = await listProposals(context);
  const rows = (await storeProposals(context, proposals)).filter(({ isDeleted }) => !isDeleted);
  const proposalsByKey = new Map(uniqBy(proposals, getSkillKey).map((proposal) => [getSkillKey(proposal), proposal]));
  const items = rows.map((row) => toSkill(row, proposalsByKey.get(getSkillKey(row)), context.user.language));
  return [...rankGaps(items), ...items.filter(({ isGap }) => !isGap)];
}

export async function getSkill(context: UserContext, id: string): Promise<Skill> {
  const row = await getRecord(context, skills, id);
  const proposal = (await listProposals(context)).find((item) => getSkillKey(item) === getSkillKey(row));
  return toSkill(row, proposal, context.user.language);
}
