import {
  ACADEMY_WEEKS_PATH,
  academyProgressEntity,
  academyProgressSchema,
  academyWeekSchema,
} from '@kerteriz/shared/academy';
import { createListSchema } from '@kerteriz/shared/api';
import mapValues from 'lodash/mapValues.js';
import { assertOwnProgressId, getAcademyProgress } from '../services/academy/progress.ts';
import { academyProgressSyncHandler } from '../services/academy/syncHandlers.ts';
import { ACADEMY_WEEKS } from '../services/academy/weeks.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { createEntityRoutes } from './entityRoutes.ts';

const WEEK_LISTS = mapValues(ACADEMY_WEEKS, (items) => ({ items }));

export const academyRoutes: Route[] = [
  ...createEntityRoutes({
    entity: academyProgressEntity,
    syncHandler: academyProgressSyncHandler,
    detailSchema: academyProgressSchema,
    listItems: async (context) => [await getAcademyProgress(context)],
    async getDetail(context, id) {
      await assertOwnProgressId(context, id);
      return getAcademyProgress(context);
    },
  }),
  defineRoute({
    method: 'get',
    path: ACADEMY_WEEKS_PATH,
    summary: "Lists the twelve weeks with their lessons and tasks in the user's language.",
    response: createListSchema(academyWeekSchema),
    isResultShared: true,
    handle: ({ user }) => WEEK_LISTS[user.language],
  }),
];
