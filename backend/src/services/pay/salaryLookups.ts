import type { BandQuery, SalaryLookup } from '@kerteriz/shared/pay';
import { desc, eq } from 'drizzle-orm';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { getOnlyRow } from '../../db/connection.ts';
import { salaryLookups } from '../../db/schema/pay.ts';
import type { UserContext } from '../../dependencies.ts';
import { runMeteredAction } from '../usage/meteredAction.ts';
import { calculatePayBand } from './bands.ts';
import { loadPayData } from './payData.ts';

const MAX_LISTED_LOOKUP_COUNT = 100;

export function createSalaryLookup(context: UserContext, query: BandQuery): Promise<SalaryLookup> {
  return runMeteredAction<SalaryLookup>(context, 'salaryLookups', async (commitUsage) => {
    const band = calculatePayBand(query, await loadPayData(context));
    return commitUsage(async ({ db, user }) =>
      getOnlyRow(await db.insert(salaryLookups).values({ userId: user.id, band }).returning()),
    );
  });
}

/** Returns the user's latest lookups, newest first. */
export const listSalaryLookups = defineUserQuery('list_salary_lookups', {}, ({ user }) =>
  selectJson(salaryLookups)
    .from(salaryLookups)
    .where(eq(salaryLookups.userId, user.id))
    .orderBy(desc(salaryLookups.createdAt))
    .limit(MAX_LISTED_LOOKUP_COUNT),
);
