import { CRITERIA_BY_KIND, type AnswerGrade, type QuestionKind } from '@kerteriz/shared/interview';
import type { Language } from '@kerteriz/shared/locale';
import { capitalizeFirstLetter } from '@kerteriz/shared/text';
import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import { getTopic } from '../topics.ts';
import type { AnswerAnalysis } from './analyzeAnswer.ts';
import { CRITERIA } from './criteria.ts';
import { DEFECT_FACTORS, findDefect } from './defects.ts';
import { listFindings, type FindingId } from './findings.ts';
import { FINDING_TEXTS } from './findingTexts.ts';
import { getSpanText, quoteSpan } from './quotes.ts';
import { assessRelevance, type GradedQuestion } from './relevance.ts';

const MAX_CRITIQUE_COUNT = 3;
/** Rules cannot tell whether a story is true or impressive, so none earns 100. */
const MAX_SCORE = 95;
/** The points of Situation that a story earns by stating its link to the question. */
const LINK_POINTS = 25;
/** The number of distinct details at which an answer is no longer marked down as thin. */
const FULL_DETAIL_COUNTS: Record<QuestionKind, number> = { story: 20, introduction: 20, motivation: 16, salary: 8 };

/** The first evidence for a criterion is worth more than the last. */
function scalePoints(points: number): number {
  return MAX_SCORE * (clamp(points, 0, 100) / 100) ** 0.7;
}

function calculateSubstanceFactor({ details, terms, words }: AnswerAnalysis, kind: QuestionKind): number {
  const depthFactor = 0.55 + 0.45 * Math.min(1, details.length / FULL_DETAIL_COUNTS[kind]);
  const emptyPhraseCount = terms.vague.length + terms.cliches.length + 2 * terms.complaints.length;
  return depthFactor * (1 - Math.min(0.3, (2 * emptyPhraseCount) / Math.max(1, words.length)));
}

/** Grades one answer, with critiques written in `language`. */
export function gradeAnswer(
  analysis: AnswerAnalysis,
  question: GradedQuestion,
  language: Language,
): { grade: AnswerGrade; mainFindingId: FindingId } {
  const relevance = assessRelevance(analysis, question);
  const defect = findDefect(analysis, question, relevance);
  const factor = calculateSubstanceFactor(analysis, question.kind) * (defect ? DEFECT_FACTORS[defect] : 1);
  const criteria = CRITERIA_BY_KIND[question.kind].map((id) => {
    const withheldPoints = id === 'situation' && !relevance.addressesQuestion ? LINK_POINTS : 0;
    return { id, score: Math.round(factor * scalePoints(CRITERIA[id].calculateScore(analysis) - withheldPoints)) };
  });
  const totalWeight = sumBy(criteria, ({ id }) => CRITERIA[id].weight);
  const score = Math.round(
    sumBy(criteria, (criterion) => criterion.score * CRITERIA[criterion.id].weight) / totalWeight,
  );

  const scores = Object.fromEntries(criteria.map((criterion) => [criterion.id, criterion.score]));
  const findings = listFindings(analysis, question.kind, { scores, relevance, defect });
  const outline = getTopic(question.topicId).outline[language];
  const critiques = findings.slice(0, MAX_CRITIQUE_COUNT).map(({ id, span }) => {
    const { label, fix } = FINDING_TEXTS[id][language];
    const spanText = getSpanText(analysis, span);
    const term = fix.startsWith('“{term}') ? capitalizeFirstLetter(spanText, analysis.language) : spanText;
    return {
      label,
      quote: quoteSpan(analysis, span),
      fix: fix.replace('{outline}', outline).replace('{term}', () => term),
    };
  });
  return { grade: { score, criteria, critiques }, mainFindingId: findings[0].id };
}
