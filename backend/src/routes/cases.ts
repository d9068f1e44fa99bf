import { createListSchema } from '@kerteriz/shared/api';
import {
  caseAttemptInputSchema,
  caseAttemptSchema,
  caseAttemptSummarySchema,
  practiceCaseSchema,
} from '@kerteriz/shared/cases';
import type { Language } from '@kerteriz/shared/locale';
import memoize from 'lodash/memoize.js';
import { createCaseAttempt, deleteCaseAttempt, getCaseAttempt, listCaseAttempts } from '../services/cases/attempts.ts';
import { CASES } from '../services/cases/library.ts';
import { presentCase } from '../services/cases/presentCase.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { idParamsSchema } from './entityRoutes.ts';

const getCaseList = memoize((language: Language) => ({
  items: CASES.map((definition) => presentCase(definition, language)),
}));

export const casesRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/cases',
    summary: "Lists the practice cases with their prompts and exhibits, in the user's language.",
    response: createListSchema(practiceCaseSchema),
    isResultShared: true,
    handle: ({ user }) => getCaseList(user.language),
  }),
  defineRoute({
    method: 'post',
    path: '/case-attempts',
    summary: 'Grades an answer to a case and returns the model answer.',
    feature: 'casePractice',
    isCoachAction: true,
    body: caseAttemptInputSchema,
    response: caseAttemptSchema,
    handle: (context, { body }) => createCaseAttempt(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/case-attempts',
    summary: "Lists the user's last 200 case attempts, newest first.",
    response: createListSchema(caseAttemptSummarySchema),
    handle: async (context) => ({ items: await listCaseAttempts(context) }),
  }),
  defineRoute({
    method: 'get',
    path: '/case-attempts/:id',
    summary: 'Returns a case attempt with its feedback and the model answer.',
    params: idParamsSchema,
    response: caseAttemptSchema,
    handle: (context, { params }) => getCaseAttempt(context, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/case-attempts/:id',
    summary: 'Deletes a case attempt with its feedback.',
    params: idParamsSchema,
    handle: (context, { params }) => deleteCaseAttempt(context, params.id),
  }),
];
