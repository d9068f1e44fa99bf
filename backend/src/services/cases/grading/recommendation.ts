import { CASE_TEXTS } from '../../../locales/cases.ts';
import type { AnswerAnalysis, Assessor } from './analyzeAnswer.ts';
import { findRiskSentences } from './risks.ts';
import { hasCue, quoteSentence } from './sentences.ts';

const UNCLEAR_SCORE = 50;

/** Looks for a figure or a reason from the sentence before a decision to the second one after it. */
function hasSupport({ sentences, ownMentions, decisions }: AnswerAnalysis): boolean {
  const decisionSentences = new Set(decisions.map(({ sentence }) => sentence));
  const passage = sentences.flatMap((sentence, index) =>
    decisionSentences.has(sentence) ? sentences.slice(Math.max(0, index - 1), index + 3) : [],
  );
  return (
    ownMentions.length > 0 && passage.some((sentence) => sentence.figures.length > 0 || hasCue(sentence, 'reasons'))
  );
}

export const assessRecommendation: Assessor = (analysis, language) => {
  const { sentences, definition, answerMention, decisions } = analysis;
  const texts = CASE_TEXTS[language].recommendation;
  const [decision] = decisions;
  const quote = quoteSentence(decision?.sentence);
  const strength = { quote, text: texts.strength };
  const hasNextStep = sentences.some((sentence) => hasCue(sentence, 'nextSteps'));

  if (decision?.form === 'explicit' && !decision.agreesWithSolution) {
    const remark = definition.isProposalSound ? texts.shouldAccept : texts.shouldRefuse;
    return { score: 20, strength, fixes: [{ quote, ...remark }], mainError: 'contradiction' };
  }
  if (!decision?.agreesWithSolution) {
    // An answer that discusses a correct result usually has a decision, in words that the lexicon lacks.
    const isImplied = answerMention && (hasNextStep || findRiskSentences(analysis).length > 1);
    const fixes = [{ quote, text: texts.unclear(definition.isProposalSound), fix: texts.statePlainly }];
    return { score: decision || isImplied ? UNCLEAR_SCORE : 0, strength, fixes, mainError: 'undecided' };
  }

  const isSupported = hasSupport(analysis);
  const remarks = [...(isSupported ? [] : [texts.unsupported]), ...(hasNextStep ? [] : [texts.noNextStep])];
  return {
    score: 45 + (isSupported ? 30 : 0) + (hasNextStep ? 25 : 0),
    strength,
    fixes: remarks.slice(0, 1).map((remark) => ({ quote, ...remark })),
  };
};
