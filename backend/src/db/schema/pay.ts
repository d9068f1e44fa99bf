import type { PayBand } from '@kerteriz/shared/pay';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { recordColumns } from '../ownedColumns.ts';

/** What the operator has imported, one row per dataset. It takes precedence over `content/pay`. */
export const payDatasets = pgTable('pay_datasets', {
  name: text().primaryKey(),
  entries: jsonb().notNull(),
});

export const salaryLookups = pgTable(
  'salary_lookups',
  { ...recordColumns, band: jsonb().$type<PayBand>().notNull() },
  (table) => [index().on(table.userId, table.createdAt)],
);
