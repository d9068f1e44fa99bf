import type { Quantity } from '../../fact-guard/quantities.ts';
import type { TermSpans } from './lexicon.ts';
import { getStem, isNear, type Span, type Word } from './terms.ts';

export type QuantitySpan = Span & Pick<Quantity, 'value' | 'unit'>;

interface OutcomeEvidence {
  words: Word[];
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

function isRateOrAmount({ unit, value }: QuantitySpan): boolean {
  return unit === 'percent' || value >= MIN_AMOUNT;
}

/** "One day" and "three months later" date an event and measure nothing. */
function isNarrative(quantity: QuantitySpan, terms: TermSpans): boolean {
  return !isRateOrAmount(quantity) && (quantity.value === 1 || isNear(quantity, terms.elapsed, 1));
}

/** Returns the unit, which for a plain count is the stem of the counted noun: "22 tickets" and "43 tickets" share it. */
function getDimension({ unit, last }: QuantitySpan, words: Word[]): string {
  const nextWord = words[last + 1];
  return unit === 'count' && nextWord ? getStem(nextWord) : unit;
}

/** A quantity measures a result when it is beside an outcome, or closes a story as a rate, an amount or a changed value. */
export function findMeasurements(
  { words, terms, quantities, outcomes, closingIndex }: OutcomeEvidence,
  hasActed: boolean,
): Span[] {
  const candidates = quantities.filter((quantity) => !isNarrative(quantity, terms));
  const baselines = new Map(
    candidates
      .filter(({ first }) => first < closingIndex)
      .map((quantity) => [getDimension(quantity, words), quantity.value]),
  );
  const isResultValue = (quantity: QuantitySpan): boolean =>
    isRateOrAmount(quantity) || (baselines.get(getDimension(quantity, words)) ?? quantity.value) !== quantity.value;
  return candidates.filter(
    (quantity) =>
      isNear(quantity, outcomes, MEASUREMENT_DISTANCE) ||
      (hasActed && quantity.first >= closingIndex && isResultValue(quantity)),
  );
}
