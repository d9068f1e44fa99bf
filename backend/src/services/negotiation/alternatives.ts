import { calculateAverageNet, MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import maxBy from 'lodash/maxBy.js';
import type { CompetingOffer, NegotiationInput } from './negotiationInput.ts';
import type { OfferPay } from './offerPay.ts';

export type Alternative = {
  /** The average monthly net pay at which the offer equals this alternative. */
  breakEvenNet: number;
} & ({ type: 'other_offer'; offer: CompetingOffer } | { type: 'current_job' | 'keep_searching' | 'none' });

/** Equates the annual packages, but never lets a bonus or benefits justify less fixed pay than both offers have. */
function calculateBreakEvenNet(offer: OfferPay, competingOffer: OfferPay): number {
  const monthlyGap = (competingOffer.annualPackage.total - offer.annualPackage.total) / MONTHS_PER_YEAR;
  return Math.max(
    offer.averageMonthlyNet + monthlyGap,
    Math.min(offer.averageMonthlyNet, competingOffer.averageMonthlyNet),
  );
}

/** Another offer is compared by annual package, the current job by salary, and searching is valued at the band's low. */
export function findBestAlternative({ offer, competingOffer, payData }: NegotiationInput): Alternative {
  const alternatives: Alternative[] = [];
  if (competingOffer) {
    alternatives.push({
      type: 'other_offer',
      offer: competingOffer,
      breakEvenNet: calculateBreakEvenNet(offer, competingOffer),
    });
  }
  if (offer.kind === 'raise') {
    alternatives.push({ type: 'current_job', breakEvenNet: offer.averageMonthlyNet });
  } else {
    if (offer.currentSalary)
      alternatives.push({
        type: 'current_job',
        breakEvenNet: calculateAverageNet(offer.currentSalary, payData.payroll),
      });
    if (offer.canKeepSearching) alternatives.push({ type: 'keep_searching', breakEvenNet: offer.band.net.low });
  }
  return maxBy(alternatives, 'breakEvenNet') ?? { type: 'none', breakEvenNet: offer.averageMonthlyNet };
}

export function isBehindAlternative(offer: OfferPay, alternative: Alternative): boolean {
  return alternative.breakEvenNet > offer.averageMonthlyNet;
}
