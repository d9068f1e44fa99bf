import {
  expertSessionListSchema,
  expertSessionRequestSchema,
  expertSessionSchema,
} from '@kerteriz/shared/expert-session';
import {
  cancelExpertSession,
  listExpertSessions,
  requestExpertSession,
} from '../services/expert-session/expertSessions.ts';
import { defineRoute } from './defineRoute.ts';
import { idParamsSchema } from './entityRoutes.ts';

export const expertSessionRoutes = [
  defineRoute({
    method: 'get',
    path: '/expert-sessions',
    summary: "Lists the user's expert sessions, newest first.",
    response: expertSessionListSchema,
    handle: listExpertSessions,
  }),
  defineRoute({
    method: 'post',
    path: '/expert-sessions',
    summary: "Requests this subscription year's expert session and mails the operator.",
    feature: 'expertSession',
    body: expertSessionRequestSchema,
    response: expertSessionSchema,
    handle: (context, { body }) => requestExpertSession(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/expert-sessions/:id',
    summary: 'Cancels an expert session that has not started.',
    params: idParamsSchema,
    handle: (context, { params }) => cancelExpertSession(context, params.id),
  }),
];
