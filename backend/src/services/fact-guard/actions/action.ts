import { WORD_LISTS } from '../wordLists.ts';
import { hasGroup, hasStemIn, isSupportingRoleTerm, type Term } from '../terms.ts';

export type Slot = 'objectTerms' | 'contextTerms' | 'meansTerms';

/** One verb with its nouns. */
export interface Action {
  /** Undefined in a line with no verb. */
  verb: Term | undefined;
  /** The head nouns of the direct object: `data` in `compiled emissions data for the report`. */
  heads: Term[];
  /** All terms of the direct object. */
  objectTerms: Term[];
  /** The terms that say where, when, for whom or what for. */
  contextTerms: Term[];
  /** The terms that say how: `with Excel`. */
  meansTerms: Term[];
  /** False when `verb` can also be a noun, as English gerunds and infinitives can. */
  isCertain: boolean;
  /** False for someone else's action (`built by the web team`) and for a purpose (`to reduce churn`). */
  isClaimed: boolean;
  /** True when `verb` only describes a noun or an occasion: `a poster that was presented`. */
  isSubordinate?: boolean;
}

export function createAction(verb?: Term): Action {
  return { verb, heads: [], objectTerms: [], contextTerms: [], meansTerms: [], isCertain: true, isClaimed: true };
}

/** Returns true for a term that can say what an action was done to. */
export function canBeHead(term: Term): boolean {
  const isQualifier = hasGroup(term, 'leadership', 'frequency', 'scope', 'negation', 'absence', 'level');
  return !term.isNeutral && !isQualifier && !isSupportingRoleTerm(term) && !/(al|ous|ent|ive)ly$/.test(term.key);
}

/** Returns true when the user took a training and did not give it: `completed a course`. */
export function isTrainingTaken({ verb, heads, contextTerms }: Action): boolean {
  const nouns = heads.length > 0 ? heads : contextTerms;
  return (
    verb !== undefined &&
    hasStemIn(WORD_LISTS.learnerVerbs, verb) &&
    [verb, ...nouns].some((noun) => hasStemIn(WORD_LISTS.trainingNouns, noun))
  );
}

export function isResultVerb(verb: Term): boolean {
  return hasGroup(verb, 'increase', 'decrease') || hasStemIn(WORD_LISTS.resultVerbs, verb);
}

/** Returns true for a change or an attainment that took place: `fell`, `lower`, `reached`. */
export function isOutcome(term: Term): boolean {
  const isPossibility = /\b(would|could|will|can|might)\b/.test(term.separator);
  return !isPossibility && (isResultVerb(term) || (term.isVerb && hasStemIn(WORD_LISTS.attainmentVerbs, term)));
}

export function listActionTerms({ verb, objectTerms, contextTerms, meansTerms }: Action): Term[] {
  return [verb ?? [], objectTerms, contextTerms, meansTerms].flat();
}

export function claimsAuthorship(verb: Term): boolean {
  return hasStemIn(WORD_LISTS.authorshipVerbs, verb) || hasGroup(verb, 'leadership');
}

/** Returns true for a verb of clerical work, such as `recorded`, which claims no more than any other verb. */
export function isRoutineVerb(verb: Term): boolean {
  return verb.isGeneral && !claimsAuthorship(verb);
}

/** Returns true when the verb leaves the kind of work open: `handled`, `helped with`, `responsible for`. */
export function isUnspecificAction({ verb }: Action): boolean {
  return !verb || verb.isNeutral || isSupportingRoleTerm(verb) || hasGroup(verb, 'leadership');
}

/** Returns true when the user did not carry out the object: `scheduled interviews`, `completed a course`. */
export function isIndirectAction(action: Action): boolean {
  return isTrainingTaken(action) || (action.verb !== undefined && hasStemIn(WORD_LISTS.indirectVerbs, action.verb));
}

/** Returns true for a neutral noun that is an object when it stands alone: `data` in `compiled data for the report`. */
export function isDataNoun(term: Term): boolean {
  return hasStemIn(WORD_LISTS.dataNouns, term);
}
