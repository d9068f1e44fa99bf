import type { PaidPlan, StoreName } from '@kerteriz/shared/billing';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns.ts';
import { ownerColumns, recordColumns } from '../ownedColumns.ts';

/** The state of each store subscription, as the store last reported it. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    ...recordColumns,
    store: text().$type<StoreName>().notNull(),
    /** Apple's original transaction id or Google's purchase token. */
    purchaseToken: text().notNull(),
    plan: text().$type<PaidPlan>().notNull(),
    isActive: boolean().notNull(),
    willRenew: boolean().notNull(),
    isSandbox: boolean().notNull(),
    /** A plan change issued a new purchase token. This one never grants a plan again. */
    isReplaced: boolean().notNull().default(false),
    startedAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
    checkedAt: isoTimestamp().notNull(),
    /** Null once the subscription can no longer recover. */
    nextCheckAt: isoTimestamp(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex().on(table.store, table.purchaseToken),
    index()
      .on(table.nextCheckAt)
      .where(sql`next_check_at is not null`),
  ],
);

/** A plan that the operator gave with `set-plan`. It lasts until the operator changes it. */
export const planGrants = pgTable(
  'plan_grants',
  { ...ownerColumns, plan: text().$type<PaidPlan>().notNull(), startedAt: isoTimestamp().notNull() },
  (table) => [primaryKey({ columns: [table.userId] })],
);
