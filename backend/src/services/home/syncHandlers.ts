import { dailyActionEntity } from '@kerteriz/shared/home';
import { dailyActions } from '../../db/schema/home.ts';
import { createRecordSyncHandler } from '../sync/recordSyncHandler.ts';
import type { SyncHandler } from '../sync/syncHandler.ts';

export const dailyActionSyncHandler = createRecordSyncHandler({
  entity: dailyActionEntity,
  table: dailyActions,
  // A day has exactly one action, so deleting it skips it.
  deriveColumns: (_context, { next }) => (next.isDeleted ? { isDeleted: false, status: 'skipped' as const } : {}),
});

export const homeSyncHandlers: SyncHandler[] = [dailyActionSyncHandler];
