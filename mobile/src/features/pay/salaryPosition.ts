import { getBandPosition, type PayRange } from '@kerteriz/shared/pay';

interface SalaryPosition {
  name: 'below' | 'lowerHalf' | 'upperHalf' | 'above';
  /** The distance to the next higher point of the range. */
  gap: number;
}

export function getSalaryPosition(amount: number, range: PayRange): SalaryPosition {
  const position = getBandPosition(amount, range);
  if (position === 'below') return { name: 'below', gap: range.low - amount };
  if (position === 'above') return { name: 'above', gap: 0 };
  return amount < range.typical
    ? { name: 'lowerHalf', gap: range.typical - amount }
    : { name: 'upperHalf', gap: range.high - amount };
}
