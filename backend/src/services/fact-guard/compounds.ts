import { foldText } from '@kerteriz/shared/text';
import { isAdjacent, type Term } from './terms.ts';

const MAX_ACRONYM_LENGTH = 4;
const MIN_COMPOUND_LENGTH = 6;

/** Returns the stems that two adjacent words have when written as one: `data sets` as `datasets`. */
export function listCompoundStems(first: Term | undefined, second: Term | undefined): string[] {
  if (!first || !second || !isAdjacent(first, second)) return [];
  const prefix = foldText(first.text);
  return second.stems.map((stem) => prefix + stem).filter(({ length }) => length >= MIN_COMPOUND_LENGTH);
}

/** Returns true when `text` is the upper-case initials of adjacent nouns in `terms`: `PM` for `product manager`. */
export function isAcronymOf(text: string, terms: Term[]): boolean {
  if (!/^\p{Lu}{2,}$/u.test(text) || text.length > MAX_ACRONYM_LENGTH) return false;
  return terms.some((_, startIndex) =>
    Array.from(foldText(text)).every((initial, offset) => {
      const [previous, term] = [terms[startIndex + offset - 1], terms[startIndex + offset]];
      if (!term || term.isVerb || !foldText(term.text).startsWith(initial)) return false;
      return offset === 0 || (previous !== undefined && isAdjacent(previous, term));
    }),
  );
}
