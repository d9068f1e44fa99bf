import { hasClassOf } from '../concepts.ts';
import type { Evidence, EvidenceClause } from '../evidence.ts';
import { createClaimFact, type InventedFact } from '../inventedFact.ts';
import { hasOwnClaim, selectTopicTerms, type Clause, type Sentence } from '../sentences.ts';
import { hasGroup, type Term } from '../terms.ts';
import { hasCloserClause } from './closerClauses.ts';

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
  const sources = evidence.findClauses(claim).filter(({ concepts }) => hasClassOf(concepts, claim));
  // A figure ties the claim to its source more closely than any noun does.
  if (sources.length === 0 || sources.some((source) => sharesFigure(source, clause))) return false;
  const topicTerms = selectTopicTerms(clause).filter((term) => term !== claim);
  const isAlternative = (other: EvidenceClause): boolean =>
    !hasClassOf(other.concepts, claim) && hasComparableClaim(claim, other);
  return sources.every((source) => hasCloserClause(topicTerms, source, evidence, isAlternative));
}

/** Finds a leading role, a direction, a frequency or a credential that the evidence states about something else. */
export function findMovedClaims({ clauses }: Sentence, evidence: Evidence): InventedFact[] {
  return clauses.flatMap((clause) =>
    clause.terms.filter((term) => isMovedClaim(term, clause, evidence)).map(createClaimFact),
  );
}
