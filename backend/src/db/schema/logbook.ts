import type { LogEntryType } from '@kerteriz/shared/logbook';
import { date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../ownedColumns.ts';

export const logEntries = pgTable(
  'log_entries',
  {
    ...syncedColumns,
    type: text().$type<LogEntryType>().notNull(),
    title: text().notNull(),
    amount: integer(),
    date: date().notNull(),
  },
  (table) => [index().on(table.userId, table.date)],
);
