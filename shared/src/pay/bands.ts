import { z } from 'zod';
import { gradeSchema, jobFunctionSchema, provinceSchema } from '../career/index.ts';
import { localizedTextSchema } from '../locale/index.ts';

export const bandQuerySchema = z.object({ function: jobFunctionSchema, grade: gradeSchema, city: provinceSchema });
export type BandQuery = z.infer<typeof bandQuerySchema>;

export const payRangeSchema = z.object({ low: z.number(), typical: z.number(), high: z.number() });
export type PayRange = z.infer<typeof payRangeSchema>;

export const payBandSchema = bandQuerySchema.extend({
  /** Mean monthly net pay over a calendar year. */
  net: payRangeSchema,
  gross: payRangeSchema,
  /** A `survey` band holds quartiles. An `estimate` comes from mean earnings and assumed multipliers. */
  basis: z.enum(['survey', 'estimate']),
  source: localizedTextSchema,
  /** The year or `YYYY-MM` month that the source describes. */
  sourcePeriod: z.string(),
  sampleSize: z.int().nullable(),
  /** The month whose prices the amounts are in. */
  priceMonth: z.string(),
  payrollYear: z.int(),
});
export type PayBand = z.infer<typeof payBandSchema>;

export const bandPositionSchema = z.enum(['below', 'inside', 'above']);
export type BandPosition = z.infer<typeof bandPositionSchema>;

export function getBandPosition(amount: number, { low, high }: PayRange): BandPosition {
  if (amount < low) return 'below';
  return amount > high ? 'above' : 'inside';
}

export function isSameBandQuery(first: BandQuery, second: BandQuery): boolean {
  return first.function === second.function && first.grade === second.grade && first.city === second.city;
}

export const salaryLookupSchema = z.object({ id: z.string(), createdAt: z.string(), band: payBandSchema });
export type SalaryLookup = z.infer<typeof salaryLookupSchema>;
