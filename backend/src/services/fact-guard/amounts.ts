import { secondsInDay, secondsInHour, secondsInMinute, secondsInWeek } from 'date-fns/constants';
import type { Quantity } from './quantities.ts';

const AMOUNT_TOLERANCE = 1e-6;
const AMOUNT_KEY_PRECISION = 12;
const UNIT_CONVERSIONS: Record<string, { factor: number; baseUnit: string }> = {
  decade: { factor: 120, baseUnit: 'month' },
  year: { factor: 12, baseUnit: 'month' },
  quarter: { factor: 3, baseUnit: 'month' },
  week: { factor: secondsInWeek, baseUnit: 'second' },
  day: { factor: secondsInDay, baseUnit: 'second' },
  hour: { factor: secondsInHour, baseUnit: 'second' },
  minute: { factor: secondsInMinute, baseUnit: 'second' },
  millisecond: { factor: 0.001, baseUnit: 'second' },
  point: { factor: 1, baseUnit: 'count' },
  perMille: { factor: 0.1, baseUnit: 'percent' },
  tonne: { factor: 1000, baseUnit: 'kilogram' },
  gram: { factor: 0.001, baseUnit: 'kilogram' },
  kilometre: { factor: 1000, baseUnit: 'metre' },
};

function getBaseUnit({ unit }: Quantity): string {
  return UNIT_CONVERSIONS[unit]?.baseUnit ?? unit;
}

function getBaseValue({ value, unit }: Quantity): number {
  return value * (UNIT_CONVERSIONS[unit]?.factor ?? 1);
}

/** Returns `first` minus `second` in their base unit, or NaN when they have none in common. */
export function subtractAmounts(first: Quantity, second: Quantity): number {
  return getBaseUnit(first) === getBaseUnit(second) ? getBaseValue(first) - getBaseValue(second) : NaN;
}

export function hasSameAmount(first: Quantity, second: Quantity): boolean {
  return Math.abs(subtractAmounts(first, second)) < AMOUNT_TOLERANCE;
}

/** Two quantities with the same value or the same amount share one of these index keys. */
export function listAmountKeys(quantity: Quantity): number[] {
  return [quantity.value, Number(getBaseValue(quantity).toPrecision(AMOUNT_KEY_PRECISION))];
}
