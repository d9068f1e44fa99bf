import sortBy from 'lodash/sortBy.js';
import { isNear, type Span } from '../../interview/grading/terms.ts';
import type { CaseDefinition } from '../library.ts';
import type { AnswerAnalysis } from './analyzeAnswer.ts';
import { isHypothetical } from './risks.ts';
import { hasCue, hasWord, type Sentence } from './sentences.ts';

// Folded Turkish verb endings: `girmeli` and `girilsin` advise; `girmemeli`, `girmeyin` and `girilmesin` refuse.
const ADVICE_PATTERN =
  /..m[ae]li(dir|yiz|siniz|l[ae]r)?$|(..[lnrctp]|^al|..l[ae])s[iu]n(l[ae]r)?$|..rd[iu]m$|...[ae]lim$/;
const REFUSAL_PATTERN =
  /..m[ae](m[ae](li|k|s[iu]|y[iu]|n[iu]z)\w*|sin(l[ae]r)?|yin(iz)?|y[ae]lim|zd[iu]m)$|.[iu][ln]m[ae]z$/;
/** `yapmam` refuses only at the end of a sentence, and not in `yapmam gerekir`. */
const FINAL_REFUSAL_PATTERN = /^(?!tamam$).{2,}m[ae]m$/;
/** As in `inceleme bitmeden`. */
const PRECONDITION_PATTERN = /..m[ae]d([ae]n|[iu]kc[ae])$/;
const IMPERATIVE_OBJECT_PATTERN = /^(the|it|now|at|to|but|prices?|hours|)$/;
const MAX_HEADING_WORD_COUNT = 3;

function opensClause({ text, words }: Sentence, { first }: Span): boolean {
  const isFirst = first === 0 || words[first - 1]?.key === 'so' || text.endsWith(': ', words[first]?.start);
  return isFirst && !words[first]?.key.endsWith('ing');
}

function isAdvised({ cues, words }: Sentence, span: Span): boolean {
  return isNear(span, [...cues.advice, ...cues.intentions], 2) || ADVICE_PATTERN.test(words[span.last]?.key ?? '');
}

function isRefusal(sentence: Sentence): boolean {
  return (
    isRejection(sentence) ||
    hasCue(sentence, 'refusals') ||
    hasWord(sentence, REFUSAL_PATTERN) ||
    FINAL_REFUSAL_PATTERN.test(sentence.words.at(-1)?.key ?? '')
  );
}

/** A refusal that needs no object, such as "walk away". */
function isRejection(sentence: Sentence): boolean {
  return hasCue(sentence, 'rejections') || /(^|: | is )no([,.:;!]| [-–—]|$)/i.test(sentence.text);
}

/** A verb such as "wait" defers only when it is advised, and not in "guests learn to wait". */
function isDeferral(sentence: Sentence): boolean {
  return (
    hasCue(sentence, 'deferrals') ||
    sentence.cues.deferralVerbs.some((span) => opensClause(sentence, span) || isAdvised(sentence, span))
  );
}

/** The verb of an imperative opens its clause in English and ends it in Turkish. */
function isImperative(sentence: Sentence, span: Span): boolean {
  const { words, equations } = sentence;
  if (equations.length > 0) return false;
  const isEnglish = opensClause(sentence, span) && IMPERATIVE_OBJECT_PATTERN.test(words[span.last + 1]?.key ?? '');
  return isEnglish || (span.last === words.length - 1 && /(in|un|lim)$/.test(words[span.last]?.key ?? ''));
}

function isApproval(sentence: Sentence, { proposalTerms }: CaseDefinition): boolean {
  const advisesProposal = proposalTerms(sentence.words).some(
    (span) => isAdvised(sentence, span) || isImperative(sentence, span),
  );
  return !isRefusal(sentence) && (advisesProposal || hasCue(sentence, 'approvals'));
}

/** A method or a next step, as in "I'd ask for a break clause", is advice but says neither yes nor no. */
function givesOpinion(sentence: Sentence): boolean {
  const isPlan = hasCue(sentence, 'methods') || hasCue(sentence, 'nextSteps');
  const isAdvice = hasCue(sentence, 'intentions') || hasWord(sentence, ADVICE_PATTERN);
  return hasCue(sentence, 'decisions') || (isAdvice && !isPlan);
}

export function findDecisions({ sentences, definition }: AnswerAnalysis): Sentence[] {
  return sentences.filter(
    (sentence) =>
      !sentence.text.endsWith('?') &&
      (givesOpinion(sentence) ||
        isApproval(sentence, definition) ||
        isRefusal(sentence) ||
        (!definition.isProposalSound && isDeferral(sentence))),
  );
}

/** A "but" limits a refusal only when it follows it. */
function isConditional(sentence: Sentence): boolean {
  const { contrasts, concessions, rejections, refusals } = sentence.cues;
  const refusalIndex = (rejections[0] ?? refusals[0])?.first ?? 0;
  const isLimited = contrasts.some((span) => span.first >= refusalIndex || !isNear(span, concessions, 0));
  return isLimited || isHypothetical(sentence) || hasWord(sentence, PRECONDITION_PATTERN);
}

export function agreesWithSolution(sentence: Sentence, definition: CaseDefinition): boolean {
  return definition.isProposalSound ? isApproval(sentence, definition) : isRefusal(sentence) || isDeferral(sentence);
}

/** Returns the decision that opposes the solution, but only when no other decision could be read as agreeing. */
export function findContradiction(
  { definition, sentences, answerMention }: AnswerAnalysis,
  decisions: Sentence[],
): Sentence | undefined {
  if (decisions.some((sentence) => agreesWithSolution(sentence, definition))) return undefined;
  if (!definition.isProposalSound) {
    return decisions.find((sentence) => isApproval(sentence, definition) && !hasCue(sentence, 'reservations'));
  }
  const refusals = decisions.filter(isRefusal);
  if (refusals[0] !== decisions[0]) return undefined;
  // During the working, "skip the rent" rejects a cost item and not the proposal.
  const answerIndex = sentences.findIndex((sentence) => sentence === answerMention?.sentence);
  const conclusion = new Set(answerIndex < 0 ? [] : sentences.slice(Math.max(0, answerIndex - 1)));
  const rejectsProposal = (sentence: Sentence): boolean =>
    isRejection(sentence) && conclusion.has(sentence) && refusals.length === decisions.length;
  return refusals.find(
    (sentence) =>
      (rejectsProposal(sentence) || definition.proposalTerms(sentence.words).length > 0) && !isConditional(sentence),
  );
}

/** Prefers a decision that takes the solution's side and names the proposal, and a sentence to a heading. */
export function chooseStatement(decisions: Sentence[], definition: CaseDefinition): Sentence | undefined {
  return sortBy(
    decisions,
    (sentence) => !agreesWithSolution(sentence, definition),
    ({ words }) => definition.proposalTerms(words).length === 0,
    ({ words }) => words.length <= MAX_HEADING_WORD_COUNT,
  )[0];
}
