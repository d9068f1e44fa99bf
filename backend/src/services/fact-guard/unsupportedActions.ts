import { isResultVerb, isTrainingTaken, type Action } from './actions/action.ts';
import type { Sentence } from './clauses.ts';
import {
  findMentions,
  hasStemsOf,
  restatesAny,
  sharesStems,
  supportsTerm,
  type Evidence,
  type InventedFact,
  type Mention,
} from './evidence.ts';
import { WORD_LISTS } from './lexicon.ts';
import { hasGroup, hasStemIn, isAdjacent, isModestTerm, type Term } from './terms.ts';

/** An action of the rewrite. */
interface Claim extends Action {
  verb: Term;
  sentence: Sentence;
}

const { authorshipVerbs, usageVerbs, indirectVerbs, learnerVerbs } = WORD_LISTS;

function listTerms({ verb, objectTerms, contextTerms, meansTerms }: Action): Term[] {
  return [verb ?? [], objectTerms, contextTerms, meansTerms].flat();
}

function claimsAuthorship(verb: Term): boolean {
  return hasStemIn(authorshipVerbs, verb) || hasGroup(verb, 'leadership');
}

function raisesRole(verb: Term, source: Action): boolean {
  return hasGroup(verb, 'leadership') && !(source.verb && hasGroup(source.verb, 'leadership'));
}

/** Returns true for a verb of clerical work, such as `recorded`, which claims no more than any other verb. */
function isRoutineVerb(verb: Term): boolean {
  return verb.isGeneral && !claimsAuthorship(verb);
}

/** Returns true when the verb leaves the kind of work open: `handled`, `helped with`, `responsible for`. */
function isVague({ verb }: Action): boolean {
  return !verb || verb.isNeutral || isModestTerm(verb) || hasGroup(verb, 'leadership');
}

/** Returns true when the user did not carry out the object: `scheduled interviews`, `completed a course`. */
function isIndirect(action: Action): boolean {
  return isTrainingTaken(action) || (action.verb !== undefined && hasStemIn(indirectVerbs, action.verb));
}

/** Returns false when the mention names only the occasion of the user's work, its purpose, or someone else's work. */
function isOwnWork({ term, sentence }: Mention, claim: Claim): boolean {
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

/** Returns true when both name the same work, as a verb or as a noun: `tested X` and `ran tests on X`. */
function isSameWork(claim: Claim, source: Action, object: Term): boolean {
  if (claim.verb.isNeutral && isVague(source) && !hasStemIn(usageVerbs, source.verb ?? claim.verb)) return true;
  const nouns = isIndirect(source) ? [] : source.objectTerms.filter((term) => term !== object);
  const claimNouns = claim.verb.isNeutral ? claim.objectTerms : claim.heads;
  const claimTerms = source.verb?.isNeutral ? [claim.verb] : [claim.verb, ...claimNouns];
  return (
    restatesAny(source.verb ? [source.verb] : [], claimTerms) ||
    nouns.some((noun) => (source.heads.includes(noun) ? supportsTerm : sharesStems)(noun, claim.verb))
  );
}

/** Returns true when `claim` has the object of `source` and lists no further one. */
function keepsObject({ verb, heads, objectTerms }: Claim, source: Action): boolean {
  const listedHeads = heads.filter((head) => !head.isGeneral);
  return listedHeads.length <= source.heads.length && restatesAny(source.heads, [verb, ...objectTerms]);
}

function canTakeContextTerm(claim: Claim, source: Action, term: Term): boolean {
  const { verb, sentence } = claim;
  if (source.heads.length === 0) return canTakeHead(claim, source, term);
  if (!isSameWork(claim, source, term)) {
    const addsAction = sentence.actions.some(
      (other) => other.verb?.isVerb && restatesAny([other.verb], [source.verb ?? []].flat()),
    );
    if (verb.isNeutral) return restatesAny(source.heads, claim.meansTerms) && !addsAction && !isIndirect(source);
    return isRoutineVerb(verb) && restatesAny(source.heads, addsAction ? listTerms(claim) : sentence.terms);
  }
  if (verb.isNeutral) return restatesAny(source.heads, listTerms(claim));
  return !claimsAuthorship(verb) || keepsObject(claim, source);
}

function canTakeHead(claim: Claim, source: Action, term: Term): boolean {
  const { verb } = claim;
  if (isSameWork(claim, source, term) || isRoutineVerb(verb)) return true;
  if (isIndirect(source)) return false;
  if (source.verb && hasStemIn(usageVerbs, source.verb)) return !claimsAuthorship(verb);
  return isVague(source) || (verb.isNeutral && !claimsAuthorship(verb)) || sharesStems(term, verb);
}

/** Returns true when `term`, a noun of `source`, may be the object of `claim`. */
function canTakeObject(claim: Claim, source: Action, term: Term): boolean {
  const { verb, sentence } = claim;
  if (isTrainingTaken(source)) return hasStemIn(learnerVerbs, verb) && listTerms(source).includes(term);
  if (source.verb === term) return source.isClaimed || hasStemIn(learnerVerbs, verb);
  if (source.contextTerms.includes(term)) return canTakeContextTerm(claim, source, term);
  if (source.meansTerms.includes(term)) {
    const keepsAction = restatesAny([source.verb ?? term, ...source.heads], sentence.terms);
    return !claimsAuthorship(verb) || (keepsAction && !raisesRole(verb, source));
  }
  if (!source.objectTerms.includes(term)) return false;
  const isHeadTaken = sentence.actions.some(
    (other) => other.verb !== verb && other.isCertain && restatesAny(source.heads, other.heads),
  );
  const keptTerms = isHeadTaken && !isRoutineVerb(verb) ? listTerms(claim) : sentence.terms;
  if (source.heads.length === 0 || restatesAny(source.heads, keptTerms)) return canTakeHead(claim, source, term);
  // The head is dropped: `labs` can stand for `lab sessions`, and `a project` cannot for `a project's invoices`.
  const hasGeneralHead = source.heads.some((head) => head.isGeneral && isAdjacent(term, head));
  return !verb.isNeutral && isSameWork(claim, source, term) && (hasGeneralHead || !claimsAuthorship(verb));
}

/** A general verb needs no evidence, so only its own stem there shows whose work it is. */
function findVerbMentions(verb: Term, evidence: Evidence): Mention[] {
  if (verb.isNeutral || isRoutineVerb(verb)) return [];
  return verb.isGeneral && !hasStemsOf(evidence.concepts, verb) ? [] : findMentions(verb, evidence);
}

/** Returns true when `claim` keeps the verb and the object of one action, and the rewrite keeps every other verb. */
function restatesWholeSentence(claim: Claim, { actions }: Sentence): boolean {
  const keepsAction = (source: Action): boolean => {
    if (!source.verb || !supportsTerm(source.verb, claim.verb)) return false;
    if (claimsAuthorship(claim.verb)) return keepsObject(claim, source);
    return source.heads.every((head) => head.isGeneral) || restatesAny(source.heads, claim.objectTerms);
  };
  const keepsVerb = ({ verb }: Action): boolean => !verb || verb.isNeutral || restatesAny([verb], claim.sentence.terms);
  return actions.some(keepsAction) && actions.every(keepsVerb);
}

function isSupportedClaim(claim: Claim, evidence: Evidence): boolean {
  const { verb, heads } = claim;
  if (!claim.isClaimed || isModestTerm(verb) || hasStemIn(usageVerbs, verb)) return true;
  if (hasGroup(verb, 'limitation', 'pending')) return true;
  // In `bütçenin hazırlanmasına destek verdim`, the user claims only the support.
  if (!verb.isVerb && claim.sentence.terms.some((term) => hasGroup(term, 'support'))) return true;
  if (!claim.isCertain && !claimsAuthorship(verb) && !isResultVerb(verb)) return true;
  const verbMentions = findVerbMentions(verb, evidence);
  if (verbMentions.length > 0 && !verbMentions.some((mention) => isOwnWork(mention, claim))) return false;
  // The rules for figures and moved claims check what a direction applies to.
  if (hasGroup(verb, 'increase', 'decrease')) return true;
  return heads.every((head) => {
    // A broader word, such as `candidates` for `hiring`, is not the noun of that mention's action.
    const mentions = findMentions(head, evidence);
    if (!mentions.some(({ term }) => sharesStems(term, head) || supportsTerm(head, term))) return true;
    return mentions.some(
      ({ term, sentence }) =>
        restatesWholeSentence(claim, sentence) || sentence.actions.some((source) => canTakeObject(claim, source, term)),
    );
  });
}

/** Finds a verb that the evidence does not give to the user, or gives to the user with another object. */
export function findUnsupportedActions(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.actions.flatMap(({ verb, ...action }) =>
    !verb || isSupportedClaim({ ...action, verb, sentence }, evidence)
      ? []
      : { category: 'ownership', text: verb.text },
  );
}
