import type { Clause, Sentence } from './clauses.ts';
import { hasConceptOf, type Evidence } from './evidence.ts';
import { isAdjacent, type Term } from './terms.ts';

/** Returns the phrase that `and` or `ve` joins to a word of the same kind, noun to noun or verb to verb. */
function listConjoinedTerms(text: string, { terms: [first, second] }: Clause, previous: Term | undefined): Term[] {
  if (!first || previous?.isVerb !== first.isVerb) return [];
  if (!/^\s+(and|ve)\s+$/i.test(text.slice(previous.end, first.start))) return [];
  return second && !first.isVerb && !second.isVerb && isAdjacent(first, second) ? [first, second] : [first];
}

function hasSupportedNoun({ terms, figures }: Clause, { concepts }: Evidence): boolean {
  return figures.length > 0 || terms.some((term) => !term.isVerb && hasConceptOf(concepts, term));
}

/** Returns the terms that can be extra list items, such as `contracts` in `Prepared invoices and contracts`. */
export function listAddedItemTerms({ text, clauses }: Sentence, evidence: Evidence): Term[] {
  const hasExtraClause = clauses.length > evidence.clauses.length;
  return clauses.flatMap((clause, index) => {
    const previous = clauses[index - 1]?.terms.at(-1);
    const conjoinedTerms = listConjoinedTerms(text, clause, previous);
    if (!hasExtraClause) return conjoinedTerms.slice(0, 1).filter((term) => /l[ae]r|s$/i.test(term.text));

    const nouns = hasSupportedNoun(clause, evidence) ? [] : clause.terms.filter((term) => !term.isVerb);
    const previousTerms = previous && !previous.isVerb && conjoinedTerms.length > 0 ? [previous] : [];
    return [...nouns, ...previousTerms, ...conjoinedTerms];
  });
}
