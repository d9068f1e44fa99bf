import { countDaysBetween } from '@kerteriz/shared/locale';
import { adjustForInflation } from '@kerteriz/shared/pay';
import maxBy from 'lodash/maxBy.js';
import type { NegotiationInput } from './negotiationInput.ts';

/** 25 months, which covers the two annual raises before the latest one. */
const RECENT_SALARY_DAYS = 762;
/** The net pay of a gross salary varies by month, so a logged amount may differ from the average by this fraction. */
const CURRENT_SALARY_TOLERANCE = 0.15;

export interface InflationLoss {
  date: string;
  amount: number;
  adjustedAmount: number;
  percent: number;
}

/** Returns the recent logged salaries, and an older latest one only when it is still the current pay. */
export function listComparableSalaries({
  offer,
  salaryHistory,
  today,
}: NegotiationInput): NegotiationInput['salaryHistory'] {
  const isCurrentPay = (amount: number): boolean =>
    Math.abs(amount / offer.averageMonthlyNet - 1) <= CURRENT_SALARY_TOLERANCE;
  return salaryHistory.filter(
    ({ date, amount }, index) =>
      countDaysBetween(date, today) <= RECENT_SALARY_DAYS || (index === 0 && isCurrentPay(amount)),
  );
}

/** Compares the current pay with the comparable salary that has the highest real value. */
export function findInflationLoss(input: NegotiationInput): InflationLoss | undefined {
  const losses = listComparableSalaries(input)
    .map(({ amount, date }) => {
      const adjustedAmount = adjustForInflation(amount, date, input.payData.priceIndex);
      return { date, amount, adjustedAmount, percent: Math.round(100 * (adjustedAmount / amount - 1)) };
    })
    .filter(({ percent, adjustedAmount }) => percent > 0 && adjustedAmount > input.offer.averageMonthlyNet);
  return maxBy(losses, 'adjustedAmount');
}
