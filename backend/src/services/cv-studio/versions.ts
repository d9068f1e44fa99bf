import type { JobFunction } from '@kerteriz/shared/career';
import type { CvLine } from '@kerteriz/shared/cv';
import {
  cvVersionSummarySchema,
  selectQueuedFixes,
  type CvFix,
  type CvOrigin,
  type CvVersion,
  type CvVersionSummary,
} from '@kerteriz/shared/cv-studio';
import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import { defineUserQuery, selectJson, type Owner } from '../../db/batchedQuery.ts';
import { getOnlyRow } from '../../db/connection.ts';
import { cvVersions } from '../../db/schema/cvStudio.ts';
import type { UserContext } from '../../dependencies.ts';
import { findOnboardingAnswers } from '../onboarding/profiles.ts';
import { runWithSyncLock } from '../sync/applyMutations.ts';
import { assertCanCreateRecord } from '../sync/recordLimit.ts';
import { buildOwnerFilter, getRecord } from '../sync/records.ts';
import { analyzeCv, type AnalysisOptions, type CvAnalysis } from './analyzeCv.ts';
import { deleteObsoleteFixes, listFixes, resolveDismissals, saveFixes, type ResolvedFix } from './storedFixes.ts';
import { composeVerdict } from './verdict.ts';

export const MAX_CV_VERSION_COUNT = 2000;

export type VersionRow = typeof cvVersions.$inferSelect;

export interface NewCvVersion {
  lines: CvLine[];
  title: string;
  origin: CvOrigin;
  parentId?: string | null;
  /** Makes the version a variant, which is never the active CV. */
  jobId?: string | null;
}

interface Review {
  columns: Pick<VersionRow, 'language' | 'atsScore' | 'report' | 'verdict' | 'adviceLanguage'>;
  fixes: ResolvedFix[];
}

type ReviewSettings = Pick<VersionRow, 'adviceLanguage'> & { report: { jobFunction: JobFunction } };

const SUMMARY_FIELDS = cvVersionSummarySchema.keyof().options;
const SUMMARY_COLUMNS = pick(getTableColumns(cvVersions), SUMMARY_FIELDS);
const NEWEST_FIRST = [desc(cvVersions.createdAt), desc(cvVersions.sequence)];

function toCvVersion(row: Omit<CvVersion, 'fixes'>, fixes: CvFix[]): CvVersion {
  return { ...pick(row, SUMMARY_FIELDS), lines: row.lines, report: row.report, fixes };
}

/** A switcher's CV is measured against the function that they are moving to. */
async function findTargetFunction(context: UserContext): Promise<JobFunction | undefined> {
  const answers = await findOnboardingAnswers(context);
  return answers?.targetFunction ?? answers?.function;
}

async function isReviewCurrent(context: UserContext, { adviceLanguage, report }: ReviewSettings): Promise<boolean> {
  const jobFunction = (await findTargetFunction(context)) ?? report.jobFunction;
  return adviceLanguage === context.user.language && report.jobFunction === jobFunction;
}

export async function getAnalysisOptions(context: UserContext): Promise<AnalysisOptions> {
  return { jobFunction: await findTargetFunction(context), adviceLanguage: context.user.language };
}

/** Analyzes `lines` for this user: against their function, in their language, and with their dismissals. */
export async function reviewLines(
  context: UserContext,
  lines: CvLine[],
  previousVersionId: string | null,
  precomputedAnalysis?: CvAnalysis,
): Promise<Review> {
  const adviceLanguage = context.user.language;
  const { drafts, ...analysis } = precomputedAnalysis ?? analyzeCv(lines, await getAnalysisOptions(context));
  const fixes = await resolveDismissals(context, drafts, previousVersionId);
  const verdict = composeVerdict(analysis.report, selectQueuedFixes(fixes), adviceLanguage);
  return { columns: { ...analysis, verdict, adviceLanguage }, fixes };
}

/** Analyzes a stored version again and stores the result. */
export function refreshReview(
  userContext: UserContext,
  row: VersionRow,
  previousVersionId = row.id,
): Promise<CvVersion> {
  return runWithSyncLock(userContext, async (context) => {
    const { columns, fixes } = await reviewLines(context, row.lines, previousVersionId);
    await context.db
      .update(cvVersions)
      .set(columns)
      .where(and(buildOwnerFilter(context, cvVersions), eq(cvVersions.id, row.id)));
    const savedFixes = await saveFixes(context, row.id, fixes);
    await deleteObsoleteFixes(context, row.id, savedFixes);
    return toCvVersion({ ...row, ...columns }, savedFixes);
  });
}

/** Returns the newest variant for `jobId`, or the active CV when `jobId` is null. */
export async function findLatestVersionRow(
  context: UserContext,
  jobId: string | null,
): Promise<VersionRow | undefined> {
  const isForJob = jobId ? eq(cvVersions.jobId, jobId) : isNull(cvVersions.jobId);
  const [row] = await context.db
    .select()
    .from(cvVersions)
    .where(and(buildOwnerFilter(context, cvVersions), isForJob))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return row;
}

/** Returns the subquery for the id of the active CV, which is the newest version that is not a variant. */
export function selectActiveCvId(owner: Owner): SQL {
  const isCandidate = and(buildOwnerFilter(owner, cvVersions), isNull(cvVersions.jobId));
  return sql`${selectJson({ id: cvVersions.id })
    .from(cvVersions)
    .where(isCandidate)
    .orderBy(...NEWEST_FIRST)
    .limit(1)}`;
}

const selectActiveRow = defineUserQuery('get_active_cv', {}, (owner) =>
  selectJson(cvVersions)
    .from(cvVersions)
    .where(eq(cvVersions.id, selectActiveCvId(owner))),
);

const selectActiveContent = defineUserQuery('get_active_cv_content', {}, (owner) =>
  selectJson(pick(cvVersions, 'lines', 'language'))
    .from(cvVersions)
    .where(eq(cvVersions.id, selectActiveCvId(owner))),
);

const selectSummaries = defineUserQuery('list_cv_version_summaries', {}, (parameters) =>
  selectJson({
    ...SUMMARY_COLUMNS,
    adviceLanguage: cvVersions.adviceLanguage,
    report: sql<ReviewSettings['report']>`json_build_object('jobFunction', ${cvVersions.report} -> 'jobFunction')`,
  })
    .from(cvVersions)
    .where(buildOwnerFilter(parameters, cvVersions))
    .orderBy(...NEWEST_FIRST),
);

/** Returns the text of the active CV without its review, for features that only read it. */
export async function findActiveCvContent(
  context: UserContext,
): Promise<Pick<VersionRow, 'lines' | 'language'> | undefined> {
  const [row] = await selectActiveContent(context);
  return row;
}

/** Returns the active CV. It is reviewed again after the user changes language or function. */
export async function findActiveCv(context: UserContext): Promise<CvVersion | undefined> {
  const [row] = await selectActiveRow(context);
  if (!row) return undefined;
  return (await isReviewCurrent(context, row))
    ? toCvVersion(row, await listFixes(context, row.id))
    : refreshReview(context, row);
}

/** Returns the version with its fixes, or throws `not_found`. */
export async function getCvVersion(context: UserContext, id: string): Promise<CvVersion> {
  const row = await getRecord(context, cvVersions, id);
  const isStoredReviewValid = row.jobId !== null || (await isReviewCurrent(context, row));
  const activeCv = isStoredReviewValid ? undefined : await findActiveCv(context);
  return activeCv?.id === id ? activeCv : toCvVersion(row, await listFixes(context, id));
}

/** Returns every version and variant, newest first. */
export async function listCvVersions(context: UserContext): Promise<CvVersionSummary[]> {
  const rows = await selectSummaries(context);
  const activeRow = rows.find(({ jobId }) => !jobId);
  const activeCv = activeRow && !(await isReviewCurrent(context, activeRow)) ? await findActiveCv(context) : undefined;
  return rows.map((row) => pick(row.id === activeCv?.id ? activeCv : row, SUMMARY_FIELDS));
}

/** Scores and stores a version. Without `jobId` it becomes the active CV. */
export function createCvVersion(
  userContext: UserContext,
  { parentId = null, jobId = null, ...version }: NewCvVersion,
  precomputedAnalysis?: CvAnalysis,
): Promise<CvVersion> {
  return runWithSyncLock(userContext, async (context) => {
    await assertCanCreateRecord(context, cvVersions, MAX_CV_VERSION_COUNT);
    // An import numbers its lines anew, so its ids say nothing about the lines of its parent.
    const previousVersionId = version.origin === 'import' ? null : parentId;
    const { columns, fixes } = await reviewLines(context, version.lines, previousVersionId, precomputedAnalysis);
    const values = {
      ...version,
      ...columns,
      parentId,
      jobId,
      userId: context.user.id,
      createdAt: context.getNow().toISOString(),
    };
    const { id } = getOnlyRow(await context.db.insert(cvVersions).values(values).returning({ id: cvVersions.id }));
    return toCvVersion({ ...values, id }, await saveFixes(context, id, fixes));
  });
}
