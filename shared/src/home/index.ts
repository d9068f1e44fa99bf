import { z } from 'zod';
import { gradeSchema, jobFunctionSchema } from '../career/index.ts';
import type { Entity } from '../sync/index.ts';

const dailyActionKindSchema = z.enum([
  'offerDeadline',
  'interview',
  'applicationDeadline',
  'companyRisk',
  'uploadCv',
  'followUp',
  'cvFix',
  'sendApplication',
  'analysePosting',
  'skillGap',
  'academyTask',
  'updateLogbook',
]);
export type DailyActionKind = z.infer<typeof dailyActionKindSchema>;

const dailyActionFieldsSchema = z.object({ status: z.enum(['open', 'done', 'skipped']) });

export const dailyActionSchema = dailyActionFieldsSchema.extend({
  id: z.string(),
  userId: z.string(),
  /** The day in Europe/Istanbul. */
  date: z.string(),
  kind: dailyActionKindSchema,
  text: z.string(),
  /** The app path that the action opens. */
  target: z.string(),
});
export type DailyAction = z.infer<typeof dailyActionSchema>;

export const dailyActionEntity: Entity<DailyAction, z.infer<typeof dailyActionFieldsSchema>> = {
  name: 'dailyAction',
  path: '/daily-actions',
  itemSchema: dailyActionSchema,
  fieldsSchema: dailyActionFieldsSchema,
};

const personaSchema = z.object({
  title: z.string(),
  grade: gradeSchema,
  gradeLabel: z.string(),
  function: jobFunctionSchema,
});

export const personaMapSchema = z.object({
  current: personaSchema,
  target: personaSchema,
  /** The names of the skills between the two, in the order to close them. */
  gaps: z.array(z.string()),
});
export type PersonaMap = z.infer<typeof personaMapSchema>;
