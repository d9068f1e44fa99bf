import type { SyncHandler } from '../sync/syncHandler.ts';

export const homeSyncHandlers: SyncHandler[] = [];
