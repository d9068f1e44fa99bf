import type { CvLine } from '@kerteriz/shared/cv';
import type { JobCondition } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import { and, eq } from 'drizzle-orm';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { jobs } from '../../db/schema/jobs.ts';
import type { UserContext } from '../../dependencies.ts';
import { loadCvLines } from '../coach/activeCv.ts';
import { checkConditions, listUnmetConditions } from '../jobs/checkConditions.ts';
import type { JobRow } from '../jobs/jobs.ts';
import { createEvidenceFinder, type EvidenceFinder, type KeywordEvidence } from '../jobs/keywordMatch.ts';

export interface JobMatch {
  keywords: KeywordEvidence[];
  findUnmetCondition(language: Language): JobCondition | undefined;
}

interface ScannedCv {
  lines: CvLine[];
  findEvidence: EvidenceFinder;
}

/** A sync request has one `context`, so the CV is loaded once however many cards the request moves. */
const cvsByContext = new WeakMap<UserContext, ScannedCv>();

const selectJob = defineUserQuery('get_linked_job', { jobId: 'uuid' }, ({ user, jobId }) =>
  selectJson(jobs)
    .from(jobs)
    .where(and(eq(jobs.userId, user.id), eq(jobs.id, jobId))),
);

/** Also finds a deleted job, because one offline queue can save a job to the tracker and then delete the job. */
export async function findLinkedJob(context: UserContext, jobId: string): Promise<JobRow | undefined> {
  const [job] = await selectJob(context, { jobId });
  return job;
}

async function scanActiveCv(context: UserContext): Promise<ScannedCv> {
  const lines = await loadCvLines(context);
  return { lines, findEvidence: createEvidenceFinder(lines) };
}

/** Returns `job` matched against the active CV, or undefined when there is no CV. */
export async function matchLinkedJob(context: UserContext, job: JobRow): Promise<JobMatch | undefined> {
  const cv = cvsByContext.get(context) ?? (await scanActiveCv(context));
  cvsByContext.set(context, cv);
  if (cv.lines.length === 0) return undefined;
  return {
    keywords: cv.findEvidence(job.keywords),
    findUnmetCondition: (language) =>
      listUnmetConditions(checkConditions(job.facts.conditions, cv.lines, language, context.getNow()))[0],
  };
}
