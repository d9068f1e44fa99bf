import { z } from 'zod';
import { createFreeTextSchema, emailSchema, idSchema, timestampSchema, userUrlSchema } from '../api/index.ts';
import type { Entity } from '../sync/index.ts';

/** The columns of the board, in order. */
export const BOARD_STAGES = ['saved', 'applied', 'recruiter', 'hm', 'onsite', 'offer'] as const;
export const boardStageSchema = z.enum(BOARD_STAGES);
export type BoardStage = z.infer<typeof boardStageSchema>;

export const STAGES = [...BOARD_STAGES, 'closed'] as const;
const stageSchema = z.enum(STAGES);
export type Stage = z.infer<typeof stageSchema>;

export const OUTCOMES = ['accepted', 'rejected', 'withdrawn', 'no_response'] as const;
const outcomeSchema = z.enum(OUTCOMES);
export type Outcome = z.infer<typeof outcomeSchema>;

export const EVENT_TYPES = ['interview', 'deadline'] as const;
const eventTypeSchema = z.enum(EVENT_TYPES);
export type EventType = z.infer<typeof eventTypeSchema>;

export const MAX_NOTES_LENGTH = 5000;

const stageChangeSchema = z.object({ stage: stageSchema, changedAt: z.string() });
export type StageChange = z.infer<typeof stageChangeSchema>;

export const APPLICATION_FIELD_SCHEMAS = {
  jobId: idSchema.nullable(),
  company: createFreeTextSchema(200, 1),
  role: createFreeTextSchema(200, 1),
  sourceUrl: userUrlSchema.nullable(),
  stage: stageSchema,
  outcome: outcomeSchema.nullable(),
  notes: createFreeTextSchema(MAX_NOTES_LENGTH),
  contactName: createFreeTextSchema(120).nullable(),
  contactEmail: emailSchema.nullable(),
  contactPhone: createFreeTextSchema(40).nullable(),
  nextEventAt: timestampSchema.nullable(),
  nextEventType: eventTypeSchema.nullable(),
  cvVersionId: idSchema.nullable(),
  followedUpAt: timestampSchema.nullable(),
};

/** A new application needs `jobId`, or `company` and `role`. */
const applicationFieldsSchema = z.object(APPLICATION_FIELD_SCHEMAS).partial();
export type ApplicationFields = z.infer<typeof applicationFieldsSchema>;

export const applicationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** May name a deleted job. */
  jobId: z.string().nullable(),
  /** Empty when the posting names none. */
  company: z.string(),
  role: z.string(),
  sourceUrl: z.string().nullable(),
  stage: stageSchema,
  /** Null unless `stage` is `closed`. */
  outcome: outcomeSchema.nullable(),
  /** The coach's note. On the phone it is empty while a stage change is queued. */
  directorNote: z.string(),
  stageChangedAt: z.string(),
  /** Oldest first. */
  stageHistory: z.array(stageChangeSchema),
  notes: z.string(),
  contactName: z.string().nullable(),
  contactEmail: z.string().nullable(),
  contactPhone: z.string().nullable(),
  nextEventAt: z.string().nullable(),
  nextEventType: eventTypeSchema.nullable(),
  /** The CV version that was sent. */
  cvVersionId: z.string().nullable(),
  /** When the user last wrote to the employer. */
  followedUpAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Application = z.infer<typeof applicationSchema>;

export const applicationEntity: Entity<Application, ApplicationFields> = {
  name: 'application',
  path: '/applications',
  itemSchema: applicationSchema,
  fieldsSchema: applicationFieldsSchema,
};

/** The values of a new application for the fields that its creator omits. */
export const INITIAL_APPLICATION_VALUES = {
  jobId: null,
  company: '',
  role: '',
  sourceUrl: null,
  stage: 'saved',
  outcome: null,
  directorNote: '',
  stageHistory: [],
  notes: '',
  contactName: null,
  contactEmail: null,
  contactPhone: null,
  nextEventAt: null,
  nextEventType: null,
  cvVersionId: null,
  followedUpAt: null,
} satisfies Partial<Application>;
