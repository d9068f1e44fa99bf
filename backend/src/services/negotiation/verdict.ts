import { formatLira, formatPercent, type Language } from '@kerteriz/shared/locale';
import { leadsOnlyEarlyInYear, type Offer } from '@kerteriz/shared/negotiation';
import { calculateMinimumNet, MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import { NEGOTIATION_TEXTS } from '../../locales/negotiation.ts';
import { isBehindAlternative, type Alternative } from './alternatives.ts';
import { formatSalary } from './formatSalary.ts';
import type { CompetingOffer, NegotiationInput } from './negotiationInput.ts';
import { MARGINS, type Strategy } from './strategy.ts';

/** Two annual packages that differ by less than this fraction count as equal. */
const EQUAL_PACKAGE_TOLERANCE = 0.01;

/** Returns undefined when the offer pays clearly more than the other one, in January too. */
function compareWithOtherOffer(offer: Offer, otherOffer: CompetingOffer, language: Language): string | undefined {
  const { verdicts } = NEGOTIATION_TEXTS[language];
  const { company, annualPackage } = otherOffer;
  const annualLead = offer.annualPackage.total - annualPackage.total;
  if (Math.abs(annualLead) < EQUAL_PACKAGE_TOLERANCE * annualPackage.total) return verdicts.equalOffer(company);

  const gap = formatLira(Math.abs(annualLead), language);
  if (annualLead > 0) return leadsOnlyEarlyInYear(otherOffer, offer) ? verdicts.aheadOverYear(company, gap) : undefined;
  const finding = verdicts.behindOffer(company, gap);
  return leadsOnlyEarlyInYear(offer, otherOffer) ? `${verdicts.misleadingJanuary} ${finding}` : finding;
}

/** Returns undefined when the gain justifies a job change. */
function compareWithCurrentJob(offer: Offer, currentNet: number, language: Language): string | undefined {
  const { verdicts } = NEGOTIATION_TEXTS[language];
  const monthlyGain = offer.averageMonthlyNet - currentNet;
  if (monthlyGain < 0) return verdicts.behindCurrentJob(formatLira(-monthlyGain * MONTHS_PER_YEAR, language));
  const gainPercent = Math.round((100 * monthlyGain) / currentNet);
  if (gainPercent === 0) return verdicts.noGain;
  return gainPercent < MARGINS.jobChange ? verdicts.smallGain(formatPercent(gainPercent, language)) : undefined;
}

function compareWithAlternative(offer: Offer, alternative: Alternative, language: Language): string | undefined {
  if (alternative.type === 'other_offer') return compareWithOtherOffer(offer, alternative.offer, language);
  return alternative.type === 'current_job'
    ? compareWithCurrentJob(offer, alternative.breakEvenNet, language)
    : undefined;
}

function describeBandPosition({ averageMonthlyNet, band, bandPosition }: Offer, language: Language): string {
  const { verdicts } = NEGOTIATION_TEXTS[language];
  if (bandPosition === 'above') return verdicts.above;
  if (bandPosition === 'below') return verdicts.below(formatLira(band.net.low - averageMonthlyNet, language));
  const gap = band.net.typical - averageMonthlyNet;
  return gap > 0 ? verdicts.lowerHalf(formatLira(gap, language)) : verdicts.upperHalf;
}

/** Names the argument that sets the walk-away point, or else the strongest remaining one. */
function describeRaiseArgument(
  offer: Offer,
  { alternative, inflationLoss, walkAway }: Strategy,
  language: Language,
): string {
  const { verdicts } = NEGOTIATION_TEXTS[language];
  const formatMonthlyGap = (net: number): string => formatLira(net - offer.averageMonthlyNet, language);
  if (
    alternative.type === 'other_offer' &&
    walkAway.basis === 'other_offer' &&
    isBehindAlternative(offer, alternative)
  ) {
    const { company, annualPackage } = alternative.offer;
    return verdicts.raiseBehindOffer(company, formatLira(annualPackage.total - offer.annualPackage.total, language));
  }
  if (inflationLoss) return verdicts.inflationLoss(formatMonthlyGap(inflationLoss.adjustedAmount));
  return offer.bandPosition === 'below'
    ? verdicts.raiseBelowBand(formatMonthlyGap(offer.band.net.low))
    : verdicts.raiseOnResults;
}

function describeMainFinding({ offer, payData }: NegotiationInput, strategy: Strategy, language: Language): string {
  const minimumNet = calculateMinimumNet(payData.payroll);
  if (offer.averageMonthlyNet < minimumNet) {
    return NEGOTIATION_TEXTS[language].verdicts.belowMinimumWage(formatLira(minimumNet, language));
  }
  if (offer.kind === 'raise') return describeRaiseArgument(offer, strategy, language);
  return compareWithAlternative(offer, strategy.alternative, language) ?? describeBandPosition(offer, language);
}

/** Returns the most important finding about the offer, followed by the figure to open with. */
export function buildVerdict(input: NegotiationInput, strategy: Strategy, language: Language): string {
  const openingSalary = formatSalary(input.offer, strategy.opening.monthlyAmount, language);
  return `${describeMainFinding(input, strategy, language)} ${NEGOTIATION_TEXTS[language].verdicts.action(openingSalary)}`;
}
