import type { CareerTarget, JobFunction, Province } from '@kerteriz/shared/career';
import type { BandQuery } from '@kerteriz/shared/pay';
import { integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../ownedColumns.ts';

export const onboardingProfiles = pgTable(
  'onboarding_profiles',
  {
    ...ownerColumns,
    function: text().$type<JobFunction>().notNull(),
    yearsExp: integer().notNull(),
    city: text().$type<Province>().notNull(),
    target: text().$type<CareerTarget>().notNull(),
    targetFunction: text().$type<JobFunction>(),
    /** The band that the profile shows until `recalculationMonth` ends. */
    bandQuery: jsonb().$type<BandQuery>().notNull(),
    recalculationMonth: text().notNull(),
    recalculationCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);
