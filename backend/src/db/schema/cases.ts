import type { CaseReview } from '@kerteriz/shared/cases';
import { index, integer, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { recordColumns } from '../ownedColumns.ts';

export const caseAttempts = pgTable(
  'case_attempts',
  {
    ...recordColumns,
    caseId: text().notNull(),
    answer: text().notNull(),
    grade: integer().notNull(),
    review: jsonb().$type<CaseReview>().notNull(),
    idempotencyKey: text(),
  },
  (table) => [index().on(table.userId, table.createdAt), uniqueIndex().on(table.userId, table.idempotencyKey)],
);
