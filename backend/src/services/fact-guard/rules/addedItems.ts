import { hasConceptOf } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import type { InventedFact } from '../inventedFact.ts';
import type { Clause, Sentence } from '../sentences.ts';
import { isAdjacent, isFunctionWord, isPlural, type Term } from '../terms.ts';

const CONJUNCTION_PATTERN = /^( (and|ve) ((the|its|their|an?|bun\w+) )?|\/)$/;
const LIST_SEPARATOR_PATTERN = /[-/&+(]|\b(ile|with|well as|yanı sıra)\b/i;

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

/** Returns true when one phrase of the evidence became two list items: `line and fixtures` from `fixtures for a line`. */
function splitsPhrase(first: Term | undefined, second: Term, sentence: Sentence, evidence: Evidence): boolean {
  // A Turkish noun in the first person, such as `mezunum`, is a predicate.
  if (!first || (first.isVerb || (/[iu]m$/.test(first.key) && !first.isDictionaryForm)) !== second.isVerb) return false;
  if (!CONJUNCTION_PATTERN.test(second.separator) && !(first.isVerb && /[iu]p$/.test(first.key))) return false;
  const [firstSource, secondSource] = [first, second].map((term) => {
    const mentions = evidence.findMentions(term);
    return mentions.length === 1 ? mentions[0] : undefined;
  });
  if (!firstSource || firstSource.clause !== secondSource?.clause) return false;
  const { text, clauses } = firstSource.sentence;
  const isListed = LIST_SEPARATOR_PATTERN.test(text.substring(firstSource.term.start, secondSource.term.start));
  return sentence.clauses.length > clauses.length && !isListed;
}

/** Finds a new list item that the closed-world rule accepts, because its words are neutral or in the evidence. */
export function findAddedItems(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const splitTerms = sentence.terms.filter((term, index, terms) =>
    splitsPhrase(terms[index - 1], term, sentence, evidence),
  );
  return [...listNeutralItems(sentence, evidence), ...splitTerms].map(({ text }) => ({ category: 'claim', text }));
}
