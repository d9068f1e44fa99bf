import { createListSchema } from '@kerteriz/shared/api';
import {
  companyFollowEntity,
  companyFollowSchema,
  companySuggestionSchema,
  signalSchema,
} from '@kerteriz/shared/signals';
import { z } from 'zod';
import { companyFollows } from '../db/schema/signals.ts';
import { searchListedCompanies } from '../services/signals/listedCompanies.ts';
import { listSignalAlerts, listSignals } from '../services/signals/listSignals.ts';
import { findSectorLabel } from '../services/signals/sectors.ts';
import { companyFollowSyncHandler } from '../services/signals/syncHandlers.ts';
import { getRecord, listRecords } from '../services/sync/records.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { createEntityRoutes } from './entityRoutes.ts';

export const signalsRoutes: Route[] = [
  ...createEntityRoutes({
    entity: companyFollowEntity,
    syncHandler: companyFollowSyncHandler,
    detailSchema: companyFollowSchema,
    listItems: (context) => listRecords(context, companyFollows),
    getDetail: (context, id) => getRecord(context, companyFollows, id),
  }),
  defineRoute({
    method: 'get',
    path: '/companies',
    summary: 'Searches listed companies by name, brand or ticker.',
    query: z.object({ query: z.string().max(200) }),
    response: createListSchema(companySuggestionSchema),
    handle: ({ user }, { query }) => ({
      items: searchListedCompanies(query.query).map(({ displayName, tickers, sectorId }) => ({
        company: displayName,
        tickerCode: tickers[0] ?? null,
        sector: findSectorLabel(sectorId, user.language) ?? null,
      })),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/signals',
    summary: 'Lists the signals of followed companies and their sectors.',
    feature: 'signals',
    response: createListSchema(signalSchema),
    handle: async (context) => ({ items: await listSignals(context) }),
  }),
  defineRoute({
    method: 'get',
    path: '/signal-alerts',
    summary: 'Lists recent employment risks at followed and tracked companies; empty below the Pro plan.',
    response: createListSchema(signalSchema),
    handle: async (context) => ({ items: await listSignalAlerts(context) }),
  }),
];
