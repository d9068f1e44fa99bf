import { z } from 'zod';
import { calendarDateSchema, createFreeTextSchema } from '../api/index.ts';
import type { Entity } from '../sync/index.ts';

export const MAX_SKILL_NAME_LENGTH = 100;
const MAX_WEEKS_TO_BRIDGE = 520;

export const gapFactorsSchema = z.object({
  premium: z.number().min(0).max(1),
  outlook: z.number().min(0).max(1),
  weeksToBridge: z.int().min(1).max(MAX_WEEKS_TO_BRIDGE),
});
export type GapFactors = z.infer<typeof gapFactorsSchema>;
export const GAP_FACTOR_NAMES = gapFactorsSchema.keyof().options;

/** The estimate for a skill that the taxonomy lacks. */
export const DEFAULT_GAP_FACTORS: GapFactors = { premium: 0.5, outlook: 0.5, weeksToBridge: 6 };

export const skillFieldsSchema = gapFactorsSchema.partial().extend({
  name: createFreeTextSchema(MAX_SKILL_NAME_LENGTH, 1),
  level: z.int().min(1).max(5).optional(),
  lastUsed: calendarDateSchema.nullish(),
  isGap: z.boolean().optional(),
});
export type SkillFields = z.infer<typeof skillFieldsSchema>;

export const skillSchema = gapFactorsSchema.extend({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  level: z.int(),
  lastUsed: z.string().nullable(),
  isGap: z.boolean(),
  /** The taxonomy keyword that `name` spells. */
  keywordId: z.string().nullable(),
  /** The factors that the user has not set. */
  estimatedFactors: z.array(gapFactorsSchema.keyof()),
  /** The evidence from the CV, the postings or the target persona, as a sentence. */
  reason: z.string().nullable(),
  /** An exercise that refreshes the skill; null until the skill has synced. */
  refreshAdvice: z.string().nullable(),
});
export type Skill = z.infer<typeof skillSchema>;

export const skillEntity: Entity<Skill, SkillFields> = {
  name: 'skill',
  path: '/skills',
  itemSchema: skillSchema,
  fieldsSchema: skillFieldsSchema,
};
