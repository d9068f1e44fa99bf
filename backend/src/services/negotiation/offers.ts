import { DEFAULT_OFFER_TERMS, getOfferBandQuery, type Offer, type OfferFields } from '@kerteriz/shared/negotiation';
import { calculateEquivalentGross, getBandPosition, type PayBand, type PayrollParameters } from '@kerteriz/shared/pay';
import { and, eq } from 'drizzle-orm';
import { combineUserQueries } from '../../db/batchedQuery.ts';
import { getOnlyRow } from '../../db/connection.ts';
import { offers } from '../../db/schema/negotiation.ts';
import { applications } from '../../db/schema/tracker.ts';
import type { UserContext } from '../../dependencies.ts';
import { selectProfile } from '../onboarding/profileQuery.ts';
import { calculatePayBand } from '../pay/bands.ts';
import { loadPayData } from '../pay/payData.ts';
import { runWithSyncLock } from '../sync/applyMutations.ts';
import { assertCanCreateRecord } from '../sync/recordLimit.ts';
import { getRecord, getRecordQueries } from '../sync/records.ts';
import { calculateOfferPay } from './offerPay.ts';

export const MAX_OFFER_COUNT = 500;

export type OfferRow = typeof offers.$inferSelect;

const selectListRows = combineUserQueries(
  'load_offer_list',
  {},
  { rows: getRecordQueries(offers).selectRows, profiles: selectProfile },
);

export function buildOffer(row: OfferRow, band: PayBand, payroll: PayrollParameters): Offer {
  const pay = calculateOfferPay(row, payroll);
  const gross = row.amountType === 'gross' ? row.monthlyAmount : calculateEquivalentGross(row.monthlyAmount, payroll);
  return {
    ...row,
    ...pay,
    grossMonthly: Math.round(gross),
    payrollYear: payroll.year,
    band,
    bandMin: band.net.low,
    bandMax: band.net.high,
    bandPosition: getBandPosition(pay.averageMonthlyNet, band.net),
  };
}

export async function listOffers(context: UserContext): Promise<Offer[]> {
  const { rows, profiles } = await selectListRows(context);
  if (rows.length === 0) return [];
  const payData = await loadPayData(context);
  return rows.map((row) =>
    buildOffer(row, calculatePayBand(getOfferBandQuery(row, profiles[0]), payData), payData.payroll),
  );
}

async function findRetriedOffer({ db, user, idempotencyKey }: UserContext): Promise<OfferRow | undefined> {
  if (!idempotencyKey) return undefined;
  const [row] = await db
    .select()
    .from(offers)
    .where(and(eq(offers.userId, user.id), eq(offers.idempotencyKey, idempotencyKey)));
  return row;
}

/** A retry with the same `idempotencyKey` returns the stored row. */
export function createOffer(userContext: UserContext, fields: OfferFields): Promise<OfferRow> {
  return runWithSyncLock(userContext, async (context) => {
    const { db, user, idempotencyKey } = context;
    const retriedOffer = await findRetriedOffer(context);
    if (retriedOffer) return retriedOffer;

    await assertCanCreateRecord(context, offers, MAX_OFFER_COUNT);
    if (fields.applicationId) await getRecord(context, applications, fields.applicationId);
    const values = { ...DEFAULT_OFFER_TERMS, ...fields, userId: user.id, idempotencyKey };
    return getOnlyRow(await db.insert(offers).values(values).returning());
  });
}
