import type { OfferTerms } from '@kerteriz/shared/negotiation';
import type { AmountType, BandQuery, Salary } from '@kerteriz/shared/pay';
import { boolean, date, index, integer, jsonb, numeric, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from '../ownedColumns.ts';
import { applications } from './tracker.ts';

const LIRA_AMOUNT = { precision: 12, scale: 2, mode: 'number' } as const;

export const offers = pgTable(
  'offers',
  {
    ...syncedColumns,
    kind: text().$type<OfferTerms['kind']>().notNull(),
    company: text().notNull(),
    role: text().notNull(),
    amountType: text().$type<AmountType>().notNull(),
    monthlyAmount: numeric(LIRA_AMOUNT).notNull(),
    paymentsPerYear: integer().notNull(),
    annualBonus: numeric(LIRA_AMOUNT).notNull(),
    monthlyMealCard: numeric(LIRA_AMOUNT).notNull(),
    monthlyTransport: numeric(LIRA_AMOUNT).notNull(),
    hasHealthInsurance: boolean().notNull(),
    raisesPerYear: integer().notNull(),
    benefits: text().notNull(),
    deadline: date(),
    startMonth: integer().notNull(),
    carriedTaxBase: numeric(LIRA_AMOUNT).notNull(),
    bandQuery: jsonb().$type<BandQuery>(),
    applicationId: uuid().references(() => applications.id, { onDelete: 'set null' }),
    includesOtherOffers: boolean().notNull(),
    currentSalary: jsonb().$type<Salary>(),
    canKeepSearching: boolean().notNull(),
    alternatives: text().notNull(),
    idempotencyKey: text(),
    /** The language model's wording of a script. It applies only while the template text is the same. */
    scriptRewrites: jsonb().$type<{ template: string; rewrite: string }[]>().notNull().default([]),
  },
  (table) => [uniqueIndex().on(table.userId, table.idempotencyKey), index().on(table.applicationId)],
);
