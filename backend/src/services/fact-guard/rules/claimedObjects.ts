import {
  claimsAuthorship,
  isIndirectAction,
  isRoutineVerb,
  isTrainingTaken,
  isUnspecificAction,
  listActionTerms,
  type Action,
} from '../actions/action.ts';
import { restatesAny, sharesStems, supportsTerm } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import { WORD_LISTS } from '../wordLists.ts';
import type { Sentence } from '../sentences.ts';
import { hasGroup, hasStemIn, isAdjacent, type Term } from '../terms.ts';

/** An action of the rewrite. */
export interface Claim extends Action {
  verb: Term;
  sentence: Sentence;
}

const { usageVerbs, learnerVerbs, creationVerbs, lightNouns } = WORD_LISTS;

/** Returns true when both name the same work, as a verb or as a noun: `tested X` and `ran tests on X`. */
function isSameWork(claim: Claim, source: Action, object: Term): boolean {
  if (claim.verb.isNeutral && isUnspecificAction(source) && !hasStemIn(usageVerbs, source.verb ?? claim.verb))
    return true;
  const nouns = isIndirectAction(source) ? [] : source.objectTerms.filter((term) => term !== object);
  const claimNouns = claim.verb.isNeutral ? claim.objectTerms : claim.heads;
  const claimTerms = source.verb?.isNeutral ? [claim.verb] : [claim.verb, ...claimNouns];
  return (
    restatesAny(source.verb ? [source.verb] : [], claimTerms) ||
    nouns.some((noun) => (source.heads.includes(noun) ? supportsTerm : sharesStems)(noun, claim.verb))
  );
}

/** Returns true when `claim` has the object of `source` and lists no further one. */
function keepsObject({ verb, heads }: Claim, source: Action): boolean {
  const listedHeads = heads.filter((head) => !head.isGeneral);
  return (
    listedHeads.length <= source.heads.length &&
    (restatesAny(source.heads, heads) || source.heads.some((head) => supportsTerm(verb, head)))
  );
}

function canTakeHead(claim: Claim, source: Action, term: Term): boolean {
  const { verb } = claim;
  if (isSameWork(claim, source, term) || isRoutineVerb(verb)) return true;
  if (isIndirectAction(source)) return false;
  // To use or to lead something is not to make it.
  if (source.verb && (hasStemIn(usageVerbs, source.verb) || hasGroup(source.verb, 'leadership'))) {
    return !claimsAuthorship(verb) || sharesStems(term, verb);
  }
  return isUnspecificAction(source) || (verb.isNeutral && !claimsAuthorship(verb)) || sharesStems(term, verb);
}

function canTakeContextTerm(claim: Claim, source: Action, term: Term): boolean {
  const { verb, sentence } = claim;
  if (source.heads.length === 0) return canTakeHead(claim, source, term);
  if (!isSameWork(claim, source, term)) {
    const addsAction = sentence.actions.some(
      (other) => other.verb?.isVerb && restatesAny([other.verb], [source.verb ?? []].flat()),
    );
    if (verb.isNeutral) return restatesAny(source.heads, claim.meansTerms) && !addsAction && !isIndirectAction(source);
    return isRoutineVerb(verb) && restatesAny(source.heads, addsAction ? listActionTerms(claim) : sentence.terms);
  }
  if (verb.isNeutral) return restatesAny(source.heads, listActionTerms(claim));
  if (claimsAuthorship(verb)) return keepsObject(claim, source);
  return sharesStems(source.verb ?? verb, verb) || restatesAny(source.heads, sentence.terms);
}

/** Returns true when `term`, a noun of `source`, may be the object of `claim`. */
function canTakeObject(claim: Claim, source: Action, term: Term): boolean {
  const { verb, sentence } = claim;
  if (isTrainingTaken(source)) return hasStemIn(learnerVerbs, verb) && listActionTerms(source).includes(term);
  if (source.verb === term) return source.isClaimed || hasStemIn(learnerVerbs, verb);
  if (source.contextTerms.includes(term)) return canTakeContextTerm(claim, source, term);
  if (source.meansTerms.includes(term)) {
    const keepsAction = restatesAny([source.verb ?? term, ...source.heads], sentence.terms);
    const isOnlyUsed = source.meansTerms.some((means) => hasStemIn(usageVerbs, means));
    return !claimsAuthorship(verb) || (keepsAction && !isOnlyUsed && !hasGroup(verb, 'leadership'));
  }
  if (!source.objectTerms.includes(term) || (!source.isClaimed && verb.isNeutral)) return false;
  const isHeadTaken = sentence.actions.some(
    (other) =>
      other.verb && other.verb !== verb && other.isCertain && restatesAny(source.heads, [other.verb, ...other.heads]),
  );
  const keptTerms = isHeadTaken && !isRoutineVerb(verb) ? listActionTerms(claim) : sentence.terms;
  // `rehberlik hizmeti` is `rehberlik`.
  const hasLightHead =
    !hasStemIn(creationVerbs, verb) &&
    source.heads.some((head) => hasStemIn(lightNouns, head) && isAdjacent(term, head));
  if (source.heads.length === 0 || hasLightHead || restatesAny(source.heads, keptTerms))
    return canTakeHead(claim, source, term);
  // The head is dropped: `labs` can stand for `lab sessions`, and `a project` cannot for `a project's invoices`.
  const hasGeneralHead = source.heads.some((head) => head.isGeneral && isAdjacent(term, head));
  return !verb.isNeutral && isSameWork(claim, source, term) && (hasGeneralHead || !claimsAuthorship(verb));
}

/** Returns true when `claim` keeps the verb and the object of one action, and the rewrite keeps every other verb. */
function restatesWholeSentence(claim: Claim, { actions }: Sentence): boolean {
  const keepsAction = (source: Action): boolean => {
    if (!source.verb || !supportsTerm(source.verb, claim.verb)) return false;
    if (claimsAuthorship(claim.verb) && source.heads.length > 0) return keepsObject(claim, source);
    return source.heads.every((head) => head.isGeneral) || restatesAny(source.heads, claim.objectTerms);
  };
  const keepsVerb = ({ verb }: Action): boolean => !verb || verb.isNeutral || restatesAny([verb], claim.sentence.terms);
  return actions.some(keepsAction) && actions.every(keepsVerb);
}

/** Returns true when the evidence allows `head` as the object of `claim`. */
export function isSupportedObject(claim: Claim, head: Term, evidence: Evidence): boolean {
  const mentions = evidence.findMentions(head);
  // A broader word, such as `candidates` for `hiring`, is not the noun of that mention's action.
  const isSameNoun = mentions.some(({ term }) => sharesStems(term, head) || supportsTerm(head, term));
  const leadsStaff = hasGroup(claim.verb, 'leadership') && hasGroup(head, 'staff');
  if (!isSameNoun && !leadsStaff) return true;
  return mentions.some(
    ({ term, sentence }) =>
      sentence.actions.some((source) => canTakeObject(claim, source, term)) || restatesWholeSentence(claim, sentence),
  );
}
