import { index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { bytea, isoTimestamp } from '../columns.ts';
import { recordColumns } from '../ownedColumns.ts';

/** A cache of synthesized MP3 files. */
export const speechClips = pgTable(
  'speech_clips',
  {
    ...recordColumns,
    textHash: text().notNull(),
    audio: bytea().notNull(),
    durationMs: integer().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.textHash), index().on(table.expiresAt)],
);
