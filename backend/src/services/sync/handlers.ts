import { academySyncHandlers } from '../academy/syncHandlers.ts';
import { accountSyncHandlers } from '../account/syncHandlers.ts';
import { cvStudioSyncHandlers } from '../cv-studio/syncHandlers.ts';
import { homeSyncHandlers } from '../home/syncHandlers.ts';
import { jobsSyncHandlers } from '../jobs/syncHandlers.ts';
import { logbookSyncHandlers } from '../logbook/syncHandlers.ts';
import { negotiationSyncHandlers } from '../negotiation/syncHandlers.ts';
import { signalsSyncHandlers } from '../signals/syncHandlers.ts';
import { skillsSyncHandlers } from '../skills/syncHandlers.ts';
import { trackerSyncHandlers } from '../tracker/syncHandlers.ts';
import type { SyncHandler } from './syncHandler.ts';

/** An entity comes after the entities that it references, so that one request can create both. */
export const syncHandlers: SyncHandler[] = [
  ...accountSyncHandlers,
  ...jobsSyncHandlers,
  ...cvStudioSyncHandlers,
  ...trackerSyncHandlers,
  ...negotiationSyncHandlers,
  ...logbookSyncHandlers,
  ...academySyncHandlers,
  ...skillsSyncHandlers,
  ...signalsSyncHandlers,
  ...homeSyncHandlers,
];
