import type { TermClass } from './lexicon.ts';
import type { Term } from './terms.ts';

/** A stem or a class of terms. */
export type Concept = string | TermClass;

/** The concepts that some terms support. */
export type Concepts = Set<Concept>;

export function collectConcepts(terms: Term[]): Concepts {
  const concepts: Concepts = new Set();
  for (const { stems, providedClasses } of terms) {
    for (const stem of stems) concepts.add(stem);
    for (const termClass of providedClasses) concepts.add(termClass);
  }
  return concepts;
}

export function hasStemsOf(concepts: Concepts, term: Term): boolean {
  return term.stemsByWord.every((stems) => stems.some((stem) => concepts.has(stem)));
}

export function hasClassOf(concepts: Concepts, term: Term): boolean {
  return term.acceptedClasses.some((termClass) => concepts.has(termClass));
}

export function hasConceptOf(concepts: Concepts, term: Term): boolean {
  return hasClassOf(concepts, term) || hasStemsOf(concepts, term);
}

export function sharesStems(source: Term, term: Term): boolean {
  return term.stemsByWord.every((stems) => stems.some((stem) => source.stems.includes(stem)));
}

export function providesClassOf(source: Term, term: Term): boolean {
  return term.acceptedClasses.some((termClass) => source.providedClasses.includes(termClass));
}

export function supportsTerm(source: Term, term: Term): boolean {
  return providesClassOf(source, term) || sharesStems(source, term);
}

/** Two terms share one of these index keys when either supports the other. */
export function listTermKeys({ stems, providedClasses, acceptedClasses }: Term): Concept[] {
  return [...stems, ...providedClasses, ...acceptedClasses];
}

export function restatesAny(sourceTerms: Term[], terms: Term[]): boolean {
  return sourceTerms.some((source) => terms.some((term) => supportsTerm(source, term) || supportsTerm(term, source)));
}
