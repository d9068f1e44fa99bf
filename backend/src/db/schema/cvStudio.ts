import type { CvLine } from '@kerteriz/shared/cv';
import type { CvFix, CvFixKind, CvOrigin, CvReport, FixDetails } from '@kerteriz/shared/cv-studio';
import type { Language } from '@kerteriz/shared/locale';
import {
  bigserial,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { syncedColumns } from '../ownedColumns.ts';

export const cvVersions = pgTable(
  'cv_versions',
  {
    ...syncedColumns,
    /** Orders versions that have the same `createdAt`. */
    sequence: bigserial({ mode: 'number' }).notNull(),
    parentId: uuid().references((): AnyPgColumn => cvVersions.id, { onDelete: 'set null' }),
    /** Not a foreign key: a variant stays a variant after its job is deleted. */
    jobId: uuid(),
    title: text().notNull(),
    origin: text().$type<CvOrigin>().notNull(),
    language: text().$type<Language>().notNull(),
    lines: jsonb().$type<CvLine[]>().notNull(),
    atsScore: integer().notNull(),
    verdict: text().notNull(),
    report: jsonb().$type<CvReport>().notNull(),
    /** The language of `verdict` and of the fixes' advice. */
    adviceLanguage: text().$type<Language>().notNull(),
  },
  (table) => [
    index('cv_versions_user_index').on(table.userId, table.createdAt, table.sequence),
    index('cv_versions_parent_index').on(table.parentId),
  ],
);

export const cvFixes = pgTable(
  'cv_fixes',
  {
    ...syncedColumns,
    cvVersionId: uuid()
      .notNull()
      .references(() => cvVersions.id, { onDelete: 'cascade' }),
    lineId: text().notNull(),
    kind: text().$type<CvFixKind>().notNull(),
    suggestion: text().notNull(),
    status: text().$type<CvFix['status']>().notNull(),
    acceptedText: text(),
    rule: text().notNull(),
    /** Identifies the same fix in another version. */
    fingerprint: text().notNull(),
    rank: integer().notNull(),
    details: jsonb().$type<FixDetails>().notNull(),
  },
  (table) => [
    uniqueIndex('cv_fixes_version_index').on(table.cvVersionId, table.fingerprint),
    index('cv_fixes_user_index').on(table.userId, table.status),
  ],
);
