import { describe, expect, it } from 'vitest';
import { calculateFunnel, countOverdueDays, findWeakestStep } from '../index.ts';

function buildApplication(...stages) {
  return { stage: stages.at(-1), outcome: null, stageHistory: stages.map((stage) => ({ stage, changedAt: '' })) };
}

describe('calculateFunnel', () => {
  it('counts skipped stages and closed applications', () => {
    const steps = calculateFunnel([
      buildApplication('saved'),
      buildApplication('applied'),
      buildApplication('hm', 'closed'),
    ]);

    expect(steps.map((step) => step.count)).toEqual([2, 1, 1, 0, 0]);
    expect(steps.map((step) => step.conversionPercent)).toEqual([null, 50, 100, 0, null]);
  });

  it('does not count a stage that the card was moved back from', () => {
    expect(calculateFunnel([buildApplication('offer', 'applied')]).map((step) => step.count)).toEqual([1, 0, 0, 0, 0]);
  });
});

it('ignores small samples when it finds the weakest step', () => {
  const applications = ['applied', 'applied', 'applied', 'recruiter', 'recruiter'].map((stage) =>
    buildApplication(stage),
  );

  expect(findWeakestStep(calculateFunnel(applications))).toMatchObject({ stage: 'recruiter', conversionPercent: 40 });
});

describe('countOverdueDays', () => {
  const application = {
    stage: 'applied',
    stageChangedAt: '2026-12-30T09:00:00Z',
    nextEventAt: null,
    followedUpAt: null,
  };

  it.each([
    [{}, 9],
    [{ stageChangedAt: '2027-01-01T20:59:00Z' }, 7],
    [{ stageChangedAt: '2027-01-01T21:00:00Z' }, null],
    [{ stage: 'saved' }, null],
    [{ nextEventAt: '2027-01-12T11:00:00Z' }, null],
    [{ followedUpAt: '2027-01-07T11:00:00Z' }, null],
  ])('with %j returns %s', (overrides, expectedDayCount) => {
    expect(countOverdueDays({ ...application, ...overrides }, new Date('2027-01-08T09:00:00Z'))).toBe(expectedDayCount);
  });
});
