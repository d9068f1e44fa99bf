import { z } from 'zod';
import { createFreeTextSchema, idSchema, scoreSchema, timestampSchema } from '../api/index.ts';
import { jobFunctionSchema } from '../career/index.ts';
import { HOUR_MS, languageSchema, localizedTextSchema, MINUTE_MS } from '../locale/index.ts';
import { answerGradeSchema, questionKindSchema, verdictSchema } from './verdict.ts';

export const MAX_ANSWER_LENGTH = 6000;
export const MAX_ANSWER_DURATION_MS = 4 * MINUTE_MS;
export const MAX_RECORDING_BYTES = 10 * 1024 * 1024;
/** The question set that is built from the posting of the card named by `applicationId`. */
export const POSTING_SET_ID = 'posting';

export const mockModeSchema = z.enum(['voice', 'text']);
export type MockMode = z.infer<typeof mockModeSchema>;

export const questionSetSchema = z.object({
  id: z.string(),
  title: localizedTextSchema,
  description: localizedTextSchema,
  function: jobFunctionSchema.nullable(),
  questionCount: z.int(),
});
export type QuestionSet = z.infer<typeof questionSetSchema>;

export const mockSessionInputSchema = z.object({
  role: createFreeTextSchema(200, 1),
  questionSetId: z.string().max(40),
  mode: mockModeSchema,
  /** Defaults to the user's language. */
  language: languageSchema.optional(),
  applicationId: idSchema.optional(),
});
export type MockSessionInput = z.infer<typeof mockSessionInputSchema>;

export const typedAnswerSchema = z.object({ transcript: createFreeTextSchema(MAX_ANSWER_LENGTH, 1) });

/** A typed answer, or the recorder's measurements beside a multipart `file`. */
export const answerInputSchema = typedAnswerSchema.partial().extend({
  durationMs: z.coerce.number().int().min(1).max(HOUR_MS).optional(),
  longPauseCount: z.coerce.number().int().min(0).max(1000).optional(),
});
export type AnswerInput = z.infer<typeof answerInputSchema>;

export const completionOptionsSchema = z.object({
  /** Refuses with reason `inaudible_answer`, counting nothing, instead of leaving such an answer out of the verdict. */
  requiresAudibleAnswers: z.boolean().optional(),
});
export type CompletionOptions = z.infer<typeof completionOptionsSchema>;

const mockTurnSchema = z.object({
  questionId: z.string(),
  question: z.string(),
  kind: questionKindSchema,
  topicId: z.string(),
  topic: localizedTextSchema,
  /** `inaudible` is a recording that gave no transcript; the question can be answered again. */
  status: z.enum(['unanswered', 'transcribing', 'answered', 'inaudible']),
  transcript: z.string(),
  durationMs: z.int().nullable(),
  longPauseCount: z.int().nullable(),
  grade: answerGradeSchema.nullable(),
});
export type MockTurn = z.infer<typeof mockTurnSchema>;

export const mockSessionSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.string(),
  questionSetId: z.string(),
  title: localizedTextSchema,
  mode: mockModeSchema,
  language: languageSchema,
  questionCount: z.int(),
  /** Null until the session is completed. */
  score: scoreSchema.nullable(),
  /** On a retry, the score of the answer that it repeats. */
  previousScore: scoreSchema.nullable(),
  createdAt: timestampSchema,
});
export type MockSessionSummary = z.infer<typeof mockSessionSummarySchema>;

export const mockSessionSchema = mockSessionSummarySchema.extend({
  turns: z.array(mockTurnSchema),
  verdict: verdictSchema.nullable(),
  verdictText: z.string().nullable(),
  verdictAudioUrl: z.string().nullable(),
});
export type MockSession = z.infer<typeof mockSessionSchema>;

export function needsAnswer({ status }: MockTurn): boolean {
  return status === 'unanswered' || status === 'inaudible';
}
