import type { AnnualPackage, Offer, OfferTerms } from '@kerteriz/shared/negotiation';
import {
  calculateAnnualNet,
  calculateEquivalentGross,
  calculatePayslips,
  MONTHS_PER_YEAR,
  roundToKurus,
  type PayrollParameters,
} from '@kerteriz/shared/pay';
import mapValues from 'lodash/mapValues.js';
import range from 'lodash/range.js';
import sum from 'lodash/sum.js';

export type OfferPay = Pick<Offer, 'monthlyNetAmounts' | 'averageMonthlyNet' | 'annualPackage'>;

/** Extra payments and the bonus are taxed on top of the salary, as if they were spread evenly over the year. */
export function calculateAnnualPackage(terms: OfferTerms, payroll: PayrollParameters): AnnualPackage {
  const { amountType, monthlyAmount, paymentsPerYear, annualBonus } = terms;
  const convertToNet = (annualAmount: number): number =>
    calculateAnnualNet({ amountType, monthlyAmount: annualAmount / MONTHS_PER_YEAR }, payroll);
  const salary = convertToNet(monthlyAmount * MONTHS_PER_YEAR);
  const fixedPay = convertToNet(monthlyAmount * paymentsPerYear);
  const components = {
    salary,
    extraPayments: fixedPay - salary,
    bonus: convertToNet(monthlyAmount * paymentsPerYear + annualBonus) - fixedPay,
    mealCard: terms.monthlyMealCard * MONTHS_PER_YEAR,
    transport: terms.monthlyTransport * MONTHS_PER_YEAR,
  };
  return mapValues({ ...components, total: sum(Object.values(components)) }, roundToKurus);
}

function calculateMonthlyNetAmounts(terms: OfferTerms, payroll: PayrollParameters): number[] {
  const payslips = calculatePayslips(terms, payroll, terms);
  return [...range(1, terms.startMonth).fill(0), ...payslips.map(({ net }) => net)];
}

export function calculateOfferPay(terms: OfferTerms, payroll: PayrollParameters): OfferPay {
  const annualPackage = calculateAnnualPackage(terms, payroll);
  return {
    annualPackage,
    monthlyNetAmounts: calculateMonthlyNetAmounts(terms, payroll),
    averageMonthlyNet: roundToKurus((annualPackage.salary + annualPackage.extraPayments) / MONTHS_PER_YEAR),
  };
}

/** Returns the `monthlyAmount` at which `terms` would pay `averageMonthlyNet`. */
export function convertToMonthlyAmount(
  averageMonthlyNet: number,
  terms: OfferTerms,
  payroll: PayrollParameters,
): number {
  const amount = terms.amountType === 'net' ? averageMonthlyNet : calculateEquivalentGross(averageMonthlyNet, payroll);
  return (amount * MONTHS_PER_YEAR) / terms.paymentsPerYear;
}
