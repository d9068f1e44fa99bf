import { z } from 'zod';
import { createFreeTextSchema, idSchema, scoreSchema, timestampSchema } from '../api/index.ts';
import { cvLineSchema, cvLinesSchema } from '../cv/index.ts';
import { MAX_CV_TEXT_LENGTH } from '../cv-files/index.ts';
import { languageSchema } from '../locale/index.ts';
import type { Entity } from '../sync/index.ts';
import { cvFixSchema } from './fixes.ts';
import { cvReportSchema } from './report.ts';

export const MAX_CV_TITLE_LENGTH = 120;
export const cvTitleSchema = createFreeTextSchema(MAX_CV_TITLE_LENGTH, 1);

/** Holds edited lines to the size limit of an import, which bounds the time that scoring takes. */
export const versionLinesSchema = cvLinesSchema.refine(
  (lines) => lines.reduce((length, { text }) => length + text.length, 0) <= MAX_CV_TEXT_LENGTH,
  `must have at most ${MAX_CV_TEXT_LENGTH} characters in total`,
);

const CV_ORIGINS = ['import', 'builder', 'edit', 'restore', 'fix', 'tailoring'] as const;
const cvOriginSchema = z.enum(CV_ORIGINS);
export type CvOrigin = z.infer<typeof cvOriginSchema>;

export const cvVersionSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  parentId: idSchema.nullable(),
  /** Set on a tailored variant, which is never the active CV. */
  jobId: idSchema.nullable(),
  title: z.string(),
  origin: cvOriginSchema,
  /** The language that the CV is written in. */
  language: languageSchema,
  atsScore: scoreSchema,
  verdict: z.string(),
  createdAt: timestampSchema,
});
export type CvVersionSummary = z.infer<typeof cvVersionSummarySchema>;

/** Returns false while a version that was made on the phone waits to be synced. Its `atsScore` is then a placeholder. */
export function isScoredVersion({ verdict }: CvVersionSummary): boolean {
  return verdict !== '';
}

export const cvVersionSchema = cvVersionSummarySchema.extend({
  lines: z.array(cvLineSchema.extend({ text: z.string() })),
  /** Null on the phone while a version that was made there waits to be synced and scored. */
  report: cvReportSchema.nullable(),
  fixes: z.array(cvFixSchema),
});
export type CvVersion = z.infer<typeof cvVersionSchema>;

/** Only `title` can change after creation. An edit of `lines` creates a child version. */
const cvVersionFieldsSchema = z.object({
  parentId: idSchema.nullable().optional(),
  title: cvTitleSchema,
  origin: cvOriginSchema.optional(),
  lines: versionLinesSchema,
});
export type CvVersionFields = z.infer<typeof cvVersionFieldsSchema>;

export const cvVersionEntity: Entity<CvVersionSummary, CvVersionFields> = {
  name: 'cvVersion',
  path: '/cv-versions',
  itemSchema: cvVersionSummarySchema,
  fieldsSchema: cvVersionFieldsSchema,
};
