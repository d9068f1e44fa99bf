import type { Clause, Sentence } from './clauses.ts';
import {
  hasClassOf,
  hasConceptOf,
  hasStemsOf,
  selectTopicTerms,
  type Evidence,
  type EvidenceClause,
  type InventedFact,
} from './evidence.ts';
import { hasGroup, type Term } from './terms.ts';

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
  return terms.some((term) => term.isVerb || hasGroup(term, 'level', 'increase', 'decrease'));
}

/** Returns true for `ran a team` when the evidence has no leading role: alone, `ran` can be routine work. */
function claimsStaff(claim: Term, { terms }: Clause, evidence: Evidence): boolean {
  const index = terms.indexOf(claim);
  return (
    claim.acceptedClasses.some(({ group }) => group === 'leadership') &&
    terms
      .slice(Math.max(0, index - 1), index + 2)
      .some((term) => hasGroup(term, 'staff') && isDirectObject(term, terms)) &&
    !claim.acceptedClasses.some((termClass) => termClass.group === 'leadership' && evidence.concepts.has(termClass)) &&
    !hasStemsOf(evidence.concepts, claim)
  );
}

/** Returns false when `term` modifies the next noun, as in `employee survey`. */
function isDirectObject(term: Term, terms: Term[]): boolean {
  const nextTerm = terms[terms.indexOf(term) + 1];
  return !nextTerm || nextTerm.isVerb || nextTerm.start > term.end + 1;
}

function isMoved(claim: Term, clause: Clause, evidence: Evidence): boolean {
  if (!hasGroup(claim, 'leadership', 'increase', 'decrease', 'level')) return false;
  const topicTerms = selectTopicTerms(clause).filter((term) => term !== claim);
  const sources = evidence.clauses.filter(({ concepts }) => hasClassOf(concepts, claim));
  const otherClauses = evidence.clauses.filter((other) => !hasClassOf(other.concepts, claim) && hasOwnClaim(other));
  return sources.length > 0 && sources.every((source) => hasCloserClause(topicTerms, source, otherClauses));
}

/** Finds a leading role, a direction or a level that the evidence states about something else. */
export function findMovedClaims(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.clauses.flatMap((clause) =>
    clause.terms
      .filter((term) => claimsStaff(term, clause, evidence) || isMoved(term, clause, evidence))
      .map((term) => ({ category: hasGroup(term, 'leadership') ? 'ownership' : 'claim', text: term.text })),
  );
}
