import { formatLira, formatPercent, type Language } from '@kerteriz/shared/locale';
import { leadsOnlyEarlyInYear, type Offer } from '@kerteriz/shared/negotiation';
import { calculateMinimumNet, MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import { NEGOTIATION_TEXTS } from '../../locales/negotiation.ts';
import type { Alternative } from './alternatives.ts';
import type { NegotiationInput } from './negotiationInput.ts';
import { MARGINS, type Strategy } from './strategy.ts';

export function formatSalary({ amountType }: Offer, monthlyAmount: number, language: Language): string {
  return NEGOTIATION_TEXTS[language].salary[amountType](formatLira(monthlyAmount, language));
}

function describeBetterOffer(offer: Offer, alternative: Alternative, language: Language): string | undefined {
  if (alternative.type !== 'other_offer' || alternative.breakEvenNet <= offer.averageMonthlyNet) return undefined;
  const { verdicts } = NEGOTIATION_TEXTS[language];
  const { company, annualPackage } = alternative.offer;
  const gap = formatLira(annualPackage.total - offer.annualPackage.total, language);
  if (offer.kind === 'raise') return verdicts.raiseBehindOffer(company, gap);
  const finding = verdicts.behindOffer(company, gap);
  return leadsOnlyEarlyInYear(offer, alternative.offer) ? `${verdicts.misleadingJanuary} ${finding}` : finding;
}

function describeCurrentJobGap(offer: Offer, alternative: Alternative, language: Language): string | undefined {
  if (alternative.type !== 'current_job') return undefined;
  const { verdicts } = NEGOTIATION_TEXTS[language];
  const monthlyGain = offer.averageMonthlyNet - alternative.breakEvenNet;
  if (monthlyGain < 0) return verdicts.behindCurrentJob(formatLira(-monthlyGain * MONTHS_PER_YEAR, language));
  const gainPercent = Math.round((100 * monthlyGain) / alternative.breakEvenNet);
  return gainPercent < MARGINS.jobChange ? verdicts.smallGain(formatPercent(gainPercent, language)) : undefined;
}

function describeBandPosition({ averageMonthlyNet, band, bandPosition }: Offer, language: Language): string {
  const { verdicts } = NEGOTIATION_TEXTS[language];
  if (bandPosition === 'above') return verdicts.above;
  if (bandPosition === 'below') return verdicts.below(formatLira(band.net.low - averageMonthlyNet, language));
  const gap = band.net.typical - averageMonthlyNet;
  return gap > 0 ? verdicts.lowerHalf(formatLira(gap, language)) : verdicts.upperHalf;
}

function describeMainFinding({ offer, payData }: NegotiationInput, strategy: Strategy, language: Language): string {
  const { verdicts } = NEGOTIATION_TEXTS[language];
  const { alternative, inflationLoss } = strategy;
  const minimumNet = calculateMinimumNet(payData.payroll);
  if (offer.averageMonthlyNet < minimumNet) return verdicts.belowMinimumWage(formatLira(minimumNet, language));
  if (inflationLoss)
    return verdicts.inflationLoss(formatLira(inflationLoss.adjustedAmount - offer.averageMonthlyNet, language));

  const betterOffer = describeBetterOffer(offer, alternative, language);
  if (offer.kind === 'raise') return betterOffer ?? verdicts.raiseOnResults;
  return betterOffer ?? describeCurrentJobGap(offer, alternative, language) ?? describeBandPosition(offer, language);
}

/** Returns the most important finding about the offer, followed by the figure to open with. */
export function buildVerdict(input: NegotiationInput, strategy: Strategy, language: Language): string {
  const openingSalary = formatSalary(input.offer, strategy.opening.monthlyAmount, language);
  return `${describeMainFinding(input, strategy, language)} ${NEGOTIATION_TEXTS[language].verdicts.action(openingSalary)}`;
}
