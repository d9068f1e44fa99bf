import { getIstanbulMonth } from '@kerteriz/shared/locale';
import { getRequiredPlan, getUsageResetDate, hasFeature, type PlanFeature, type Usage } from '@kerteriz/shared/plans';
import { and, count, eq } from 'drizzle-orm';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { usageRecords } from '../../db/schema/usage.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';

export function assertPlanFeature({ user }: UserContext, feature: PlanFeature): void {
  if (hasFeature(user.plan, feature)) return;
  throw new ApiError('plan_required', `${feature} requires plan ${getRequiredPlan(feature)} or above`, { feature });
}

const selectUsedCounts = defineUserQuery('count_usage', { month: 'text' }, ({ user, month }) =>
  selectJson({ meter: usageRecords.meter, usedCount: count() })
    .from(usageRecords)
    .where(and(eq(usageRecords.userId, user.id), eq(usageRecords.month, month), eq(usageRecords.status, 'committed')))
    .groupBy(usageRecords.meter),
);

/** Returns the committed uses of the current month in Europe/Istanbul. */
export async function getUsage(context: UserContext): Promise<Usage> {
  const now = context.getNow();
  const month = getIstanbulMonth(now);
  const rows = await selectUsedCounts(context, { month });

  const counts = { tailoredCvs: 0, salaryLookups: 0, voiceMocks: 0 };
  for (const { meter, usedCount } of rows) counts[meter] = usedCount;
  return { userId: context.user.id, month, ...counts, resetDate: getUsageResetDate(now) };
}
