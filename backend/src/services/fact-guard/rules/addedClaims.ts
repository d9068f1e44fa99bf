import { hasStemsOf } from '../concepts.ts';
import type { Evidence, EvidenceClause } from '../evidence.ts';
import { createClaimFact, type InventedFact } from '../inventedFact.ts';
import { WORD_LISTS } from '../wordLists.ts';
import { hasOwnClaim, type Clause, type Sentence } from '../sentences.ts';
import { acceptsGroup, hasGroup, hasStemIn, type Term } from '../terms.ts';

/** Returns false when `term` modifies the next noun, as in `employee survey`. */
function isDirectObject(term: Term, terms: Term[]): boolean {
  const nextTerm = terms[terms.indexOf(term) + 1];
  return !nextTerm || nextTerm.isVerb || nextTerm.start > term.end + 1;
}

/** Returns true for `ran a team` when the evidence has no leading role: alone, `ran` can be routine work. */
function claimsStaff(claim: Term, { terms }: Clause, evidence: Evidence): boolean {
  const index = terms.indexOf(claim);
  return (
    acceptsGroup(claim, 'leadership') &&
    terms
      .slice(Math.max(0, index - 1), index + 2)
      .some((term) => hasGroup(term, 'staff') && isDirectObject(term, terms)) &&
    !claim.acceptedClasses.some((termClass) => termClass.group === 'leadership' && evidence.concepts.has(termClass)) &&
    !hasStemsOf(evidence.concepts, claim)
  );
}

function statesAttainment({ concepts, figures }: EvidenceClause): boolean {
  const isPartial = figures.some(({ unit, value, role }) => unit === 'percent' && value < 100 && value >= 50 && !role);
  return !WORD_LISTS.attainmentVerbs.isDisjointFrom(concepts) && !isPartial;
}

/** Returns true for `achieved the targets` when the evidence only tracked them, or reached 90% of them. */
function claimsGoal(claim: Term, { terms, figures }: Clause, evidence: Evidence): boolean {
  if (!claim.isVerb || figures.length > 0 || !hasStemIn(WORD_LISTS.attainmentVerbs, claim)) return false;
  const index = terms.indexOf(claim);
  const hasGoalObject = terms
    .slice(Math.max(0, index - 1), index + 4)
    .some((term) => hasStemIn(WORD_LISTS.goals, term) && isDirectObject(term, terms));
  return hasGoalObject && !evidence.clauses.some(statesAttainment);
}

/** Returns true when one claim became two: `cut delays` as `cut delays, saving time`. */
function isExtraClaim(claim: Term, clause: Clause, { clauses }: Sentence, evidence: Evidence): boolean {
  const group = (['leadership', 'increase', 'decrease'] as const).find((name) => hasGroup(claim, name));
  if (!group || (group !== 'leadership' && clause.figures.length > 0)) return false;
  const statesClaim = ({ terms }: Clause): boolean => terms.some((term) => hasGroup(term, group));
  const canBeSource = (source: Clause): boolean =>
    source.figures.length > 0 || hasOwnClaim(source) || statesClaim(source);
  const claimIndex = clauses.filter(statesClaim).indexOf(clause);
  return claimIndex > 0 && claimIndex >= evidence.clauses.filter(canBeSource).length;
}

/** Finds a leading role, an attained goal or a further change that is made of supported words and has no source. */
export function findAddedClaims(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.clauses.flatMap((clause) =>
    clause.terms
      .filter(
        (term) =>
          claimsStaff(term, clause, evidence) ||
          claimsGoal(term, clause, evidence) ||
          isExtraClaim(term, clause, sentence, evidence),
      )
      .map(createClaimFact),
  );
}
