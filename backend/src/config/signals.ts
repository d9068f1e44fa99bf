import { z } from 'zod';
import { serviceUrlSchema } from './variables.ts';

export const signalVariables = {
  /** RSS or Atom feeds, separated by commas or white space. */
  SIGNAL_FEED_URLS: z
    .string()
    .transform((urls) => urls.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.string().refine((url) => serviceUrlSchema.safeParse(url).success, 'each URL must use https')))
    .default([]),
};
