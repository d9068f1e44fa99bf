import type { Clause, Sentence } from './clauses.ts';
import { collectConcepts, hasConceptOf, selectTopicTerms, type Evidence, type InventedFact } from './evidence.ts';
import type { Figure } from './figures.ts';
import { hasCloserClause } from './movedClaims.ts';

function countsSameThing(figure: Figure, source: Figure): boolean {
  if (figure.countedTerms.length === 0 || source.countedTerms.length === 0) return true;
  const concepts = collectConcepts(source.countedTerms);
  return figure.countedTerms.some(
    (term) => hasConceptOf(concepts, term) || term.stems.some((stem) => concepts.has(stem)),
  );
}

function statesSameFigure(figure: Figure, source: Figure): boolean {
  if (figure.value !== source.value || figure.unit !== source.unit) return false;
  const hasSameRole = !figure.role || !source.role || figure.role === source.role;
  const keepsUpperBound = (figure.bound === 'upper') === (source.bound === 'upper');
  const addsLowerBound = figure.bound === 'lower' && source.bound === 'exact';
  return hasSameRole && keepsUpperBound && !addsLowerBound && countsSameThing(figure, source);
}

function isSupported(figure: Figure, clause: Clause, evidence: Evidence): boolean {
  const topicTerms = selectTopicTerms(clause);
  return evidence.clauses.some(
    (source) =>
      source.figures.some((sourceFigure) => statesSameFigure(figure, sourceFigure)) &&
      !hasCloserClause(topicTerms, source, evidence.clauses),
  );
}

/** Finds each number that the evidence lacks, or states with another unit, bound, role or subject. */
export function findUnsupportedFigures(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.clauses.flatMap((clause) =>
    clause.figures
      .filter((figure) => !isSupported(figure, clause, evidence))
      .map(({ unit, text }) => ({ category: unit === 'calendarYear' ? 'date' : 'number', text })),
  );
}
