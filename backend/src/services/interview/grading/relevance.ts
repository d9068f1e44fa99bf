import type { MockTurn } from '@kerteriz/shared/interview';
import { collectStems, countDistinct, getStem } from '../../grading/terms.ts';
import { findKeywords } from '../../keywords/index.ts';
import { getTopic, type Topic } from '../topics.ts';
import type { AnswerAnalysis } from './analyzeAnswer.ts';

export type GradedQuestion = Pick<MockTurn, 'question' | 'kind' | 'topicId'>;

export interface Relevance {
  /** False is no proof of a wrong story, because a good one need not use its topic's vocabulary. */
  addressesQuestion: boolean;
  isOffTopic: boolean;
}

const EVIDENCE_POINTS = { subject: 3, term: 2, hint: 1, questionWord: 1 };
/** A longer answer contains more topic words by chance, so it needs one point for each of these details. */
const DETAILS_PER_POINT = 11;
const MAX_REQUIRED_POINTS = 3;
const MIN_QUESTION_WORD_LENGTH = 4;
const MIN_WORK_SHARE = 0.1;
/** "Our customer" or "my sister" shows where a story is set; "cost" and "dinner" occur in both settings and count 1. */
const SETTING_POINTS = 4;

function findKeywordIds(text: string): Set<string> {
  return new Set(findKeywords(text).map(({ keyword }) => keyword.id));
}

/** A subject is a skill that the question names, in any of its spellings, or a posting's term that it quotes. */
function countSubjects({ details }: AnswerAnalysis, question: string, keywordIds: Set<string>): number {
  const quotedStems = collectStems(/“([^“”]*)”/.exec(question)?.[1] ?? '');
  const quotedDetails = details.filter((detail) => quotedStems.has(getStem(detail)));
  return findKeywordIds(question).intersection(keywordIds).size + quotedDetails.length;
}

function scoreTopic({ words, language }: AnswerAnalysis, { terms, hints }: Topic): number {
  return (
    EVIDENCE_POINTS.term * countDistinct(terms[language](words)) +
    EVIDENCE_POINTS.hint * countDistinct(hints[language](words))
  );
}

function scoreQuestion(
  analysis: AnswerAnalysis,
  { question, topicId }: GradedQuestion,
  keywordIds: Set<string>,
): number {
  const questionStems = collectStems(question);
  const questionWords = analysis.details.filter(
    (detail) => detail.key.length >= MIN_QUESTION_WORD_LENGTH && questionStems.has(getStem(detail)),
  );
  return (
    EVIDENCE_POINTS.subject * countSubjects(analysis, question, keywordIds) +
    scoreTopic(analysis, getTopic(topicId)) +
    EVIDENCE_POINTS.questionWord * questionWords.length
  );
}

export function assessRelevance(analysis: AnswerAnalysis, question: GradedQuestion): Relevance {
  const { text, terms, details, ownActions } = analysis;
  const keywordIds = findKeywordIds(text);
  const topicPoints = scoreQuestion(analysis, question, keywordIds);
  const requiredPoints = Math.min(MAX_REQUIRED_POINTS, Math.floor(details.length / DETAILS_PER_POINT));
  const { isOpenEnded } = getTopic(question.topicId);
  const addressesQuestion = isOpenEnded || topicPoints >= requiredPoints;

  // The terms of an open-ended topic, such as "goal" and "result", also occur in private stories.
  const workPoints =
    SETTING_POINTS * countDistinct(terms.workplace) +
    countDistinct([...terms.work, ...terms.settings]) +
    keywordIds.size +
    (isOpenEnded ? 0 : topicPoints);
  // Food, sport and music are the work of a hotel or a student club.
  const leisurePoints = terms.workplace.length > 0 ? 0 : countDistinct(terms.leisure);
  // An introduction may mention the speaker's family.
  const privateLifeWeight = question.kind === 'story' ? SETTING_POINTS : 1;
  const privatePoints = privateLifeWeight * countDistinct(terms.privateLife) + leisurePoints;
  const minWorkPoints = ownActions.length >= 2 ? 1 : MIN_WORK_SHARE * details.length;
  const lacksWorkTerms = requiredPoints > 0 && workPoints < minWorkPoints;
  return { addressesQuestion, isOffTopic: lacksWorkTerms || privatePoints >= Math.max(2, workPoints) };
}
