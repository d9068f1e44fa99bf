import type { PayrollParameters } from '@kerteriz/shared/pay';
import { z } from 'zod';

export function isStrictlyIncreasing(values: number[]): boolean {
  return values.every((value, index) => value > (values[index - 1] ?? -Infinity));
}

const bracketsSchema = z
  .array(z.strictObject({ threshold: z.int(), rate: z.number().positive().max(0.55) }))
  .refine((brackets) => brackets[0]?.threshold === 0, 'the first threshold must be 0')
  .refine((brackets) => isStrictlyIncreasing(brackets.map(({ threshold }) => threshold)), 'thresholds must increase');

const payrollParametersSchema = z
  .strictObject({
    year: z.int().min(2022).max(2999),
    minimumGross: z.number().min(1000),
    sgkCeiling: z.number(),
    sgkRate: z.number().min(0).max(0.25),
    unemploymentRate: z.number().min(0).max(0.05),
    stampTaxRate: z.number().min(0).max(0.02),
    brackets: bracketsSchema,
  })
  .refine(({ sgkCeiling, minimumGross }) => sgkCeiling > minimumGross, 'sgkCeiling must exceed minimumGross');

export const payrollYearsSchema: z.ZodType<PayrollParameters[]> = z.array(payrollParametersSchema).min(1);
