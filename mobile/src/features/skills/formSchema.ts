import { gapFactorsSchema, skillFieldsSchema } from '@kerteriz/shared/skills';
import { z } from 'zod';

const DECIMAL_PATTERN = /^(\d+|\d*[.,]\d+)$/;

/** Reads a decimal comma or point. An untouched or empty field gives undefined, which keeps the current value. */
function createTypedFactorSchema(factorSchema: z.ZodNumber): z.ZodType<number | undefined, string | null> {
  return z
    .string()
    .trim()
    .nullable()
    .transform((text) => {
      if (!text) return undefined;
      return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
    })
    .pipe(factorSchema.optional());
}

const { premium, outlook, weeksToBridge } = gapFactorsSchema.shape;

export const typedFactorsSchema = z.object({
  premium: createTypedFactorSchema(premium),
  outlook: createTypedFactorSchema(outlook),
  weeksToBridge: createTypedFactorSchema(weeksToBridge),
});

export const skillFormSchema = skillFieldsSchema.required().extend(typedFactorsSchema.shape);
export type SkillFormInput = z.input<typeof skillFormSchema>;
export type SkillFormOutput = z.output<typeof skillFormSchema>;
