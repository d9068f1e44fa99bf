import type { MockTurn } from '@kerteriz/shared/interview';
import type { KeywordImportance } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import { and, eq } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import { jobs } from '../../db/schema/jobs.ts';
import { applications } from '../../db/schema/tracker.ts';
import type { UserContext } from '../../dependencies.ts';
import { INTERVIEW_TEXTS } from '../../locales/interview.ts';
import { getCategory } from '../jobs/keywordMatch.ts';
import type { KeywordCategory } from '../keywords/index.ts';
import { buildOwnerFilter, getRecord } from '../sync/records.ts';
import { createTurn, getQuestionSet, selectTurns } from './questionSets.ts';

const QUESTION_COUNT = 5;
const IMPORTANCE_ORDER: KeywordImportance[] = ['required', 'duty', 'preferred', 'alternative'];
/** A degree, a certificate or a language gives no story to tell. */
const STORY_CATEGORIES: KeywordCategory[] = ['skill', 'standard', 'tool'];

/** Returns the posting's own words for what it asks for, the most important first. */
async function listRequirementTerms(context: UserContext, jobId: string): Promise<string[]> {
  const isJob = and(buildOwnerFilter(context, jobs), eq(jobs.id, jobId));
  const [job] = await context.db.select({ keywords: jobs.keywords }).from(jobs).where(isJob);
  const requirements = (job?.keywords ?? [])
    .map(({ id, term, importance }) => ({
      term,
      importanceRank: IMPORTANCE_ORDER.indexOf(importance),
      categoryRank: STORY_CATEGORIES.indexOf(getCategory({ id }) ?? 'tool'),
    }))
    .filter(({ categoryRank }) => categoryRank >= 0);
  return sortBy(requirements, 'importanceRank', 'categoryRank').map(({ term }) => term);
}

/** Asks about the company and the posting's requirements, then competency questions, and pay at the early stages. */
export async function buildPostingTurns(
  context: UserContext,
  applicationId: string,
  language: Language,
  previousSessionCount: number,
): Promise<MockTurn[]> {
  const { company, role, stage, jobId } = await getRecord(context, applications, applicationId);
  const { askMotivation, askRequirement } = INTERVIEW_TEXTS[language];
  const terms = jobId ? await listRequirementTerms(context, jobId) : [];
  const selectFromSet = (id: string): MockTurn[] => selectTurns(getQuestionSet(id), language, previousSessionCount);

  const openingTurn = createTurn({
    questionId: 'posting-motivation',
    question: askMotivation(company, role),
    topicId: 'motivation',
  });
  const requirementTurns = askRequirement.flatMap((askAbout, index) => {
    const term = terms[index];
    return term
      ? createTurn({ questionId: `posting-requirement-${index + 1}`, question: askAbout(term), topicId: 'requirement' })
      : [];
  });
  const isPastScreen = stage === 'hm' || stage === 'onsite';
  const closingTurns = isPastScreen ? [] : selectFromSet('recruiter').filter(({ kind }) => kind === 'salary');
  const mainTurns = [openingTurn, ...requirementTurns, ...selectFromSet('competency')];
  return [...mainTurns.slice(0, QUESTION_COUNT - closingTurns.length), ...closingTurns];
}
