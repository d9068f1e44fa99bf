import type { Evidence } from './evidence.ts';
import type { Sentence } from './sentences.ts';
import { isAdjacent, isFunctionWord, type Term } from './terms.ts';

const ACRONYM_PATTERN = /^\p{Lu}{2,5}(?=s?(?!\p{L}))/u;
/** Two initials match unrelated words too often to support a long form. */
const MIN_EXPANDED_ACRONYM_LENGTH = 3;
const MIN_COMPOUND_LENGTH = 6;
const NAME_SEPARATOR_PATTERN = /^([ -]| (and|of|ve) )$/;

/** Returns the stems that two adjacent words have when written as one: `data sets` as `datasets`. */
export function listCompoundStems(first: Term | undefined, second: Term | undefined): string[] {
  if (!first || !second || !isAdjacent(first, second)) return [];
  return second.stems.map((stem) => first.key + stem).filter(({ length }) => length >= MIN_COMPOUND_LENGTH);
}

/** Returns the folded letters of an upper-case acronym, or an empty string for any other term. */
function getAcronymLetters({ text, key }: Term): string {
  return key.slice(0, ACRONYM_PATTERN.exec(text)?.[0].length ?? 0);
}

function getInitials({ key }: Term): string {
  return key
    .split(' ')
    .map((word) => (isFunctionWord(word) ? '' : word.charAt(0)))
    .join('');
}

/** Returns the first run of nouns in `terms` whose initials are `letters`. */
function findLongForm(letters: string, terms: Term[]): Term[] {
  for (const [startIndex, { key }] of terms.entries()) {
    if (key[0] !== letters[0]) continue;
    let initials = '';
    for (const [offset, term] of terms.slice(startIndex, startIndex + letters.length).entries()) {
      if (term.isVerb || (offset > 0 && !NAME_SEPARATOR_PATTERN.test(term.separator))) break;
      initials += getInitials(term);
      if (initials === letters) return terms.slice(startIndex, startIndex + offset + 1);
    }
  }
  return [];
}

/** Returns true when `term` is the initials of nouns in `sourceTerms`: `PM` for `product manager`. */
function isAcronymOf(term: Term, sourceTerms: Term[]): boolean {
  return findLongForm(getAcronymLetters(term), sourceTerms).length > 0;
}

/** Returns true when `term` of `sentence` helps to spell out an acronym in `source`: `Doğu` for `ODTÜ`. */
export function isInLongFormOf(term: Term, sentence: Sentence, source: Sentence): boolean {
  return source.terms
    .map(getAcronymLetters)
    .some(
      (letters) =>
        letters.length >= MIN_EXPANDED_ACRONYM_LENGTH && findLongForm(letters, sentence.terms).includes(term),
    );
}

/** Returns true when `term` joins, splits or abbreviates words of the evidence. */
export function isRespelling({ terms }: Sentence, term: Term, evidence: Evidence): boolean {
  const index = terms.indexOf(term);
  const compoundStems = [...listCompoundStems(terms[index - 1], term), ...listCompoundStems(term, terms[index + 1])];
  return (
    compoundStems.some((stem) => evidence.concepts.has(stem)) ||
    term.stemsByWord.every((stems) => stems.some((stem) => evidence.getCompoundStems().has(stem))) ||
    evidence.sentences.some((source) => isAcronymOf(term, source.terms))
  );
}
