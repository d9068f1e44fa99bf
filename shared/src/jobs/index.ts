import { z } from 'zod';
import { createFreeTextSchema, idSchema, scoreSchema, timestampSchema, userUrlSchema } from '../api/index.ts';
import type { Entity } from '../sync/index.ts';

export const MIN_POSTING_LENGTH = 50;
export const MAX_POSTING_LENGTH = 20_000;
export const MAX_JOB_NAME_LENGTH = 120;

/** An empty field means that there is no URL. */
const sourceUrlSchema = z
  .string()
  .trim()
  .transform((url) => url || null)
  .pipe(userUrlSchema.nullable())
  .nullish();

export const createJobRequestSchema = z.object({
  postingText: createFreeTextSchema(MAX_POSTING_LENGTH, MIN_POSTING_LENGTH),
  sourceUrl: sourceUrlSchema,
});
export type CreateJobRequest = z.infer<typeof createJobRequestSchema>;

export const jobFieldsSchema = z.object({
  company: createFreeTextSchema(MAX_JOB_NAME_LENGTH),
  role: createFreeTextSchema(MAX_JOB_NAME_LENGTH),
  sourceUrl: sourceUrlSchema,
});
export type JobFields = z.infer<typeof jobFieldsSchema>;

export const workModelSchema = z.enum(['hybrid', 'remote', 'onsite']);
export type WorkModel = z.infer<typeof workModelSchema>;

/**
 * In descending order. A `duty` is named only in the description of the work. An `alternative` is missing from the
 * CV, which shows another keyword that the posting accepts in its place.
 */
export const KEYWORD_IMPORTANCES = ['required', 'preferred', 'duty', 'alternative'] as const;

const postingKeywordSchema = z.object({
  /** The taxonomy id, or null for a tool name that the taxonomy lacks. */
  id: z.string().nullable(),
  /** The posting's own term, without inflection. */
  term: z.string(),
  importance: z.enum(KEYWORD_IMPORTANCES),
});
export type PostingKeyword = z.infer<typeof postingKeywordSchema> & {
  /** The keywords that the posting accepts in place of this one. */
  alternativeIds?: string[];
};
export type KeywordImportance = PostingKeyword['importance'];

const jobKeywordSchema = postingKeywordSchema.extend({
  isMatched: z.boolean(),
  /** The CV line that shows the keyword. */
  evidence: z.string().nullable(),
});
export type JobKeyword = z.infer<typeof jobKeywordSchema>;

const jobConditionSchema = z.object({
  kind: z.enum(['experience', 'degree', 'language', 'military', 'licence', 'travel', 'residence']),
  status: z.enum(['met', 'unmet', 'not_stated']),
  isPreferred: z.boolean(),
  /** What the posting asks for and what the CV says, in the user's language. */
  label: z.string(),
  finding: z.string(),
});
export type JobCondition = z.infer<typeof jobConditionSchema>;

const jobVerdictSchema = z.object({
  decision: z.enum(['apply', 'tailor', 'skip', 'undecided']),
  text: z.string().min(1),
  fix: z.string().min(1),
});
export type JobVerdict = z.infer<typeof jobVerdictSchema>;

/** A list item. The match is against the active CV; `company` and `role` are empty when the posting omits them. */
const jobSchema = z.object({
  id: idSchema,
  userId: idSchema,
  company: z.string(),
  role: z.string(),
  sourceUrl: z.string().nullable(),
  city: z.string().nullable(),
  workModel: workModelSchema.nullable(),
  /** False without a CV or without keywords; `matchScore` is then 0 and means nothing. */
  isScored: z.boolean(),
  matchScore: scoreSchema,
  /** Both lists are ordered by importance. */
  matchedKeywords: z.array(z.string()),
  missingKeywords: z.array(z.string()),
  createdAt: timestampSchema,
});
export type Job = z.infer<typeof jobSchema>;

export const jobDetailSchema = jobSchema.extend({
  postingText: z.string(),
  hasCv: z.boolean(),
  keywords: z.array(jobKeywordSchema),
  conditions: z.array(jobConditionSchema),
  verdict: jobVerdictSchema,
  questions: z.array(z.string()).min(3),
});
export type JobDetail = z.infer<typeof jobDetailSchema>;

export const jobEntity: Entity<Job, JobFields> = {
  name: 'job',
  path: '/jobs',
  itemSchema: jobSchema,
  fieldsSchema: jobFieldsSchema,
};
