import { z } from 'zod';
import { createFreeTextSchema, scoreSchema } from '../api/index.ts';

export const MAX_CASE_ANSWER_LENGTH = 6000;

export const CASE_CATEGORIES = [
  'profitability',
  'marketEntry',
  'sizing',
  'pricing',
  'operations',
  'acquisition',
] as const;
export const caseCategorySchema = z.enum(CASE_CATEGORIES);
export type CaseCategory = z.infer<typeof caseCategorySchema>;

export const CASE_CRITERIA = ['structure', 'data', 'arithmetic', 'recommendation', 'risks'] as const;
const criterionSchema = z.enum(CASE_CRITERIA);
export type CaseCriterion = z.infer<typeof criterionSchema>;

export const caseDifficultySchema = z.enum(['easy', 'medium', 'hard']);

/** What the user sees before an attempt. It holds no part of the solution. */
export const practiceCaseSchema = z.object({
  id: z.string(),
  category: caseCategorySchema,
  difficulty: caseDifficultySchema,
  title: z.string(),
  /** The situation and the question, as two paragraphs. */
  prompt: z.string(),
  exhibit: z.object({ title: z.string(), rows: z.array(z.object({ label: z.string(), value: z.string() })) }),
});
export type PracticeCase = z.infer<typeof practiceCaseSchema>;

export const caseAttemptInputSchema = z.object({
  caseId: z.string().min(1).max(60),
  answer: createFreeTextSchema(MAX_CASE_ANSWER_LENGTH, 1),
});
export type CaseAttemptInput = z.infer<typeof caseAttemptInputSchema>;

const strengthSchema = z.object({ criterion: criterionSchema, quote: z.string().nullable(), text: z.string() });
export type CaseStrength = z.infer<typeof strengthSchema>;

const fixSchema = strengthSchema.extend({ fix: z.string() });
export type CaseFix = z.infer<typeof fixSchema>;

const reviewSchema = z.object({
  headline: z.string(),
  criteria: z.array(z.object({ id: criterionSchema, score: scoreSchema })),
  strengths: z.array(strengthSchema),
  /** The most important first. */
  fixes: z.array(fixSchema),
});
export type CaseReview = z.infer<typeof reviewSchema>;

const modelAnswerSchema = z.object({
  recommendation: z.string(),
  approach: z.string(),
  /** The last step is the figure that the question asks for. */
  steps: z.array(z.object({ label: z.string(), calculation: z.string(), result: z.string() })),
  risks: z.array(z.string()),
});
export type ModelAnswer = z.infer<typeof modelAnswerSchema>;

export const caseAttemptSummarySchema = z.object({
  id: z.string(),
  caseId: z.string(),
  title: z.string(),
  grade: scoreSchema,
  createdAt: z.string(),
});
export type CaseAttemptSummary = z.infer<typeof caseAttemptSummarySchema>;

export const caseAttemptSchema = caseAttemptSummarySchema.extend({
  ...reviewSchema.shape,
  userId: z.string(),
  answer: z.string(),
  /** The headline, fixes and strengths as plain text. */
  feedback: z.string(),
  modelAnswer: modelAnswerSchema,
});
export type CaseAttempt = z.infer<typeof caseAttemptSchema>;
