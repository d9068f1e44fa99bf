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
import { WORD_LISTS } from './lexicon.ts';
import { hasGroup, hasStemIn, type Term } from './terms.ts';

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

/** Returns true for `achieved the targets` when the evidence only tracked them. */
function claimsGoal(claim: Term, { terms, figures }: Clause, evidence: Evidence): boolean {
  if (!claim.isVerb || figures.length > 0 || !hasStemIn(WORD_LISTS.attainmentVerbs, claim)) return false;
  if (!WORD_LISTS.attainmentVerbs.isDisjointFrom(evidence.concepts)) return false;
  const index = terms.indexOf(claim);
  return terms
    .slice(Math.max(0, index - 1), index + 4)
    .some((term) => hasStemIn(WORD_LISTS.goals, term) && isDirectObject(term, terms));
}

/** Returns true for a word such as `accelerated` when only a direction in the evidence supports it. */
function restatesDirection(term: Term, { concepts }: Evidence): boolean {
  const groups = term.acceptedClasses.filter((termClass) => concepts.has(termClass)).map(({ group }) => group);
  return (
    groups.length > 0 &&
    groups.every((group) => group === 'increase' || group === 'decrease') &&
    !hasStemsOf(concepts, term)
  );
}

/** Joins a clause to an object that a comma separates from it: `Yakıt giderini, planlamayla azalttım`. */
function joinFrontedObject(text: string, clause: Clause, previous: Clause | undefined): Clause {
  if (!previous || hasOwnClaim(previous) || text[previous.terms.at(-1)?.end ?? -1] !== ',') return clause;
  return { ...clause, terms: [...previous.terms, ...clause.terms] };
}

function isMoved(claim: Term, clause: Clause, evidence: Evidence): boolean {
  if (!hasGroup(claim, 'leadership', 'increase', 'decrease', 'level') && !restatesDirection(claim, evidence))
    return false;
  const topicTerms = selectTopicTerms(clause).filter((term) => term !== claim);
  const sources = evidence.clauses.filter(({ concepts }) => hasClassOf(concepts, claim));
  const otherClauses = evidence.clauses.filter((other) => !hasClassOf(other.concepts, claim) && hasOwnClaim(other));
  return sources.length > 0 && sources.every((source) => hasCloserClause(topicTerms, source, otherClauses));
}

/** Finds a leading role, a direction or a level that the evidence states about something else. */
export function findMovedClaims(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const clauses = sentence.clauses.map((clause, index) =>
    joinFrontedObject(sentence.text, clause, sentence.clauses[index - 1]),
  );
  return clauses.flatMap((clause) =>
    clause.terms
      .filter((term) =>
        [claimsStaff, claimsGoal, isMoved].some((isUnsupported) => isUnsupported(term, clause, evidence)),
      )
      .map((term) => ({ category: hasGroup(term, 'leadership') ? 'ownership' : 'claim', text: term.text })),
  );
}
