import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../ownedColumns.ts';

/** The JSON that a read computed. Its migration makes the table unlogged, since any row can be computed again. */
export const cachedResults = pgTable(
  'cached_results',
  {
    ...ownerColumns,
    key: text().notNull(),
    /** A hash of everything that `json` was computed from. */
    inputHash: text().notNull(),
    /** The day, in Europe/Istanbul, on which `json` was computed. */
    date: date().notNull(),
    json: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
