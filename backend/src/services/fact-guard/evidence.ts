import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { findKeywords, getImpliedKeywordIds } from '../keywords/index.ts';
import { getAcronymLetters, indexLongForms } from './acronyms.ts';
import type { Action } from './actions/action.ts';
import { alignSentence, type Alignment } from './alignment/alignSentence.ts';
import { listAmountKeys, subtractAmounts } from './amounts.ts';
import { listCompoundStems } from './compounds.ts';
import { collectConcepts, hasConceptOf, providesClassOf, sharesStems, type Concepts } from './concepts.ts';
import type { Figure } from './figures.ts';
import { createInvertedIndex } from './invertedIndex.ts';
import { listMentions, type Mention } from './mentions.ts';
import { parseSentences, type Clause, type Sentence } from './sentences.ts';
import { isPhrase, type Term } from './terms.ts';

export interface EvidenceClause extends Clause {
  concepts: Concepts;
  sentence: Sentence;
}

/** A parsed text. Each function builds its index or set on first use. */
export interface Evidence {
  sentences: Sentence[];
  clauses: EvidenceClause[];
  actions: Action[];
  concepts: Concepts;
  /** Returns the clauses that have a concept of `term`. */
  findClauses: (term: Term) => EvidenceClause[];
  /** Returns every clause that has the value or the amount of `figure`, and possibly others. */
  findFigureClauses: (figure: Figure) => EvidenceClause[];
  /** Returns the terms that have the stems of `term` or, when there are none, support it as a synonym. */
  findMentions: (term: Term) => Mention[];
  /** Returns the stems of adjacent words written as one. */
  getCompoundStems: () => Set<string>;
  getAcronyms: () => Set<string>;
  /** Returns the initials of each run of nouns. */
  getInitials: () => Set<string>;
  getKeywordIds: () => Set<string>;
  /** Returns the alignment of a rewritten `sentence` with its source sentence. */
  getAlignment: (sentence: Sentence) => Alignment;
}

const DIRECTION_TERMS = {
  increase: parseSentences('higher').flatMap(({ terms }) => terms),
  decrease: parseSentences('fewer').flatMap(({ terms }) => terms),
};

/** `6 ayda` is a duration, so its unit supports `ay` and not the frequency `ayda`. */
function removeFrequency(unitTerm: Term): Term {
  if (isPhrase(unitTerm)) return unitTerm;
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

function listEvidenceClauses(sentence: Sentence): EvidenceClause[] {
  return sentence.clauses.map(({ terms, figures }) => ({
    terms,
    figures,
    sentence,
    concepts: collectConcepts([...terms, ...listImpliedDirections({ terms, figures })]),
  }));
}

function listSentenceCompounds({ terms }: Sentence): string[] {
  return terms.flatMap((term, index) => listCompoundStems(term, terms[index + 1]));
}

function createLookups(
  clauses: EvidenceClause[],
): Pick<Evidence, 'findClauses' | 'findFigureClauses' | 'findMentions'> {
  const getConceptIndex = once(() => createInvertedIndex(clauses, ({ concepts }) => concepts));
  const getAmountIndex = once(() => createInvertedIndex(clauses, ({ figures }) => figures.flatMap(listAmountKeys)));
  const findClauses = memoize((term: Term) =>
    getConceptIndex()([...term.stems, ...term.acceptedClasses]).filter(({ concepts }) => hasConceptOf(concepts, term)),
  );
  return {
    findClauses,
    findFigureClauses: (figure) => getAmountIndex()(listAmountKeys(figure)),
    findMentions: memoize((term: Term) => {
      const stemMentions = listMentions(getConceptIndex()(term.stems), (source) => sharesStems(source, term));
      return stemMentions.length > 0
        ? stemMentions
        : listMentions(findClauses(term), (source) => providesClassOf(source, term));
    }),
  };
}

export function parseEvidence(texts: string[]): Evidence {
  const sentences = texts.flatMap(parseSentences);
  const clauses = sentences.flatMap(listEvidenceClauses);
  const evidence: Evidence = {
    sentences,
    clauses,
    actions: sentences.flatMap(({ actions }) => actions),
    concepts: collectConcepts([
      ...sentences.flatMap(({ terms, unitTerms }) => [...terms, ...unitTerms.map(removeFrequency)]),
      ...clauses.flatMap(listImpliedDirections),
    ]),
    ...createLookups(clauses),
    getCompoundStems: once(() => new Set(sentences.flatMap(listSentenceCompounds))),
    getAcronyms: once(() => new Set(sentences.flatMap(({ terms }) => terms.map(getAcronymLetters)))),
    getInitials: once(() => new Set(sentences.flatMap((sentence) => [...indexLongForms(sentence).keys()]))),
    getKeywordIds: once(
      () => new Set(texts.flatMap(findKeywords).flatMap(({ keyword }) => getImpliedKeywordIds(keyword.id))),
    ),
    getAlignment: memoize((sentence: Sentence) => alignSentence(sentence, evidence)),
  };
  return evidence;
}
