import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns.ts';
import { recordColumns } from '../ownedColumns.ts';

export const expertSessions = pgTable(
  'expert_sessions',
  {
    ...recordColumns,
    topic: text().notNull(),
    preferredTimes: text().notNull(),
    scheduledAt: isoTimestamp(),
    meetingUrl: text(),
    cancelledAt: isoTimestamp(),
    idempotencyKey: text(),
  },
  (table) => [index().on(table.userId)],
);
