import { z } from 'zod';
import { getIstanbulMonth } from '../locale/index.ts';

/** In ascending order of price. */
export const PLANS = ['free', 'standard', 'pro', 'premium'] as const;
export const planSchema = z.enum(PLANS);
export type Plan = z.infer<typeof planSchema>;

export const METERS = ['tailoredCvs', 'salaryLookups', 'voiceMocks'] as const;
export const meterSchema = z.enum(METERS);
export type Meter = z.infer<typeof meterSchema>;

const STANDARD_FEATURES = ['salaryLookup', 'profileAudit'] as const;
const PRO_FEATURES = [...STANDARD_FEATURES, 'mockInterview', 'casePractice', 'negotiation', 'signals'] as const;
const PREMIUM_FEATURES = [...PRO_FEATURES, 'expertSession'] as const;

export const planFeatureSchema = z.enum(PREMIUM_FEATURES);
export type PlanFeature = z.infer<typeof planFeatureSchema>;

interface Entitlements {
  features: readonly PlanFeature[];
  monthlyLimits: Record<Meter, number>;
}

/** The only table of gates and limits. Whatever it does not name is free. */
const PLAN_ENTITLEMENTS: Record<Plan, Entitlements> = {
  free: { features: [], monthlyLimits: { tailoredCvs: 1, salaryLookups: 0, voiceMocks: 0 } },
  standard: { features: STANDARD_FEATURES, monthlyLimits: { tailoredCvs: 30, salaryLookups: 50, voiceMocks: 0 } },
  pro: { features: PRO_FEATURES, monthlyLimits: { tailoredCvs: 30, salaryLookups: 50, voiceMocks: 8 } },
  premium: { features: PREMIUM_FEATURES, monthlyLimits: { tailoredCvs: 30, salaryLookups: 50, voiceMocks: 8 } },
};

export function isHigherPlan(plan: Plan, otherPlan: Plan): boolean {
  return PLANS.indexOf(plan) > PLANS.indexOf(otherPlan);
}

export function hasFeature(plan: Plan, feature: PlanFeature): boolean {
  return PLAN_ENTITLEMENTS[plan].features.includes(feature);
}

export function getMonthlyLimit(plan: Plan, meter: Meter): number {
  return PLAN_ENTITLEMENTS[plan].monthlyLimits[meter];
}

/** Returns the cheapest plan that includes `feature`. */
export function getRequiredPlan(feature: PlanFeature): Plan {
  return PLANS.find((plan) => hasFeature(plan, feature)) ?? 'premium';
}

/** Returns the cheapest plan with a higher limit for `meter`, or undefined when no plan offers more. */
export function findPlanWithHigherLimit(currentPlan: Plan, meter: Meter): Plan | undefined {
  return PLANS.find((plan) => getMonthlyLimit(plan, meter) > getMonthlyLimit(currentPlan, meter));
}

/** Returns the `YYYY-MM-DD` date on which the counters next reset: the 1st, in Europe/Istanbul. */
export function getUsageResetDate(now: Date): string {
  const date = new Date(`${getIstanbulMonth(now)}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + 1);
  return date.toISOString().slice(0, 10);
}

export const usageSchema = z.object({
  userId: z.string(),
  month: z.string(),
  tailoredCvs: z.int(),
  salaryLookups: z.int(),
  voiceMocks: z.int(),
  /** The first day of the next month, when the counters reset. */
  resetDate: z.iso.date(),
});
export type Usage = z.infer<typeof usageSchema>;
