import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { FieldClocks } from '../../services/sync/mergeFields.ts';
import { isoTimestamp } from '../columns.ts';
import { ownerColumns } from '../ownedColumns.ts';

export const recordClocks = pgTable(
  'record_clocks',
  {
    ...ownerColumns,
    entity: text().notNull(),
    recordId: uuid().notNull(),
    clocks: jsonb().$type<FieldClocks>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.entity, table.recordId] })],
);

export const appliedMutations = pgTable(
  'applied_mutations',
  { ...ownerColumns, mutationId: text().notNull(), appliedAt: isoTimestamp().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);
