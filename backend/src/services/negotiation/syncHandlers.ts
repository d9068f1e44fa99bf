import { offerEntity, offerTermSchemas } from '@kerteriz/shared/negotiation';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { offers } from '../../db/schema/negotiation.ts';
import { applications } from '../../db/schema/tracker.ts';
import { createRecordSyncHandler } from '../sync/recordSyncHandler.ts';
import type { SyncHandler } from '../sync/syncHandler.ts';
import { assertPlanFeature } from '../usage/usage.ts';
import { MAX_OFFER_COUNT } from './offers.ts';

const TERM_NAMES = Object.keys(offerTermSchemas);

/** Edited terms produce new coaching, so they need the plan. Deleting and restoring do not. */
export const offerSyncHandler = createRecordSyncHandler({
  entity: offerEntity,
  table: offers,
  references: { applicationId: applications },
  maxRecordCount: MAX_OFFER_COUNT,
  deriveColumns(context, { previous, next }) {
    if (!isEqual(pick(previous, TERM_NAMES), pick(next, TERM_NAMES))) assertPlanFeature(context, 'negotiation');
    return {};
  },
});

export const negotiationSyncHandlers: SyncHandler[] = [offerSyncHandler];
