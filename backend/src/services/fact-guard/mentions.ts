import { supportsTerm } from './concepts.ts';
import type { Evidence, EvidenceClause } from './evidence.ts';
import type { Sentence } from './sentences.ts';
import type { Term } from './terms.ts';

/** A term of the evidence. */
export interface Mention {
  term: Term;
  clause: EvidenceClause;
  sentence: Sentence;
}

export function listMentions(clauses: EvidenceClause[], isMatch: (source: Term) => boolean): Mention[] {
  const mentions: Mention[] = [];
  for (const clause of clauses) {
    for (const term of clause.terms) if (isMatch(term)) mentions.push({ term, clause, sentence: clause.sentence });
  }
  return mentions;
}

/** Unlike `findMentions`, this includes the synonyms of a term whose stems are in the evidence. */
export function findSupportingMentions(term: Term, evidence: Evidence): Mention[] {
  return listMentions(evidence.findClauses(term), (source) => supportsTerm(source, term));
}

/** Returns true when `evidence` mentions `term`, and each mention satisfies `predicate`. */
export function matchesEveryMention(term: Term, evidence: Evidence, predicate: (mention: Mention) => boolean): boolean {
  const mentions = evidence.findMentions(term);
  return mentions.length > 0 && mentions.every(predicate);
}
