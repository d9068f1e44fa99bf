import { z } from 'zod';
import { createFreeTextSchema } from '../api/index.ts';
import type { Entity } from '../sync/index.ts';

export const MAX_FOLLOW_COUNT = 200;

export const companyNameSchema = createFreeTextSchema(200, 2).regex(/[\p{L}\p{N}]/u);

const companyFollowFieldsSchema = z.object({
  company: companyNameSchema,
  tickerCode: createFreeTextSchema(10).nullable().optional(),
});
type CompanyFollowFields = z.infer<typeof companyFollowFieldsSchema>;

export const companyFollowSchema = z.object({
  id: z.string(),
  userId: z.string(),
  company: z.string(),
  tickerCode: z.string().nullable(),
  createdAt: z.string(),
});
export type CompanyFollow = z.infer<typeof companyFollowSchema>;

export const companyFollowEntity: Entity<CompanyFollow, CompanyFollowFields> = {
  name: 'companyFollow',
  path: '/company-follows',
  itemSchema: companyFollowSchema,
  fieldsSchema: companyFollowFieldsSchema,
};

export const companySuggestionSchema = z.object({
  company: z.string(),
  tickerCode: z.string().nullable(),
  sector: z.string().nullable(),
});
export type CompanySuggestion = z.infer<typeof companySuggestionSchema>;

export const signalSchema = z.object({
  id: z.string(),
  /** The followed company as the user named it, or the sector's name for a trend. */
  company: z.string(),
  type: z.enum(['filing', 'layoff', 'trend']),
  /** The source's own title. */
  title: z.string(),
  date: z.string(),
  sourceUrl: z.string(),
  origin: z.enum(['import', 'feed']),
  isRoutine: z.boolean(),
  advice: z.string().nullable(),
  followIds: z.array(z.string()),
  /** The open applications at this company. */
  applicationIds: z.array(z.string()),
  createdAt: z.string(),
});
export type Signal = z.infer<typeof signalSchema>;
