import { gradeSchema, typedJobFunctionSchema } from '@kerteriz/shared/career';
import { z } from 'zod';
import { amountCellSchema, indexCellSchema, monthCellSchema, singleLineSchema } from '../../csv/cellSchemas.ts';

export const indexRowSchema = z.object({ month: monthCellSchema, index_2025_100: indexCellSchema });

export const bandRowSchema = z.object({
  function: typedJobFunctionSchema,
  grade: z.string().toUpperCase().pipe(gradeSchema),
  low: amountCellSchema,
  typical: amountCellSchema,
  high: amountCellSchema,
  month: monthCellSchema,
  source: singleLineSchema.min(1).max(200),
  sample_size: z.union([z.literal(''), amountCellSchema.pipe(z.int())], 'must be an integer or blank').optional(),
});
