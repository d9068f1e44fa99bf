import { WORD_LISTS } from '../lexicon.ts';
import type { Quantity } from '../quantities.ts';
import { isIrregularForm } from '../stems.ts';
import { hasGroup, hasStemIn, type Term } from '../terms.ts';
import { canBeHead, createAction, isDataNoun, isResultVerb, type Action, type Slot } from './action.ts';

// These patterns match the separator before a term.
const CLAUSE_START_PATTERN =
  /(^\W*|[,;:]|\b(and|but|then|also|so|thus|thereby|therefore|subsequently|i|we|was|were|been|am|have|has|had|that|which|who))\s*$/;
const GERUND_START_PATTERN = /([,;]|\b(by|while|when|after|before|thereby|subsequently))\s*$/;
const CONTEXT_PATTERN =
  /(?<!-)\b(for|during|at|in|on|from|to|into|against|under|about|before|after|within|across|as|alongside|among|between|over|throughout|prior|ahead|per|covering|following|regarding)\b/;
const MEANS_PATTERN = /\b(by|through|via|with)\b/;
const PASSIVE_PATTERN = /\b(was|were|been|is|are)\b/;
/** Matches the previous key too. */
const CAUSE_PATTERN = /(^result of|(^thanks|owing|due) to|because of|\d\S* with) (my )?$/;
const COMPOUND_PATTERN = /^(['’]?\s|[-&.])$/;

const ACTION_NOUN_PATTERN = /(ing|ion|ment|[ae]nce|sis|review)$/;
const INFLECTED_WORD_PATTERN = /([^s]s|ion|ment|ing|ed)$/;

function isGerund(term: Term, next: Term | undefined): boolean {
  return /^\w{2,}ing\b/.test(term.key) && !WORD_LISTS.nonVerbs.has(term.key) && !next?.separator.startsWith(',');
}

export function isInfinitive({ key, separator }: Term): boolean {
  return separator.endsWith(' to ') && !INFLECTED_WORD_PATTERN.test(key);
}

/** Returns true for `built` in `built by the web team`, and false before a figure or a gerund. */
function hasOtherAgent(term: Term, next: Term | undefined): boolean {
  return (
    /(ed|en|[lnp]t)$/.test(term.key) &&
    /^ by [a-z ]{0,4}$/.test(next?.separator ?? '') &&
    !/ing\b/.test(next?.key ?? '')
  );
}

/** Returns true for the words before `were` in `Training records and signed forms were kept`. */
function isInPassiveSubject(terms: Term[], index: number): boolean {
  const verb = terms.slice(index + 1).find(({ separator }) => !/^([ -]|,? and |, )$/.test(separator));
  return verb?.isVerb === true && /^ (was|were) $/.test(verb.separator);
}

function startsAction(terms: Term[], index: number, { verb }: Action): boolean {
  const [previous, term, next] = [terms[index - 1], terms[index], terms[index + 1]];
  if (!term) return false;
  const followsWord = previous !== undefined && term.separator === ' ';
  const startsClause = followsWord ? /ly$/.test(previous.key) : CLAUSE_START_PATTERN.test(term.separator);
  if (hasOtherAgent(term, next) || isInfinitive(term)) return true;
  if (/^by $/.test(term.separator) && isGerund(term, next)) return true;
  if (!verb && !term.isNeutral && isInPassiveSubject(terms, index)) return false;
  // `reported` is an adjective in `reproduced customer-reported bugs`.
  if (verb && previous !== verb && term.separator === '-' && /^ ((an?|the) )?$/.test(previous?.separator ?? ''))
    return false;
  if (followsWord && previous === verb && verb.stems.includes('help')) return !INFLECTED_WORD_PATTERN.test(term.key);
  if (term.isVerb) return startsClause || previous?.key === 'co' || (!verb && followsWord);
  if (WORD_LISTS.presentVerbs.has(term.key) || term.key === 'responsible') return startsClause;
  if (ACTION_NOUN_PATTERN.test(term.key) && /^ (of|with) /.test(next?.separator ?? '') && !verb?.isVerb)
    return startsClause;
  // In `Training records were kept`, the gerund belongs to the subject.
  if (!previous && terms.some(({ separator }) => PASSIVE_PATTERN.test(separator))) return false;
  return isGerund(term, next) && (GERUND_START_PATTERN.test(term.separator) || (startsClause && !verb?.isVerb));
}

/** Returns true for `affected` in `an upgrade that affected users`, and for `paid` in `without paid ads`. */
function describesNoun(terms: Term[], index: number): boolean {
  const [previous, term, next] = [terms[index - 1], terms[index], terms[index + 1]];
  const isAdjective =
    term?.isVerb === true &&
    (term.separator === ' ' || (term.separator === '-' && index > 1)) &&
    next?.separator === ' ';
  return isAdjective
    ? !/(ly|^co)$/.test(previous?.key ?? '')
    : /(\bthat|which|s who) $/.test(`${previous?.key}${term?.separator}`);
}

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
function takePassiveSubject(previous: Action, slot: Slot): Term[] {
  if (!previous.verb) return previous.objectTerms.splice(0);
  const index = previous[slot].findLastIndex(({ separator }) => /,|\band\b/.test(separator));
  return index < 0 ? [] : previous[slot].splice(index);
}

function isPassiveVerb(term: Term, { verb }: Action): boolean {
  const separator = term.separator === ' ' && term.isVerb ? (verb?.separator ?? '') : term.separator;
  return (term.isVerb || isIrregularForm(term.key)) && PASSIVE_PATTERN.test(separator);
}

/** Returns true for `peeled` in `vegetables were washed and peeled for the cooks`, which has no object of its own. */
function continuesPassive(term: Term, next: Term | undefined): boolean {
  return (
    term.isVerb &&
    /(,| and) $/.test(term.separator) &&
    !/^ ((an?|the|my|our|their|its) |[^a-z]|$)/.test(next?.separator ?? '')
  );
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
    if (isPassive) passiveSubject = takePassiveSubject(action, slot);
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
