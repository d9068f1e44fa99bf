import { secondsInDay, secondsInHour, secondsInMinute, secondsInWeek } from 'date-fns/constants';
import type { Quantity } from './quantities.ts';

const AMOUNT_TOLERANCE = 1e-6;
const UNIT_CONVERSIONS: Record<string, [factor: number, baseUnit: string]> = {
  decade: [120, 'month'],
  year: [12, 'month'],
  quarter: [3, 'month'],
  week: [secondsInWeek, 'second'],
  day: [secondsInDay, 'second'],
  hour: [secondsInHour, 'second'],
  minute: [secondsInMinute, 'second'],
  millisecond: [0.001, 'second'],
  point: [1, 'count'],
  perMille: [0.1, 'percent'],
  tonne: [1000, 'kilogram'],
  gram: [0.001, 'kilogram'],
  kilometre: [1000, 'metre'],
};

/** Returns `first` minus `second` in their base unit, or NaN when they have none in common. */
export function subtractAmounts(first: Quantity, second: Quantity): number {
  const [firstFactor, firstUnit] = UNIT_CONVERSIONS[first.unit] ?? [1, first.unit];
  const [secondFactor, secondUnit] = UNIT_CONVERSIONS[second.unit] ?? [1, second.unit];
  return firstUnit === secondUnit ? first.value * firstFactor - second.value * secondFactor : NaN;
}

export function hasSameAmount(first: Quantity, second: Quantity): boolean {
  return Math.abs(subtractAmounts(first, second)) < AMOUNT_TOLERANCE;
}
