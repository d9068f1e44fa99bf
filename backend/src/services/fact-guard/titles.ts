import { foldText } from '@kerteriz/shared/text';
import type { Sentence } from './clauses.ts';
import { collectConcepts, hasClassOf, hasConceptOf, type Evidence } from './evidence.ts';
import { isSynonymClass } from './lexicon.ts';
import { hasGroup, type Term } from './terms.ts';

const MAX_TITLE_TERM_COUNT = 4;
const MAX_TITLE_LENGTH = 40;
const OWN_TITLE_PREFIX_PATTERN = /\b(as|am|was|became|promoted to)( (?!(?:for|to|with|by) )[a-z&]+){1,4}$/;
const OWN_TITLE_SUFFIX_PATTERN =
  /^([a-z&]+ ){1,3}(olarak|sifatiyla|unvaniyla|rolu|pozisyonu|gorevi)|^([a-z]+ ){0,2}[a-z]+[iu]y[iu]m\b/;
const TURKISH_ADVERB_PATTERN = /([ae]l|[iu]k|if|l[iu]|ari|[kmv]i) olarak/;
const OTHER_TITLE_PREFIX_PATTERN = /\b(for|to|with|by|under|alongside)( [a-z&]+){1,5}$|\b\d{1,3}[ -][a-z]+$/;
const OTHER_TITLE_SUFFIX_PATTERN = /^[a-z]+((ler|lar|[iu]n)[ae]|y?l[ae]| ile| icin| gozetimi[a-z]*| tarafindan)\b/;

/** Returns true when the sentence gives the title to the user, and not to someone the user worked with. */
function isOwnTitle({ text, terms }: Sentence, title: Term): boolean {
  const before = foldText(text.slice(Math.max(0, title.start - MAX_TITLE_LENGTH), title.end));
  const after = foldText(text.slice(title.start, title.end + MAX_TITLE_LENGTH));
  if (OWN_TITLE_PREFIX_PATTERN.test(before) || OWN_TITLE_SUFFIX_PATTERN.test(after)) return true;
  const isObject = OTHER_TITLE_PREFIX_PATTERN.test(before) || OTHER_TITLE_SUFFIX_PATTERN.test(after);
  return !isObject && !terms.some((term) => term.isVerb);
}

/** Returns true for `as lead` when the evidence has a line with no verb, such as `Lead Animator`, that starts with the word. */
export function isInTitleLine(title: Term, evidence: Evidence): boolean {
  const lastWord = foldText(title.text).split(' ').at(-1);
  return evidence.clauses.some(
    ({ terms, sentence }) =>
      foldText(terms[0]?.text ?? '') === lastWord &&
      sentence.terms.length <= MAX_TITLE_TERM_COUNT &&
      !sentence.terms.some((term) => term.isVerb),
  );
}

/** Returns true for a noun outside the list of titles that the sentence uses as one: `as a surveyor`. */
function isUnlistedTitle({ text, terms }: Sentence, term: Term): boolean {
  if (term.isNeutral || term.isGeneral || !term.providedClasses.every(isSynonymClass)) return false;
  const isAfterArticle = /\bas an?\s+$/i.test(text.slice(Math.max(0, term.start - 7), term.start));
  const after = foldText(text.slice(term.end - 3, term.end + 8));
  const endsPhrase = !terms.some(({ start }) => start === term.end + 1);
  return (isAfterArticle && endsPhrase) || (/ olarak/.test(after) && !TURKISH_ADVERB_PATTERN.test(after));
}

/** Returns true when the sentence gives the user a title that the evidence gives to no one, or to someone else. */
export function isBorrowedTitle(sentence: Sentence, title: Term, evidence: Evidence): boolean {
  const isListed = hasGroup(title, 'title');
  if (!isListed && !isUnlistedTitle(sentence, title)) return false;
  const isSameTitle = (term: Term): boolean => (isListed ? hasClassOf : hasConceptOf)(collectConcepts([term]), title);
  const isHeld = evidence.clauses.some((clause) =>
    clause.terms.some((term) => isSameTitle(term) && (term.isVerb || isOwnTitle(clause.sentence, term))),
  );
  return !isHeld && isOwnTitle(sentence, title);
}
