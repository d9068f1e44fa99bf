import { z } from 'zod';
import { createFreeTextSchema } from '../api/index.ts';

export const MAX_CV_LINE_COUNT = 1000;
export const MAX_CV_LINE_LENGTH = 2000;

export const CV_SECTIONS = [
  'header',
  'summary',
  'experience',
  'education',
  'skills',
  'languages',
  'certifications',
  'projects',
  'other',
] as const;
export type CvSection = (typeof CV_SECTIONS)[number];

export const CV_LINE_KINDS = [
  'name',
  'contact',
  'heading',
  'title',
  'organization',
  'dateRange',
  'bullet',
  'text',
] as const;
export type CvLineKind = (typeof CV_LINE_KINDS)[number];

/** A line keeps its `id` across versions. Lines of one job or degree share an `entryId`. `text` has no bullet glyph. */
export const cvLineSchema = z.object({
  id: z.string().min(1).max(40),
  text: createFreeTextSchema(MAX_CV_LINE_LENGTH, 1),
  section: z.enum(CV_SECTIONS),
  kind: z.enum(CV_LINE_KINDS),
  entryId: z.string().min(1).max(40).optional(),
  /** Parts of `text` that a tailored variant sets in bold. */
  highlights: z.array(createFreeTextSchema(100, 1)).max(10).optional(),
});
export type CvLine = z.infer<typeof cvLineSchema>;

export const cvLinesSchema = z
  .array(cvLineSchema)
  .min(1)
  .max(MAX_CV_LINE_COUNT)
  .refine((lines) => new Set(lines.map((line) => line.id)).size === lines.length, 'line ids must be unique');

export function findPersonName(lines: readonly CvLine[]): string | undefined {
  return lines.find(({ kind }) => kind === 'name')?.text;
}
