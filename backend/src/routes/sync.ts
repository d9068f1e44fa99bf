import { syncRequestSchema, syncResponseSchema } from '@kerteriz/shared/sync';
import { consumeRateLimit } from '../services/auth/rateLimits.ts';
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
    async handle(context, { body }) {
      await consumeRateLimit(context, 'syncedMutations', context.user.id, body.mutations.length);
      return { results: await applySyncRequest(context, syncHandlers, body) };
    },
  }),
];
