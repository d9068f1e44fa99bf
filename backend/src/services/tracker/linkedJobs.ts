import { and, eq, sql } from 'drizzle-orm';
import { cachePerDatabase } from '../../db/cachePerDatabase.ts';
import { jobs } from '../../db/schema/jobs.ts';
import type { UserContext } from '../../dependencies.ts';
import { createJobMatcher, type MatchedJob } from '../jobs/jobs.ts';

export type JobRow = typeof jobs.$inferSelect;

/** A sync request has one `context`, so the CV is loaded once however many cards the request moves. */
const matchersByContext = new WeakMap<UserContext, (job: JobRow) => MatchedJob>();

const getJobStatement = cachePerDatabase((db) =>
  db
    .select()
    .from(jobs)
    .where(and(eq(jobs.userId, sql.placeholder('userId')), eq(jobs.id, sql.placeholder('jobId'))))
    .prepare('get_linked_job'),
);

/** Also finds a deleted job, because one offline queue can save a job to the tracker and then delete the job. */
export async function findLinkedJob({ db, user }: UserContext, jobId: string): Promise<JobRow | undefined> {
  const [job] = await getJobStatement(db).execute({ userId: user.id, jobId });
  return job;
}

/** Returns `job` matched against the active CV. */
export async function matchLinkedJob(context: UserContext, job: JobRow): Promise<MatchedJob> {
  const matchJob = matchersByContext.get(context) ?? (await createJobMatcher(context));
  matchersByContext.set(context, matchJob);
  return matchJob(job);
}
