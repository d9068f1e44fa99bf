import uniqBy from 'lodash/uniqBy.js';
import { collectConcepts, hasConceptOf, type Concepts } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import type { InventedFact } from '../inventedFact.ts';
import { WORD_LISTS } from '../wordLists.ts';
import { matchesEveryMention } from '../mentions.ts';
import type { Clause, Sentence } from '../sentences.ts';
import { hasGroup, isAdjacent, isPhrase, type Term } from '../terms.ts';

function statesRelativeChange({ terms, figures }: Clause): boolean {
  return figures.some(({ unit }) => unit === 'percent') && terms.some((term) => hasGroup(term, 'increase', 'decrease'));
}

/** Returns true for `freight` in `freight costs`, and false for a verb, a period or a Turkish adverbial. */
function isNounModifier(term: Term): boolean {
  if (term.isVerb || term.isNeutral || /('.*|yl[ae]|nd[ae]n?)$/.test(term.key)) return false;
  return (
    !WORD_LISTS.nonRestrictingModifiers.has(term.key) && !hasGroup(term, 'frequency', 'scope', 'increase', 'decrease')
  );
}

/** Returns the words beside `head` in `source` that `clause` cannot omit without claiming more. */
function listRestrictions(head: Term, source: Clause, clause: Clause, isTotal: boolean): Term[] {
  const index = source.terms.indexOf(head);
  if (hasGroup(head, 'title')) {
    return source.terms
      .slice(Math.max(0, index - 2), index + 2)
      .filter((term) => term !== head && hasGroup(term, 'rank', 'restriction'));
  }
  const isChangedTotal = isTotal && statesRelativeChange(clause);
  // A listed phrase, such as `operating costs`, contains its own modifier.
  if (isChangedTotal && isPhrase(head) && !hasGroup(head, 'total')) return [head];
  const modifier = source.terms[index - 1];
  if (!modifier || !isAdjacent(modifier, head)) return [];
  const statesClaim = clause.terms.some((term) => hasGroup(term, 'leadership', 'increase', 'decrease'));
  const isRestriction = hasGroup(modifier, 'restriction')
    ? statesClaim || (isTotal && clause.terms.some((term) => term.isVerb))
    : isChangedTotal && isNounModifier(modifier);
  return isRestriction ? [modifier] : [];
}

function dropsRestriction(term: Term, clause: Clause, keptConcepts: Concepts, evidence: Evidence): boolean {
  return matchesEveryMention(term, evidence, (mention) =>
    listRestrictions(mention.term, mention.clause, clause, hasGroup(term, 'total')).some(
      (restriction) => !hasConceptOf(keptConcepts, restriction),
    ),
  );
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
