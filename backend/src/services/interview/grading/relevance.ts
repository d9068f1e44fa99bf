import type { MockTurn } from '@kerteriz/shared/interview';
import { findKeywords } from '../../keywords/index.ts';
import { getTopic, SPECIFIC_TOPICS, type Topic } from '../topics.ts';
import type { AnswerAnalysis } from './analyzeAnswer.ts';
import { countDistinct, getStem, locateWords } from './terms.ts';

export type GradedQuestion = Pick<MockTurn, 'question' | 'kind' | 'topicId'>;

interface Relevance {
  addressesQuestion: boolean;
  /** A good story need not name its topic, so only clear evidence of another one shows that it is the wrong story. */
  addressesOtherTopic: boolean;
  isAboutWork: boolean;
}

const EVIDENCE_POINTS = { subject: 3, term: 2, hint: 1, questionWord: 1 };
/** A longer answer contains more topic words by chance, so it needs one point for each of these details. */
const DETAILS_PER_POINT = 11;
const MAX_REQUIRED_POINTS = 3;
const MIN_OTHER_TOPIC_POINTS = 6;
const MIN_QUESTION_WORD_LENGTH = 4;
const MIN_WORK_SHARE = 0.1;

function findKeywordIds(text: string): Set<string> {
  return new Set(findKeywords(text).map(({ keyword }) => keyword.id));
}

function collectStems(text: string): Set<string> {
  return new Set(locateWords(text).map(getStem));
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
  const addressesOtherTopic =
    !addressesQuestion && SPECIFIC_TOPICS.some((topic) => scoreTopic(analysis, topic) >= MIN_OTHER_TOPIC_POINTS);

  // The terms of an open-ended topic, such as "goal" and "result", also occur in private stories.
  const topicWorkCount = isOpenEnded ? 0 : topicPoints / 4;
  const workCount =
    countDistinct([...terms.work, ...terms.workplace, ...terms.settings]) + keywordIds.size + topicWorkCount;
  const isLeisure = countDistinct(terms.leisure) > (addressesQuestion ? workCount + 1 : workCount / 2 + 1);
  const isPlausibleWorkStory = ownActions.length >= 3 && workCount >= 1 && terms.leisure.length === 0;
  const lacksWorkWords = requiredPoints > 0 && !isPlausibleWorkStory && workCount < MIN_WORK_SHARE * details.length;
  return { addressesQuestion, addressesOtherTopic, isAboutWork: !isLeisure && !lacksWorkWords };
}
