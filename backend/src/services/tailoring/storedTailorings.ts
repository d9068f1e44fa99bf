import { applyChanges, selectChanges, type Tailoring } from '@kerteriz/shared/tailoring';
import { and, eq } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import { jobs } from '../../db/schema/jobs.ts';
import { tailorings } from '../../db/schema/tailoring.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { createCvVersion, findLatestVersionRow, getCvVersion } from '../cv-studio/versions.ts';
import { runWithSyncLock } from '../sync/applyMutations.ts';
import { getRecord } from '../sync/records.ts';
import { scoreForPosting } from './advice.ts';

/** Returns the job's latest tailoring. Throws `not_found` when there is none or its variant was deleted. */
export async function getTailoring(context: UserContext, jobId: string): Promise<Tailoring> {
  const isForJob = and(eq(tailorings.userId, context.user.id), eq(tailorings.jobId, jobId));
  const row = requireFound((await context.db.select().from(tailorings).where(isForJob))[0], 'tailoring');
  const cvVersion = await getCvVersion(context, row.cvVersionId);
  const activeCv = await findLatestVersionRow(context, null);
  const isOutdated = activeCv !== undefined && !isEqual(activeCv.lines, row.sourceLines);
  return { ...omit(row, 'userId', 'jobId', 'cvVersionId', 'createdAt'), cvVersion, isOutdated };
}

/** Stores a variant with only the selected changes, and uses no quota. A version never changes: it may have been sent. */
export function saveChangeSelection(
  userContext: UserContext,
  jobId: string,
  selectedIds: string[],
): Promise<Tailoring> {
  return runWithSyncLock(userContext, async (context) => {
    const { keywords } = await getRecord(context, jobs, jobId);
    const tailoring = await getTailoring(context, jobId);
    if (!selectedIds.every((id) => tailoring.changes.some((change) => change.id === id))) {
      throw new ApiError('conflict', 'selectedChangeIds names a change that the latest tailoring does not have');
    }
    const changes = selectChanges(tailoring.changes, selectedIds);
    if (isEqual(changes, tailoring.changes)) return tailoring;

    const lines = applyChanges(tailoring.sourceLines, changes);
    const { title, parentId } = tailoring.cvVersion;
    const cvVersion = await createCvVersion(context, { lines, title, origin: 'tailoring', parentId, jobId });
    const scoreAfter = scoreForPosting(lines, keywords).score;
    await context.db
      .update(tailorings)
      .set({ changes, scoreAfter, cvVersionId: cvVersion.id })
      .where(and(eq(tailorings.userId, context.user.id), eq(tailorings.jobId, jobId)));
    return { ...tailoring, changes, scoreAfter, cvVersion };
  });
}
