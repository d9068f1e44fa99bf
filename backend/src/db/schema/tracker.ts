import type { Localized } from '@kerteriz/shared/locale';
import type { EventType, Outcome, Stage, StageChange } from '@kerteriz/shared/tracker';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns.ts';
import { syncedColumns } from '../ownedColumns.ts';
import { cvVersions } from './cvStudio.ts';
import { jobs } from './jobs.ts';

export const applications = pgTable(
  'applications',
  {
    ...syncedColumns,
    jobId: uuid().references(() => jobs.id, { onDelete: 'set null' }),
    company: text().notNull(),
    role: text().notNull(),
    sourceUrl: text(),
    stage: text().$type<Stage>().notNull(),
    outcome: text().$type<Outcome>(),
    directorNote: text().notNull(),
    /** The same note in every language, so that it follows a change of the user's language. */
    directorNoteTranslations: jsonb().$type<Localized>(),
    stageChangedAt: isoTimestamp().notNull(),
    stageHistory: jsonb().$type<StageChange[]>().notNull().default([]),
    notes: text().notNull().default(''),
    contactName: text(),
    contactEmail: text(),
    contactPhone: text(),
    nextEventAt: isoTimestamp(),
    nextEventType: text().$type<EventType>(),
    cvVersionId: uuid().references(() => cvVersions.id, { onDelete: 'set null' }),
    followedUpAt: isoTimestamp(),
  },
  (table) => [index().on(table.userId), index().on(table.jobId), index().on(table.cvVersionId)],
);
