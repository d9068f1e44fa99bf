import type { Quantity } from '../../fact-guard/quantities.ts';
import type { TermSpans } from './lexicon.ts';
import { isNear, type Span } from './terms.ts';

export type QuantitySpan = Span & Pick<Quantity, 'value' | 'unit'>;

interface OutcomeEvidence {
  terms: TermSpans;
  quantities: QuantitySpan[];
  outcomes: Span[];
  closingIndex: number;
}

export const MEASUREMENT_DISTANCE = 7;
const MIN_AMOUNT = 1000;

/** A change counts once the speaker has acted; before that it describes the problem. */
export function findOutcomes(terms: TermSpans, actions: Span[], closingIndex: number): Span[] {
  const firstActionIndex = Math.min(closingIndex, ...actions.map(({ first }) => first));
  return [
    ...terms.outcomes.filter(({ first }) => first >= closingIndex),
    ...terms.changes.filter(({ first }) => first >= firstActionIndex),
  ];
}

/** "One day" and "three months later" place an event; they measure nothing. */
function isNarrative(quantity: QuantitySpan, terms: TermSpans): boolean {
  if (quantity.unit === 'percent' || quantity.value >= MIN_AMOUNT) return false;
  return quantity.value === 1 || isNear(quantity, terms.elapsed, 1);
}

/** A quantity measures a result when it is beside an outcome, or closes a story as a rate, an amount or a changed value. */
export function findMeasurements(
  { terms, quantities, outcomes, closingIndex }: OutcomeEvidence,
  hasActed: boolean,
): Span[] {
  const candidates = quantities.filter((quantity) => !isNarrative(quantity, terms));
  const baselines = new Map(
    candidates
      .filter(({ first, unit }) => first < closingIndex && unit !== 'count')
      .map(({ unit, value }) => [unit, value]),
  );
  const isResultValue = ({ unit, value }: QuantitySpan): boolean =>
    unit === 'percent' || value >= MIN_AMOUNT || (baselines.get(unit) ?? value) !== value;
  return candidates.filter(
    (quantity) =>
      isNear(quantity, outcomes, MEASUREMENT_DISTANCE) ||
      (hasActed && quantity.first >= closingIndex && isResultValue(quantity)),
  );
}
