import type { Meter } from '@kerteriz/shared/plans';
import { index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns.ts';
import { recordColumns } from '../ownedColumns.ts';

/** One row per use of a meter. A reserved row counts until `expiresAt`, so a crashed process holds no quota. */
export const usageRecords = pgTable(
  'usage_records',
  {
    ...recordColumns,
    meter: text().$type<Meter>().notNull(),
    month: text().notNull(),
    status: text().$type<'reserved' | 'committed'>().notNull(),
    expiresAt: isoTimestamp(),
    idempotencyKey: text(),
    /** The response that a retry with the same `idempotencyKey` receives. */
    result: jsonb(),
  },
  (table) => [index().on(table.userId, table.month), uniqueIndex().on(table.userId, table.idempotencyKey)],
);
