import { jobEntity } from '@kerteriz/shared/jobs';
import { jobs } from '../../db/schema/jobs.ts';
import { createRecordSyncHandler } from '../sync/recordSyncHandler.ts';
import type { SyncHandler } from '../sync/syncHandler.ts';

/** Edits and deletes jobs. Only `POST /jobs` creates one. */
export const jobSyncHandler = createRecordSyncHandler({ entity: jobEntity, table: jobs });

export const jobsSyncHandlers: SyncHandler[] = [jobSyncHandler];
