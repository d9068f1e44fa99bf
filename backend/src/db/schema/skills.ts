import type { JobFunction } from '@kerteriz/shared/career';
import { boolean, date, doublePrecision, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../ownedColumns.ts';

/** A null `premium`, `outlook` or `weeksToBridge` stands for the current estimate. */
export const skills = pgTable(
  'skills',
  {
    ...syncedColumns,
    name: text().notNull(),
    keywordId: text(),
    level: integer().notNull(),
    lastUsed: date(),
    isGap: boolean().notNull(),
    premium: doublePrecision(),
    outlook: doublePrecision(),
    weeksToBridge: integer(),
  },
  (table) => [index().on(table.userId)],
);
export type SkillRow = typeof skills.$inferSelect;

/** Anonymous aggregates of analysed postings. */
export const skillTrends = pgTable(
  'skill_trends',
  {
    jobFunction: text().$type<JobFunction>().notNull(),
    keywordId: text().notNull(),
    /** The rise in the share of users whose postings name the keyword, from 0 to 1. */
    shareIncrease: doublePrecision().notNull(),
    date: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.jobFunction, table.keywordId] })],
);
