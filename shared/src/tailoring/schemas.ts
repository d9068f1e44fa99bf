import { z } from 'zod';
import { idSchema, scoreSchema, timestampSchema } from '../api/index.ts';
import { cvVersionSchema } from '../cv-studio/index.ts';
import { tailoringChangeSchema } from './changes.ts';

export const MAX_CHANGE_COUNT = 40;

const removedSuggestionSchema = z.object({ lineId: z.string(), text: z.string(), reason: z.string() });
export type RemovedSuggestion = z.infer<typeof removedSuggestionSchema>;

export const tailoringSchema = z.object({
  /** Null when the run changed nothing: it is not stored, and `cvVersion` is the active CV. */
  id: idSchema.nullable(),
  cvVersion: cvVersionSchema,
  sourceLines: cvVersionSchema.shape.lines,
  changes: z.array(tailoringChangeSchema),
  removedSuggestions: z.array(removedSuggestionSchema),
  /** The ATS scores of `sourceLines` and of `cvVersion`, against the posting's keywords. */
  scoreBefore: scoreSchema,
  scoreAfter: scoreSchema,
  /** What tailoring cannot do for this CV, and the fix. */
  advice: z.string().min(1),
  /** True when the active CV is no longer the one that was tailored. */
  isOutdated: z.boolean(),
});
export type Tailoring = z.infer<typeof tailoringSchema>;

export const changeSelectionSchema = z.object({ selectedChangeIds: z.array(z.string().max(60)).max(MAX_CHANGE_COUNT) });
export type ChangeSelection = z.infer<typeof changeSelectionSchema>;

export const coverLetterSchema = z.object({ jobId: idSchema, text: z.string(), createdAt: timestampSchema });
export type CoverLetter = z.infer<typeof coverLetterSchema>;
