import { gradeSchema, jobFunctionSchema, PROVINCES } from '@kerteriz/shared/career';
import { localizedTextSchema } from '@kerteriz/shared/locale';
import { monthSchema, payRangeSchema } from '@kerteriz/shared/pay';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';

const surveyFunctionSchema = jobFunctionSchema.extract(['software', 'data']);
const estimatedFunctionSchema = jobFunctionSchema.exclude(surveyFunctionSchema.options);
export type SurveyFunction = z.infer<typeof surveyFunctionSchema>;
export type EstimatedFunction = z.infer<typeof estimatedFunctionSchema>;

const positiveNumberSchema = z.number().positive();
const occupationSchema = z.enum(['professionals', 'managers']);
const provinceMultipliersSchema = z.object({
  listed: z.partialRecord(z.enum(PROVINCES), positiveNumberSchema),
  other: positiveNumberSchema,
});
const surveyCellsSchema = z.array(payRangeSchema.extend({ sampleSize: z.int().positive() })).min(1);

export const SURVEY = loadContent(
  'pay/survey.yaml',
  z.object({
    source: localizedTextSchema,
    month: monthSchema,
    provinceMultipliers: provinceMultipliersSchema,
    cells: z.record(surveyFunctionSchema, z.record(gradeSchema, surveyCellsSchema)),
  }),
);

export const ESTIMATE = loadContent(
  'pay/estimate.yaml',
  z.object({
    source: localizedTextSchema,
    year: z.int(),
    annualGrossEarnings: z.record(occupationSchema, positiveNumberSchema),
    annualMinimumGross: positiveNumberSchema,
    grades: z.record(gradeSchema, z.object({ occupation: occupationSchema, multiplier: positiveNumberSchema })),
    functionMultipliers: z.record(estimatedFunctionSchema, positiveNumberSchema),
    provinceMultipliers: provinceMultipliersSchema,
    rangeMultipliers: payRangeSchema,
  }),
);

export function isSurveyFunction(jobFunction: string): jobFunction is SurveyFunction {
  return jobFunction in SURVEY.cells;
}
