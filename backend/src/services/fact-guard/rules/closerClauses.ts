import partition from 'lodash/partition.js';
import { hasConceptOf } from '../concepts.ts';
import type { Evidence, EvidenceClause } from '../evidence.ts';
import { selectTopicTerms } from '../sentences.ts';
import type { Term } from '../terms.ts';

/** Returns true when an alternative clause of `evidence` has every one of `topicTerms` that `source` has, and more. */
export function hasCloserClause(
  topicTerms: Term[],
  source: EvidenceClause,
  evidence: Evidence,
  isAlternative: (clause: EvidenceClause) => boolean,
): boolean {
  if (selectTopicTerms(source).length === 0) return false;
  const [sharedTerms, otherTerms] = partition(topicTerms, (term) => hasConceptOf(source.concepts, term));
  const isCloser = (clause: EvidenceClause): boolean =>
    sharedTerms.every((term) => hasConceptOf(clause.concepts, term)) && isAlternative(clause);
  return otherTerms.some((term) => evidence.findClauses(term).some(isCloser));
}
