import { cvLineSchema, type CvLine } from '@kerteriz/shared/cv';
import { z } from 'zod';

/** An empty `entryId` stands for no entry. */
export const lineFieldsSchema = cvLineSchema
  .pick({ text: true, kind: true, section: true })
  .extend({ entryId: z.string() });
export type LineFields = z.infer<typeof lineFieldsSchema>;

export function getLineFields({ text, kind, section, entryId = '' }: CvLine): LineFields {
  return { text, kind, section, entryId };
}

export function buildLine(id: string, { text, kind, section, entryId }: LineFields): CvLine {
  return { id, kind, section, text: text.replace(/\s+/g, ' '), entryId: entryId || undefined };
}
