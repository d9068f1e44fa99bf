import type { JobFunction } from '@kerteriz/shared/career';
import type { CvLine } from '@kerteriz/shared/cv';
import {
  selectQueuedFixes,
  type CvFix,
  type CvOrigin,
  type CvVersion,
  type CvVersionSummary,
} from '@kerteriz/shared/cv-studio';
import { getTargetFunction, type OnboardingAnswers } from '@kerteriz/shared/onboarding';
import { and, eq, isNull } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import { getOnlyRow } from '../../db/connection.ts';
import { cvVersions } from '../../db/schema/cvStudio.ts';
import type { UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { findOnboardingAnswers } from '../onboarding/profiles.ts';
import { runWithSyncLock } from '../sync/applyMutations.ts';
import { assertCanCreateRecord } from '../sync/recordLimit.ts';
import { buildOwnerFilter } from '../sync/records.ts';
import { analyzeCv, type AnalysisOptions, type CvAnalysis } from './analyzeCv.ts';
import { deleteObsoleteFixes, resolveDismissals, saveFixes, toCvFix, type ResolvedFix } from './storedFixes.ts';
import { composeVerdict } from './verdict.ts';
import {
  NEWEST_FIRST,
  selectActiveCvRows,
  selectSummaryRows,
  selectVersionRows,
  SUMMARY_FIELDS,
} from './versionQueries.ts';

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

function toCvVersion(row: Omit<CvVersion, 'fixes'>, fixes: CvFix[]): CvVersion {
  return { ...pick(row, SUMMARY_FIELDS), lines: row.lines, report: row.report, fixes };
}

function isReviewCurrent(
  { user }: UserContext,
  { adviceLanguage, report }: ReviewSettings,
  profile: OnboardingAnswers | undefined,
): boolean {
  return adviceLanguage === user.language && (!profile || report.jobFunction === getTargetFunction(profile));
}

export async function getAnalysisOptions(context: UserContext): Promise<AnalysisOptions> {
  const profile = await findOnboardingAnswers(context);
  return { jobFunction: profile && getTargetFunction(profile), adviceLanguage: context.user.language };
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

/** Returns the active CV. It is reviewed again after the user changes language or function. */
export async function findActiveCv(context: UserContext): Promise<CvVersion | undefined> {
  const { versions, fixes, profiles } = await selectActiveCvRows(context);
  const [row] = versions;
  if (!row) return undefined;
  return isReviewCurrent(context, row, profiles[0])
    ? toCvVersion(row, fixes.map(toCvFix))
    : refreshReview(context, row);
}

/** Returns the version with its fixes, or throws `not_found`. */
export async function getCvVersion(context: UserContext, id: string): Promise<CvVersion> {
  const { versions, fixes, profiles } = await selectVersionRows(context, { id });
  const row = requireFound(versions[0], `cv_versions ${id}`);
  const isStoredReviewValid = row.jobId !== null || isReviewCurrent(context, row, profiles[0]);
  const activeCv = isStoredReviewValid ? undefined : await findActiveCv(context);
  return activeCv?.id === id ? activeCv : toCvVersion(row, fixes.map(toCvFix));
}

/** Returns every version and variant, newest first. */
export async function listCvVersions(context: UserContext): Promise<CvVersionSummary[]> {
  const { versions, profiles } = await selectSummaryRows(context);
  const activeRow = versions.find(({ jobId }) => !jobId);
  const needsReview = activeRow && !isReviewCurrent(context, activeRow, profiles[0]);
  const activeCv = needsReview ? await findActiveCv(context) : undefined;
  return versions.map((row) => pick(row.id === activeCv?.id ? activeCv : row, SUMMARY_FIELDS));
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
