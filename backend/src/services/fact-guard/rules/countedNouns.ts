import { isAcronymOf } from '../compounds.ts';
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

/** Returns true for `8 teams` and `8 ekip`, and false for `8 üyeli ekip`. */
function countsTeams({ countedTerms }: Figure): boolean {
  return /\bteams\b|(?<!l[iu] )\b(eki[pb]|takim)\w*$/.test(countedTerms.map(({ key }) => key).join(' '));
}

function abbreviatesNouns({ countedTerms }: Figure, other: Figure): boolean {
  return countedTerms.some((term) => isAcronymOf(term, other.countedTerms));
}

export function countsSameThing(figure: Figure, source: Figure, sourceVerbs: Term[]): boolean {
  if (figure.countedTerms.length === 0 || source.countedTerms.length === 0) return true;
  if (abbreviatesNouns(figure, source) || abbreviatesNouns(source, figure)) return true;
  if (countsOtherNoun(figure, source, sourceVerbs) || (countsTeams(figure) && !countsTeams(source))) return false;
  return (
    supportsAnyTerm(source.countedTerms, figure.countedTerms) ||
    supportsAnyTerm(figure.countedTerms, source.countedTerms)
  );
}
