import { createListSchema } from '@kerteriz/shared/api';
import { jobFunctionSchema } from '@kerteriz/shared/career';
import { localizedTextSchema } from '@kerteriz/shared/locale';
import { z } from 'zod';
import { getCoreKeywords } from '../services/keywords/index.ts';
import { defineRoute, type Route } from './defineRoute.ts';

export const cvEditorRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/cv-skill-suggestions/:function',
    summary: "Lists a function's core skills in both languages, for the CV builder.",
    params: z.object({ function: jobFunctionSchema }),
    response: createListSchema(localizedTextSchema),
    handle: (_context, { params }) => ({
      items: getCoreKeywords(params.function)
        .filter(({ category }) => category !== 'language')
        .map(({ label }) => label),
    }),
  }),
];
