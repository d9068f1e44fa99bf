import type { BillingStatus } from '@kerteriz/shared/billing';
import { PLANS, type Plan } from '@kerteriz/shared/plans';
import { and, desc, eq, ne } from 'drizzle-orm';
import maxBy from 'lodash/maxBy.js';
import { defineBatchedQuery, selectJson } from '../../db/batchedQuery.ts';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/auth.ts';
import { planGrants, subscriptions } from '../../db/schema/billing.ts';
import type { UserContext } from '../../dependencies.ts';

export type SubscriptionRow = typeof subscriptions.$inferSelect;

function findHighestEntitlement<Item extends { plan: Plan }>(items: Item[]): Item | undefined {
  return maxBy(items, ({ plan }) => PLANS.indexOf(plan));
}

const selectActiveSubscriptions = defineBatchedQuery('list_active_subscriptions', { userId: 'uuid' }, ({ userId }) =>
  selectJson(subscriptions)
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), eq(subscriptions.isActive, true)))
    .orderBy(desc(subscriptions.expiresAt)),
);

const selectGrants = defineBatchedQuery('list_plan_grants', { userId: 'uuid' }, ({ userId }) =>
  selectJson(planGrants).from(planGrants).where(eq(planGrants.userId, userId)),
);

/** Returns the active subscription or grant with the highest plan, or undefined when the user has neither. */
export async function findEntitlement(
  db: Database,
  userId: string,
): Promise<{ plan: Plan; startedAt: string } | undefined> {
  const grants = await selectGrants(db, { userId });
  return findHighestEntitlement([...(await selectActiveSubscriptions(db, { userId })), ...grants]);
}

/** Stores the plan that the user is entitled to. The row lock orders concurrent recalculations. */
export async function recalculatePlan(transaction: Database, userId: string): Promise<Plan> {
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  const plan = (await findEntitlement(transaction, userId))?.plan ?? 'free';
  await transaction.update(users).set({ plan }).where(eq(users.id, userId));
  return plan;
}

/** Gives `plan` without a purchase; `free` removes the grant. Returns the resulting plan, which a subscription can exceed. */
export function grantPlan({ db, user, getNow }: UserContext, plan: Plan): Promise<Plan> {
  return db.transaction(async (transaction) => {
    if (plan === 'free') {
      await transaction.delete(planGrants).where(eq(planGrants.userId, user.id));
    } else {
      const grant = { userId: user.id, plan, startedAt: getNow().toISOString() };
      const update = { target: planGrants.userId, set: grant, setWhere: ne(planGrants.plan, plan) };
      await transaction.insert(planGrants).values(grant).onConflictDoUpdate(update);
    }
    return recalculatePlan(transaction, user.id);
  });
}

export async function getBillingStatus({ db, user }: UserContext): Promise<BillingStatus> {
  const activeSubscriptions = await selectActiveSubscriptions(db, { userId: user.id });
  return { plan: user.plan, subscription: findHighestEntitlement(activeSubscriptions) ?? null };
}
