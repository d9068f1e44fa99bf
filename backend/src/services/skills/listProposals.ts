import { getIstanbulMonth } from '@kerteriz/shared/locale';
import { desc } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy.js';
import { combineUserQueries, defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { jobs } from '../../db/schema/jobs.ts';
import type { UserContext } from '../../dependencies.ts';
import { selectActiveContent } from '../cv-studio/versionQueries.ts';
import { getPersonas } from '../onboarding/persona.ts';
import { selectProfile } from '../onboarding/profileQuery.ts';
import { buildOwnerFilter } from '../sync/records.ts';
import { proposeCvSkills } from './cvProposals.ts';
import { getSkillKey } from './estimates.ts';
import { proposeGaps } from './gapProposals.ts';
import type { Proposal } from './proposal.ts';

const MAX_POSTING_COUNT = 100;

const selectPostings = defineUserQuery('list_posting_keywords', {}, (parameters) =>
  selectJson({ company: jobs.company, role: jobs.role, keywords: jobs.keywords })
    .from(jobs)
    .where(buildOwnerFilter(parameters, jobs))
    .orderBy(desc(jobs.createdAt), jobs.id)
    .limit(MAX_POSTING_COUNT),
);

const selectSourceRows = combineUserQueries(
  'load_proposal_sources',
  {},
  { cvs: selectActiveContent, postings: selectPostings, profiles: selectProfile },
);

/** Without a CV there is no evidence that a skill is present or missing, so nothing is proposed. */
export async function listProposals(context: UserContext): Promise<Proposal[]> {
  const { language } = context.user;
  const { cvs, postings, profiles } = await selectSourceRows(context);
  const [cv] = cvs;
  if (!cv) return [];
  const targetPersona = profiles[0] && getPersonas(profiles[0], language).target;
  const cvSkills = proposeCvSkills(cv.lines, getIstanbulMonth(context.getNow()), language);
  // A CV written in English is evidence of English.
  const gaps = proposeGaps({ cvLines: cv.lines, postings, targetPersona, language }).filter(
    ({ keywordId }) => keywordId !== 'english' || cv.language !== 'en',
  );
  return [...cvSkills, ...differenceBy(gaps, cvSkills, getSkillKey)];
}
