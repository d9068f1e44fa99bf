import type { Clause, Sentence } from '../clauses.ts';
import { findMentions, hasConceptOf, hasStemsOf, type Evidence, type InventedFact } from '../evidence.ts';
import { isAdjacent, isFunctionWord, isPlural, type Term } from '../terms.ts';

/** Returns the phrase that `and` or `ve` joins to a word of the same kind, noun to noun or verb to verb. */
function listConjoinedTerms({ terms: [first, second] }: Clause, previous: Term | undefined): Term[] {
  if (!first || previous?.isVerb !== first.isVerb || !/^ (and|ve) $/.test(first.separator)) return [];
  return second && !first.isVerb && !second.isVerb && isAdjacent(first, second) ? [first, second] : [first];
}

function hasSupportedNoun({ terms, figures }: Clause, { concepts }: Evidence): boolean {
  return figures.length > 0 || terms.some((term) => !term.isVerb && hasConceptOf(concepts, term));
}

/** Returns the terms that can be extra list items, such as `documents` in `Prepared invoices and documents`. */
export function listAddedItemTerms({ clauses }: Sentence, evidence: Evidence): Term[] {
  const hasExtraClause = clauses.length > evidence.clauses.length;
  return clauses.flatMap((clause, index) => {
    const previous = clauses[index - 1]?.terms.at(-1);
    const conjoinedTerms = listConjoinedTerms(clause, previous);
    const isNewItem =
      conjoinedTerms.length > 1 && !conjoinedTerms.some((term) => hasConceptOf(evidence.concepts, term));
    if (!hasExtraClause) return conjoinedTerms.slice(0, isNewItem ? 2 : 1).filter(isPlural);

    const nouns = hasSupportedNoun(clause, evidence) ? [] : clause.terms.filter((term) => !term.isVerb);
    const previousTerms = previous && !previous.isVerb && conjoinedTerms.length > 0 ? [previous] : [];
    return [...nouns, ...previousTerms, ...conjoinedTerms];
  });
}

/** Returns the neutral words that are list items of their own: `operations` in `the sales and operations teams`. */
function listNeutralItems({ clauses }: Sentence, evidence: Evidence): Term[] {
  if (clauses.length <= evidence.clauses.length) return [];
  return clauses
    .flatMap((clause, index) => {
      const isSingleWord = index > 0 && clause.terms.length === 1 && clause.figures.length === 0;
      const [item, head] = listConjoinedTerms(clause, clauses[index - 1]?.terms.at(-1));
      if (isSingleWord) return clause.terms;
      return item && (head ?? item.key.endsWith('s')) ? item : [];
    })
    .filter(
      (term) => term.isNeutral && !term.isVerb && !isFunctionWord(term.key) && !hasConceptOf(evidence.concepts, term),
    );
}

/** Returns the second use of one noun of the evidence: `accounts` in `clients and accounts`, which rests on `clients`. */
function findDoubledNoun(first: Term, second: Term, evidence: Evidence): Term | undefined {
  if (first.isVerb || second.isVerb || !/^( (and|ve) |\/)$/.test(second.separator)) return undefined;
  const [firstMentions = [], secondMentions = []] = [first, second].map((term) => findMentions(term, evidence));
  const isDoubled =
    firstMentions.length === 1 && secondMentions.length === 1 && firstMentions[0]?.term === secondMentions[0]?.term;
  return isDoubled ? [second, first].find((term) => !hasStemsOf(evidence.concepts, term)) : undefined;
}

/** Finds a list item that the closed-world rule accepts, because it is a neutral word or a synonym of its neighbour. */
export function findAddedItems(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const doubledTerms = sentence.terms.flatMap((second, index) => {
    const first = sentence.terms[index - 1];
    return (first && findDoubledNoun(first, second, evidence)) ?? [];
  });
  return [...listNeutralItems(sentence, evidence), ...doubledTerms].map(({ text }) => ({ category: 'claim', text }));
}
