import uniqBy from 'lodash/uniqBy.js';
import type { Clause, Sentence } from './clauses.ts';
import { findMentions, hasConceptOf, hasStemsOf, type Evidence, type InventedFact, type Mention } from './evidence.ts';
import { isAdjacent, isFunctionWord, type Term } from './terms.ts';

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
    if (!hasExtraClause) return conjoinedTerms.slice(0, 1).filter(({ key }) => /l[ae]r|s$/.test(key));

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

function isConjoined(first: Term, second: Term): boolean {
  const isConverbPair = first.isVerb && /[iu]p$/.test(first.key) && second.separator === ' ';
  return first.isVerb === second.isVerb && (isConverbPair || /^(( for)? (and|ve) |\/)$/.test(second.separator));
}

/** Returns the second use of one word of the evidence: `built` in `designed and built`, which rests on `designed`. */
function findDoubledTerm(first: Term, second: Term, { terms }: Sentence, evidence: Evidence): Term | undefined {
  const isUsedElsewhere = ({ term: source }: Mention): boolean =>
    first.isVerb && terms.some((term) => term !== first && term !== second && term.key === source.key);
  const mentionLists = [first, second].map((term) =>
    findMentions(term, evidence).filter((mention) => !isUsedElsewhere(mention)),
  );
  const [mention, ...otherMentions] = uniqBy(mentionLists.flat(), 'term');
  if (!mention || otherMentions.length > 0) return undefined;

  const sourceVerbCount = mention.sentence.actions.filter(({ verb }) => verb).length;
  const addsVerb = first.isVerb && terms.filter((term) => term.isVerb).length > sourceVerbCount;
  const isDoubled = addsVerb || mentionLists.every(({ length }) => length > 0);
  return isDoubled
    ? [second, first].find((term) => !hasStemsOf(evidence.concepts, term) && !(term === first && term.isNeutral))
    : undefined;
}

/** Finds a list item that the closed-world rule accepts, because it is a neutral word or a synonym of its neighbour. */
export function findAddedItems(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const doubledTerms = sentence.terms.flatMap((second, index) => {
    const first = sentence.terms[index - 1];
    return (first && isConjoined(first, second) && findDoubledTerm(first, second, sentence, evidence)) || [];
  });
  return [...listNeutralItems(sentence, evidence), ...doubledTerms].map(({ text }) => ({ category: 'claim', text }));
}
