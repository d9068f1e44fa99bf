import { expect, it } from 'vitest';
import { adjustForInflation } from '../index.ts';

const priceIndex = {
  items: [
    { month: '2026-01', value: 100 },
    { month: '2026-02', value: 120 },
    { month: '2026-03', value: 150 },
  ],
};

it.each([
  ['a date inside the index', '2026-02-28', 1250],
  ['a date before the index', '2020-01', 1500],
  ['a date after the index', '2026-09-01', 1000],
])('adjusts an amount paid at %s', (_, date, expected) => {
  expect(adjustForInflation(1000, date, priceIndex)).toBe(expected);
});
