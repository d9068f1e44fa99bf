import { CASE_TEXTS } from '../../../locales/cases.ts';
import { isNear } from '../../interview/grading/terms.ts';
import type { CaseDefinition } from '../library.ts';
import type { AnswerAnalysis, Assessor } from './analyzeAnswer.ts';
import { findRiskSentences, isHypothetical } from './risks.ts';
import { hasCue, hasWord, quoteSentence, type Sentence } from './sentences.ts';

// Folded Turkish verb endings: `girmeli` and `girilsin` advise; `girmemeli`, `girmeyin` and `girilmesin` refuse.
const ADVICE_PATTERN = /..m[ae]li(dir|yiz|siniz)?$|..[lnrct]s[iu]n(l[ae]r)?$|..rd[iu]m$|...[ae]lim$/;
const REFUSAL_PATTERN =
  /..m[ae](m[ae](li|k|s[iu]|y[iu]|n[iu]z)\w*|sin(l[ae]r)?|yin(iz)?|y[ae]lim|zd[iu]m)$|.[iu][ln]m[ae]z$/;
/** As in `inceleme bitmeden`. */
const PRECONDITION_PATTERN = /..m[ae]d([ae]n|[iu]kc[ae])$/;
const IMPERATIVE_OBJECT_PATTERN = /^(the|it|now|at|but|prices?|hours|)$/;
const MAX_HEADING_WORD_COUNT = 3;

function isRefusal(sentence: Sentence): boolean {
  return (
    hasCue(sentence, 'refusals') ||
    hasWord(sentence, REFUSAL_PATTERN) ||
    /(^|: )no([,.:;!]| [-–—]|$)/i.test(sentence.text)
  );
}

/** The verb of an imperative opens its clause in English and ends it in Turkish. */
function isImperative({ text, words, equations }: Sentence, { proposalTerms }: CaseDefinition): boolean {
  if (equations.length > 0) return false;
  const getKey = (index: number): string => words[index]?.key ?? '';
  return proposalTerms(words).some(({ first, last }) => {
    const opensClause = first === 0 || getKey(first - 1) === 'so' || text.slice(0, words[first]?.start).endsWith(': ');
    const isEnglish = opensClause && !getKey(first).endsWith('ing') && IMPERATIVE_OBJECT_PATTERN.test(getKey(last + 1));
    return isEnglish || (last === words.length - 1 && /(in|un|lim)$/.test(getKey(last)));
  });
}

export function findDecisions({ sentences, definition }: AnswerAnalysis): Sentence[] {
  return sentences.filter(
    (sentence) =>
      !sentence.text.endsWith('?') &&
      (hasCue(sentence, 'decisions') ||
        (!definition.isProposalSound && hasCue(sentence, 'deferrals')) ||
        hasWord(sentence, ADVICE_PATTERN) ||
        isRefusal(sentence) ||
        isImperative(sentence, definition)),
  );
}

function isConditional(sentence: Sentence): boolean {
  return hasCue(sentence, 'contrasts') || isHypothetical(sentence) || hasWord(sentence, PRECONDITION_PATTERN);
}

function isApproval(sentence: Sentence, definition: CaseDefinition): boolean {
  const advisesProposal = definition
    .proposalTerms(sentence.words)
    .some((span) => isNear(span, sentence.cues.advice, 2) || ADVICE_PATTERN.test(sentence.words[span.last]?.key ?? ''));
  return (
    !isRefusal(sentence) && (advisesProposal || hasCue(sentence, 'approvals') || isImperative(sentence, definition))
  );
}

/** Returns the decision that opposes the solution, but only when no other decision could be read as agreeing. */
function findContradiction({ definition }: AnswerAnalysis, decisions: Sentence[]): Sentence | undefined {
  const approvals = decisions.filter((sentence) => isApproval(sentence, definition));
  const refusals = decisions.filter(isRefusal);
  if (definition.isProposalSound) {
    if (approvals.length > 0 || refusals[0] !== decisions[0]) return undefined;
    return refusals.find((sentence) => definition.proposalTerms(sentence.words).length > 0 && !isConditional(sentence));
  }
  if (refusals.length > 0 || decisions.some((sentence) => hasCue(sentence, 'deferrals'))) return undefined;
  return approvals.find((sentence) => !hasCue(sentence, 'reservations'));
}

/** Prefers the decision that names the proposal, and a sentence to a heading. */
function chooseStatement(decisions: Sentence[], { proposalTerms }: CaseDefinition): Sentence | undefined {
  return (
    decisions.find(({ words }) => proposalTerms(words).length > 0) ??
    decisions.find(({ words }) => words.length > MAX_HEADING_WORD_COUNT) ??
    decisions[0]
  );
}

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
    // Whoever discusses a correct result has usually decided, in words that the lexicon lacks.
    const isImplied = answerMention && (hasNextStep || findRiskSentences(analysis).length > 1);
    return { score: isImplied ? 50 : 0, strength, fixes: [{ quote, ...texts.missing }] };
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

  const isSupported = hasSupport(analysis, decisions);
  const remarks = [...(isSupported ? [] : [texts.unsupported]), ...(hasNextStep ? [] : [texts.noNextStep])];
  return {
    score: 45 + (isSupported ? 30 : 0) + (hasNextStep ? 25 : 0),
    strength,
    fixes: remarks.slice(0, 1).map((remark) => ({ quote, ...remark })),
  };
};
