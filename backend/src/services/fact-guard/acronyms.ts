import type { Evidence } from './evidence.ts';
import type { Sentence } from './sentences.ts';
import { isFunctionWord, type Term } from './terms.ts';

const ACRONYM_PATTERN = /^\p{Lu}{2,5}(?=s?(?!\p{L}))/u;
const MAX_ACRONYM_LENGTH = 5;
/** Two initials match unrelated words too often to support a long form. */
const MIN_EXPANDED_ACRONYM_LENGTH = 3;
const NAME_SEPARATOR_PATTERN = /^([ -]| (and|of|ve) )$/;

/** Returns the folded letters of an upper-case acronym, or an empty string for any other term. */
export function getAcronymLetters({ text, key }: Term): string {
  return key.slice(0, ACRONYM_PATTERN.exec(text)?.[0].length ?? 0);
}

function getInitials({ key }: Term): string {
  return key
    .split(' ')
    .map((word) => (isFunctionWord(word) ? '' : word.charAt(0)))
    .join('');
}

/** Maps the initials of each run of nouns in `sentence` to the first run that has them: `pm` to `product manager`. */
export function indexLongForms({ terms }: Sentence): Map<string, Term[]> {
  const longForms = new Map<string, Term[]>();
  for (const [startIndex, { key }] of terms.entries()) {
    const run: Term[] = [];
    let initials = '';
    for (const term of terms.slice(startIndex, startIndex + MAX_ACRONYM_LENGTH)) {
      if (term.isVerb || (run.length > 0 && !NAME_SEPARATOR_PATTERN.test(term.separator))) break;
      run.push(term);
      initials += getInitials(term);
      if (initials[0] === key[0] && !longForms.has(initials)) longForms.set(initials, [...run]);
    }
  }
  return longForms;
}

/** Returns the terms of `sentence` that spell out an acronym of `evidence`: `Orta Doğu Teknik Üniversitesi` for `ODTÜ`. */
export function listLongFormTerms(sentence: Sentence, evidence: Evidence): Term[] {
  return [...indexLongForms(sentence)]
    .filter(([initials]) => initials.length >= MIN_EXPANDED_ACRONYM_LENGTH && evidence.getAcronyms().has(initials))
    .flatMap(([, terms]) => terms);
}

/** Returns true when `term` is the initials of nouns in `evidence`. */
export function isAcronymOf(term: Term, evidence: Evidence): boolean {
  const letters = getAcronymLetters(term);
  return letters !== '' && evidence.getInitials().has(letters);
}
