import { applicationEntity, INITIAL_APPLICATION_VALUES } from '@kerteriz/shared/tracker';
import { cvVersions } from '../../db/schema/cvStudio.ts';
import { jobs } from '../../db/schema/jobs.ts';
import { applications } from '../../db/schema/tracker.ts';
import { createRecordSyncHandler } from '../sync/recordSyncHandler.ts';
import type { SyncHandler } from '../sync/syncHandler.ts';
import { deriveApplicationColumns } from './deriveColumns.ts';

const MAX_APPLICATION_COUNT = 5000;

export const applicationSyncHandler = createRecordSyncHandler({
  entity: applicationEntity,
  table: applications,
  initialValues: INITIAL_APPLICATION_VALUES,
  references: { jobId: jobs, cvVersionId: cvVersions },
  maxRecordCount: MAX_APPLICATION_COUNT,
  deriveColumns: deriveApplicationColumns,
});

export const trackerSyncHandlers: SyncHandler[] = [applicationSyncHandler];
