import uniqBy from 'lodash/uniqBy.js';
import type { Clause, Sentence } from '../clauses.ts';
import {
  collectConcepts,
  hasConceptOf,
  supportsTerm,
  type Concepts,
  type Evidence,
  type EvidenceClause,
  type InventedFact,
} from '../evidence.ts';
import { isSynonymClass, WORD_LISTS } from '../lexicon.ts';
import { hasGroup, isAdjacent, type Term } from '../terms.ts';

const INFLECTED_WORD_PATTERN = /(['’].*|l[ae]|[dt][ae]n?)$/;

function statesRelativeChange({ terms, figures }: Clause): boolean {
  return figures.some(({ unit }) => unit === 'percent') && terms.some((term) => hasGroup(term, 'increase', 'decrease'));
}

/** Returns true for `freight` in `freight costs`, and false for a verb, a period or a Turkish adverbial. */
function isNounModifier(term: Term, head: Term): boolean {
  const { key } = term;
  const isTurkishAdverbial = /[ıiuü]$/iu.test(head.text) && INFLECTED_WORD_PATTERN.test(key);
  return (
    !term.isVerb &&
    !term.isNeutral &&
    !isTurkishAdverbial &&
    !WORD_LISTS.nonRestrictingModifiers.has(key) &&
    term.providedClasses.every(isSynonymClass)
  );
}

/** Returns the words beside `head` in `source` that `clause` cannot omit without claiming more. */
function listRestrictions(head: Term, source: EvidenceClause, clause: Clause, isTotal: boolean): Term[] {
  const index = source.terms.indexOf(head);
  if (hasGroup(head, 'title')) {
    return source.terms
      .slice(Math.max(0, index - 2), index + 2)
      .filter((term) => term !== head && hasGroup(term, 'rank', 'restriction'));
  }
  const isChangedTotal = isTotal && statesRelativeChange(clause);
  // A listed phrase, such as `operating costs`, contains its own modifier.
  if (isChangedTotal && head.stemsByWord.length > 1 && !hasGroup(head, 'total')) return [head];
  const modifier = source.terms[index - 1];
  if (!modifier || !isAdjacent(modifier, head)) return [];
  const statesClaim = clause.terms.some((term) => hasGroup(term, 'leadership', 'increase', 'decrease'));
  const isRestriction = hasGroup(modifier, 'restriction')
    ? statesClaim || (isTotal && clause.terms.some((term) => term.isVerb))
    : isChangedTotal && isNounModifier(modifier, head);
  return isRestriction ? [modifier] : [];
}

function dropsRestriction(term: Term, clause: Clause, keptConcepts: Concepts, evidence: Evidence): boolean {
  const restrictionsByMention = evidence.clauses
    .filter(({ concepts }) => hasConceptOf(concepts, term))
    .flatMap((source) =>
      source.terms
        .filter((head) => supportsTerm(head, term))
        .map((head) => listRestrictions(head, source, clause, hasGroup(term, 'total'))),
    );
  const isDropped = (restriction: Term): boolean => !hasConceptOf(keptConcepts, restriction);
  return restrictionsByMention.length > 0 && restrictionsByMention.every((terms) => terms.some(isDropped));
}

/** Finds a noun that lost the word that narrowed it: `regional sales` as `sales`, `assistant manager` as `manager`. */
export function findDroppedRestrictions(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const keptConcepts = collectConcepts(sentence.terms);
  return sentence.clauses.flatMap((clause) =>
    uniqBy(clause.terms, 'text')
      .filter((term) => !term.isVerb && dropsRestriction(term, clause, keptConcepts, evidence))
      .map((term) => ({ category: hasGroup(term, 'title') ? 'title' : 'scope', text: term.text })),
  );
}
