import { isAcronymOf } from './acronyms.ts';
import type { Evidence } from './evidence.ts';
import type { Sentence } from './sentences.ts';
import { isAdjacent, type Term } from './terms.ts';

const MIN_COMPOUND_LENGTH = 6;

/** Returns the stems that two adjacent words have when written as one: `data sets` as `datasets`. */
export function listCompoundStems(first: Term | undefined, second: Term | undefined): string[] {
  if (!first || !second || !isAdjacent(first, second)) return [];
  return second.stems.map((stem) => first.key + stem).filter(({ length }) => length >= MIN_COMPOUND_LENGTH);
}

/** Returns true when `term` joins, splits or abbreviates words of the evidence. */
export function isRespelling({ terms }: Sentence, term: Term, evidence: Evidence): boolean {
  const index = terms.indexOf(term);
  const compoundStems = [...listCompoundStems(terms[index - 1], term), ...listCompoundStems(term, terms[index + 1])];
  return (
    compoundStems.some((stem) => evidence.concepts.has(stem)) ||
    term.stemsByWord.every((stems) => stems.some((stem) => evidence.getCompoundStems().has(stem))) ||
    isAcronymOf(term, evidence)
  );
}
