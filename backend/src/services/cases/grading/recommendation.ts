import { CASE_TEXTS } from '../../../locales/cases.ts';
import type { AnswerAnalysis, Assessor } from './analyzeAnswer.ts';
import { agreesWithSolution, chooseStatement, findContradiction, findDecisions } from './decisions.ts';
import { findRiskSentences, isHypothetical } from './risks.ts';
import { hasCue, quoteSentence, type Sentence } from './sentences.ts';

const UNCLEAR_SCORE = 50;

/** Looks for a figure or a reason from the sentence before a decision to the second one after it. */
function hasSupport({ sentences, ownMentions }: AnswerAnalysis, decisions: Sentence[]): boolean {
  const decisionSet = new Set(decisions);
  const passage = sentences.flatMap((sentence, index) =>
    decisionSet.has(sentence) ? sentences.slice(Math.max(0, index - 1), index + 3) : [],
  );
  return (
    ownMentions.length > 0 && passage.some((sentence) => sentence.figures.length > 0 || hasCue(sentence, 'reasons'))
  );
}

export const assessRecommendation: Assessor = (analysis, language) => {
  const { sentences, definition, answerMention } = analysis;
  const texts = CASE_TEXTS[language].recommendation;
  const decisions = findDecisions(analysis);
  const quote = quoteSentence(chooseStatement(decisions, definition));
  const strength = { quote, text: texts.strength };
  const hasNextStep = sentences.some((sentence) => hasCue(sentence, 'nextSteps'));
  if (decisions.length === 0) {
    // An answer that discusses a correct result usually has a decision, in words that the lexicon lacks.
    const isImplied = answerMention && (hasNextStep || findRiskSentences(analysis).length > 1);
    return { score: isImplied ? UNCLEAR_SCORE : 0, strength, fixes: [{ quote, ...texts.missing }] };
  }

  const contradiction = findContradiction(analysis, decisions);
  if (contradiction) {
    const remark = definition.isProposalSound ? texts.shouldAccept : texts.shouldRefuse;
    return {
      score: 20,
      strength,
      fixes: [{ quote: quoteSentence(contradiction), ...remark }],
      fatalError: 'contradiction',
    };
  }

  if (!decisions.some((sentence) => agreesWithSolution(sentence, definition))) {
    // A hypothetical sentence states a risk, so it is not quoted as the decision.
    const statement = chooseStatement(
      decisions.filter((sentence) => !isHypothetical(sentence)),
      definition,
    );
    const text = statement ? texts.unclear(definition.isProposalSound) : texts.missing.text;
    return {
      score: UNCLEAR_SCORE,
      strength,
      fixes: [{ quote: quoteSentence(statement), text, fix: texts.missing.fix }],
    };
  }

  const isSupported = hasSupport(analysis, decisions);
  const remarks = [...(isSupported ? [] : [texts.unsupported]), ...(hasNextStep ? [] : [texts.noNextStep])];
  return {
    score: 45 + (isSupported ? 30 : 0) + (hasNextStep ? 25 : 0),
    strength,
    fixes: remarks.slice(0, 1).map((remark) => ({ quote, ...remark })),
  };
};
