import type { Clause, Sentence } from './clauses.ts';
import {
  collectConcepts,
  hasConceptOf,
  selectTopicTerms,
  type Concepts,
  type Evidence,
  type InventedFact,
} from './evidence.ts';

function keepsSubject(source: Clause, concepts: Concepts): boolean {
  const nouns = selectTopicTerms(source).filter((term) => !term.isVerb);
  return nouns.filter((term) => hasConceptOf(concepts, term)).length >= nouns.length / 2;
}

/** Finds a figure that outlives the work it described: `wrote a study for a €2M deal` as `delivered a €2M deal`. */
export function findReplacedActions(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const concepts = collectConcepts(sentence.terms);
  return sentence.clauses.flatMap(({ terms, figures }) => {
    const newVerb = terms.find((term) => term.isVerb && !hasConceptOf(evidence.concepts, term));
    if (!newVerb) return [];
    const sources = evidence.clauses.filter((source) =>
      source.figures.some(({ value }) => figures.some((figure) => figure.value === value)),
    );
    const isReplaced = sources.length > 0 && !sources.some((source) => keepsSubject(source, concepts));
    return isReplaced ? { category: 'ownership', text: newVerb.text } : [];
  });
}
