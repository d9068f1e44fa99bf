import type { SyncHandler } from '../sync/syncHandler.ts';

export const skillsSyncHandlers: SyncHandler[] = [];
