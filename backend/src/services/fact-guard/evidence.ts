import { findKeywords, getImpliedKeywordIds } from '../keywords/index.ts';
import { parseSentences, type Clause, type Sentence } from './clauses.ts';
import { listCompoundStems } from './compounds.ts';
import type { TermClass } from './lexicon.ts';
import { hasGroup, type Term } from './terms.ts';

export interface InventedFact {
  category: 'number' | 'date' | 'name' | 'title' | 'credential' | 'ownership' | 'scope' | 'claim';
  /** The words of the rewrite that the evidence does not support. */
  text: string;
}

/** The stems and classes that some terms support. */
export type Concepts = Set<string | TermClass>;

export interface EvidenceClause extends Clause {
  concepts: Concepts;
  sentence: Sentence;
}

export interface Evidence {
  clauses: EvidenceClause[];
  concepts: Concepts;
  /** The stems of adjacent words written as one. */
  compoundStems: Set<string>;
  keywordIds: Set<string>;
}

export function collectConcepts(terms: Term[]): Concepts {
  return new Set(terms.flatMap((term) => [...term.stems, ...term.providedClasses]));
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

/** Returns true for a term that shares the credit, such as `helped` or `together`. */
export function isModestTerm(term: Term): boolean {
  return term.acceptedClasses.some(({ group }) => group === 'support');
}

/** Returns the terms that say what a clause is about, without those that say how much of it the user did. */
export function selectTopicTerms({ terms }: Clause): Term[] {
  return terms.filter(
    (term) => !term.isNeutral && !isModestTerm(term) && !hasGroup(term, 'negation', 'limitation', 'level'),
  );
}

export function parseEvidence(texts: string[]): Evidence {
  const sentences = texts.flatMap(parseSentences);
  return {
    clauses: sentences.flatMap((sentence) =>
      sentence.clauses.map((clause) => ({ ...clause, sentence, concepts: collectConcepts(clause.terms) })),
    ),
    concepts: collectConcepts(sentences.flatMap(({ terms, unitTerms }) => [...terms, ...unitTerms])),
    compoundStems: new Set(
      sentences.flatMap(({ terms }) => terms.flatMap((term, index) => listCompoundStems(term, terms[index + 1]))),
    ),
    keywordIds: new Set(texts.flatMap(findKeywords).flatMap(({ keyword }) => getImpliedKeywordIds(keyword.id))),
  };
}
