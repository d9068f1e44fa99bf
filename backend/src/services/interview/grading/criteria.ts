import type { CriterionId } from '@kerteriz/shared/interview';
import type { AnswerAnalysis } from './analyzeAnswer.ts';
import { MEASUREMENT_DISTANCE } from './outcomes.ts';
import { countDistinct, isNear, type Span } from './terms.ts';

const MIN_SALARY_AMOUNT = 1000;
const MIN_WORK_SIZE = 5;
const TENURE_UNITS = ['year', 'month'];

/** Returns `maxPoints` when `spans` holds `fullCount` distinct terms, and a share of it for fewer. */
function awardPoints(maxPoints: number, spans: Span[], fullCount = 1): number {
  return maxPoints * Math.min(1, countDistinct(spans) / fullCount);
}

/** A marker such as "my task was" counts only when the words around it say something. */
function selectSupported(markers: Span[], { details }: AnswerAnalysis): Span[] {
  return markers.filter(
    ({ first, last }) => details.filter((detail) => detail.first >= first - 7 && detail.first <= last + 7).length >= 3,
  );
}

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

function scoreSituation({ terms, years, quantities, details, closingIndex }: AnswerAnalysis): number {
  const selectOpening = (spans: Span[]): Span[] => spans.filter(({ first }) => first < 0.75 * closingIndex);
  return (
    awardPoints(20, selectOpening([...terms.timeAnchors, ...years])) +
    awardPoints(15, selectOpening([...terms.settings, ...terms.workplace])) +
    awardPoints(15, selectOpening(terms.problems)) +
    awardPoints(20, selectOpening(quantities), 2) +
    awardPoints(30, selectOpening(details), 18)
  );
}

function scoreTask(analysis: AnswerAnalysis): number {
  const { terms, quantities, ownActions } = analysis;
  const ownership = selectSupported(terms.ownership, analysis);
  const statements = [...ownership, ...selectSupported(terms.goals, analysis)];
  const impliedPoints = awardPoints(10, terms.problems) + awardPoints(25, ownActions, 4);
  const bounded = statements.filter((statement) => isNear(statement, [...quantities, ...terms.deadlines], 12));
  return impliedPoints + awardPoints(25, statements) + awardPoints(20, ownership) + awardPoints(20, bounded);
}

function scoreAction({ ownActions, groupActions, terms, quantities, details }: AnswerAnalysis): number {
  const stepCount = ownActions.length + Math.min(1, groupActions.length / 3);
  const selectNearActions = (spans: Span[]): Span[] => spans.filter((span) => isNear(span, ownActions, 6));
  return (
    70 * (1 - 0.65 ** stepCount) +
    awardPoints(20, selectNearActions(details), 20) +
    awardPoints(7, selectNearActions(terms.reasons)) +
    awardPoints(7, selectNearActions(quantities))
  );
}

function scoreResult(analysis: AnswerAnalysis): number {
  const { terms, outcomes, measurements } = analysis;
  const lessonPoints = awardPoints(10, selectClosing(terms.lessons, analysis));
  if (measurements.length > 0) return 54 + awardPoints(36, measurements, 3) + lessonPoints;
  const claimPoints = awardPoints(40, outcomes) + awardPoints(10, selectClosing(terms.resultMarkers, analysis));
  return (findVagueResults(analysis).length > 0 ? 0.7 : 1) * claimPoints + lessonPoints;
}

function scoreBackground({ terms, quantities, years, details }: AnswerAnalysis): number {
  return (
    awardPoints(25, terms.experience, 2) +
    awardPoints(25, [...terms.settings, ...terms.work, ...terms.workplace], 6) +
    awardPoints(20, [...quantities, ...years], 2) +
    awardPoints(30, details, 28)
  );
}

function scoreEvidence(analysis: AnswerAnalysis): number {
  const { terms, ownActions, quantities } = analysis;
  return (
    awardPoints(25, terms.experience) +
    awardPoints(30, ownActions, 2) +
    awardPoints(25, quantities, 2) +
    awardPoints(20, findAchievements(analysis))
  );
}

function scoreDirection(analysis: AnswerAnalysis): number {
  const { terms, details } = analysis;
  const aspirations = selectSupported(terms.aspirations, analysis);
  const aspirationDetails = details.filter((detail) => isNear(detail, aspirations, 10));
  return (
    awardPoints(10, terms.aspirations) +
    awardPoints(20, aspirations) +
    awardPoints(45, aspirationDetails, 9) +
    awardPoints(25, selectSupported(terms.employer, analysis))
  );
}

function scoreReason(analysis: AnswerAnalysis): number {
  const { terms, details } = analysis;
  return (
    awardPoints(20, selectSupported(terms.employer, analysis)) +
    awardPoints(15, selectSupported(terms.reasons, analysis)) +
    awardPoints(20, selectSupported(terms.research, analysis)) +
    awardPoints(45, details, 30) -
    awardPoints(30, terms.cliches, 3)
  );
}

function scoreFigure(analysis: AnswerAnalysis): number {
  const amounts = findSalaryAmounts(analysis);
  const isRange = amounts.some((amount) =>
    isNear(
      amount,
      analysis.quantities.filter((other) => other !== amount),
      3,
    ),
  );
  return awardPoints(isRange ? 100 : 80, amounts) - awardPoints(30, analysis.terms.vague, 2);
}

function scoreRationale({ terms, ownActions, measurements, details }: AnswerAnalysis): number {
  return (
    awardPoints(35, terms.market) +
    awardPoints(25, terms.experience) +
    awardPoints(15, [...ownActions, ...measurements]) +
    awardPoints(25, details, 22)
  );
}

function scoreTerms({ terms }: AnswerAnalysis): number {
  return awardPoints(40, terms.payBasis) + awardPoints(20, terms.payPeriod) + awardPoints(40, terms.benefits, 2);
}

/** Each scorer returns about 0 to 100. `weight` is relative to the other criteria of the same question. */
export const CRITERIA: Record<CriterionId, { weight: number; calculateScore: (analysis: AnswerAnalysis) => number }> = {
  situation: { weight: 20, calculateScore: scoreSituation },
  task: { weight: 15, calculateScore: scoreTask },
  action: { weight: 35, calculateScore: scoreAction },
  result: { weight: 30, calculateScore: scoreResult },
  background: { weight: 35, calculateScore: scoreBackground },
  reason: { weight: 40, calculateScore: scoreReason },
  evidence: { weight: 40, calculateScore: scoreEvidence },
  direction: { weight: 22, calculateScore: scoreDirection },
  figure: { weight: 40, calculateScore: scoreFigure },
  rationale: { weight: 35, calculateScore: scoreRationale },
  terms: { weight: 25, calculateScore: scoreTerms },
};
