import { WORD_LISTS } from '../wordLists.ts';
import { isIrregularForm } from '../stems.ts';
import type { Term } from '../terms.ts';
import type { Action } from './action.ts';

// These patterns match the separator before a term.
const CLAUSE_START_PATTERN =
  /(^\W*|[,;:]|\b(and|but|then|also|so|thus|thereby|therefore|subsequently|i|we|was|were|been|am|have|has|had|that|which|who))\s*$/;
const GERUND_START_PATTERN = /([,;]|\b(by|while|when|after|before|thereby|subsequently))\s*$/;
const PASSIVE_PATTERN = /\b(was|were|been|is|are)\b/;

const ACTION_NOUN_PATTERN = /(ing|ion|ment|[ae]nce|sis|review)$/;
const INFLECTED_WORD_PATTERN = /([^s]s|ion|ment|ing|ed)$/;

export function isGerund(term: Term, next: Term | undefined): boolean {
  return /^\w{2,}ing\b/.test(term.key) && !WORD_LISTS.nonVerbs.has(term.key) && !next?.separator.startsWith(',');
}

export function isInfinitive({ key, separator }: Term): boolean {
  return separator.endsWith(' to ') && !INFLECTED_WORD_PATTERN.test(key);
}

/** Returns true for `built` in `built by the web team`, and false before a figure or a gerund. */
export function hasOtherAgent(term: Term, next: Term | undefined): boolean {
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

export function startsAction(terms: Term[], index: number, { verb }: Action): boolean {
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
export function describesNoun(terms: Term[], index: number): boolean {
  const [previous, term, next] = [terms[index - 1], terms[index], terms[index + 1]];
  const isAdjective =
    term?.isVerb === true &&
    (term.separator === ' ' || (term.separator === '-' && index > 1)) &&
    next?.separator === ' ';
  return isAdjective
    ? !/(ly|^co)$/.test(previous?.key ?? '')
    : /(\bthat|which|s who) $/.test(`${previous?.key}${term?.separator}`);
}

export function isPassiveVerb(term: Term, { verb }: Action): boolean {
  const separator = term.separator === ' ' && term.isVerb ? (verb?.separator ?? '') : term.separator;
  return (term.isVerb || isIrregularForm(term.key)) && PASSIVE_PATTERN.test(separator);
}

/** Returns true for `peeled` in `vegetables were washed and peeled for the cooks`, which has no object of its own. */
export function continuesPassive(term: Term, next: Term | undefined): boolean {
  return (
    term.isVerb &&
    /(,| and) $/.test(term.separator) &&
    !/^ ((an?|the|my|our|their|its) |[^a-z]|$)/.test(next?.separator ?? '')
  );
}
