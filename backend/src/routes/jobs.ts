import { createJobRequestSchema, jobDetailSchema, jobEntity } from '@kerteriz/shared/jobs';
import { createJob, getJob, listJobs } from '../services/jobs/jobs.ts';
import { jobSyncHandler } from '../services/jobs/syncHandlers.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { createEntityRoutes } from './entityRoutes.ts';

export const jobsRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: jobEntity.path,
    summary: 'Analyses a pasted posting and matches it against the active CV; `sourceUrl` is stored and never fetched.',
    isCoachAction: true,
    body: createJobRequestSchema,
    response: jobDetailSchema,
    handle: (context, { body }) => createJob(context, body),
  }),
  ...createEntityRoutes({
    entity: jobEntity,
    syncHandler: jobSyncHandler,
    detailSchema: jobDetailSchema,
    listItems: listJobs,
    getDetail: getJob,
  }),
];
