import sortBy from 'lodash/sortBy.js';
import { collectIndexes, isNear, type Span } from '../../grading/terms.ts';
import type { CaseDefinition } from '../library.ts';
import { matchesValue } from './figures.ts';
import {
  hasCue,
  hasWord,
  isCalculation,
  isHypothetical,
  splitClauses,
  type Clause,
  type Sentence,
} from './sentences.ts';

/** Strongest first: a yes, a no or advice that names the proposal; other advice; an evaluation such as "too early". */
const DECISION_FORMS = ['explicit', 'advice', 'evaluation'] as const;
type DecisionForm = (typeof DECISION_FORMS)[number];

export interface Decision {
  sentence: Sentence;
  form: DecisionForm;
  agreesWithSolution: boolean;
}

interface Stance {
  form: DecisionForm;
  isApproval: boolean;
}

// Folded Turkish verb endings: `girmeli` and `girilsin` advise; `girmemeli`, `girmeyin` and `girilmesin` refuse.
const ADVICE_PATTERN =
  /..m[ae]li(dir|yiz|siniz|l[ae]r)?$|(..[lnrctp]|^al|..l[ae])s[iu]n(l[ae]r)?$|..rd[iu]m$|...[ae]lim$/;
const REFUSAL_PATTERN =
  /..m[ae](m[ae](li|k|s[iu]|y[iu]|n[iu]z)\w*|sin(l[ae]r)?|yin(iz)?|y[ae]lim|zd[iu]m)$|.[iu][ln]m[ae]z$/;
/** `yapmam` refuses only at the end of a clause, and not in `yapmam gerekir`. */
const FINAL_REFUSAL_PATTERN = /^(?!tamam$).{2,}m([ae]m|[iu]yoru[mz])$/;
/** As in `olmaz` and `değmiyor`. */
const NEGATIVE_VERB_PATTERN = /..m([ae]z|[iu]yor)$/;
/** As in `inceleme bitmeden`. */
const PRECONDITION_PATTERN = /..m[ae]d([ae]n|[iu]kc[ae])$/;
const IMPERATIVE_OBJECT_PATTERN = /^(the|it|now|at|to|prices?|hours|)$/;
const MAX_HEADING_WORD_COUNT = 3;
const MAX_RESULT_DISTANCE = 2;

function opensClause({ words }: Clause, { first }: Span): boolean {
  return (first === 0 || words[first - 1]?.key === 'and') && !words[first]?.key.endsWith('ing');
}

function isAdvised({ cues, words }: Clause, span: Span): boolean {
  return isNear(span, [...cues.advice, ...cues.intentions], 2) || ADVICE_PATTERN.test(words[span.last]?.key ?? '');
}

/** The verb of an imperative opens its clause in English and ends it in Turkish. A label before a colon is neither. */
function isImperative(clause: Clause, span: Span): boolean {
  const { words, text } = clause;
  if (text.includes('=') || (words.length === 1 && /\d|:$/.test(text))) return false;
  const isEnglish = opensClause(clause, span) && IMPERATIVE_OBJECT_PATTERN.test(words[span.last + 1]?.key ?? '');
  return isEnglish || (span.last === words.length - 1 && /(in|un|lim)$/.test(words[span.last]?.key ?? ''));
}

/** A verb such as "wait" defers only when it is advised, and not in "guests learn to wait" or "stay open". */
function isDeferral(clause: Clause, proposals: Span[]): boolean {
  const verbs = clause.cues.deferralVerbs.filter((span) => opensClause(clause, span) || isAdvised(clause, span));
  return [...clause.cues.deferrals, ...verbs].some((span) => !isNear(span, proposals, 0));
}

function givesOpinion(clause: Clause): boolean {
  return hasCue(clause, 'decisions') || hasCue(clause, 'intentions') || hasWord(clause, ADVICE_PATTERN);
}

/** Any advice is an approval unless its clause negates it or prefers the present state. */
function readStance(clause: Clause, { proposalTerms }: CaseDefinition, isOpening: boolean): Stance | undefined {
  const proposals = proposalTerms(clause.words);
  const lastWord = clause.words.at(-1)?.key ?? '';
  if (lastWord === 'no' || hasCue(clause, 'rejections')) return { form: 'explicit', isApproval: false };

  const saysYes = hasCue(clause, 'approvals') || (lastWord === 'go' && clause.words.length === 1);
  if (hasCue(clause, 'refusals') || hasWord(clause, REFUSAL_PATTERN) || FINAL_REFUSAL_PATTERN.test(lastWord)) {
    return { form: saysYes || proposals.length > 0 ? 'explicit' : 'advice', isApproval: false };
  }
  if (isDeferral(clause, proposals)) return { form: 'advice', isApproval: false };
  if (hasCue(clause, 'methods') && !hasCue(clause, 'decisions')) return undefined;

  const isApproval = !hasCue(clause, 'negations') && !NEGATIVE_VERB_PATTERN.test(lastWord);
  if (saysYes || proposals.some((span) => isAdvised(clause, span) || isImperative(clause, span))) {
    return { form: isApproval ? 'explicit' : 'advice', isApproval };
  }
  // A later step, as in "I'd ask for a break clause", is advice but says neither yes nor no.
  if (isApproval && !isOpening && proposals.length === 0 && hasCue(clause, 'nextSteps')) return undefined;
  if (givesOpinion(clause)) return { form: 'advice', isApproval };

  const isEvaluation = !isApproval || hasCue(clause, 'merits') || proposals.at(-1)?.last === clause.words.length - 1;
  return isEvaluation ? { form: 'evaluation', isApproval } : undefined;
}

/** "Not in every shop at once" and "yes, but only as a pilot" limit a decision and do not oppose it. */
function isQualified(sentence: Sentence, clause: Clause, { isApproval }: Stance): boolean {
  if (isApproval) return hasCue(sentence, 'reservations');
  return hasCue(clause, 'contrasts') || isHypothetical(sentence) || hasWord(sentence, PRECONDITION_PATTERN);
}

/** Returns the sentences in which an opinion concerns the proposal, unlike "do not forget depreciation". */
function findConclusions(sentences: Sentence[], { answer, proposalTerms, topicTerms }: CaseDefinition): Set<Sentence> {
  const statesResult = sentences.map(({ figures }) => figures.some((figure) => matchesValue(figure, answer)));
  const conclusions = sentences.filter((sentence, index) => {
    const previous = sentences[index - 1];
    if (!previous || (previous.words.length <= MAX_HEADING_WORD_COUNT && hasCue(previous, 'decisions'))) return true;
    if (hasCue(sentence, 'risks') || hasCue(sentence, 'conditions')) return false;
    // A Turkish possibility is a risk too, except in a cautious decision such as `işe başlanabilir`.
    const judgesProposal = hasCue(sentence, 'merits') || proposalTerms(sentence.words.slice(-2)).length > 0;
    if (isHypothetical(sentence) && !judgesProposal) return false;
    const followsResult = statesResult.slice(Math.max(0, index - MAX_RESULT_DISTANCE), index + 1).includes(true);
    const isLast = index === sentences.length - 1;
    return followsResult || isLast || hasCue(sentence, 'verdicts') || topicTerms(sentence.words).length > 0;
  });
  return new Set(conclusions);
}

/** A heading such as "Recommendation" announces a decision and states none. */
function isHeading({ words, cues }: Clause): boolean {
  return cues.verdicts.length > 0 && collectIndexes(cues.verdicts).size === words.length;
}

/** Returns the answer's decisions, the one that counts first: by form, then agreeing before opposing. */
export function readDecisions(sentences: Sentence[], definition: CaseDefinition): Decision[] {
  const conclusions = findConclusions(sentences, definition);
  const statements = sentences.filter(({ text }) => !text.endsWith('?'));
  const decisions = statements.flatMap((sentence) =>
    splitClauses(sentence).flatMap((clause): Decision[] => {
      const stance = isHeading(clause) ? undefined : readStance(clause, definition, sentence === sentences[0]);
      if (!stance || (stance.form !== 'explicit' && !conclusions.has(sentence))) return [];
      if (stance.form === 'evaluation' && (isCalculation(sentence) || hasCue(sentence, 'methods'))) return [];
      // A figure in the working, as in `60 araç gerekir`, states a need and advises nothing.
      if (stance.form === 'advice' && isCalculation(sentence) && /\d/.test(clause.text)) return [];
      const agreesWithSolution = stance.isApproval === definition.isProposalSound;
      const isReservation = stance.form === 'explicit' && !agreesWithSolution && isQualified(sentence, clause, stance);
      return [{ sentence, form: isReservation ? 'advice' : stance.form, agreesWithSolution }];
    }),
  );
  return sortBy(
    decisions,
    ({ form }) => DECISION_FORMS.indexOf(form),
    ({ agreesWithSolution }) => !agreesWithSolution,
  );
}
