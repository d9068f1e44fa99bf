import { z } from 'zod';
import { meterSchema, planFeatureSchema } from '../plans/index.ts';

export const ERROR_STATUSES = {
  validation_failed: 400,
  national_id_detected: 400,
  unauthenticated: 401,
  plan_required: 403,
  account_locked: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  unreadable_document: 422,
  quota_exceeded: 429,
  rate_limited: 429,
  internal_error: 500,
  coach_unavailable: 503,
  service_unavailable: 503,
  coach_timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

const errorDetailsSchema = z.object({
  /** A stable, more specific cause, such as `cv_required` or `encrypted`. */
  reason: z.string().optional(),
  field: z.string().optional(),
  feature: planFeatureSchema.optional(),
  meter: meterSchema.optional(),
  retryAfterSeconds: z.number().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorBodySchema = errorDetailsSchema.extend({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
