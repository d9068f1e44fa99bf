import { getIstanbulMonth } from '@kerteriz/shared/locale';
import { desc } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy.js';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { jobs } from '../../db/schema/jobs.ts';
import type { UserContext } from '../../dependencies.ts';
import { findActiveCvContent } from '../cv-studio/versions.ts';
import { buildOwnerFilter } from '../sync/records.ts';
import { proposeCvSkills } from './cvProposals.ts';
import { getSkillKey } from './estimates.ts';
import { proposeGaps } from './gapProposals.ts';
import type { Proposal } from './proposal.ts';
import { findTargetPersona } from './targetPersona.ts';

const MAX_POSTING_COUNT = 100;

const selectPostings = defineUserQuery('list_posting_keywords', {}, (parameters) =>
  selectJson({ company: jobs.company, role: jobs.role, keywords: jobs.keywords })
    .from(jobs)
    .where(buildOwnerFilter(parameters, jobs))
    .orderBy(desc(jobs.createdAt), jobs.id)
    .limit(MAX_POSTING_COUNT),
);

/** Without a CV there is no evidence that a skill is present or missing, so nothing is proposed. */
export async function listProposals(context: UserContext): Promise<Proposal[]> {
  const { language } = context.user;
  const cv = await findActiveCvContent(context);
  if (!cv) return [];
  const postings = await selectPostings(context);
  const targetPersona = await findTargetPersona(context);
  const cvSkills = proposeCvSkills(cv.lines, getIstanbulMonth(context.getNow()), language);
  // A CV written in English is evidence of English.
  const gaps = proposeGaps({ cvLines: cv.lines, postings, targetPersona, language }).filter(
    ({ keywordId }) => keywordId !== 'english' || cv.language !== 'en',
  );
  return [...cvSkills, ...differenceBy(gaps, cvSkills, getSkillKey)];
}
