import {
  claimsAuthorship,
  isIndirect,
  isResultVerb,
  isRoutineVerb,
  isTrainingTaken,
  isVague,
} from '../actions/action.ts';
import type { Sentence } from '../clauses.ts';
import { findMentions, hasStemsOf, restatesAny, type Evidence, type InventedFact, type Mention } from '../evidence.ts';
import { WORD_LISTS } from '../lexicon.ts';
import { hasGroup, hasStemIn, isModestTerm, type Term } from '../terms.ts';
import { isSupportedObject, type Claim } from './claimedObjects.ts';
import { namesOwnDuty } from './duties.ts';

const { usageVerbs, learnerVerbs } = WORD_LISTS;

/** Returns true for `reduction` in `a cost reduction project`, which states no result. */
function namesGoal(term: Term, { terms }: Sentence): boolean {
  const next = terms[terms.indexOf(term) + 1];
  const isNoun = /(tion|ment|th|saving|m[ae]|is|uf)$/.test(term.key);
  return (
    isNoun &&
    hasGroup(term, 'increase', 'decrease') &&
    next?.separator === ' ' &&
    hasStemIn(WORD_LISTS.initiativeNouns, next)
  );
}

/** Returns false when the mention names only the occasion of the user's work, its purpose, or someone else's work. */
function isOwnWork({ term, sentence }: Mention, claim: Claim): boolean {
  if (claim.verb.isVerb && namesGoal(term, sentence)) return false;
  return sentence.actions.some((source) => {
    if (!source.isClaimed || (isTrainingTaken(source) && !hasStemIn(learnerVerbs, claim.verb))) return false;
    // A participle, as in `a newly opened territory`, names no agent.
    if (term.isVerb && source.verb && claimsAuthorship(claim.verb)) return source.verb === term;
    if (source.verb === term || source.meansTerms.includes(term)) return true;
    if (source.contextTerms.includes(term)) return isVague(source) && !isIndirect(source);
    if (!source.objectTerms.includes(term) || isIndirect(source)) return false;
    if (claim.verb.isVerb && source.verb && hasGroup(source.verb, 'decrease')) return false;
    return !source.verb || source.heads.length === 0 || restatesAny(source.heads, claim.sentence.terms);
  });
}

/** A general verb needs no evidence, so only its own stem there shows whose work it is. */
function findVerbMentions(verb: Term, evidence: Evidence): Mention[] {
  if (verb.isNeutral || isRoutineVerb(verb)) return [];
  return verb.isGeneral && !hasStemsOf(evidence.concepts, verb) ? [] : findMentions(verb, evidence);
}

function isSupportedClaim(claim: Claim, evidence: Evidence): boolean {
  const { verb, heads } = claim;
  if (!claim.isClaimed || isModestTerm(verb) || hasStemIn(usageVerbs, verb)) return true;
  if (hasGroup(verb, 'limitation', 'pending') || namesOwnDuty(verb, claim.sentence, evidence)) return true;
  // In `bütçenin hazırlanmasına destek verdim`, the user claims only the support.
  if (!verb.isVerb && claim.sentence.terms.some((term) => hasGroup(term, 'support'))) return true;
  if (!claim.isCertain && !claimsAuthorship(verb) && !isResultVerb(verb)) return true;
  const verbMentions = findVerbMentions(verb, evidence);
  if (verbMentions.length > 0 && !verbMentions.some((mention) => isOwnWork(mention, claim))) return false;
  // The rules for figures and moved claims check what a direction applies to.
  if (hasGroup(verb, 'increase', 'decrease')) return true;
  return heads.every((head) => isSupportedObject(claim, head, evidence));
}

/** Finds a verb that the evidence does not give to the user, or gives to the user with another object. */
export function findUnsupportedActions(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.actions.flatMap(({ verb, ...action }) =>
    !verb || isSupportedClaim({ ...action, verb, sentence }, evidence)
      ? []
      : { category: 'ownership', text: verb.text },
  );
}
