import once from 'lodash/once.js';
import { findKeywords, getImpliedKeywordIds } from '../keywords/index.ts';
import { subtractAmounts } from './amounts.ts';
import { parseSentences, type Clause, type Sentence } from './clauses.ts';
import { listCompoundStems } from './compounds.ts';
import type { TermClass } from './lexicon.ts';
import { hasGroup, isModestTerm, type Term } from './terms.ts';

export interface InventedFact {
  category: 'number' | 'date' | 'name' | 'title' | 'credential' | 'ownership' | 'scope' | 'claim';
  /** The words of the rewrite that the evidence does not support. */
  text: string;
}

/** The stems and classes that some terms support. */
export type Concepts = Set<string | TermClass>;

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

export function collectConcepts(terms: Term[]): Concepts {
  const concepts: Concepts = new Set();
  for (const { stems, providedClasses } of terms) {
    for (const stem of stems) concepts.add(stem);
    for (const termClass of providedClasses) concepts.add(termClass);
  }
  return concepts;
}

export function hasStemsOf(concepts: Concepts, term: Term): boolean {
  return term.stemsByWord.every((stems) => stems.some((stem) => concepts.has(stem)));
}

export function hasClassOf(concepts: Concepts, term: Term): boolean {
  return term.acceptedClasses.some((termClass) => concepts.has(termClass));
}

export function hasConceptOf(concepts: Concepts, term: Term): boolean {
  return hasClassOf(concepts, term) || hasStemsOf(concepts, term);
}

export function sharesStems(source: Term, term: Term): boolean {
  return term.stemsByWord.every((stems) => stems.some((stem) => source.stems.includes(stem)));
}

export function supportsTerm(source: Term, term: Term): boolean {
  return (
    term.acceptedClasses.some((termClass) => source.providedClasses.includes(termClass)) || sharesStems(source, term)
  );
}

export function restatesAny(sourceTerms: Term[], terms: Term[]): boolean {
  return sourceTerms.some((source) => terms.some((term) => supportsTerm(source, term) || supportsTerm(term, source)));
}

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

/** Returns the terms that say what a clause is about, without those that say how much of it the user did. */
export function selectTopicTerms({ terms }: Clause): Term[] {
  return terms.filter(
    (term) =>
      !term.isNeutral &&
      !isModestTerm(term) &&
      !hasGroup(term, 'negation', 'absence', 'limitation', 'pending', 'level'),
  );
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
