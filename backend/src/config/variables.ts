import { z } from 'zod';

export function isLoopbackUrl(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(URL.parse(url)?.hostname ?? '');
}

/** An https URL, or an http URL on loopback, with any trailing slash removed. */
export const serviceUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), 'must use https unless its host is loopback')
  .overwrite((url) => url.replace(/\/$/, ''));

/** Values separated by commas or white space. */
export const valueListSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

export const coreVariables = {
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: serviceUrlSchema,
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  /** The number of reverse proxies in front of the backend. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** Shorter than the app's 30 s timeout, so that the server times out first and counts nothing. */
  COACH_TIMEOUT_MS: z.coerce.number().int().min(1).max(29_000).default(25_000),
};
