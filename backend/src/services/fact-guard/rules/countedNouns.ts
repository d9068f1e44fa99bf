import { collectConcepts, hasConceptOf } from '../evidence.ts';
import type { Figure } from '../figures.ts';
import type { Term } from '../terms.ts';

function supportsAnyTerm(sourceTerms: Term[], terms: Term[]): boolean {
  const concepts = collectConcepts(sourceTerms);
  return terms.some((term) => hasConceptOf(concepts, term) || term.stems.some((stem) => concepts.has(stem)));
}

/** Returns true for `four schools` from `four school classes`. The English plural marks what is counted. */
function countsOtherNoun(figure: Figure, source: Figure, sourceVerbs: Term[]): boolean {
  const [head, sourceHead] = [figure, source].map(({ countedTerms }) =>
    countedTerms.findLast(({ text }) => /[^s]s$/i.test(text)),
  );
  if (!head || !sourceHead) return false;
  return !supportsAnyTerm([sourceHead, ...sourceVerbs], [head]) && !supportsAnyTerm([head], [sourceHead]);
}

/** Returns true for `8 teams` and `8 grup`, and false for `groups of 8` and `8 üyeli ekip`. */
function countsGroups({ countedTerms, end }: Figure): boolean {
  const keys = countedTerms.filter(({ start }) => start > end).map(({ key }) => key);
  return /\b(teams|groups|crews|classes)\b|(?<!l[iu] )\b(eki[pb]|takim|gru[pb]|sinif)(\w|$)/.test(keys.join(' '));
}

export function countsSameThing(figure: Figure, source: Figure, sourceVerbs: Term[]): boolean {
  if (figure.countedTerms.length === 0 || source.countedTerms.length === 0) return true;
  if (countsOtherNoun(figure, source, sourceVerbs) || (countsGroups(figure) && !countsGroups(source))) return false;
  return (
    supportsAnyTerm(source.countedTerms, figure.countedTerms) ||
    supportsAnyTerm(figure.countedTerms, source.countedTerms)
  );
}
