import { hasClassOf, hasConceptOf } from '../concepts.ts';
import type { Evidence, EvidenceClause } from '../evidence.ts';
import { createClaimFact, type InventedFact } from '../inventedFact.ts';
import { selectTopicTerms, type Clause, type Sentence } from '../sentences.ts';
import { hasGroup, type Term } from '../terms.ts';

/** Returns true when one of `otherClauses` has every topic term that `source` has, and more. */
export function hasCloserClause(topicTerms: Term[], source: EvidenceClause, otherClauses: EvidenceClause[]): boolean {
  if (selectTopicTerms(source).length === 0) return false;
  const sharedTerms = topicTerms.filter((term) => hasConceptOf(source.concepts, term));
  const otherTerms = topicTerms.filter((term) => !hasConceptOf(source.concepts, term));
  return otherClauses.some(
    ({ concepts }) =>
      otherTerms.some((term) => hasConceptOf(concepts, term)) &&
      sharedTerms.every((term) => hasConceptOf(concepts, term)),
  );
}

function hasOwnClaim({ terms }: Clause): boolean {
  return terms.some((term) => term.isVerb || hasGroup(term, 'increase', 'decrease'));
}

/** A frequency or a degree can cover several clauses, so it is compared only with another of its group. */
function hasComparableClaim(claim: Term, clause: Clause): boolean {
  const group = (['frequency', 'credential'] as const).find((name) => hasGroup(claim, name));
  return group ? clause.terms.some((term) => hasGroup(term, group)) : hasOwnClaim(clause);
}

function sharesFigure(source: Clause, { figures }: Clause): boolean {
  return source.figures.some(
    ({ value, unit }) => unit !== 'calendarYear' && figures.some((figure) => figure.value === value),
  );
}

function isMovedClaim(claim: Term, clause: Clause, evidence: Evidence): boolean {
  if (!hasGroup(claim, 'leadership', 'increase', 'decrease', 'frequency', 'absence', 'credential')) return false;
  const topicTerms = selectTopicTerms(clause).filter((term) => term !== claim);
  const sources = evidence.clauses.filter(({ concepts }) => hasClassOf(concepts, claim));
  const otherClauses = evidence.clauses.filter(
    (other) => !hasClassOf(other.concepts, claim) && hasComparableClaim(claim, other),
  );
  // A figure ties the claim to its source more closely than any noun does.
  if (sources.some((source) => sharesFigure(source, clause))) return false;
  return sources.length > 0 && sources.every((source) => hasCloserClause(topicTerms, source, otherClauses));
}

/** Finds a leading role, a direction, a frequency or a credential that the evidence states about something else. */
export function findMovedClaims({ clauses }: Sentence, evidence: Evidence): InventedFact[] {
  return clauses.flatMap((clause) =>
    clause.terms.filter((term) => isMovedClaim(term, clause, evidence)).map(createClaimFact),
  );
}
