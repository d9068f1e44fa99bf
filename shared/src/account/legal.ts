import { z } from 'zod';
import { calendarDateSchema } from '../api/index.ts';

export const LEGAL_DOCUMENT_NAMES = ['privacy', 'terms'] as const;
export const legalDocumentNameSchema = z.enum(LEGAL_DOCUMENT_NAMES);
export type LegalDocumentName = z.infer<typeof legalDocumentNameSchema>;

export const legalTextSchema = z.object({
  summary: z.string(),
  sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()).min(1) })),
});

/** The data controller. A detail that is not configured is absent. */
const operatorSchema = z.object({
  name: z.string().optional(),
  address: z.string().optional(),
  registration: z.string().optional(),
  email: z.string(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const legalDocumentSchema = legalTextSchema.extend({ updatedOn: calendarDateSchema, operator: operatorSchema });
export type LegalDocument = z.infer<typeof legalDocumentSchema>;
