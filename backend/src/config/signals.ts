import { z } from 'zod';
import { serviceUrlSchema, valueListSchema } from './variables.ts';

export const signalVariables = {
  /** RSS or Atom feeds. */
  SIGNAL_FEED_URLS: valueListSchema
    .pipe(z.array(z.string().refine((url) => serviceUrlSchema.safeParse(url).success, 'each URL must use https')))
    .default([]),
};
