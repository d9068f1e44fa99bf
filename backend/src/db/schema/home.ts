import type { DailyAction, DailyActionKind } from '@kerteriz/shared/home';
import { date, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../ownedColumns.ts';

export const dailyActions = pgTable(
  'daily_actions',
  {
    ...syncedColumns,
    date: date().notNull(),
    kind: text().$type<DailyActionKind>().notNull(),
    /** Identifies what the action is about within its kind, across days. */
    subjectKey: text().notNull(),
    text: text().notNull(),
    target: text().notNull(),
    status: text().$type<DailyAction['status']>().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.date)],
);
