import type { CvVersion } from '@kerteriz/shared/cv-studio';
import { applyChanges, selectChanges, type Tailoring } from '@kerteriz/shared/tailoring';
import { and, eq } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { cvVersions } from '../../db/schema/cvStudio.ts';
import { jobs } from '../../db/schema/jobs.ts';
import { tailorings } from '../../db/schema/tailoring.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { loadCvLines } from '../coach/activeCv.ts';
import { createCvVersion, getCvVersion } from '../cv-studio/versions.ts';
import { runWithSyncLock } from '../sync/applyMutations.ts';
import { buildOwnerFilter, getRecord } from '../sync/records.ts';
import { createPostingScorer } from './postingScore.ts';

type TailoringRow = typeof tailorings.$inferSelect;

const selectTailoring = defineUserQuery('get_tailoring', { jobId: 'uuid' }, (parameters) =>
  selectJson(tailorings)
    .from(tailorings)
    .innerJoin(jobs, eq(jobs.id, tailorings.jobId))
    .where(and(buildOwnerFilter(parameters, jobs), eq(jobs.id, parameters.jobId))),
);

async function getTailoringRow(context: UserContext, jobId: string): Promise<TailoringRow> {
  const [row] = await selectTailoring(context, { jobId });
  return requireFound(row, 'tailoring');
}

async function buildTailoring(context: UserContext, row: TailoringRow, cvVersion: CvVersion): Promise<Tailoring> {
  const activeLines = await loadCvLines(context);
  const isOutdated = activeLines.length > 0 && !isEqual(activeLines, row.sourceLines);
  return { ...omit(row, 'userId', 'jobId', 'cvVersionId', 'createdAt'), cvVersion, isOutdated };
}

/** Returns the job's latest tailoring. Throws `not_found` when there is none, or its job or variant was deleted. */
export async function getTailoring(context: UserContext, jobId: string): Promise<Tailoring> {
  const row = await getTailoringRow(context, jobId);
  return buildTailoring(context, row, await getCvVersion(context, row.cvVersionId));
}

/** Stores a variant with only the selected changes, and uses no quota. A version never changes: it may have been sent. */
export async function saveChangeSelection(
  userContext: UserContext,
  jobId: string,
  selectedIds: string[],
): Promise<Tailoring> {
  const { keywords } = await getRecord(userContext, jobs, jobId);
  return runWithSyncLock(userContext, async (context) => {
    const row = await getTailoringRow(context, jobId);
    if (!selectedIds.every((id) => row.changes.some((change) => change.id === id))) {
      throw new ApiError('conflict', 'selectedChangeIds names a change that the latest tailoring does not have');
    }
    const changes = selectChanges(row.changes, selectedIds);
    if (isEqual(changes, row.changes)) return getTailoring(context, jobId);

    const lines = applyChanges(row.sourceLines, changes);
    const { title, parentId, language } = await getRecord(context, cvVersions, row.cvVersionId);
    const cvVersion = await createCvVersion(context, { lines, title, origin: 'tailoring', parentId, jobId });
    const scoreAfter = createPostingScorer(keywords, language)(lines).score;
    const columns = { changes, scoreAfter, cvVersionId: cvVersion.id };
    await context.db.update(tailorings).set(columns).where(eq(tailorings.id, row.id));
    return buildTailoring(context, { ...row, ...columns }, cvVersion);
  });
}
