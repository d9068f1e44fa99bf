import type { PostingKeyword } from '@kerteriz/shared/jobs';
import { index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import type { PostingFacts } from '../../services/jobs/postingAnalysis.ts';
import { syncedColumns } from '../ownedColumns.ts';

/** The match has no column: it is computed on read against the active CV. */
export const jobs = pgTable(
  'jobs',
  {
    ...syncedColumns,
    company: text().notNull(),
    role: text().notNull(),
    sourceUrl: text(),
    postingText: text().notNull(),
    keywords: jsonb().$type<PostingKeyword[]>().notNull(),
    facts: jsonb().$type<PostingFacts>().notNull(),
    idempotencyKey: text(),
  },
  (table) => [index().on(table.userId, table.createdAt), uniqueIndex().on(table.userId, table.idempotencyKey)],
);
