import type { SyncHandler } from '../sync/syncHandler.ts';
import { settingsSyncHandler } from './settings.ts';

export const accountSyncHandlers: SyncHandler[] = [settingsSyncHandler];
