import { getIstanbulDate } from '@kerteriz/shared/locale';
import { isOpenOffer } from '@kerteriz/shared/negotiation';
import type { PayrollParameters } from '@kerteriz/shared/pay';
import { foldText } from '@kerteriz/shared/text';
import { and, eq, ne, sql } from 'drizzle-orm';
import maxBy from 'lodash/maxBy.js';
import { cachePerDatabase } from '../../db/cachePerDatabase.ts';
import { offers } from '../../db/schema/negotiation.ts';
import { applications } from '../../db/schema/tracker.ts';
import { selectRowAsJson } from '../../db/selectRowAsJson.ts';
import type { UserContext } from '../../dependencies.ts';
import { OWNER_PLACEHOLDER, buildOwnerFilter } from '../sync/records.ts';
import type { CompetingOffer } from './negotiationInput.ts';
import { calculateAnnualPackage, calculateOfferPay } from './offerPay.ts';
import type { OfferRow } from './offers.ts';

const getOtherOffersStatement = cachePerDatabase((db) =>
  db
    .select({ offer: selectRowAsJson(offers), stage: applications.stage })
    .from(offers)
    .leftJoin(applications, eq(applications.id, offers.applicationId))
    .where(and(buildOwnerFilter(OWNER_PLACEHOLDER, offers), ne(offers.company, sql.placeholder('company'))))
    .orderBy(offers.createdAt)
    .prepare('list_other_offers'),
);

/** An offer that has expired, or whose application is closed, cannot be claimed in a script. */
export async function findCompetingOffer(
  context: UserContext,
  row: OfferRow,
  payroll: PayrollParameters,
): Promise<CompetingOffer | undefined> {
  if (!row.includesOtherOffers) return undefined;
  const today = getIstanbulDate(context.getNow());
  const storedOffers = await getOtherOffersStatement(context.db).execute({
    userId: context.user.id,
    company: row.company,
  });
  const candidates = storedOffers.filter(
    ({ offer, stage }) =>
      stage !== 'closed' && isOpenOffer(offer, today) && foldText(offer.company) !== foldText(row.company),
  );
  const bestOffer = maxBy(candidates, ({ offer }) => calculateAnnualPackage(offer, payroll).total)?.offer;
  return bestOffer && { company: bestOffer.company, ...calculateOfferPay(bestOffer, payroll) };
}
