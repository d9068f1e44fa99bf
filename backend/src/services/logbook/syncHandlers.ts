import { logEntryEntity } from '@kerteriz/shared/logbook';
import { logEntries } from '../../db/schema/logbook.ts';
import { createRecordSyncHandler } from '../sync/recordSyncHandler.ts';
import type { SyncHandler } from '../sync/syncHandler.ts';

export const logEntrySyncHandler = createRecordSyncHandler({
  entity: logEntryEntity,
  table: logEntries,
  initialValues: { amount: null },
});

export const logbookSyncHandlers: SyncHandler[] = [logEntrySyncHandler];
