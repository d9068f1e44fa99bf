import { isInfinitive } from '../actions/englishVerbs.ts';
import { supportsTerm } from '../concepts.ts';
import type { TermClass } from '../lexicon.ts';
import type { Clause, Sentence } from '../sentences.ts';
import type { Term } from '../terms.ts';

/** Returns true for `to develop skills` from `with the aim of developing skills`. With a figure, it would read as a result. */
export function restatesAim(verb: Term, { figures }: Sentence, { terms }: Clause): boolean {
  return (
    isInfinitive(verb) &&
    figures.every(({ start }) => start < verb.start) &&
    terms.some((term, index) => terms[index - 1]?.stems.includes('aim') && supportsTerm(term, verb))
  );
}

/** Returns the classes of an `aim` in `source` that `sentence` restates as an infinitive. */
export function listKeptAims(source: Clause, sentence: Sentence): TermClass[] {
  const aim = source.terms.find(({ stems }) => stems.includes('aim'));
  return aim && sentence.terms.some((term) => restatesAim(term, sentence, source)) ? aim.providedClasses : [];
}
