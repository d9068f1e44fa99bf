import { expect, it } from 'vitest';
import { calculateRealSalaries, calculateSalarySteps } from '../index.ts';

const PRICE_INDEX = {
  items: [
    { month: '2026-01', value: 100 },
    { month: '2026-02', value: 125 },
    { month: '2026-03', value: 200 },
  ],
};

function calculateSteps(previousDate, raiseDate) {
  const entries = [
    { type: 'salary', amount: 60_000, date: raiseDate },
    { type: 'salary', amount: 50_000, date: previousDate },
  ];
  return calculateSalarySteps(entries, PRICE_INDEX);
}

it('deflates a raise by the inflation between the two salaries', () => {
  const { nominalPercent, realRaise } = calculateSteps('2026-01-15', '2026-02-01')[1];

  expect(nominalPercent).toBeCloseTo(20);
  expect(realRaise).toEqual({ percent: expect.closeTo(-4), breakEvenAmount: 100_000, isPartial: false });
});

it('marks a raise after the last index month as partial', () => {
  expect(calculateSteps('2026-01-15', '2026-06-01')[1].realRaise).toMatchObject({ percent: -40, isPartial: true });
});

it.each([
  ['before the first index month', '2025-06-01', '2026-02-01'],
  ['in the last index month', '2026-03-01', '2026-09-01'],
])('gives no real raise when the previous salary is %s', (_description, previousDate, raiseDate) => {
  expect(calculateSteps(previousDate, raiseDate)[1].realRaise).toBeNull();
});

it('ends the real series at the last index month', () => {
  expect(calculateRealSalaries(calculateSteps('2026-02-10', '2026-06-01'), PRICE_INDEX)).toEqual([
    { month: '2026-02', amount: 80_000 },
    { month: '2026-03', amount: 50_000 },
  ]);
});
