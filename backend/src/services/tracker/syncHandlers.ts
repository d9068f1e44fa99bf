import type { SyncHandler } from '../sync/syncHandler.ts';

export const trackerSyncHandlers: SyncHandler[] = [];
