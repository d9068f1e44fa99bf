import type { Ask } from '@kerteriz/shared/negotiation';
import { calculateMinimumNet } from '@kerteriz/shared/pay';
import ceil from 'lodash/ceil.js';
import round from 'lodash/round.js';
import { findBestAlternative, type Alternative } from './alternatives.ts';
import { findInflationLoss, type InflationLoss } from './inflationLoss.ts';
import type { NegotiationInput } from './negotiationInput.ts';
import { convertToMonthlyAmount } from './offerPay.ts';

/** Assumed increases, in percent. */
export const MARGINS = {
  belowBand: 15,
  belowTypical: 10,
  insideBand: 5,
  aboveBand: 3,
  overAlternative: 5,
  jobChange: 10,
  realRaise: 10,
  opening: 5,
  openingWithoutAlternative: 3,
  openingAboveBand: 3,
};

/** The largest gap that one negotiation is assumed to close. */
export const MAX_NEGOTIABLE_PERCENT = 25;

interface Candidate<Basis> {
  basis: Basis;
  net: number;
}

type WalkAwayBasis = Alternative['type'] | 'minimum_wage' | 'inflation' | 'current_pay';
export type TargetBasis = 'bandTypical' | 'bandLow' | Exclude<keyof typeof MARGINS, OpeningBasis>;
export type OpeningBasis = 'opening' | 'openingWithoutAlternative' | 'openingAboveBand';
type PricedAsk<Basis> = Omit<Ask, 'reason'> & { basis: Basis };

export interface Strategy {
  alternative: Alternative;
  /** Set for a raise request whose current pay buys less than a logged salary did. */
  inflationLoss: InflationLoss | undefined;
  walkAway: PricedAsk<WalkAwayBasis>;
  target: PricedAsk<TargetBasis>;
  opening: PricedAsk<OpeningBasis>;
}

function addMargin<Basis extends keyof typeof MARGINS>(net: number, basis: Basis): Candidate<Basis> {
  return { basis, net: (net * (100 + MARGINS[basis])) / 100 };
}

function selectHigher<Basis>(first: Candidate<Basis>, second: Candidate<Basis>): Candidate<Basis> {
  return second.net > first.net ? second : first;
}

function selectWalkAway(
  { offer, payData }: NegotiationInput,
  alternative: Alternative,
  inflationLoss: InflationLoss | undefined,
): Candidate<WalkAwayBasis> {
  const basis = offer.kind === 'raise' && alternative.type === 'current_job' ? 'current_pay' : alternative.type;
  const legalLimit = selectHigher<WalkAwayBasis>(
    { basis, net: alternative.breakEvenNet },
    { basis: 'minimum_wage', net: calculateMinimumNet(payData.payroll) },
  );
  return selectHigher(legalLimit, { basis: 'inflation', net: inflationLoss?.adjustedAmount ?? 0 });
}

function selectMarketTarget({ offer }: NegotiationInput): Candidate<TargetBasis> {
  const { averageMonthlyNet, band, bandPosition } = offer;
  if (bandPosition === 'above') return addMargin(averageMonthlyNet, 'aboveBand');
  const upperLimit = addMargin(averageMonthlyNet, bandPosition === 'below' ? 'belowBand' : 'belowTypical');
  if (band.net.typical > upperLimit.net) return upperLimit;
  return selectHigher<TargetBasis>(
    { basis: 'bandTypical', net: band.net.typical },
    addMargin(averageMonthlyNet, 'insideBand'),
  );
}

function selectTarget(input: NegotiationInput, walkAway: PricedAsk<WalkAwayBasis>): Candidate<TargetBasis> {
  const walkAwayNet = walkAway.averageMonthlyNet;
  if (input.offer.kind === 'offer') {
    const margin = walkAway.basis === 'current_job' ? 'jobChange' : 'overAlternative';
    const marketTarget = selectMarketTarget(input);
    return walkAway.basis === 'none' ? marketTarget : selectHigher(marketTarget, addMargin(walkAwayNet, margin));
  }
  if (walkAway.basis === 'other_offer') return addMargin(walkAwayNet, 'overAlternative');
  const realRaise = addMargin(walkAwayNet, 'realRaise');
  const bandLow = input.offer.band.net.low;
  const isBandReachable = bandLow <= walkAwayNet * (1 + MAX_NEGOTIABLE_PERCENT / 100);
  return isBandReachable ? selectHigher<TargetBasis>(realRaise, { basis: 'bandLow', net: bandLow }) : realRaise;
}

/** Rounds up to 1,000 lira, except for an ask that equals the offer. */
function priceAsk<Basis>({ basis, net }: Candidate<Basis>, { offer, payData }: NegotiationInput): PricedAsk<Basis> {
  if (net === offer.averageMonthlyNet) return { basis, averageMonthlyNet: net, monthlyAmount: offer.monthlyAmount };
  const averageMonthlyNet = ceil(round(net), -3);
  const monthlyAmount = ceil(round(convertToMonthlyAmount(averageMonthlyNet, offer, payData.payroll)), -3);
  return { basis, averageMonthlyNet, monthlyAmount };
}

function selectOpeningBasis({ offer }: NegotiationInput, alternative: Alternative, targetNet: number): OpeningBasis {
  if (targetNet > offer.band.net.high) return 'openingAboveBand';
  return alternative.type === 'none' ? 'openingWithoutAlternative' : 'opening';
}

export function calculateStrategy(input: NegotiationInput): Strategy {
  const alternative = findBestAlternative(input);
  const inflationLoss = findInflationLoss(input);
  const walkAway = priceAsk(selectWalkAway(input, alternative, inflationLoss), input);
  const target = priceAsk(selectTarget(input, walkAway), input);
  const openingBasis = selectOpeningBasis(input, alternative, target.averageMonthlyNet);
  const opening = priceAsk(addMargin(target.averageMonthlyNet, openingBasis), input);
  return { alternative, inflationLoss, walkAway, target, opening };
}
