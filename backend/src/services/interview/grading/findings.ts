import type { CriterionId, QuestionKind } from '@kerteriz/shared/interview';
import maxBy from 'lodash/maxBy.js';
import { isNear, type Span } from '../../grading/terms.ts';
import type { AnswerAnalysis } from './analyzeAnswer.ts';
import { DEFECT_FACTORS, type Defect } from './defects.ts';
import { findAchievements, findSalaryAmounts, findVagueResults, selectClosing, statesTenure } from './evidence.ts';
import type { Relevance } from './relevance.ts';

type Scores = Partial<Record<CriterionId, number>>;
/** Returns the words that show the problem, or nothing when the answer does not have it. */
type Rule = (analysis: AnswerAnalysis, scores: Scores, relevance: Relevance) => Span | false | undefined;

const MIN_WORD_COUNTS = { tr: 12, en: 16 };
const MAX_WORD_COUNT = 380;
const PASSING_SCORE = 60;
const OPENING: Span = { first: 0, last: 0, key: '' };

function getEnding({ words }: AnswerAnalysis): Span {
  return { first: words.length - 1, last: words.length - 1, key: '' };
}

/** Returns a group action as a quotable phrase: "we reviewed" in English, and the verb alone in Turkish. */
function findGroupPhrase({ groupActions, words }: AnswerAnalysis): Span | undefined {
  const action = groupActions.find(({ first }) => words[first - 1]?.key === 'we');
  return action ? { ...action, first: action.first - 1 } : maxBy(groupActions, ({ first }) => words[first]?.key.length);
}

function endsOnRole(analysis: AnswerAnalysis): boolean {
  return selectClosing(analysis.terms.aspirations, analysis).some((span) => isNear(span, analysis.terms.employer, 5));
}

function isFailing(score: number | undefined): boolean {
  return score !== undefined && score < PASSING_SCORE;
}

const RULES = {
  tooShort: ({ words, language }) => words.length < MIN_WORD_COUNTS[language] && OPENING,
  tooLong: ({ words }) => words.length > MAX_WORD_COUNT && OPENING,
  complaint: ({ terms, ownActions }) => ownActions.length < 3 && terms.complaints[0],
  cliche: ({ terms, measurements }, { result }) =>
    (result === undefined || measurements.length === 0) && terms.cliches[0],
  weakLink: (_analysis, _scores, { addressesQuestion }) => !addressesQuestion && OPENING,

  noAction: ({ ownActions, groupActions, measurements }) =>
    ownActions.length + groupActions.length + measurements.length === 0 && OPENING,
  groupVoice: (analysis) =>
    analysis.ownActions.length < 3 &&
    analysis.groupActions.length > 1.5 * analysis.ownActions.length &&
    findGroupPhrase(analysis),
  vagueResult: (analysis) => analysis.measurements.length === 0 && findVagueResults(analysis)[0],
  unmeasuredResult: (analysis) =>
    analysis.measurements.length + findVagueResults(analysis).length === 0 && maxBy(analysis.outcomes, 'first'),
  noResult: (analysis) =>
    analysis.outcomes.length + analysis.measurements.length + findVagueResults(analysis).length === 0 &&
    getEnding(analysis),
  fewActions: ({ ownActions }) => ownActions.length < 3 && (ownActions[0] ?? OPENING),
  noTask: ({ terms }, { task }) => isFailing(task) && terms.ownership.length === 0 && (terms.problems[0] ?? OPENING),
  noWorkplace: ({ terms }) => terms.workplace.length + terms.settings.length === 0 && OPENING,
  noTimeAnchor: ({ terms, years }) => terms.timeAnchors.length + years.length === 0 && OPENING,
  noScale: ({ quantities, closingIndex, terms }) =>
    quantities.every(({ first }) => first >= closingIndex) && (terms.problems[0] ?? OPENING),
  noBaseline: ({ measurements, quantities }) => quantities.length === 1 && measurements[0],
  noReasoning: ({ terms, ownActions }) => terms.reasons.length === 0 && ownActions[1],
  noLesson: (analysis) => selectClosing(analysis.terms.lessons, analysis).length === 0 && analysis.measurements.at(-1),
  thinBackground: (analysis, { background }) => isFailing(background) && !statesTenure(analysis) && OPENING,
  genericReason: ({ terms, quantities }, { reason }) =>
    isFailing(reason) && (terms.employer.length === 0 || quantities.length < 2) && (terms.reasons[0] ?? OPENING),
  noEvidence: (analysis) => findAchievements(analysis).length === 0 && (analysis.terms.experience[0] ?? OPENING),
  noDirection: (analysis, { direction }) => isFailing(direction) && !endsOnRole(analysis) && getEnding(analysis),
  noFigure: (analysis) => findSalaryAmounts(analysis).length === 0 && (analysis.terms.vague[0] ?? OPENING),
  hedgedFigure: (analysis) =>
    findSalaryAmounts(analysis).length > 0 &&
    analysis.terms.vague.find((span) => !isNear(span, analysis.terms.degrees, 0)),
  noPayBasis: (analysis) => analysis.terms.payBasis.length === 0 && findSalaryAmounts(analysis)[0],
  noRationale: (analysis, { rationale }) => isFailing(rationale) && findSalaryAmounts(analysis)[0],
  noBenefits: (analysis) => analysis.terms.benefits.length === 0 && getEnding(analysis),
} satisfies Record<string, Rule>;

type RuleId = keyof typeof RULES;

/** In order of importance. */
const RULES_BY_KIND: Record<QuestionKind, RuleId[]> = {
  story: [
    'tooShort',
    'complaint',
    'cliche',
    'noAction',
    'weakLink',
    'groupVoice',
    'vagueResult',
    'noResult',
    'unmeasuredResult',
    'fewActions',
    'noWorkplace',
    'noTask',
    'tooLong',
    'noScale',
    'noTimeAnchor',
    'noBaseline',
    'noReasoning',
    'noLesson',
  ],
  introduction: ['tooShort', 'complaint', 'cliche', 'thinBackground', 'noEvidence', 'noDirection', 'tooLong'],
  motivation: ['tooShort', 'complaint', 'cliche', 'genericReason', 'noEvidence', 'noDirection', 'tooLong'],
  salary: ['noFigure', 'hedgedFigure', 'noPayBasis', 'noRationale', 'noBenefits', 'tooLong'],
};

export type FindingId = RuleId | Defect | 'followUp' | 'counterOffer';
export const FINDING_IDS = [...Object.keys({ ...RULES, ...DEFECT_FACTORS }), 'followUp', 'counterOffer'] as FindingId[];

/** These ask for a new answer, so later findings would be redundant. */
const TERMINAL_FINDING_IDS: FindingId[] = ['tooShort', 'noAction'];

interface Finding {
  id: FindingId;
  span: Span;
}

/** Returns at least one finding. An answer with no problem gets the follow-up that it should expect. */
export function listFindings(
  analysis: AnswerAnalysis,
  kind: QuestionKind,
  { scores, relevance, defect }: { scores: Scores; relevance: Relevance; defect: Defect | undefined },
): [Finding, ...Finding[]] {
  if (defect === 'noExample') return [{ id: defect, span: analysis.terms.generalities[0] ?? OPENING }];
  if (defect) return [{ id: defect, span: OPENING }];
  const findings = RULES_BY_KIND[kind].flatMap((id): Finding[] => {
    const span = RULES[id](analysis, scores, relevance);
    return span ? [{ id, span }] : [];
  });

  const nextStep: Finding =
    kind === 'salary'
      ? { id: 'counterOffer', span: findSalaryAmounts(analysis)[0] ?? OPENING }
      : { id: 'followUp', span: analysis.measurements.at(-1) ?? findAchievements(analysis)[0] ?? OPENING };
  const terminalIndex = findings.findIndex(({ id }) => TERMINAL_FINDING_IDS.includes(id));
  const [mainFinding = nextStep, ...otherFindings] =
    terminalIndex < 0 ? findings : findings.slice(0, terminalIndex + 1);
  return [mainFinding, ...otherFindings];
}
