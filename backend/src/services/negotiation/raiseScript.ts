import { formatDate, formatLira, formatPercent, type Language } from '@kerteriz/shared/locale';
import { SCRIPT_TEXTS } from '../../locales/negotiationScripts.ts';
import {
  findMarketArgument,
  formatAskedSalary,
  joinSentences,
  type ScriptInput,
  type ScriptParts,
} from './scriptParts.ts';
import type { InflationLoss } from './strategy.ts';

function describeInflationLoss({ date, percent, amount, adjustedAmount }: InflationLoss, language: Language): string {
  return SCRIPT_TEXTS[language].raise.inflation(
    formatDate(date, language, 'monthYear'),
    formatPercent(percent, language),
    formatLira(amount, language),
    formatLira(adjustedAmount, language),
  );
}

export function buildRaiseScriptParts(input: ScriptInput): ScriptParts {
  const {
    offer,
    strategy: { inflationLoss, opening, target },
    profile,
    language,
  } = input;
  const { raise: texts, objections } = SCRIPT_TEXTS[language];
  return {
    subject: texts.subject,
    opening: profile?.target === 'promotion' ? texts.promotionOpening : texts.opening,
    payArgument: joinSentences([
      inflationLoss && describeInflationLoss(inflationLoss, language),
      findMarketArgument(input),
    ]),
    ask: texts.ask(formatAskedSalary(offer, opening.monthlyAmount, language)),
    meetingRequest: texts.meeting,
    objections: [
      { title: objections.budget, text: texts.budgetAnswer(formatAskedSalary(offer, target.monthlyAmount, language)) },
      { title: objections.sameForAll, text: texts.sameForAllAnswer },
      { title: objections.later, text: texts.laterAnswer },
    ],
    closing: texts.closing,
  };
}
