import type { CvLine } from '@kerteriz/shared/cv';
import type { RemovedSuggestion, TailoringChange } from '@kerteriz/shared/tailoring';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from '../ownedColumns.ts';
import { cvVersions } from './cvStudio.ts';
import { jobs } from './jobs.ts';

const jobRecordColumns = {
  ...recordColumns,
  jobId: uuid()
    .notNull()
    .references(() => jobs.id, { onDelete: 'cascade' }),
};

/** The latest run for each job. The variants of earlier runs stay in `cv_versions`. */
export const tailorings = pgTable(
  'tailorings',
  {
    ...jobRecordColumns,
    cvVersionId: uuid()
      .notNull()
      .references(() => cvVersions.id, { onDelete: 'cascade' }),
    sourceLines: jsonb().$type<CvLine[]>().notNull(),
    changes: jsonb().$type<TailoringChange[]>().notNull(),
    removedSuggestions: jsonb().$type<RemovedSuggestion[]>().notNull(),
    scoreBefore: integer().notNull(),
    scoreAfter: integer().notNull(),
    advice: text().notNull(),
  },
  (table) => [index().on(table.userId), uniqueIndex().on(table.jobId), index().on(table.cvVersionId)],
);

export const coverLetters = pgTable('cover_letters', { ...jobRecordColumns, text: text().notNull() }, (table) => [
  index().on(table.userId),
  uniqueIndex().on(table.jobId),
]);
