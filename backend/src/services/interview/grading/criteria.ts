import type { CriterionId } from '@kerteriz/shared/interview';
import { awardPoints } from '../../grading/points.ts';
import { countDistinct, isNear, type Span } from '../../grading/terms.ts';
import type { AnswerAnalysis } from './analyzeAnswer.ts';
import { findAchievements, findSalaryAmounts, findVagueResults, selectClosing } from './evidence.ts';

/** Returns `maxPoints` when `spans` holds `fullCount` distinct terms, and a share of it for fewer. */
function scoreSpans(maxPoints: number, spans: Span[], fullCount = 1): number {
  return awardPoints(maxPoints, countDistinct(spans), fullCount);
}

/** A marker such as "my task was" counts only when the words around it say something. */
function selectSupported(markers: Span[], { details }: AnswerAnalysis): Span[] {
  return markers.filter(
    ({ first, last }) => details.filter((detail) => detail.first >= first - 7 && detail.first <= last + 7).length >= 3,
  );
}

function scoreSituation({ terms, years, quantities, details, closingIndex }: AnswerAnalysis): number {
  const selectOpening = (spans: Span[]): Span[] => spans.filter(({ first }) => first < 0.75 * closingIndex);
  return (
    scoreSpans(20, selectOpening([...terms.timeAnchors, ...years])) +
    scoreSpans(15, selectOpening([...terms.settings, ...terms.workplace])) +
    scoreSpans(15, selectOpening(terms.problems)) +
    scoreSpans(20, selectOpening(quantities), 2) +
    scoreSpans(30, selectOpening(details), 18)
  );
}

function scoreTask(analysis: AnswerAnalysis): number {
  const { terms, quantities, ownActions } = analysis;
  const ownership = selectSupported(terms.ownership, analysis);
  const statements = [...ownership, ...selectSupported(terms.goals, analysis)];
  const impliedPoints = scoreSpans(10, terms.problems) + scoreSpans(25, ownActions, 4);
  const bounded = statements.filter((statement) => isNear(statement, [...quantities, ...terms.deadlines], 12));
  return impliedPoints + scoreSpans(25, statements) + scoreSpans(20, ownership) + scoreSpans(20, bounded);
}

function scoreAction({ ownActions, groupActions, terms, quantities, details }: AnswerAnalysis): number {
  const stepCount = ownActions.length + Math.min(1, groupActions.length / 3);
  const selectNearActions = (spans: Span[]): Span[] => spans.filter((span) => isNear(span, ownActions, 6));
  return (
    70 * (1 - 0.65 ** stepCount) +
    scoreSpans(20, selectNearActions(details), 20) +
    scoreSpans(7, selectNearActions(terms.reasons)) +
    scoreSpans(7, selectNearActions(quantities))
  );
}

function scoreResult(analysis: AnswerAnalysis): number {
  const { terms, outcomes, measurements } = analysis;
  const lessonPoints = scoreSpans(10, selectClosing(terms.lessons, analysis));
  if (measurements.length > 0) return 54 + scoreSpans(36, measurements, 3) + lessonPoints;
  const claimPoints = scoreSpans(40, outcomes) + scoreSpans(10, selectClosing(terms.resultMarkers, analysis));
  return (findVagueResults(analysis).length > 0 ? 0.7 : 1) * claimPoints + lessonPoints;
}

function scoreBackground({ terms, quantities, years, details }: AnswerAnalysis): number {
  return (
    scoreSpans(25, terms.experience, 2) +
    scoreSpans(25, [...terms.settings, ...terms.work, ...terms.workplace], 6) +
    scoreSpans(20, [...quantities, ...years], 2) +
    scoreSpans(30, details, 28)
  );
}

function scoreEvidence(analysis: AnswerAnalysis): number {
  const { terms, ownActions, quantities } = analysis;
  return (
    scoreSpans(25, terms.experience) +
    scoreSpans(30, ownActions, 2) +
    scoreSpans(25, quantities, 2) +
    scoreSpans(20, findAchievements(analysis))
  );
}

function scoreDirection(analysis: AnswerAnalysis): number {
  const { terms, details } = analysis;
  const aspirations = selectSupported(terms.aspirations, analysis);
  const aspirationDetails = details.filter((detail) => isNear(detail, aspirations, 10));
  return (
    scoreSpans(10, terms.aspirations) +
    scoreSpans(20, aspirations) +
    scoreSpans(45, aspirationDetails, 9) +
    scoreSpans(25, selectSupported(terms.employer, analysis))
  );
}

function scoreReason(analysis: AnswerAnalysis): number {
  const { terms, details } = analysis;
  return (
    scoreSpans(20, selectSupported(terms.employer, analysis)) +
    scoreSpans(15, selectSupported(terms.reasons, analysis)) +
    scoreSpans(20, selectSupported(terms.research, analysis)) +
    scoreSpans(45, details, 30) -
    scoreSpans(30, terms.cliches, 3)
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
  return scoreSpans(isRange ? 100 : 80, amounts) - scoreSpans(30, analysis.terms.vague, 2);
}

function scoreRationale({ terms, ownActions, measurements, details }: AnswerAnalysis): number {
  return (
    scoreSpans(35, terms.market) +
    scoreSpans(25, terms.experience) +
    scoreSpans(15, [...ownActions, ...measurements]) +
    scoreSpans(25, details, 22)
  );
}

function scoreTerms({ terms }: AnswerAnalysis): number {
  return scoreSpans(40, terms.payBasis) + scoreSpans(20, terms.payPeriod) + scoreSpans(40, terms.benefits, 2);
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
