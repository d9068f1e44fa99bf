import { getIstanbulDate } from '@kerteriz/shared/locale';
import { isOpenOffer } from '@kerteriz/shared/negotiation';
import type { PayrollParameters } from '@kerteriz/shared/pay';
import { foldText } from '@kerteriz/shared/text';
import type { Stage } from '@kerteriz/shared/tracker';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import maxBy from 'lodash/maxBy.js';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { offers } from '../../db/schema/negotiation.ts';
import { applications } from '../../db/schema/tracker.ts';
import type { UserContext } from '../../dependencies.ts';
import { buildOwnerFilter } from '../sync/records.ts';
import type { CompetingOffer } from './negotiationInput.ts';
import { calculateAnnualPackage, calculateOfferPay } from './offerPay.ts';
import type { OfferRow } from './offers.ts';

const selectOtherOffers = defineUserQuery('list_other_offers', { company: 'text' }, (parameters) =>
  selectJson({ ...getTableColumns(offers), applicationStage: sql<Stage | null>`${applications.stage}` })
    .from(offers)
    .leftJoin(applications, eq(applications.id, offers.applicationId))
    .where(and(buildOwnerFilter(parameters, offers), ne(offers.company, parameters.company)))
    .orderBy(offers.createdAt),
);

/** An offer that has expired, or whose application is closed, cannot be claimed in a script. */
export async function findCompetingOffer(
  context: UserContext,
  row: OfferRow,
  payroll: PayrollParameters,
): Promise<CompetingOffer | undefined> {
  if (!row.includesOtherOffers) return undefined;
  const today = getIstanbulDate(context.getNow());
  const otherOffers = await selectOtherOffers(context, { company: row.company });
  const candidates = otherOffers.filter(
    (offer) =>
      offer.applicationStage !== 'closed' &&
      isOpenOffer(offer, today) &&
      foldText(offer.company) !== foldText(row.company),
  );
  const bestOffer = maxBy(candidates, (offer) => calculateAnnualPackage(offer, payroll).total);
  return bestOffer && { company: bestOffer.company, ...calculateOfferPay(bestOffer, payroll) };
}
