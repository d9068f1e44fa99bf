import type { MockMode, MockTurn, Verdict } from '@kerteriz/shared/interview';
import type { Language, Localized } from '@kerteriz/shared/locale';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { RecordingFormat } from '../../providers/transcriber.ts';
import { bytea, isoTimestamp } from '../columns.ts';
import { recordColumns } from '../ownedColumns.ts';

export const mockSessions = pgTable(
  'mock_sessions',
  {
    ...recordColumns,
    role: text().notNull(),
    questionSetId: text().notNull(),
    title: jsonb().$type<Localized>().notNull(),
    mode: text().$type<MockMode>().notNull(),
    language: text().$type<Language>().notNull(),
    turns: jsonb().$type<MockTurn[]>().notNull(),
    score: integer(),
    previousScore: integer(),
    verdict: jsonb().$type<Verdict>(),
    verdictText: text(),
    idempotencyKey: text(),
  },
  (table) => [index().on(table.userId, table.createdAt), uniqueIndex().on(table.userId, table.idempotencyKey)],
);

/** The transcription queue. A row is deleted in the transaction that stores its transcript. */
export const mockRecordings = pgTable(
  'mock_recordings',
  {
    ...recordColumns,
    sessionId: uuid()
      .notNull()
      .references(() => mockSessions.id, { onDelete: 'cascade' }),
    turnIndex: integer().notNull(),
    audio: bytea().notNull(),
    format: text().$type<RecordingFormat>().notNull(),
    language: text().$type<Language>().notNull(),
    /** While this is in the future, one process is transcribing the row. */
    leaseExpiresAt: isoTimestamp(),
  },
  (table) => [index().on(table.userId), uniqueIndex().on(table.sessionId, table.turnIndex)],
);
