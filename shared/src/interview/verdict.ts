import { z } from 'zod';
import { scoreSchema } from '../api/index.ts';
import { languageSchema } from '../locale/index.ts';

export const questionKindSchema = z.enum(['story', 'introduction', 'motivation', 'salary']);
export type QuestionKind = z.infer<typeof questionKindSchema>;

/** What each kind of question is graded on, in the order in which a good answer covers it. */
export const CRITERIA_BY_KIND = {
  story: ['situation', 'task', 'action', 'result'],
  introduction: ['background', 'evidence', 'direction'],
  motivation: ['reason', 'evidence', 'direction'],
  salary: ['figure', 'rationale', 'terms'],
} as const satisfies Record<QuestionKind, readonly string[]>;

const criterionScoreSchema = z.object({ id: z.enum(Object.values(CRITERIA_BY_KIND).flat()), score: scoreSchema });
export type CriterionScore = z.infer<typeof criterionScoreSchema>;
export type CriterionId = CriterionScore['id'];

const critiqueSchema = z.object({
  label: z.string(),
  /** The user's own words. */
  quote: z.string(),
  fix: z.string().min(1),
});
export type Critique = z.infer<typeof critiqueSchema>;

export const answerGradeSchema = z.object({
  score: scoreSchema,
  criteria: z.array(criterionScoreSchema),
  /** The most important first. */
  critiques: z.array(critiqueSchema).min(1),
});
export type AnswerGrade = z.infer<typeof answerGradeSchema>;

const deliverySchema = z.object({
  /** Null when no answer was spoken. */
  wordsPerMinute: z.int().nullable(),
  /** Null when the recorder reported no levels. */
  longPauseCount: z.int().nullable(),
  fillerCount: z.int(),
  /** Uses of "I" and of "we", as a pronoun or a verb ending. */
  singularCount: z.int(),
  pluralCount: z.int(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const verdictSchema = z.object({
  /** The user's language at completion, which can differ from the interview's. */
  language: languageSchema,
  headline: z.string(),
  criteria: z.array(criterionScoreSchema),
  delivery: deliverySchema,
  /** Critiques of the whole interview, each with its fix. */
  notes: z.array(z.string()),
  weakestTurnIndex: z.int(),
});
export type Verdict = z.infer<typeof verdictSchema>;
