import { claimsAuthorship, isResultVerb, isRoutineVerb, type Action } from '../actions/action.ts';
import type { Sentence } from '../clauses.ts';
import { findMentions, hasConceptOf, sharesStems, type Evidence, type InventedFact } from '../evidence.ts';
import { hasGroup, isMainVerb, isModestTerm, type Term } from '../terms.ts';
import { namesOwnDuty } from './duties.ts';

/** Returns true when `verb` rests on a word of the evidence that no other word of `sentence` repeats. */
function hasOwnSource(verb: Term, { terms }: Sentence, evidence: Evidence): boolean {
  return findMentions(verb, evidence).some(
    ({ term: source }) =>
      sharesStems(source, verb) || !terms.some((term) => term.isVerb === source.isVerb && sharesStems(source, term)),
  );
}

function isAddedVerb(verb: Term, action: Action, sentence: Sentence, evidence: Evidence): boolean {
  const isFree = verb.isNeutral ? !claimsAuthorship(verb) : isRoutineVerb(verb) && !isMainVerb(verb);
  if (
    isFree ||
    isModestTerm(verb) ||
    hasGroup(verb, 'limitation', 'pending') ||
    !(action.isCertain || isResultVerb(verb))
  )
    return false;

  const otherActions = sentence.actions.filter((other) => other !== action && other.verb);
  const sharesObject =
    action.objectTerms.length > 0 && otherActions.some(({ objectTerms }) => objectTerms === action.objectTerms);
  const hasOwnNoun = [...action.objectTerms, ...action.contextTerms].some((term) =>
    hasConceptOf(evidence.concepts, term),
  );
  const isExtra = sharesObject ? !hasGroup(verb, 'increase', 'decrease') : otherActions.length > 0 && !hasOwnNoun;
  const sourceVerbCount = evidence.sentences.flatMap(({ actions }) => actions).filter((source) => source.verb).length;
  return (
    isExtra &&
    otherActions.length >= sourceVerbCount &&
    !hasOwnSource(verb, sentence, evidence) &&
    !namesOwnDuty(verb, sentence, evidence)
  );
}

/** Finds a further verb that has neither a source nor an object of its own: `designed and built` from `built`. */
export function findAddedVerbs(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.actions.flatMap((action) =>
    action.verb && isAddedVerb(action.verb, action, sentence, evidence)
      ? { category: 'claim', text: action.verb.text }
      : [],
  );
}
