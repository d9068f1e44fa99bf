import { usageSchema } from '@kerteriz/shared/plans';
import { getUsage } from '../services/usage/usage.ts';
import { defineRoute } from './defineRoute.ts';

export const usageRoutes = [
  defineRoute({
    method: 'get',
    path: '/usage',
    summary: "Returns this month's usage counters.",
    response: usageSchema,
    handle: getUsage,
  }),
];
