import type { PaidPlan } from '@kerteriz/shared/billing';
import { getMonthlyLimit, getRequiredPlan, METERS, planFeatureSchema, PLANS } from '@kerteriz/shared/plans';
import type { TFunction } from 'i18next';

/** The gated features that have no meter. */
export const UNMETERED_FEATURES = planFeatureSchema.exclude(['salaryLookup', 'mockInterview']).options;

/** Returns what `plan` adds to the plan below it. */
export function listPlanBenefits(plan: PaidPlan, t: TFunction<['billing', 'common']>): string[] {
  const lowerPlan = PLANS[PLANS.indexOf(plan) - 1] ?? 'free';
  const raisedMeters = METERS.filter((meter) => getMonthlyLimit(plan, meter) > getMonthlyLimit(lowerPlan, meter));
  const addedFeatures = UNMETERED_FEATURES.filter((feature) => getRequiredPlan(feature) === plan);
  return [
    ...raisedMeters.map((meter) => t(`benefits.${meter}`, { limit: getMonthlyLimit(plan, meter) })),
    ...addedFeatures.map((feature) => t(`entitlements.${feature}`)),
    ...(lowerPlan === 'free' ? [] : [t('benefits.lowerPlan', { plan: t(`common:plans.${lowerPlan}`) })]),
  ];
}
