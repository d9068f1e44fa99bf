import { CASE_CRITERIA, type CaseCriterion, type CaseReview } from '@kerteriz/shared/cases';
import type { Language } from '@kerteriz/shared/locale';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { CASE_TEXTS } from '../../../locales/cases.ts';
import type { CaseDefinition } from '../library.ts';
import { analyzeAnswer, type AnswerAnalysis, type Assessment, type Assessor } from './analyzeAnswer.ts';
import { assessArithmetic } from './arithmetic.ts';
import { assessDataUse } from './dataUse.ts';
import { findDefect } from './defects.ts';
import { assessRecommendation } from './recommendation.ts';
import { assessRisks } from './risks.ts';
import { assessStructure } from './structure.ts';

type GradedAnswer = CaseReview & { grade: number };

const RUBRIC: Record<CaseCriterion, { weight: number; assess: Assessor }> = {
  structure: { weight: 0.15, assess: assessStructure },
  data: { weight: 0.15, assess: assessDataUse },
  arithmetic: { weight: 0.3, assess: assessArithmetic },
  recommendation: { weight: 0.2, assess: assessRecommendation },
  risks: { weight: 0.2, assess: assessRisks },
};

const STRONG_SCORE = 75;
const WEAK_SCORE = 50;
const DEFECT_FACTOR = 0.2;
const NO_CALCULATION_FACTOR = 0.42;
const FATAL_ERROR_FACTOR = 0.7;

function getErrorFactor(analysis: AnswerAnalysis, mainError: Assessment['mainError']): number {
  const { reachedSteps, mentions } = analysis;
  const isBareResult = reachedSteps.length === 0 && new Set(mentions.map(({ figure }) => figure.value)).size < 3;
  if (!mainError || mainError === 'undecided') return isBareResult ? NO_CALCULATION_FACTOR : 1;
  return mainError === 'missing' && reachedSteps.length === 0 ? NO_CALCULATION_FACTOR : FATAL_ERROR_FACTOR;
}

/** Grades an answer in either language; `language` is that of the feedback. */
export function gradeAnswer(definition: CaseDefinition, answer: string, language: Language): GradedAnswer {
  const texts = CASE_TEXTS[language];
  const analysis = analyzeAnswer(definition, answer);
  const assessments = CASE_CRITERIA.map((id) => ({ id, ...RUBRIC[id].assess(analysis, language) }));
  const weightedScore = sumBy(assessments, ({ id, score }) => RUBRIC[id].weight * score);

  const defect = findDefect(analysis);
  if (defect) {
    return {
      grade: Math.round(DEFECT_FACTOR * weightedScore),
      headline: texts.headlines.defect,
      criteria: assessments.map(({ id, score }) => ({ id, score: Math.round(DEFECT_FACTOR * score) })),
      strengths: [],
      fixes: [{ criterion: 'structure', quote: null, ...texts.defects[defect] }],
    };
  }

  const mainError = assessments.find((assessment) => assessment.mainError)?.mainError;
  const grade = Math.round(getErrorFactor(analysis, mainError) * weightedScore);
  const isComplete = grade >= STRONG_SCORE && assessments.every(({ score }) => score > WEAK_SCORE);
  const rankedAssessments = sortBy(
    assessments,
    (assessment) => !assessment.mainError,
    ({ id, score }) => RUBRIC[id].weight * (score - 100),
  );
  return {
    grade,
    headline: texts.headlines[mainError ?? (isComplete ? 'strong' : 'incomplete')],
    criteria: assessments.map(({ id, score }) => ({ id, score: Math.round(score) })),
    strengths: assessments
      .filter(({ score, fixes }) => score >= STRONG_SCORE && fixes.length === 0)
      .map(({ id, strength }) => ({ criterion: id, ...strength })),
    fixes: rankedAssessments.flatMap(({ id, fixes }) => fixes.map((fix) => ({ criterion: id, ...fix }))),
  };
}
