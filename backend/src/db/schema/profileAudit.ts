import type { SectionAudit } from '@kerteriz/shared/profile-audit';
import { index, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { recordColumns } from '../ownedColumns.ts';

export const profileAudits = pgTable(
  'profile_audits',
  {
    ...recordColumns,
    headline: jsonb().$type<SectionAudit>().notNull(),
    about: jsonb().$type<SectionAudit>().notNull(),
    activity: jsonb().$type<SectionAudit>().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);
