import { syncRequestSchema, syncResponseSchema } from '@kerteriz/shared/sync';
import { applySyncRequest } from '../services/sync/applyMutations.ts';
import { syncHandlers } from '../services/sync/handlers.ts';
import { defineRoute } from './defineRoute.ts';

export const syncRoutes = [
  defineRoute({
    method: 'post',
    path: '/sync',
    summary: 'Applies queued edits; the newer edit wins per field.',
    body: syncRequestSchema,
    checksBodyDefects: true,
    response: syncResponseSchema,
    handle: async (context, { body }) => ({ results: await applySyncRequest(context, syncHandlers, body) }),
  }),
];
