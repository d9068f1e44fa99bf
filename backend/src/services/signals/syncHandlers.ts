import { companyFollowEntity, MAX_FOLLOW_COUNT } from '@kerteriz/shared/signals';
import { companyFollows } from '../../db/schema/signals.ts';
import { createRecordSyncHandler } from '../sync/recordSyncHandler.ts';
import type { SyncHandler } from '../sync/syncHandler.ts';
import { assertPlanFeature } from '../usage/usage.ts';
import { identifyCompany } from './listedCompanies.ts';

export const companyFollowSyncHandler = createRecordSyncHandler({
  entity: companyFollowEntity,
  table: companyFollows,
  initialValues: { tickerCode: null },
  maxRecordCount: MAX_FOLLOW_COUNT,
  deriveColumns(context, { previous, next }) {
    // Unfollowing stays possible after a downgrade.
    if (!next.isDeleted) assertPlanFeature(context, 'signals');
    const hasStaleTicker = previous && previous.company !== next.company && previous.tickerCode === next.tickerCode;
    const givenTicker = hasStaleTicker ? null : next.tickerCode;
    return { tickerCode: givenTicker || (identifyCompany(next.company).listedCompany?.tickers[0] ?? null) };
  },
});

export const signalsSyncHandlers: SyncHandler[] = [companyFollowSyncHandler];
