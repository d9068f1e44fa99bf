import { formatDate, formatLira } from '@kerteriz/shared/locale';
import { SCRIPT_TEXTS } from '../../locales/negotiationScripts.ts';
import { formatMissingBenefits, hasMidYearRaise } from './advice.ts';
import { isBehindAlternative } from './alternatives.ts';
import { formatSalary } from './formatSalary.ts';
import { findMarketArgument, joinSentences, type ScriptInput, type ScriptParts } from './scriptParts.ts';

function buildPayArgument(input: ScriptInput): string {
  const {
    offer,
    strategy: { alternative },
    language,
  } = input;
  const texts = SCRIPT_TEXTS[language].offer;
  const isBehind = isBehindAlternative(offer, alternative);
  const comparison = joinSentences([
    findMarketArgument(input),
    isBehind && alternative.type === 'other_offer' && texts.betterOffer,
    isBehind && alternative.type === 'current_job' && texts.belowCurrentPay,
  ]);
  if (!comparison || offer.monthlyAmount === offer.averageMonthlyNet) return comparison;
  const offeredSalary = formatSalary(offer, offer.monthlyAmount, language);
  return joinSentences([texts.averageNet(offeredSalary, formatLira(offer.averageMonthlyNet, language)), comparison]);
}

/** The passages never state the walk-away point, the current salary or the name of another company. */
export function buildOfferScriptParts(input: ScriptInput): ScriptParts {
  const { offer, competingOffer, strategy, today, language } = input;
  const { offer: texts, objections } = SCRIPT_TEXTS[language];
  const openingSalary = formatSalary(offer, strategy.opening.monthlyAmount, language);
  const targetSalary = formatSalary(offer, strategy.target.monthlyAmount, language);
  const isFirm = strategy.opening.basis === 'opening' || isBehindAlternative(offer, strategy.alternative);
  return {
    subject: texts.subject(offer.company),
    opening: texts.thanks(offer.role),
    payArgument: buildPayArgument(input),
    ask: isFirm ? texts.firmAsk(openingSalary) : texts.politeAsk(openingSalary),
    meetingRequest: joinSentences([
      !hasMidYearRaise(offer) && texts.midYearReview,
      texts.meeting(offer.deadline && offer.deadline > today ? formatDate(offer.deadline, language) : ''),
    ]),
    objections: [
      { title: objections.budget, text: texts.budgetAnswer(targetSalary, formatMissingBenefits(offer, language)) },
      { title: objections.currentPay, text: texts.currentPayAnswer(openingSalary) },
      { title: objections.otherOffer, text: competingOffer ? texts.otherOfferAnswer : texts.noOfferAnswer },
      { title: objections.later, text: texts.laterAnswer },
      { title: objections.pressure, text: texts.pressureAnswer },
    ],
    closing: texts.closing,
  };
}
