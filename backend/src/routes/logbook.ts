import { logEntryEntity, logEntrySchema } from '@kerteriz/shared/logbook';
import { logEntries } from '../db/schema/logbook.ts';
import { listLogEntries } from '../services/logbook/logEntries.ts';
import { logEntrySyncHandler } from '../services/logbook/syncHandlers.ts';
import { getRecord } from '../services/sync/records.ts';
import { createEntityRoutes } from './entityRoutes.ts';

export const logbookRoutes = createEntityRoutes({
  entity: logEntryEntity,
  syncHandler: logEntrySyncHandler,
  detailSchema: logEntrySchema,
  listItems: listLogEntries,
  getDetail: (context, id) => getRecord(context, logEntries, id),
});
