import type { Clause, Sentence } from '../clauses.ts';
import {
  hasClassOf,
  hasConceptOf,
  hasStemsOf,
  selectTopicTerms,
  type Evidence,
  type EvidenceClause,
  type InventedFact,
} from '../evidence.ts';
import { WORD_LISTS } from '../lexicon.ts';
import { hasGroup, hasStemIn, type Term } from '../terms.ts';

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

/** A frequency or a degree can cover several clauses, so only another of its kind competes with it. */
function competesWith(claim: Term, clause: Clause): boolean {
  const group = (['frequency', 'credential'] as const).find((name) => hasGroup(claim, name));
  return group ? clause.terms.some((term) => hasGroup(term, group)) : hasOwnClaim(clause);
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

function statesAttainment({ concepts, figures }: EvidenceClause): boolean {
  const isPartial = figures.some(({ unit, value, role }) => unit === 'percent' && value < 100 && value >= 50 && !role);
  return !WORD_LISTS.attainmentVerbs.isDisjointFrom(concepts) && !isPartial;
}

/** Returns true for `achieved the targets` when the evidence only tracked them, or reached 90% of them. */
function claimsGoal(claim: Term, { terms, figures }: Clause, evidence: Evidence): boolean {
  if (!claim.isVerb || figures.length > 0 || !hasStemIn(WORD_LISTS.attainmentVerbs, claim)) return false;
  if (evidence.clauses.some(statesAttainment)) return false;
  const index = terms.indexOf(claim);
  return terms
    .slice(Math.max(0, index - 1), index + 4)
    .some((term) => hasStemIn(WORD_LISTS.goals, term) && isDirectObject(term, terms));
}

function sharesFigure(source: Clause, { figures }: Clause): boolean {
  return source.figures.some(
    ({ value, unit }) => unit !== 'calendarYear' && figures.some((figure) => figure.value === value),
  );
}

function isMoved(claim: Term, clause: Clause, evidence: Evidence): boolean {
  if (!hasGroup(claim, 'leadership', 'increase', 'decrease', 'frequency', 'absence', 'credential')) return false;
  const topicTerms = selectTopicTerms(clause).filter((term) => term !== claim);
  const sources = evidence.clauses.filter(({ concepts }) => hasClassOf(concepts, claim));
  const otherClauses = evidence.clauses.filter(
    (other) => !hasClassOf(other.concepts, claim) && competesWith(claim, other),
  );
  // A figure ties the claim to its source more closely than any noun does.
  if (sources.some((source) => sharesFigure(source, clause))) return false;
  return sources.length > 0 && sources.every((source) => hasCloserClause(topicTerms, source, otherClauses));
}

/** Returns true when one claim became two: `cut delays` as `cut delays, saving time`. */
function isExtraClaim(claim: Term, { clauses }: Sentence, evidence: Evidence): boolean {
  const group = (['leadership', 'increase', 'decrease'] as const).find((name) => hasGroup(claim, name));
  if (!group) return false;
  const statesClaim = ({ terms }: Clause): boolean => terms.some((term) => hasGroup(term, group));
  const sources = evidence.clauses.filter(
    (source) => statesClaim(source) || hasOwnClaim(source) || source.figures.length > 0,
  );
  return clauses
    .filter(statesClaim)
    .slice(Math.max(1, sources.length))
    .some(({ terms, figures }) => terms.includes(claim) && (group === 'leadership' || figures.length === 0));
}

/** Finds a leading role, a direction, a frequency or a credential that the evidence states about something else. */
export function findMovedClaims(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.clauses.flatMap((clause) => {
    const isUnsupported = (term: Term): boolean =>
      claimsStaff(term, clause, evidence) ||
      claimsGoal(term, clause, evidence) ||
      isMoved(term, clause, evidence) ||
      isExtraClaim(term, sentence, evidence);
    return clause.terms
      .filter(isUnsupported)
      .map((term) => ({ category: hasGroup(term, 'leadership') ? 'ownership' : 'claim', text: term.text }));
  });
}
