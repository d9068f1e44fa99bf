import { getIstanbulMonth } from '@kerteriz/shared/locale';
import { getRequiredPlan, getUsageResetDate, hasFeature, type PlanFeature, type Usage } from '@kerteriz/shared/plans';
import { and, count, eq, sql } from 'drizzle-orm';
import { cachePerDatabase } from '../../db/cachePerDatabase.ts';
import { usageRecords } from '../../db/schema/usage.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';

export function assertPlanFeature({ user }: UserContext, feature: PlanFeature): void {
  if (hasFeature(user.plan, feature)) return;
  throw new ApiError('plan_required', `${feature} requires plan ${getRequiredPlan(feature)} or above`, { feature });
}

const getUsageStatement = cachePerDatabase((db) =>
  db
    .select({ meter: usageRecords.meter, usedCount: count() })
    .from(usageRecords)
    .where(
      and(
        eq(usageRecords.userId, sql.placeholder('userId')),
        eq(usageRecords.month, sql.placeholder('month')),
        eq(usageRecords.status, 'committed'),
      ),
    )
    .groupBy(usageRecords.meter)
    .prepare('count_usage'),
);

/** Returns the committed uses of the current month in Europe/Istanbul. */
export async function getUsage({ db, user, getNow }: UserContext): Promise<Usage> {
  const now = getNow();
  const month = getIstanbulMonth(now);
  const rows = await getUsageStatement(db).execute({ userId: user.id, month });

  const counts = { tailoredCvs: 0, salaryLookups: 0, voiceMocks: 0 };
  for (const { meter, usedCount } of rows) counts[meter] = usedCount;
  return { userId: user.id, month, ...counts, resetDate: getUsageResetDate(now) };
}
