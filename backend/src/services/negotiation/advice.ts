import {
  countDaysBetween,
  formatDate,
  formatList,
  formatLira,
  formatPercent,
  type Language,
} from '@kerteriz/shared/locale';
import { getNetDecline, type Offer } from '@kerteriz/shared/negotiation';
import { adjustForInflation, getLatestIndexEntry, type PriceIndex } from '@kerteriz/shared/pay';
import compact from 'lodash/compact.js';
import { NEGOTIATION_TEXTS } from '../../locales/negotiation.ts';
import { listComparableSalaries } from './inflationLoss.ts';
import type { NegotiationInput } from './negotiationInput.ts';
import { MAX_NEGOTIABLE_PERCENT, type Strategy } from './strategy.ts';

const NEAR_DEADLINE_DAYS = 2;

/** Returns an empty string when the offer has every usual benefit. */
export function formatMissingBenefits(offer: Offer, language: Language): string {
  const { mealCard, transport, healthInsurance } = NEGOTIATION_TEXTS[language].benefits;
  const names = [
    offer.monthlyMealCard === 0 && mealCard,
    offer.monthlyTransport === 0 && transport,
    !offer.hasHealthInsurance && healthInsurance,
  ];
  return formatList(compact(names), language);
}

export function hasMidYearRaise({ raisesPerYear }: Offer): boolean {
  return raisesPerYear > 1;
}

function calculateAnnualInflationPercent(priceIndex: PriceIndex): number {
  const [year, month] = getLatestIndexEntry(priceIndex).month.split('-');
  return adjustForInflation(100, `${Number(year) - 1}-${month}`, priceIndex) - 100;
}

function findDeadlineAdvice({ offer: { deadline }, today }: NegotiationInput, language: Language): string | undefined {
  if (!deadline || countDaysBetween(today, deadline) > NEAR_DEADLINE_DAYS) return undefined;
  const { deadlinePassed, deadlineNear } = NEGOTIATION_TEXTS[language].advice;
  return (deadline < today ? deadlinePassed : deadlineNear)(formatDate(deadline, language));
}

/** Returns the advice that applies besides the asks, most urgent first. */
export function buildAdvice(input: NegotiationInput, strategy: Strategy, language: Language): string[] {
  const { offer, payData } = input;
  const { advice } = NEGOTIATION_TEXTS[language];
  const inflation = formatPercent(calculateAnnualInflationPercent(payData.priceIndex), language);
  const raiseAdvice = !hasMidYearRaise(offer) && advice.rareRaises(inflation);
  if (offer.kind === 'raise') {
    const historyAdvice = listComparableSalaries(input).length === 0 && advice.noSalaryHistory;
    return compact([historyAdvice, raiseAdvice, advice.raiseInWriting]);
  }

  const decline = getNetDecline(offer);
  const missingBenefits = formatMissingBenefits(offer, language);
  const walkAwayPercent = 100 * (strategy.walkAway.averageMonthlyNet / offer.averageMonthlyNet - 1);
  return compact([
    findDeadlineAdvice(input, language),
    strategy.walkAway.basis === 'none' && advice.noAlternative,
    walkAwayPercent > MAX_NEGOTIABLE_PERCENT && advice.distantWalkAway(formatPercent(walkAwayPercent, language)),
    decline.percent > 0 &&
      advice.netDecline(formatLira(decline.firstNet, language), formatLira(decline.lastNet, language)),
    raiseAdvice,
    offer.annualBonus > 0 && advice.bonus(formatLira(offer.annualPackage.bonus, language)),
    missingBenefits && advice.missingBenefits(missingBenefits),
  ]);
}
