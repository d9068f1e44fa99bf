import { applicationEntity, applicationSchema } from '@kerteriz/shared/tracker';
import { getApplication, listApplications } from '../services/tracker/applications.ts';
import { applicationSyncHandler } from '../services/tracker/syncHandlers.ts';
import { createEntityRoutes } from './entityRoutes.ts';

export const trackerRoutes = createEntityRoutes({
  entity: applicationEntity,
  syncHandler: applicationSyncHandler,
  detailSchema: applicationSchema,
  listItems: listApplications,
  getDetail: getApplication,
});
