import { dailyActionEntity, dailyActionSchema, personaMapSchema } from '@kerteriz/shared/home';
import { dailyActions } from '../db/schema/home.ts';
import { getDailyAction, listDailyActions } from '../services/home/dailyActions.ts';
import { getPersonaMap } from '../services/home/personaMap.ts';
import { dailyActionSyncHandler } from '../services/home/syncHandlers.ts';
import { getRecord } from '../services/sync/records.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { createEntityRoutes } from './entityRoutes.ts';

export const homeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/daily-action',
    summary: "Returns today's action in Europe/Istanbul.",
    response: dailyActionSchema,
    handle: getDailyAction,
  }),
  ...createEntityRoutes({
    entity: dailyActionEntity,
    syncHandler: dailyActionSyncHandler,
    detailSchema: dailyActionSchema,
    listItems: listDailyActions,
    getDetail: (context, id) => getRecord(context, dailyActions, id),
  }),
  defineRoute({
    method: 'get',
    path: '/persona-map',
    summary: 'Returns the current and target persona with the gaps between them.',
    response: personaMapSchema,
    handle: getPersonaMap,
  }),
];
