import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns.ts';
import { ownerColumns } from '../ownedColumns.ts';

export const academyProgress = pgTable(
  'academy_progress',
  {
    ...ownerColumns,
    tasksDone: text().array().notNull(),
    /** The first time that every task was done. It keeps the logbook entry from being added twice. */
    completedAt: isoTimestamp(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);
