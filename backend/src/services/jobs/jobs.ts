import type { CvLine } from '@kerteriz/shared/cv';
import type { CreateJobRequest, Job, JobDetail, JobKeyword } from '@kerteriz/shared/jobs';
import { getTableColumns } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import { combineUserQueries, defineUserQuery } from '../../db/batchedQuery.ts';
import { getOnlyRow } from '../../db/connection.ts';
import { jobs } from '../../db/schema/jobs.ts';
import type { UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { loadCvLines } from '../coach/activeCv.ts';
import { selectActiveContent } from '../cv-studio/versionQueries.ts';
import { assertCanCreateRecord } from '../sync/recordLimit.ts';
import { buildRecordQuery, getRecordQueries } from '../sync/records.ts';
import { analyzePosting } from './analyzePosting.ts';
import { checkConditions } from './checkConditions.ts';
import { calculateMatchScore, createEvidenceFinder, type KeywordEvidence } from './keywordMatch.ts';
import { createQuestions } from './questions.ts';
import { createVerdict } from './verdict.ts';

const MAX_JOB_COUNT = 2000;
const SUMMARY_FIELDS = ['id', 'userId', 'company', 'role', 'sourceUrl', 'createdAt'] as const;

export type JobRow = typeof jobs.$inferSelect;
type MatchedJob = Job & { keywords: JobKeyword[] };

const selectSummaries = defineUserQuery('list_job_summaries', {}, (parameters) =>
  buildRecordQuery(jobs, pick(getTableColumns(jobs), [...SUMMARY_FIELDS, 'facts', 'keywords']), parameters),
);

const selectListRows = combineUserQueries('load_job_list', {}, { rows: selectSummaries, cvs: selectActiveContent });

const selectDetailRows = combineUserQueries(
  'load_job',
  { id: 'uuid' },
  { rows: getRecordQueries(jobs).selectRow, cvs: selectActiveContent },
);

function buildMatchedJob(
  row: Pick<JobRow, (typeof SUMMARY_FIELDS)[number] | 'facts'>,
  keywords: KeywordEvidence[],
  hasCv: boolean,
): MatchedJob {
  return {
    ...pick(row, SUMMARY_FIELDS),
    city: row.facts.city,
    workModel: row.facts.workModel,
    isScored: hasCv && keywords.length > 0,
    matchScore: calculateMatchScore(keywords),
    matchedKeywords: keywords.filter(({ line }) => line).map(({ term }) => term),
    missingKeywords: keywords.filter(({ line }) => !line).map(({ term }) => term),
    keywords: keywords.map(({ id, term, importance, line }) => ({
      id,
      term,
      importance,
      isMatched: line !== undefined,
      evidence: line?.text ?? null,
    })),
  };
}

function buildJobDetail({ user: { language }, getNow }: UserContext, row: JobRow, cvLines: CvLine[]): JobDetail {
  const hasCv = cvLines.length > 0;
  const keywords = createEvidenceFinder(cvLines)(row.keywords);
  const conditions = checkConditions(row.facts.conditions, cvLines, language, getNow());
  return {
    ...buildMatchedJob(row, keywords, hasCv),
    postingText: row.postingText,
    hasCv,
    conditions,
    verdict: createVerdict({ keywords, conditions, cvLines, language }),
    questions: createQuestions({ ...row, keywords, conditions }, language),
  };
}

/** Returns the user's jobs, newest first, matched against the active CV. */
export async function listJobs(context: UserContext): Promise<MatchedJob[]> {
  const { rows, cvs } = await selectListRows(context);
  if (rows.length === 0) return [];
  const cvLines = cvs[0]?.lines ?? [];
  const findEvidence = createEvidenceFinder(cvLines);
  return rows.map((row) => buildMatchedJob(row, findEvidence(row.keywords), cvLines.length > 0));
}

/** Returns one job matched against the active CV, or throws `not_found`. */
export async function getJob(context: UserContext, id: string): Promise<JobDetail> {
  const { rows, cvs } = await selectDetailRows(context, { id });
  return buildJobDetail(context, requireFound(rows[0], `jobs ${id}`), cvs[0]?.lines ?? []);
}

/** Analyses and stores a posting. A retry with the same `Idempotency-Key` returns the first job. */
export async function createJob(
  context: UserContext,
  { postingText, sourceUrl }: CreateJobRequest,
): Promise<JobDetail> {
  const { db, user, idempotencyKey } = context;
  await assertCanCreateRecord(context, jobs, MAX_JOB_COUNT);
  const rows = await db
    .insert(jobs)
    .values({
      userId: user.id,
      createdAt: context.getNow().toISOString(),
      idempotencyKey,
      postingText,
      sourceUrl,
      ...analyzePosting(postingText),
    })
    .onConflictDoUpdate({ target: [jobs.userId, jobs.idempotencyKey], set: { idempotencyKey: idempotencyKey ?? null } })
    .returning();
  return buildJobDetail(context, getOnlyRow(rows), await loadCvLines(context));
}
