import { WORD_LISTS } from '../wordLists.ts';
import type { Quantity } from '../quantities.ts';
import { hasGroup, hasStemIn, type Term } from '../terms.ts';
import { canBeHead, createAction, isDataNoun, isResultVerb, type Action, type Slot } from './action.ts';
import {
  continuesPassive,
  describesNoun,
  hasOtherAgent,
  isGerund,
  isInfinitive,
  isPassiveVerb,
  startsAction,
} from './englishVerbs.ts';

// These patterns match the separator before a term.
const CONTEXT_PATTERN =
  /(?<!-)\b(for|during|at|in|on|from|to|into|against|under|about|before|after|within|across|as|alongside|among|between|over|throughout|prior|ahead|per|covering|following|regarding)\b/;
const MEANS_PATTERN = /\b(by|through|via|with)\b/;
/** Matches the previous key too. */
const CAUSE_PATTERN = /(^result of|(^thanks|owing|due) to|because of|\d\S* with) (my )?$/;
const COMPOUND_PATTERN = /^(['’]?\s|[-&.])$/;

/** The first noun phrase is the object even after a preposition, as in `responded to tickets`. */
function getSlot(term: Term, action: Action, previousSlot: Slot): Slot {
  if (action.verb && /\b(by|through|via)\b\D*$/.test(term.separator) && action.isClaimed) return 'meansTerms';
  if (
    action.verb &&
    isResultVerb(action.verb) &&
    CAUSE_PATTERN.test(`${action[previousSlot].at(-1)?.key}${term.separator}`)
  )
    return 'meansTerms';
  if (term.separator.startsWith(' for ') && action.objectTerms.some(isDataNoun)) return 'contextTerms';
  const lacksObject = !action.objectTerms.some((other) => canBeHead(other) && !hasGroup(other, 'title'));
  if (
    (action.verb ?? action.objectTerms[0]) &&
    lacksObject &&
    !/\b(them|it)\b/.test(term.separator) &&
    previousSlot === 'objectTerms'
  )
    return 'objectTerms';
  // A listed phrase can start with its preposition: `under the supervision of`.
  if (CONTEXT_PATTERN.test(term.separator + (term.isNeutral ? '' : term.key.replace(/ .*/, '')))) return 'contextTerms';
  if (!action.verb && term.separator.startsWith(',')) return 'objectTerms';
  if (MEANS_PATTERN.test(term.separator) || term.key.endsWith(' by'))
    return action.verb ? 'meansTerms' : 'contextTerms';
  return isGerund(term, undefined) && hasStemIn(WORD_LISTS.usageVerbs, term) ? 'meansTerms' : previousSlot;
}

/** Returns the last noun of each listed phrase, up to a preposition or a participle. In `a team of baristas`, both are heads. */
function findHeads(objectTerms: Term[]): Term[] {
  const heads: Term[] = [];
  let hasHead = false;
  for (const [index, term] of objectTerms.entries()) {
    if (hasHead && /ing\b/.test(term.key) && /^ (the|an?) |\d/.test(objectTerms[index + 1]?.separator ?? '')) break;
    const followsPlural = hasHead && /[^s']s$/.test(heads.at(-1)?.key ?? '');
    const isMember =
      term.separator.startsWith(' of ') && heads.slice(-1).some((head) => head.isGeneral || hasGroup(head, 'staff'));
    if (isMember || /[,/]|\band\b/.test(term.separator)) hasHead = false;
    else if (hasHead && !COMPOUND_PATTERN.test(term.separator) && !/^(?! (that|which) ).*[\d-]/.test(term.separator))
      break;
    else if (followsPlural && (/\d/.test(term.separator) || /(ed|ing|ly)$/.test(term.key) || term.isVerb)) break;
    if (!canBeHead(term)) continue;
    if (hasHead) heads.pop();
    heads.push(term);
    hasHead = true;
  }
  return heads.length > 0 ? heads : objectTerms.filter(isDataNoun);
}

/** Removes the subject of a passive verb from `previous` and returns it: `alerts were read and incidents escalated`. */
function extractPassiveSubject(previous: Action, slot: Slot): Term[] {
  if (!previous.verb) return previous.objectTerms.splice(0);
  const index = previous[slot].findLastIndex(({ separator }) => /,|\band\b/.test(separator));
  return index < 0 ? [] : previous[slot].splice(index);
}

/** A purpose with a figure, as in `to cut costs by 9%`, counts as a result. */
export function parseEnglishActions(terms: Term[], figures: Quantity[]): Action[] {
  let action = createAction();
  const actions = [action];
  let slot: Slot = 'objectTerms';
  let passiveSubject: Term[] = [];
  for (const [index, term] of terms.entries()) {
    const isPassive = isPassiveVerb(term, action);
    if (!isPassive && !startsAction(terms, index, action)) {
      slot = getSlot(term, action, slot);
      action[slot].push(term);
      continue;
    }
    const isPurpose =
      isInfinitive(term) &&
      terms[index - 1]?.key !== 'got' &&
      isResultVerb(term) &&
      !figures.some(({ start }) => start > term.start);
    if (isPassive) passiveSubject = extractPassiveSubject(action, slot);
    else if (!continuesPassive(term, terms[index + 1])) passiveSubject = [];
    const objectTerms = [...passiveSubject];
    action = {
      ...createAction(term),
      objectTerms,
      isSubordinate: isPassive ? objectTerms.length === 0 : describesNoun(terms, index),
      // A fronted phrase, such as `For the report,`, belongs to the first verb.
      contextTerms: action.verb || action.objectTerms.length > 0 ? [] : action.contextTerms.splice(0),
      isCertain: term.isVerb || WORD_LISTS.presentVerbs.has(term.key),
      isClaimed:
        !isPurpose && !(isPassive && action.verb?.stems.includes('ensur')) && !hasOtherAgent(term, terms[index + 1]),
    };
    actions.push(action);
    slot = 'objectTerms';
  }
  // A verb shares the next object in `built and tested the app`, and the previous one in `and sent them to HR`.
  return actions.map((current, index) => {
    const hasNouns = ({ objectTerms }: Action): boolean => objectTerms.length > 0;
    const candidates =
      current.contextTerms.length > 0 ? actions.slice(0, index + 1).toReversed() : actions.slice(index);
    const { objectTerms } = (current.verb && candidates.find(hasNouns)) ?? current;
    return { ...current, objectTerms, heads: findHeads(objectTerms) };
  });
}
