import once from 'lodash/once.js';
import { findKeywords, getImpliedKeywordIds } from '../keywords/index.ts';
import { subtractAmounts } from './amounts.ts';
import { listCompoundStems } from './compounds.ts';
import { collectConcepts, hasConceptOf, sharesStems, supportsTerm, type Concepts } from './concepts.ts';
import { parseSentences, type Clause, type Sentence } from './sentences.ts';
import type { Term } from './terms.ts';

export interface EvidenceClause extends Clause {
  concepts: Concepts;
  sentence: Sentence;
}

/** A term of the evidence. */
export interface Mention {
  term: Term;
  clause: EvidenceClause;
  sentence: Sentence;
}

export interface Evidence {
  sentences: Sentence[];
  clauses: EvidenceClause[];
  concepts: Concepts;
  // Most rewrites need neither set, so each is built on first use.
  /** Returns the stems of adjacent words written as one. */
  getCompoundStems: () => Set<string>;
  getKeywordIds: () => Set<string>;
}

const DIRECTION_TERMS = {
  increase: parseSentences('higher').flatMap(({ terms }) => terms),
  decrease: parseSentences('fewer').flatMap(({ terms }) => terms),
};

export function findSupportingMentions(term: Term, { clauses }: Evidence): Mention[] {
  return clauses
    .filter(({ concepts }) => hasConceptOf(concepts, term))
    .flatMap((clause) =>
      clause.terms
        .filter((source) => supportsTerm(source, term))
        .map((source) => ({ term: source, clause, sentence: clause.sentence })),
    );
}

/** Returns the terms of `evidence` that have the stems of `term` or, when there are none, support it as a synonym. */
export function findMentions(term: Term, evidence: Evidence): Mention[] {
  const mentions = findSupportingMentions(term, evidence);
  const stemMentions = mentions.filter((mention) => sharesStems(mention.term, term));
  return stemMentions.length > 0 ? stemMentions : mentions;
}

/** `6 ayda` is a duration, so its unit supports `ay` and not the frequency `ayda`. */
function removeFrequency(unitTerm: Term): Term {
  if (unitTerm.stemsByWord.length > 1) return unitTerm;
  return { ...unitTerm, providedClasses: unitTerm.providedClasses.filter(({ group }) => group !== 'frequency') };
}

/** Returns the direction that the figures show, whatever the verb: a decrease for `from 12 days to 7` and `20% less`. */
function listImpliedDirections({ figures }: Clause): Term[] {
  const end = figures.find(({ role }) => role === 'to');
  const change = figures
    .filter((figure) => figure !== end && figure.role !== 'by')
    .map((start) => end && subtractAmounts(end, start))
    .find(Boolean);
  if (change) return DIRECTION_TERMS[change > 0 ? 'increase' : 'decrease'];
  return figures.flatMap(({ direction }) => (direction ? DIRECTION_TERMS[direction] : []));
}

export function parseEvidence(texts: string[]): Evidence {
  const sentences = texts.flatMap(parseSentences);
  const listSentenceCompounds = ({ terms }: Sentence): string[] =>
    terms.flatMap((term, index) => listCompoundStems(term, terms[index + 1]));
  return {
    sentences,
    clauses: sentences.flatMap((sentence) =>
      sentence.clauses.map(({ terms, figures }) => ({
        terms,
        figures,
        sentence,
        concepts: collectConcepts([...terms, ...listImpliedDirections({ terms, figures })]),
      })),
    ),
    concepts: collectConcepts(
      sentences.flatMap(({ terms, unitTerms, clauses }) => [
        ...terms,
        ...unitTerms.map(removeFrequency),
        ...clauses.flatMap(listImpliedDirections),
      ]),
    ),
    getCompoundStems: once(() => new Set(sentences.flatMap(listSentenceCompounds))),
    getKeywordIds: once(
      () => new Set(texts.flatMap(findKeywords).flatMap(({ keyword }) => getImpliedKeywordIds(keyword.id))),
    ),
  };
}
