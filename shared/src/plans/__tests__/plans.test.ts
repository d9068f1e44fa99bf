import { expect, it } from 'vitest';
import { findPlanWithHigherLimit, getMonthlyLimit, getUsageResetDate, hasFeature, PLANS } from '../index.ts';

it.each([
  ['salaryLookup', ['standard', 'pro', 'premium']],
  ['profileAudit', ['standard', 'pro', 'premium']],
  ['mockInterview', ['pro', 'premium']],
  ['casePractice', ['pro', 'premium']],
  ['negotiation', ['pro', 'premium']],
  ['signals', ['pro', 'premium']],
  ['expertSession', ['premium']],
])('includes %s in %j', (feature, expectedPlans) => {
  expect(PLANS.filter((plan) => hasFeature(plan, feature))).toEqual(expectedPlans);
});

it.each([
  ['tailoredCvs', [1, 30, 30, 30]],
  ['salaryLookups', [0, 50, 50, 50]],
  ['voiceMocks', [0, 0, 8, 8]],
])('limits %s to %j', (meter, expectedLimits) => {
  expect(PLANS.map((plan) => getMonthlyLimit(plan, meter))).toEqual(expectedLimits);
});

it.each([
  ['free', 'tailoredCvs', 'standard'],
  ['free', 'voiceMocks', 'pro'],
  ['standard', 'tailoredCvs', undefined],
])('offers a %s user at the limit of %s the plan %s', (plan, meter, expectedPlan) => {
  expect(findPlanWithHigherLimit(plan, meter)).toBe(expectedPlan);
});

it.each([
  ['2026-12-31T20:59:59Z', '2027-01-01'],
  ['2026-12-31T21:00:00Z', '2027-02-01'],
])('resets the counters after %s on %s', (now, expectedDate) => {
  expect(getUsageResetDate(new Date(now))).toBe(expectedDate);
});
