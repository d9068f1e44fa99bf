import { foldText } from '@kerteriz/shared/text';
import type { Sentence } from './clauses.ts';
import { hasClassOf, type Evidence } from './evidence.ts';
import type { Term } from './terms.ts';

const MAX_TITLE_TERM_COUNT = 4;
const MAX_TITLE_LENGTH = 40;
const OWN_TITLE_PREFIX_PATTERN = /\b(as|am|was|became|promoted to)( [a-z&]+){1,4}$/;
const OWN_TITLE_SUFFIX_PATTERN =
  /^([a-z&]+ ){1,3}(olarak|sifatiyla|unvaniyla|rolu|pozisyonu|gorevi)|^([a-z]+ ){0,2}[a-z]+[iu]y[iu]m\b/;

/** Returns true when the sentence gives the title to the user, and not to someone the user worked with. */
function isOwnTitle({ text, terms }: Sentence, title: Term): boolean {
  const before = foldText(text.slice(Math.max(0, title.start - MAX_TITLE_LENGTH), title.end));
  const after = foldText(text.slice(title.start, title.end + MAX_TITLE_LENGTH));
  return (
    !terms.some((term) => term.isVerb) || OWN_TITLE_PREFIX_PATTERN.test(before) || OWN_TITLE_SUFFIX_PATTERN.test(after)
  );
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

export function isBorrowedTitle(sentence: Sentence, title: Term, evidence: Evidence): boolean {
  const isSameTitle = (term: Term): boolean => hasClassOf(new Set(term.providedClasses), title);
  const isHeld = evidence.clauses.some((clause) =>
    clause.terms.some((term) => isSameTitle(term) && isOwnTitle(clause.sentence, term)),
  );
  return !isHeld && isOwnTitle(sentence, title);
}
