import { formatPercent, type Language } from '@kerteriz/shared/locale';
import type { Batna } from '@kerteriz/shared/negotiation';
import { NEGOTIATION_TEXTS } from '../../locales/negotiation.ts';
import { buildAdvice } from './advice.ts';
import type { NegotiationInput } from './negotiationInput.ts';
import { MARGINS, type OpeningBasis, type Strategy, type TargetBasis } from './strategy.ts';
import { buildVerdict } from './verdict.ts';

function describeAskBasis(basis: TargetBasis | OpeningBasis, language: Language): string {
  const { askReasons } = NEGOTIATION_TEXTS[language];
  if (basis === 'bandTypical' || basis === 'bandLow') return askReasons[basis]();
  return askReasons[basis](formatPercent(MARGINS[basis], language));
}

export function buildBatna(input: NegotiationInput, strategy: Strategy, language: Language): Batna {
  const { titles, walkAwayReasons } = NEGOTIATION_TEXTS[language];
  const { alternative, walkAway, target, opening } = strategy;
  return {
    bestAlternative: alternative.type,
    title:
      alternative.type === 'other_offer' ? titles.other_offer(alternative.offer.company) : titles[alternative.type](),
    verdict: buildVerdict(input, strategy, language),
    asks: {
      walkAway: { ...walkAway, reason: walkAwayReasons[walkAway.basis] },
      target: { ...target, reason: describeAskBasis(target.basis, language) },
      opening: { ...opening, reason: describeAskBasis(opening.basis, language) },
    },
    advice: buildAdvice(input, strategy, language),
  };
}
