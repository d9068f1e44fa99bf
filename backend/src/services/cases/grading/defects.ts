import sumBy from 'lodash/sumBy.js';
import { countDistinct, listTrigrams } from '../../grading/terms.ts';
import type { AnswerAnalysis } from './analyzeAnswer.ts';
import { getCaseVocabulary } from './copiedText.ts';

/** A fault of the whole text that makes it no answer at all. */
export type Defect = 'echo' | 'repetition' | 'numberList' | 'wordList' | 'offTopic' | 'noFigures';

/** Finite Turkish verbs, folded. Turkish prose needs few function words, so its verbs also show grammar. */
const TURKISH_VERB_PATTERN =
  /..([iu]yor|[ae]bilir|[ae]c[ae][kg]|m[ae]li|[aeu]r[iu]m$|[aeiu]r([iu]z|s[ae])$|[dt][iu][rm]$|[ae]lim$)/;

const OPERATOR_PATTERN = /[=≈→]|->/;
const MAX_GUESS_GAP_LENGTH = 8;
const MIN_GUESS_COUNT = 6;

/** Terse notes have little grammar and many figures, but each line derives or labels a result. */
function showsWorking({ sentences, ownMentions, reachedSteps }: AnswerAnalysis): boolean {
  const calculations = sentences.filter(({ text, figures }) => figures.length > 2 && OPERATOR_PATTERN.test(text));
  const labelledSentences = new Set(
    ownMentions.map(({ sentence }) => sentence).filter(({ words }) => words.length > 2),
  );
  return calculations.length > 1 || (reachedSteps.length > 0 && labelledSentences.size + 2 * calculations.length > 2);
}

/** Finds figures that follow each other with at most a short word between them: `1.2m, 3m or 5.7m`. */
function hasGuessList({ ownMentions }: AnswerAnalysis): boolean {
  let runLength = 0;
  return ownMentions.some(({ figure, sentence }, index) => {
    const previous = ownMentions[index - 1];
    const isAdjacent = previous?.sentence === sentence && figure.start - previous.figure.end <= MAX_GUESS_GAP_LENGTH;
    runLength = isAdjacent ? runLength + 1 : 1;
    return runLength === MIN_GUESS_COUNT && !OPERATOR_PATTERN.test(sentence.text);
  });
}

function isEcho({
  definition,
  words,
  copiedSentences,
  reachedSteps,
  answerMention,
  ownMentions,
}: AnswerAnalysis): boolean {
  if (answerMention || reachedSteps.length > 0 || ownMentions.length > 2) return false;
  const wordCount = words.length + sumBy(copiedSentences, (sentence) => sentence.words.length);
  const newWords = new Set(words.map(({ key }) => key)).difference(getCaseVocabulary(definition));
  return wordCount >= 10 && newWords.size < 0.15 * wordCount;
}

function isRepetition({ words, sentences, reachedSteps }: AnswerAnalysis): boolean {
  const distinctSentenceCount = new Set(sentences.map(({ text }) => text)).size;
  if (sentences.length > 1 && distinctSentenceCount <= sentences.length / 2) return true;
  // Parallel scenarios repeat their labels, so a worked solution gets a lower threshold.
  const minDistinctShare = reachedSteps.length > 1 ? 0.4 : 0.6;
  const trigrams = listTrigrams(words);
  return trigrams.length >= 8 && new Set(trigrams).size < minDistinctShare * trigrams.length;
}

function isNumberList(analysis: AnswerAnalysis): boolean {
  const { words, mentions, ownMentions, citedRows, reachedSteps } = analysis;
  const distinctFigureCount = new Set(ownMentions.map(({ figure }) => figure.value)).size;
  if (distinctFigureCount > 12 + 5 * (citedRows.length + reachedSteps.length)) return true;
  if (showsWorking(analysis)) return false;
  const distinctWordCount = new Set(words.map(({ key }) => key)).size;
  return hasGuessList(analysis) || (mentions.length >= MIN_GUESS_COUNT && distinctWordCount < mentions.length);
}

function isWordList(analysis: AnswerAnalysis): boolean {
  const { words, sentences } = analysis;
  if (words.length < 8 || showsWorking(analysis)) return false;
  const verbCount = words.filter(({ key }) => TURKISH_VERB_PATTERN.test(key)).length;
  const grammarShare = (verbCount + sumBy(sentences, ({ cues }) => cues.functionWords.length)) / words.length;
  const itemCount = sumBy(sentences, ({ text }) => text.split(/[,;] | (?:ve|and) /i).length);
  const wordsPerItem = words.length / itemCount;
  if (itemCount >= 7 && wordsPerItem < 2) return true;
  const isListShaped = (itemCount >= 7 && wordsPerItem < 2.8) || wordsPerItem > 16;
  return grammarShare < (isListShaped ? 0.14 : 0.05);
}

function isOffTopic({ definition, words, mentions, citedRows, reachedSteps, answerMention }: AnswerAnalysis): boolean {
  const citedShare = citedRows.length / Object.keys(definition.exhibit).length;
  const resultCount = reachedSteps.length + (answerMention ? 1 : 0);
  const topicCount = countDistinct(definition.topicTerms(words));
  if (resultCount >= 3 || citedShare > 0.75 || topicCount >= (answerMention ? 1 : 4)) return false;
  const figureCount = new Set(mentions.map(({ figure }) => figure.value)).size;
  const usesOtherFigures = figureCount >= 8 && citedRows.length + resultCount < 0.3 * figureCount;
  return usesOtherFigures || (words.length >= 25 && !answerMention && topicCount === 0);
}

export function findDefect(analysis: AnswerAnalysis): Defect | undefined {
  if (isEcho(analysis)) return 'echo';
  if (isRepetition(analysis)) return 'repetition';
  if (isNumberList(analysis)) return 'numberList';
  if (isWordList(analysis)) return 'wordList';
  if (analysis.mentions.length === 0) return 'noFigures';
  return isOffTopic(analysis) ? 'offTopic' : undefined;
}
