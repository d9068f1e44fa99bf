import { collectStems, countDistinct, getStem, listTrigrams } from '../../grading/terms.ts';
import type { AnswerAnalysis } from './analyzeAnswer.ts';
import { findSalaryAmounts } from './evidence.ts';
import type { GradedQuestion, Relevance } from './relevance.ts';

/** A defect of the whole answer multiplies every criterion by its factor. */
export const DEFECT_FACTORS = {
  echo: 0.1,
  repetition: 0.2,
  wordList: 0.15,
  offTopic: 0.2,
  noExample: 0.4,
};
export type Defect = keyof typeof DEFECT_FACTORS;

function isEcho({ words, details }: AnswerAnalysis, questionStems: Set<string>): boolean {
  const echoedCount = words.filter((word) => questionStems.has(getStem(word))).length;
  const newDetailCount = details.filter((detail) => !questionStems.has(getStem(detail))).length;
  return echoedCount >= 0.7 * questionStems.size && echoedCount >= 0.5 * words.length && newDetailCount < 4;
}

function isRepetition({ words }: AnswerAnalysis): boolean {
  const trigrams = listTrigrams(words);
  return trigrams.length >= 6 && new Set(trigrams).size < 0.6 * trigrams.length;
}

function isWordList({ words, terms, verbs, details, language }: AnswerAnalysis): boolean {
  const { cues, goals, ownership, resultMarkers, changes, stopWords, market, payBasis, payPeriod, benefits } = terms;
  const cueCount = countDistinct([cues, goals, ownership, resultMarkers, changes].flat());
  const payCueCount = countDistinct([market, payBasis, payPeriod, benefits].flat());
  if (payCueCount >= 6 && payCueCount > 0.5 * words.length) return true;

  const verbCount = verbs.singular.length + verbs.plural.length;
  const isMostlyCues = (cueCount >= 4 || verbCount > 0.5 * words.length) && cueCount + verbCount > details.length;
  // Turkish needs few function words, so there a list is also detected by its cue words and its lack of verbs.
  const lacksGrammar =
    stopWords.length < 0.1 * words.length && (language === 'en' || (countDistinct(cues) >= 4 && verbCount < 2));
  return words.length >= 4 && (isMostlyCues || (words.length >= 10 && lacksGrammar));
}

function lacksEvent({ terms, ownActions, groupActions, measurements }: AnswerAnalysis): boolean {
  const actionCount = ownActions.length + groupActions.length;
  return measurements.length === 0 && actionCount < 2 && terms.generalities.length > actionCount;
}

export function findDefect(
  analysis: AnswerAnalysis,
  { question, kind }: GradedQuestion,
  relevance: Relevance,
): Defect | undefined {
  const questionStems = collectStems(question);
  const hasSalaryAmount = kind === 'salary' && findSalaryAmounts(analysis).length > 0;
  if (!hasSalaryAmount && isEcho(analysis, questionStems)) return 'echo';
  if (isRepetition(analysis)) return 'repetition';
  if (isWordList(analysis)) return 'wordList';

  if (kind === 'salary' ? !relevance.addressesQuestion : relevance.isOffTopic) return 'offTopic';
  return kind === 'story' && lacksEvent(analysis) ? 'noExample' : undefined;
}
