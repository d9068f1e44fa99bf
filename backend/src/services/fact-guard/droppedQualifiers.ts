import type { Clause, Sentence } from './clauses.ts';
import {
  hasConceptOf,
  isModestTerm,
  selectTopicTerms,
  type Evidence,
  type EvidenceClause,
  type InventedFact,
} from './evidence.ts';
import type { TermClass } from './lexicon.ts';
import { hasGroup, type Term } from './terms.ts';

/** Returns true for `helped build a report`, and false for `built a report that helped` or `500 members`. */
function statesSupportingRole({ terms, figures }: Clause): boolean {
  const uncountedTerms = terms.filter((term) => !figures.some(({ countedTerms }) => countedTerms[0] === term));
  const firstClaim = uncountedTerms.find((term) => hasGroup(term, 'support') || (term.isVerb && !term.isNeutral));
  return firstClaim !== undefined && hasGroup(firstClaim, 'support');
}

function listOwnQualifiers(clause: Clause): TermClass[] {
  return clause.terms
    .flatMap((term) => term.providedClasses)
    .filter(
      ({ group }) =>
        group === 'negation' || group === 'limitation' || (group === 'support' && statesSupportingRole(clause)),
    );
}

/** A clause that is only a qualifier, such as `As an intern,`, applies to its whole sentence. */
function listQualifiers(clause: EvidenceClause): TermClass[] {
  return clause.sentence.clauses
    .filter((other) => other.terms === clause.terms || selectTopicTerms(other).length === 0)
    .flatMap(listOwnQualifiers);
}

function keepsQualifier(qualifier: TermClass, clause: Clause, sentence: Sentence): boolean {
  const isQualifier = (term: Term): boolean => term.acceptedClasses.includes(qualifier);
  if (qualifier.group !== 'support') return sentence.terms.some(isQualifier);
  // A list of skills has no verb and claims no role.
  return clause.terms.some(isQualifier) || !clause.terms.some((term) => term.isVerb);
}

function dropsQualifier(term: Term, clause: Clause, sentence: Sentence, evidence: Evidence): boolean {
  const sources = evidence.clauses.filter(({ concepts }) => hasConceptOf(concepts, term));
  const hasDroppedQualifier = (source: EvidenceClause): boolean =>
    listQualifiers(source).some((qualifier) => !keepsQualifier(qualifier, clause, sentence));
  return sources.length > 0 && sources.every(hasDroppedQualifier);
}

/** In `ran the project`, only a neutral noun ties the clause to its source. */
function selectSubjectTerms(clause: Clause): Term[] {
  const topicTerms = selectTopicTerms(clause);
  return topicTerms.some((term) => !term.isVerb) ? topicTerms : clause.terms.filter((term) => !isModestTerm(term));
}

/** Finds a clause that states outright what the evidence only states as assisted, negated, partial or planned. */
export function findDroppedQualifiers(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.clauses
    .filter((clause) => selectSubjectTerms(clause).some((term) => dropsQualifier(term, clause, sentence, evidence)))
    .map(({ terms }) => ({ category: 'ownership', text: sentence.text.slice(terms[0]?.start, terms.at(-1)?.end) }));
}
