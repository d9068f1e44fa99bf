import type { Job } from '@kerteriz/shared/jobs';
import { and, eq } from 'drizzle-orm';
import { jobs } from '../../db/schema/jobs.ts';
import type { UserContext } from '../../dependencies.ts';
import { listJobs, type MatchedJob } from '../jobs/jobs.ts';

/** A sync request has one `context`, so its jobs are loaded and matched once however many cards it moves. */
const jobsByContext = new WeakMap<UserContext, Map<string, MatchedJob>>();

/** Returns the job matched against the active CV, or undefined when it was deleted. */
export async function findMatchedJob(context: UserContext, jobId: string): Promise<MatchedJob | undefined> {
  const jobsById = jobsByContext.get(context) ?? new Map((await listJobs(context)).map((job) => [job.id, job]));
  jobsByContext.set(context, jobsById);
  return jobsById.get(jobId);
}

/** Also finds a deleted job, because one offline queue can save a job to the tracker and then delete the job. */
export async function findJobIdentity(
  context: UserContext,
  jobId: string,
): Promise<Pick<Job, 'company' | 'role' | 'sourceUrl'> | undefined> {
  const job = await findMatchedJob(context, jobId);
  if (job) return job;
  const [deletedJob] = await context.db
    .select({ company: jobs.company, role: jobs.role, sourceUrl: jobs.sourceUrl })
    .from(jobs)
    .where(and(eq(jobs.userId, context.user.id), eq(jobs.id, jobId)));
  return deletedJob;
}
