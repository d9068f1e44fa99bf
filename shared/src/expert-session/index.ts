import { z } from 'zod';
import { createFreeTextSchema, createListSchema, idSchema, timestampSchema } from '../api/index.ts';

export const MAX_TOPIC_LENGTH = 1000;
const MIN_TOPIC_LENGTH = 5;
const MAX_PREFERRED_TIMES_LENGTH = 300;

export const expertSessionRequestSchema = z.object({
  topic: createFreeTextSchema(MAX_TOPIC_LENGTH, MIN_TOPIC_LENGTH),
  preferredTimes: createFreeTextSchema(MAX_PREFERRED_TIMES_LENGTH, 1),
});
export type ExpertSessionRequest = z.infer<typeof expertSessionRequestSchema>;

export const expertSessionSchema = z.object({
  id: idSchema,
  topic: z.string(),
  preferredTimes: z.string(),
  status: z.enum(['requested', 'scheduled', 'completed', 'cancelled']),
  scheduledAt: timestampSchema.nullable(),
  meetingUrl: z.string().nullable(),
  createdAt: timestampSchema,
});
export type ExpertSession = z.infer<typeof expertSessionSchema>;

export const expertSessionListSchema = createListSchema(expertSessionSchema).extend({
  /** The start of the next subscription year once this year's session is taken; otherwise null. */
  nextAvailableAt: timestampSchema.nullable(),
});
export type ExpertSessionList = z.infer<typeof expertSessionListSchema>;

/** Returns true until the session has started or was cancelled. */
export function isOpenSession({ status }: ExpertSession): boolean {
  return status === 'requested' || status === 'scheduled';
}
