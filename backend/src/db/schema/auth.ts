import type { Language } from '@kerteriz/shared/locale';
import type { Plan } from '@kerteriz/shared/plans';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    phone: text(),
    language: text().$type<Language>().notNull().default('tr'),
    /** The highest of the user's active subscriptions and plan grant. */
    plan: text().$type<Plan>().notNull().default('free'),
    isCrashReportingEnabled: boolean().notNull().default(true),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
    deletionRequestedAt: isoTimestamp(),
  },
  (table) => [
    index()
      .on(table.deletionRequestedAt)
      .where(sql`deletion_requested_at is not null`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Both hashes are keyed with AUTH_SECRET, so the table reveals neither addresses nor codes. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
