import { capabilitiesSchema } from '@kerteriz/shared/api';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../errors.ts';
import { definePublicRoute } from './defineRoute.ts';

const VENDORS = ['apple', 'google'] as const;

export const systemRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Answers 200 when the database answers.',
    response: z.object({ status: z.literal('ok') }),
    async handle({ db }) {
      await db.execute(sql`select 1`).catch(() => {
        throw new ApiError('service_unavailable', 'The database does not answer');
      });
      return { status: 'ok' as const };
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/capabilities',
    summary: 'Lists the optional providers that are configured.',
    response: capabilitiesSchema,
    handle: ({ identityProviders, stores, languageModel, transcriber, speechSynthesizer }) => ({
      identityProviders: VENDORS.filter((vendor) => identityProviders[vendor]),
      stores: VENDORS.filter((vendor) => stores[vendor]),
      hasLanguageModel: languageModel !== null,
      hasTranscription: transcriber !== null,
      hasSpeechSynthesis: speechSynthesizer !== null,
    }),
  }),
];
