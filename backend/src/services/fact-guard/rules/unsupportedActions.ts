import dropWhile from 'lodash/dropWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import {
  claimsAuthorship,
  isIndirectAction,
  isOutcome,
  isResultVerb,
  isRoutineVerb,
  isTrainingTaken,
  isUnspecificAction,
  listActionTerms,
} from '../actions/action.ts';
import { hasStemsOf, restatesAny, sharesStems, supportsTerm } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import { statesCause } from '../figureWording.ts';
import type { InventedFact } from '../inventedFact.ts';
import { WORD_LISTS } from '../wordLists.ts';
import { findSupportingMentions, type Mention } from '../mentions.ts';
import type { Sentence } from '../sentences.ts';
import { hasGroup, hasStemIn, isSupportingRoleTerm, type Term } from '../terms.ts';
import { restatesAim } from './aims.ts';
import { isSupportedObject, type Claim } from './claimedObjects.ts';
import { namesOwnDuty } from './duties.ts';

const { usageVerbs, learnerVerbs } = WORD_LISTS;

/** Returns true when the evidence states `verb` as a noun, which has no object to compare: `product photography`. */
function namesWork({ term, sentence }: Mention, verb: Term): boolean {
  const source = sentence.actions.find(({ heads, isClaimed }) => isClaimed && heads.includes(term));
  if (!source || isIndirectAction(source)) return false;
  return !claimsAuthorship(verb) || (isUnspecificAction(source) && sharesStems(term, verb));
}

/** Returns false when the mention names only the occasion of the user's work, its purpose, or someone else's work. */
function isOwnWork({ term, sentence }: Mention, claim: Claim): boolean {
  return sentence.actions.some((source) => {
    if (!source.isClaimed || (isTrainingTaken(source) && !hasStemIn(learnerVerbs, claim.verb))) return false;
    // `so costs fell` states the result of the user's work.
    if (isOutcome(term) && listActionTerms(source).includes(term) && statesCause(sentence.text)) return true;
    // A participle, as in `a newly opened territory`, names no agent.
    if (term.isVerb && source.verb && claimsAuthorship(claim.verb)) return source.verb === term;
    if (source.verb === term || source.meansTerms.includes(term)) return true;
    if (source.contextTerms.includes(term)) return isUnspecificAction(source) && !isIndirectAction(source);
    if (!source.objectTerms.includes(term) || isIndirectAction(source)) return false;
    if (claim.verb.isVerb && source.verb && hasGroup(source.verb, 'decrease')) return false;
    return !source.verb || source.heads.length === 0 || restatesAny(source.heads, listActionTerms(claim));
  });
}

/** A general verb needs no evidence, so only its own stem there shows whose work it is. */
function findVerbMentions(verb: Term, evidence: Evidence): Mention[] {
  if (verb.isNeutral || isRoutineVerb(verb)) return [];
  if (verb.isGeneral && !hasStemsOf(evidence.concepts, verb)) return [];
  // A noun with the same stem must not hide a synonymous verb: `mounted panels in an installation crew`.
  const synonyms = findSupportingMentions(verb, evidence).filter(
    ({ term, sentence }) => sentence.actions.some((action) => action.verb === term) && supportsTerm(verb, term),
  );
  return [...evidence.findMentions(verb), ...synonyms];
}

/** Returns true when other verbs of the rewrite repeat every verb of the evidence, and leave no object for this one. */
function isAddedVerb({ verb, heads, sentence }: Claim, evidence: Evidence): boolean {
  const sources = evidence.actions;
  const isRepeated = (sourceVerb: Term): boolean =>
    sentence.actions.some((other) => other.verb && other.verb !== verb && sharesStems(sourceVerb, other.verb));
  if (sources.some((source) => (source.verb ? source.heads.length > 1 || !isRepeated(source.verb) : source.heads[0])))
    return false;
  const hasOwnSource = evidence
    .findMentions(verb)
    .some(
      ({ term }) => !term.isNeutral && (sharesStems(term, verb) || !sources.some((source) => source.verb === term)),
    );
  const takesMeans = sources.some(({ meansTerms }) => restatesAny(meansTerms, heads));
  return !hasOwnSource && !takesMeans && (heads.length > 0 || claimsAuthorship(verb));
}

/** Returns true when the rewrite keeps every word after the verb (before it in Turkish) that the mention has there. */
function keepsWholeObject({ term, sentence }: Mention, { objectTerms, verb }: Claim): boolean {
  const index = sentence.terms.indexOf(term);
  const sourceTerms =
    sentence.language === 'en' ? sentence.terms.slice(index + 1) : sentence.terms.slice(0, index).reverse();
  const nouns = sourceTerms.filter((other) => !other.isNeutral);
  return (
    sharesStems(term, verb) &&
    restatesAny(nouns.slice(0, 1), objectTerms) &&
    objectTerms.every((object) => object.isNeutral || restatesAny(nouns.slice(0, objectTerms.length + 1), [object]))
  );
}

function isIntroductoryTerm(term: Term): boolean {
  if (hasStemIn(learnerVerbs, term) || hasStemIn(usageVerbs, term)) return false;
  return term.isNeutral || hasStemIn(WORD_LISTS.dutyWords, term) || /^(job|tasked|in charge)/.test(term.key);
}

/** Returns true for `Recruited volunteers` from `Was responsible for recruiting and scheduling volunteers`. */
function restatesOpening({ term, sentence: { terms, language } }: Mention, { verb, heads }: Claim): boolean {
  if (language !== 'en' || term.isVerb || !(sharesStems(term, verb) || supportsTerm(verb, term))) return false;
  const [first, ...rest] = dropWhile(terms, (other) => other !== term && isIntroductoryTerm(other));
  const objectIndex = rest.findIndex(({ separator }) => !/^(,|,? and) $/.test(separator));
  const works = [first, ...rest.slice(0, objectIndex)];
  const objectTerms = takeWhile(rest.slice(objectIndex), ({ separator }, index) =>
    index === 0
      ? works.at(-1)?.key.endsWith('ing') || separator.startsWith(' of ')
      : /^([ -]|,? and |, )$/.test(separator),
  );
  return (
    works.includes(term) &&
    heads.length > 0 &&
    restatesAny(objectTerms.slice(-1), heads) &&
    heads.every((head) => restatesAny(objectTerms, [head]))
  );
}

function isSupportedClaim(claim: Claim, evidence: Evidence): boolean {
  const { verb, heads } = claim;
  if (!claim.isClaimed || isSupportingRoleTerm(verb) || hasStemIn(usageVerbs, verb)) return true;
  if (evidence.findClauses(verb).some((source) => restatesAim(verb, claim.sentence, source))) return true;
  if (hasGroup(verb, 'limitation', 'pending') || namesOwnDuty(verb, claim.sentence, evidence)) return true;
  // In `bütçenin hazırlanmasına destek verdim`, the user claims only the support.
  if (!verb.isVerb && claim.sentence.terms.some((term) => hasGroup(term, 'support'))) return true;
  if (!claim.isCertain && !claimsAuthorship(verb) && !isResultVerb(verb)) return true;
  if (claim.isSubordinate && !isResultVerb(verb) && !hasGroup(verb, 'leadership')) return true;
  const mentions = evidence.findMentions(verb);
  if (mentions.some((mention) => restatesOpening(mention, claim))) return true;
  if (isAddedVerb(claim, evidence) && !hasGroup(verb, 'increase', 'decrease')) return false;
  const verbMentions = findVerbMentions(verb, evidence);
  if (heads.length < 2 && verbMentions.some((mention) => namesWork(mention, verb))) return true;
  const ownMentions = verbMentions.filter((mention) => isOwnWork(mention, claim));
  if (verbMentions.length > 0 && ownMentions.length === 0) return false;
  if (ownMentions.some((mention) => keepsWholeObject(mention, claim))) return true;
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
