import { createListSchema } from '@kerteriz/shared/api';
import { bandQuerySchema, priceIndexSchema, salaryLookupSchema } from '@kerteriz/shared/pay';
import { loadPayData } from '../services/pay/payData.ts';
import { createSalaryLookup, listSalaryLookups } from '../services/pay/salaryLookups.ts';
import { defineRoute, type Route } from './defineRoute.ts';

export const payRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/price-index',
    summary: 'Lists the monthly consumer price index.',
    response: priceIndexSchema,
    isResultShared: true,
    handle: async (context) => (await loadPayData(context)).priceIndex,
  }),
  defineRoute({
    method: 'post',
    path: '/salary-lookups',
    summary: 'Returns and stores the pay band of a function, grade and city, and counts one salary lookup.',
    feature: 'salaryLookup',
    isCoachAction: true,
    body: bandQuerySchema,
    response: salaryLookupSchema,
    handle: (context, { body }) => createSalaryLookup(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/salary-lookups',
    summary: "Lists the user's latest salary lookups without counting one.",
    response: createListSchema(salaryLookupSchema),
    handle: async (context) => ({ items: await listSalaryLookups(context) }),
  }),
];
