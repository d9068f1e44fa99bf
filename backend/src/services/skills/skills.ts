import { getIstanbulMonth, type Language } from '@kerteriz/shared/locale';
import { GAP_FACTOR_NAMES, rankGaps, type Skill } from '@kerteriz/shared/skills';
import { desc } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { jobs } from '../../db/schema/jobs.ts';
import { skills, type SkillRow } from '../../db/schema/skills.ts';
import type { UserContext } from '../../dependencies.ts';
import { SKILL_MESSAGES } from '../../locales/skills.ts';
import { findLatestVersionRow } from '../cv-studio/versions.ts';
import { getKeyword } from '../keywords/index.ts';
import { buildOwnerFilter, getRecord, listRecords } from '../sync/records.ts';
import { proposeCvSkills } from './cvProposals.ts';
import { estimateGapFactors, getSkillKey } from './estimates.ts';
import { proposeGaps } from './gapProposals.ts';
import type { Proposal } from './proposal.ts';
import { storeProposals } from './storeProposals.ts';
import { findTargetPersona } from './targetPersona.ts';

const MAX_POSTING_COUNT = 100;

/** Without a CV there is no evidence that a skill is present or missing, so nothing is proposed. */
async function listProposals(context: UserContext): Promise<Proposal[]> {
  const { language } = context.user;
  const cvLines = (await findLatestVersionRow(context, null))?.lines;
  if (!cvLines) return [];
  const postings = await context.db
    .select({ company: jobs.company, keywords: jobs.keywords })
    .from(jobs)
    .where(buildOwnerFilter(context, jobs))
    .orderBy(desc(jobs.createdAt), jobs.id)
    .limit(MAX_POSTING_COUNT);
  const cvSkills = proposeCvSkills(cvLines, getIstanbulMonth(context.getNow()), language);
  const gaps = proposeGaps({ cvLines, postings, targetPersona: await findTargetPersona(context), language });
  return [...cvSkills, ...differenceBy(gaps, cvSkills, getSkillKey)];
}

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
  await storeProposals(context, proposals);
  const proposalsByKey = new Map(uniqBy(proposals, getSkillKey).map((proposal) => [getSkillKey(proposal), proposal]));
  const items = (await listRecords(context, skills)).map((row) =>
    toSkill(row, proposalsByKey.get(getSkillKey(row)), context.user.language),
  );
  return [...rankGaps(items), ...items.filter(({ isGap }) => !isGap)];
}

export async function getSkill(context: UserContext, id: string): Promise<Skill> {
  const row = await getRecord(context, skills, id);
  const proposal = (await listProposals(context)).find((item) => getSkillKey(item) === getSkillKey(row));
  return toSkill(row, proposal, context.user.language);
}
