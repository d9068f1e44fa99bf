import { calendarDateSchema, webUrlSchema } from '@kerteriz/shared/api';
import { z } from 'zod';
import { singleLineSchema } from '../../csv/cellSchemas.ts';

const lineSchema = singleLineSchema.max(1000);

export const sourceItemSchema = z.object({
  date: calendarDateSchema,
  title: lineSchema.min(1),
  sourceUrl: lineSchema.pipe(webUrlSchema),
  /** Empty when the company has to be found in the title. */
  company: lineSchema.default(''),
  tickerCode: lineSchema.default(''),
});
export type SourceItem = z.infer<typeof sourceItemSchema>;
