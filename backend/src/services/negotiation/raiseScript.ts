import { formatDate, formatLira, formatPercent } from '@kerteriz/shared/locale';
import { getLatestIndexEntry } from '@kerteriz/shared/pay';
import { SCRIPT_TEXTS } from '../../locales/negotiationScripts.ts';
import { isBehindAlternative } from './alternatives.ts';
import { formatSalary } from './formatSalary.ts';
import type { InflationLoss } from './inflationLoss.ts';
import { findMarketArgument, joinSentences, type ScriptInput, type ScriptParts } from './scriptParts.ts';

function describeInflationLoss(
  { date, percent, amount, adjustedAmount }: InflationLoss,
  { payData, language }: ScriptInput,
): string {
  return SCRIPT_TEXTS[language].raise.inflation(
    formatDate(date, language, 'monthYear'),
    formatDate(`${getLatestIndexEntry(payData.priceIndex).month}-01`, language, 'monthYear'),
    formatPercent(percent, language),
    formatLira(amount, language),
    formatLira(adjustedAmount, language),
  );
}

export function buildRaiseScriptParts(input: ScriptInput): ScriptParts {
  const {
    offer,
    strategy: { alternative, inflationLoss, opening, target },
    profile,
    language,
  } = input;
  const { raise: texts, objections } = SCRIPT_TEXTS[language];
  return {
    subject: texts.subject,
    opening: profile?.target === 'promotion' ? texts.promotionOpening : texts.opening,
    payArgument: joinSentences([
      inflationLoss && describeInflationLoss(inflationLoss, input),
      findMarketArgument(input),
      isBehindAlternative(offer, alternative) && texts.outsideOffer,
    ]),
    ask: texts.ask(formatSalary(offer, opening.monthlyAmount, language)),
    meetingRequest: texts.meeting,
    objections: [
      { title: objections.budget, text: texts.budgetAnswer(formatSalary(offer, target.monthlyAmount, language)) },
      { title: objections.sameForAll, text: texts.sameForAllAnswer },
      { title: objections.later, text: texts.laterAnswer },
    ],
    closing: texts.closing,
  };
}
