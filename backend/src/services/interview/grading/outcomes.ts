import type { Language } from '@kerteriz/shared/locale';
import type { Quantity } from '../../fact-guard/quantities.ts';
import { getStem, isNear, type Span, type Word } from '../../grading/terms.ts';
import type { TermSpans } from './lexicon.ts';

export type QuantitySpan = Span & Pick<Quantity, 'value' | 'unit'>;

interface OutcomeEvidence {
  words: Word[];
  terms: TermSpans;
  quantities: QuantitySpan[];
  outcomes: Span[];
  ending: Span[];
  closingIndex: number;
}

export const MEASUREMENT_DISTANCE = 7;
const MIN_AMOUNT = 1000;
/** How many words of its clause can follow a verb. A Turkish clause ends with the verb. */
const CLAUSE_TAIL_LENGTHS = { tr: 0, en: 8 };
const MIN_ENDING_WORD_COUNT = 3;

/** A change counts once the speaker has acted; before that it describes the problem. */
export function findOutcomes(terms: TermSpans, actions: Span[], closingIndex: number): Span[] {
  const firstActionIndex = Math.min(closingIndex, ...actions.map(({ first }) => first));
  return [
    ...[...terms.outcomes, ...terms.lessons].filter(({ first }) => first >= closingIndex),
    ...terms.changes.filter(({ first }) => first >= firstActionIndex),
  ];
}

/** A story that continues after its last step tells what came of it, also in words that the lexicon lacks. */
export function findEnding(words: Word[], actions: Span[], language: Language): Span[] {
  if (actions.length < 2) return [];
  const lastActionEnd = Math.max(...actions.map(({ last }) => last)) + CLAUSE_TAIL_LENGTHS[language];
  const last = words.length - 1;
  return last - lastActionEnd < MIN_ENDING_WORD_COUNT ? [] : [{ first: lastActionEnd + 1, last, key: '' }];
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

/** A quantity measures a result beside an outcome, in `ending`, or as a closing rate, amount or changed value. */
export function findMeasurements(
  { words, terms, quantities, outcomes, ending, closingIndex }: OutcomeEvidence,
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
      isNear(quantity, ending, 0) ||
      (hasActed && quantity.first >= closingIndex && isResultValue(quantity)),
  );
}
