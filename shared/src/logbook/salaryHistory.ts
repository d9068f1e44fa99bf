import findLast from 'lodash/findLast.js';
import sortBy from 'lodash/sortBy.js';
import { adjustForInflation, getLatestIndexEntry, type PriceIndex } from '../pay/index.ts';
import { isSalaryEntry, type LogEntry, type SalaryEntry } from './logEntry.ts';

export interface RealRaise {
  percent: number;
  /** The previous salary in the prices of the index's latest month. */
  breakEvenAmount: number;
  /** True when the raise is later than the index, so that its last months of inflation are not counted. */
  isPartial: boolean;
}

export interface SalaryStep {
  entry: SalaryEntry;
  /** The change from the previous salary; null on the first. */
  nominalPercent: number | null;
  /** Null also when the index does not cover the month of the previous salary and a later one. */
  realRaise: RealRaise | null;
}

export interface MonthlyAmount {
  month: string;
  amount: number;
}

function calculateRealRaise(previous: SalaryEntry, entry: SalaryEntry, priceIndex: PriceIndex): RealRaise | null {
  const latestMonth = getLatestIndexEntry(priceIndex).month;
  const isCovered = priceIndex.items.some(({ month }) => month < latestMonth && previous.date.startsWith(month));
  if (!isCovered) return null;
  const breakEvenAmount = adjustForInflation(previous.amount, previous.date, priceIndex);
  return {
    percent: 100 * (adjustForInflation(entry.amount, entry.date, priceIndex) / breakEvenAmount - 1),
    breakEvenAmount,
    isPartial: entry.date.slice(0, 7) > latestMonth,
  };
}

/** Returns the salaries among `entries`, oldest first, each with its raise. */
export function calculateSalarySteps(entries: LogEntry[], priceIndex: PriceIndex | undefined): SalaryStep[] {
  const salaries = sortBy(entries.filter(isSalaryEntry), 'date', 'createdAt');
  return salaries.map((entry, index) => {
    const previous = salaries[index - 1];
    return {
      entry,
      nominalPercent: previous ? 100 * (entry.amount / previous.amount - 1) : null,
      realRaise: previous && priceIndex ? calculateRealRaise(previous, entry, priceIndex) : null,
    };
  });
}

/** Returns the salary of each month that the index covers, in the prices of the index's latest month. */
export function calculateRealSalaries(steps: SalaryStep[], priceIndex: PriceIndex): MonthlyAmount[] {
  return priceIndex.items.flatMap(({ month }) => {
    const step = findLast(steps, ({ entry }) => entry.date.slice(0, 7) <= month);
    return step ? { month, amount: adjustForInflation(step.entry.amount, month, priceIndex) } : [];
  });
}
