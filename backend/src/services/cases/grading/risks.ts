import maxBy from 'lodash/maxBy.js';
import { CASE_TEXTS } from '../../../locales/cases.ts';
import { awardPoints } from '../../grading/points.ts';
import { isKnownResult, type AnswerAnalysis, type Assessor } from './analyzeAnswer.ts';
import { hasCue, hasWord, isCalculation, isHypothetical, quoteSentence, type Sentence } from './sentences.ts';

/** Folded Turkish endings of intention and advice, as in `sabitlerdim` and `sabitlenmeli`. */
const PLAN_PATTERN = /..(rd[iu]m|m[ae]li)$/;
/** How many sentences a risk cue, such as a heading, introduces. */
const RISK_CUE_SENTENCE_COUNT = 4;
const COMPLETE_SCORE = 70;

/** Returns the sentences that follow the start of the working and derive none of the solution's figures. */
function findCommentary({ sentences, definition, ownMentions }: AnswerAnalysis): Set<Sentence> {
  const resultSentences = new Set(
    ownMentions.filter(({ figure }) => isKnownResult(figure, definition)).map(({ sentence }) => sentence),
  );
  const workingIndex = sentences.findIndex(isCalculation);
  const laterSentences = workingIndex < 0 ? [] : sentences.slice(workingIndex);
  return new Set(laterSentences.filter((sentence) => !isCalculation(sentence) && !resultSentences.has(sentence)));
}

/** A risk is announced as one, stated as a hypothesis, or raised in the commentary without the word "risk". */
export function findRiskSentences(analysis: AnswerAnalysis): Sentence[] {
  const { sentences, answerMention, definition } = analysis;
  const commentary = findCommentary(analysis);
  const raisesDoubt = (sentence: Sentence): boolean =>
    hasCue(sentence, 'concessions') ||
    (sentence.figures.length <= 1 && definition.risks.some(({ terms }) => terms(sentence.words).length > 0));
  const statesRisk = (sentence: Sentence): boolean =>
    hasCue(sentence, 'risks') ||
    (commentary.has(sentence) && raisesDoubt(sentence)) ||
    (isHypothetical(sentence) && sentence !== answerMention?.sentence && !sentence.text.includes('='));

  return sentences.filter((sentence, index) => {
    const previousSentences = sentences.slice(Math.max(0, index - RISK_CUE_SENTENCE_COUNT), index);
    const continuesRisk = commentary.has(sentence) && previousSentences.slice(-1).some(statesRisk);
    const followsHeading =
      sentence.figures.length < 3 && previousSentences.some((previous) => hasCue(previous, 'risks'));
    return statesRisk(sentence) || continuesRisk || followsHeading;
  });
}

/** A countermeasure is in the sentence of a risk or in the next one. */
function statesCountermeasure({ sentences }: AnswerAnalysis, riskSentences: Sentence[]): boolean {
  const riskSet = new Set<Sentence | undefined>(riskSentences);
  const statesPlan = (sentence: Sentence): boolean =>
    hasCue(sentence, 'nextSteps') || hasCue(sentence, 'intentions') || hasWord(sentence, PLAN_PATTERN);
  return sentences.some(
    (sentence, index) => statesPlan(sentence) && (riskSet.has(sentence) || riskSet.has(sentences[index - 1])),
  );
}

export const assessRisks: Assessor = (analysis, language) => {
  const { risks } = analysis.definition;
  const texts = CASE_TEXTS[language].risks;
  const sentences = findRiskSentences(analysis);
  const words = sentences.flatMap((sentence) => sentence.words);
  const missedRisks = risks.filter(({ terms }) => terms(words).length === 0);
  const hasCountermeasure = statesCountermeasure(analysis, sentences);
  const score =
    awardPoints(45, words.length, 35) +
    awardPoints(40, risks.length - missedRisks.length, 2) +
    (hasCountermeasure ? 15 : 0);

  // The quote should state a risk, not a countermeasure or a scenario's working.
  const rateSentence = (sentence: Sentence): number =>
    risks.filter(({ terms }) => terms(sentence.words).length > 0).length +
    (hasCue(sentence, 'risks') || isHypothetical(sentence) ? 1.5 : 0) -
    (hasCue(sentence, 'nextSteps') || sentence.figures.length > 2 ? 2 : 0);
  const quote = quoteSentence(maxBy(sentences, rateSentence));
  const example = (missedRisks[0] ?? risks[0])?.[language] ?? '';
  const shortcoming = hasCountermeasure ? texts.tooFew : texts.noCountermeasure;
  const remark = sentences.length === 0 ? texts.missing : shortcoming;
  const fix = { quote, text: remark.text, fix: `${remark.fix} ${texts.example(example)}` };
  return { score, strength: { quote, text: texts.strength }, fixes: score < COMPLETE_SCORE ? [fix] : [] };
};
