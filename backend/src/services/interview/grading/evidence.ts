import { isNear, type Span } from '../../grading/terms.ts';
import type { AnswerAnalysis } from './analyzeAnswer.ts';
import { MEASUREMENT_DISTANCE } from './outcomes.ts';

const MIN_SALARY_AMOUNT = 1000;
const MIN_WORK_SIZE = 5;
const TENURE_UNITS = ['year', 'month'];

export function selectClosing(spans: Span[], { closingIndex }: AnswerAnalysis): Span[] {
  return spans.filter(({ last }) => last >= closingIndex);
}

export function findSalaryAmounts({ quantities, terms }: AnswerAnalysis): Span[] {
  return quantities.filter(
    (quantity) =>
      quantity.value >= MIN_SALARY_AMOUNT || (quantity.unit === 'count' && isNear(quantity, terms.payBasis, 2)),
  );
}

/** Outside a story, an achievement can be at any index: a measured change, or the size of something the speaker did. */
export function findAchievements({ measurements, quantities, terms, ownActions }: AnswerAnalysis): Span[] {
  const sizes = quantities.filter(({ unit, value }) => value >= MIN_WORK_SIZE && !TENURE_UNITS.includes(unit));
  return [
    ...measurements,
    ...quantities.filter((quantity) => isNear(quantity, terms.changes, MEASUREMENT_DISTANCE)),
    ...sizes.filter((size) => isNear(size, ownActions, MEASUREMENT_DISTANCE)),
  ];
}

/** Returns true for a length of experience, as in "I have worked in finance for five years". */
export function statesTenure({ quantities, terms }: AnswerAnalysis): boolean {
  return quantities.some(
    (quantity) =>
      TENURE_UNITS.includes(quantity.unit) &&
      isNear(quantity, terms.experience, 1) &&
      isNear(quantity, [...terms.work, ...terms.workplace], 4),
  );
}

/** A degree word such as "a lot" is a vague result only beside an outcome. */
export function findVagueResults(analysis: AnswerAnalysis): Span[] {
  const { terms, outcomes } = analysis;
  return selectClosing(terms.vague, analysis).filter(
    (span) => !isNear(span, terms.degrees, 0) || isNear(span, outcomes, 1),
  );
}
