import { z } from 'zod';
import { createFreeTextSchema, idSchema, scoreSchema, timestampSchema } from '../api/index.ts';

export const PROFILE_SECTIONS = ['headline', 'about', 'activity'] as const;
export type ProfileSection = (typeof PROFILE_SECTIONS)[number];

/** LinkedIn's character limits; that of `activity` is for one post. Every rewrite fits them. */
export const LINKEDIN_LIMITS: Record<ProfileSection, number> = { headline: 220, about: 2600, activity: 3000 };
/** Higher than LinkedIn's, so that an overlong draft and several posts can be audited. */
export const PROFILE_INPUT_LIMITS: Record<ProfileSection, number> = { headline: 500, about: 6000, activity: 10_000 };

export const profileTextsSchema = z.object({
  headline: createFreeTextSchema(PROFILE_INPUT_LIMITS.headline).default(''),
  about: createFreeTextSchema(PROFILE_INPUT_LIMITS.about).default(''),
  activity: createFreeTextSchema(PROFILE_INPUT_LIMITS.activity).default(''),
});
export type ProfileTexts = z.infer<typeof profileTextsSchema>;

const auditReasonSchema = z.object({
  label: z.string(),
  points: z.int(),
  maxPoints: z.int(),
  /** Null when the check has full points. */
  problem: z.object({ critique: z.string().min(1), fix: z.string().min(1) }).nullable(),
});
export type AuditReason = z.infer<typeof auditReasonSchema>;

const sectionAuditSchema = z.object({
  /** The pasted text without LinkedIn's page chrome. */
  original: z.string(),
  score: scoreSchema,
  /** Most points lost first. Their points sum to `score`. */
  reasons: z.array(auditReasonSchema),
  /** Equals `original` when no rewrite improves on it. Square brackets mark a fact that only the user knows. */
  rewrite: z.string(),
  rewriteScore: scoreSchema,
});
export type SectionAudit = z.infer<typeof sectionAuditSchema>;

export const profileAuditSchema = z.object({
  id: idSchema,
  headline: sectionAuditSchema,
  about: sectionAuditSchema,
  activity: sectionAuditSchema,
  createdAt: timestampSchema,
});
export type ProfileAudit = z.infer<typeof profileAuditSchema>;

export const BLANK_PATTERN = /\[[^[\]]{1,120}\]/g;

/** Returns the parts of a rewrite in square brackets, which the user has to fill in. */
export function findBlanks(text: string): string[] {
  return text.match(BLANK_PATTERN) ?? [];
}
