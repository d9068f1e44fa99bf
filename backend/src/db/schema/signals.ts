import type { Signal } from '@kerteriz/shared/signals';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { SignalTopic } from '../../services/signals/classifyTitle.ts';
import { isoTimestamp } from '../columns.ts';
import { syncedColumns } from '../ownedColumns.ts';

export const companyFollows = pgTable(
  'company_follows',
  { ...syncedColumns, company: text().notNull(), tickerCode: text() },
  (table) => [index().on(table.userId)],
);

/** Public items, shared by all users. */
export const signals = pgTable(
  'signals',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Hashes of (company, title, date) and (company, title, link). An item that repeats either is a duplicate. */
    contentHash: text().notNull().unique(),
    linkHash: text().notNull().unique(),
    /** The keys of the companies and sectors that the item concerns. */
    subjectKeys: text().array().notNull(),
    topic: text().$type<SignalTopic>().notNull(),
    title: text().notNull(),
    date: date().notNull(),
    sourceUrl: text().notNull(),
    origin: text().$type<Signal['origin']>().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().using('gin', table.subjectKeys)],
);
