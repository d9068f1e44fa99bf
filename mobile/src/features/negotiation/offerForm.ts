import { formatNumber, type Language } from '@kerteriz/shared/locale';
import {
  DEFAULT_OFFER_TERMS,
  monthlySalarySchema,
  offerTermSchemas,
  type OfferTerms,
} from '@kerteriz/shared/negotiation';
import { amountTypeSchema, optionalTypedAmountSchema, typedAmountSchema } from '@kerteriz/shared/pay';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

const typedSalarySchema = typedAmountSchema.pipe(monthlySalarySchema);

/** The typed amount is kept, but not validated, while the switch is off. */
const currentSalarySchema = z
  .object({ isEnabled: z.boolean(), amountType: amountTypeSchema, monthlyAmount: z.string() })
  .transform(({ isEnabled, ...salary }) => (isEnabled ? salary : null))
  .pipe(z.object({ amountType: amountTypeSchema, monthlyAmount: typedSalarySchema }).nullable());

export const offerFormSchema = z.object({
  ...offerTermSchemas,
  monthlyAmount: typedSalarySchema,
  annualBonus: optionalTypedAmountSchema,
  monthlyMealCard: optionalTypedAmountSchema,
  monthlyTransport: optionalTypedAmountSchema,
  carriedTaxBase: optionalTypedAmountSchema,
  currentSalary: currentSalarySchema,
});
export type OfferFormValues = z.input<typeof offerFormSchema>;
export type OfferFormControl = Control<OfferFormValues, unknown, OfferTerms>;

export function buildOfferFormValues(knownTerms: Partial<OfferTerms>, language: Language): OfferFormValues {
  const terms: OfferTerms = {
    ...DEFAULT_OFFER_TERMS,
    company: '',
    amountType: 'gross',
    monthlyAmount: 0,
    ...knownTerms,
  };
  const formatAmount = (amount = 0): string =>
    amount === 0 ? '' : formatNumber(amount, language, Number.isInteger(amount) ? 0 : 2);
  return {
    ...terms,
    monthlyAmount: formatAmount(terms.monthlyAmount),
    annualBonus: formatAmount(terms.annualBonus),
    monthlyMealCard: formatAmount(terms.monthlyMealCard),
    monthlyTransport: formatAmount(terms.monthlyTransport),
    carriedTaxBase: formatAmount(terms.carriedTaxBase),
    currentSalary: {
      isEnabled: terms.currentSalary !== null,
      amountType: terms.currentSalary?.amountType ?? 'net',
      monthlyAmount: formatAmount(terms.currentSalary?.monthlyAmount),
    },
  };
}
