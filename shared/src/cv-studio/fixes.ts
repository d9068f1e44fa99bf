import { z } from 'zod';
import { createFreeTextSchema, idSchema } from '../api/index.ts';
import { cvLineSchema, MAX_CV_LINE_LENGTH } from '../cv/index.ts';
import type { Entity } from '../sync/index.ts';

const CV_FIX_KINDS = ['quantify', 'keyword', 'clarity', 'skim'] as const;
export type CvFixKind = (typeof CV_FIX_KINDS)[number];
const CV_FIX_STATUSES = ['open', 'accepted', 'dismissed'] as const;

/** What accepting a fix does to the lines. A null `beforeLineId` is the end of the CV. */
const fixOperationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('replace') }),
  z.object({ type: z.literal('remove') }),
  z.object({ type: z.literal('move'), lineIds: z.array(z.string()), beforeLineId: z.string() }),
  z.object({
    type: z.literal('insert'),
    beforeLineId: z.string().nullable(),
    line: cvLineSchema.pick({ section: true, kind: true, entryId: true }),
    heading: z.string().optional(),
  }),
]);
export type FixOperation = z.infer<typeof fixOperationSchema>;

export const numberPromptSchema = z.object({
  /** `decrease` and `increase` ask for `before` and `after`; the others ask for `value`. */
  type: z.enum(['count', 'amount', 'percent', 'decrease', 'increase']),
  unit: z.string(),
  /** Where the user can look the number up. */
  sourceHint: z.string(),
});
export type NumberPrompt = z.infer<typeof numberPromptSchema>;

export const fixDetailsSchema = z.object({
  /** The critique and its fix, in the user's language. */
  advice: z.string(),
  lineText: z.string(),
  operation: fixOperationSchema,
  /** False when `suggestion` is not a rewrite: the user has to word the line, or choose a keyword's placement. */
  hasRewrite: z.boolean(),
  scoreGain: z.int(),
  /** An optional fix is offered in its own tab, and has no marker and no position in "Fix next". */
  isOptional: z.boolean(),
  numberPrompt: numberPromptSchema.optional(),
  keyword: z
    .object({
      id: z.string(),
      label: z.string(),
      /** The lines that the keyword can be added to. */
      placements: z.array(z.object({ lineId: z.string(), suggestion: z.string(), scoreGain: z.int() })),
    })
    .optional(),
});
export type FixDetails = z.infer<typeof fixDetailsSchema>;

export const cvFixSchema = fixDetailsSchema.extend({
  id: idSchema,
  cvVersionId: idSchema,
  lineId: z.string(),
  kind: z.enum(CV_FIX_KINDS),
  /** The proposed line, in the CV's language. That of a `quantify` fix has placeholders for the user's numbers. */
  suggestion: z.string(),
  status: z.enum(CV_FIX_STATUSES),
});
export type CvFix = z.infer<typeof cvFixSchema>;

export const fixTextSchema = createFreeTextSchema(MAX_CV_LINE_LENGTH, 1);

export const acceptFixRequestSchema = z.object({
  /** Defaults to the fix's `suggestion`. A line break starts a new line. */
  text: fixTextSchema.optional(),
  /** One of `keyword.placements`; defaults to the fix's own line. */
  lineId: cvLineSchema.shape.id.optional(),
});
export type AcceptFixRequest = z.infer<typeof acceptFixRequestSchema>;

export const fixWordingSchema = z.object({ suggestion: z.string() });
export type FixWording = z.infer<typeof fixWordingSchema>;

const cvFixFieldsSchema = z.object({ status: z.enum(['open', 'dismissed']) });

export const cvFixEntity: Entity<CvFix, z.infer<typeof cvFixFieldsSchema>> = {
  name: 'cvFix',
  path: '/cv-fixes',
  itemSchema: cvFixSchema,
  fieldsSchema: cvFixFieldsSchema,
};

/** Returns the fixes that "Fix next" steps through, highest score gain first. */
export function selectQueuedFixes<Fix extends Pick<CvFix, 'status' | 'isOptional'>>(fixes: Fix[]): Fix[] {
  return fixes.filter((fix) => fix.status === 'open' && !fix.isOptional);
}

/** Returns true when a language model may word the fix: it rewrites one line and needs no fact from the user. */
export function isRewordable({ kind, operation }: CvFix): boolean {
  return kind === 'clarity' && operation.type === 'replace';
}
