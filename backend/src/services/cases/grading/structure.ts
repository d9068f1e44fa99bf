import { CASE_TEXTS } from '../../../locales/cases.ts';
import { awardPoints } from '../../grading/points.ts';
import { countDistinct } from '../../grading/terms.ts';
import type { Assessor } from './analyzeAnswer.ts';
import { findRiskSentences } from './risks.ts';

const COMPLETE_SCORE = 70;

export const assessStructure: Assessor = (analysis, language) => {
  const { sentences, words, decisions } = analysis;
  const { strength, text, fix } = CASE_TEXTS[language].structure;
  const calculations = sentences.filter(({ figures }) => figures.length > 1);
  const score =
    awardPoints(25, calculations.length, 3) +
    awardPoints(15, decisions.length, 1) +
    awardPoints(15, findRiskSentences(analysis).length, 1) +
    awardPoints(20, countDistinct(sentences.flatMap(({ cues }) => cues.signposts)), 4) +
    awardPoints(25, words.length, 100);
  return {
    score,
    strength: { quote: null, text: strength },
    fixes: score < COMPLETE_SCORE ? [{ quote: null, text, fix }] : [],
  };
};
