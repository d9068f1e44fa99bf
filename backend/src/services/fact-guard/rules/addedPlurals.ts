import takeRightWhile from 'lodash/takeRightWhile.js';
import { sharesStems } from '../concepts.ts';
import { matchesEveryMention, type Evidence, type Mention } from '../evidence.ts';
import type { InventedFact } from '../inventedFact.ts';
import type { Sentence } from '../sentences.ts';
import { hasCaseEnding, hasGroup, isPlural } from '../terms.ts';

const SINGULAR_DETERMINER_PATTERN = /\b(an?|one|bir) $/;

/** Returns true for `line` in `one production line` and `hattının` in `bir üretim hattının`. */
function isCountedAsOne({ term, sentence: { terms, figures } }: Mention): boolean {
  const index = terms.indexOf(term);
  const modifiers = takeRightWhile(terms.slice(0, index + 1), ({ separator }) => separator === ' ');
  const phrase = terms.slice(Math.max(0, index - modifiers.length), index + 1);
  const isDefinite = /(?<!l[ae]ri)n[iu]n$/.test(term.key) && !figures.some(({ start }) => start < term.start);
  const isHead = hasCaseEnding(term) || terms[index + 1]?.separator !== ' ';
  return (
    isHead &&
    (isDefinite || SINGULAR_DETERMINER_PATTERN.test(phrase[0]?.separator ?? '')) &&
    !phrase.some((word) => isPlural(word) || (word !== term && hasCaseEnding(word))) &&
    // `a weekly report` is many reports.
    !terms.some((other) => hasGroup(other, 'frequency', 'scope'))
  );
}

/** Finds a plural of something that the evidence has exactly one of: `banks` from `a bank`. */
export function findAddedPlurals({ terms }: Sentence, evidence: Evidence): InventedFact[] {
  return terms
    .filter((term) => isPlural(term) && !term.isNeutral)
    .filter((term) =>
      matchesEveryMention(term, evidence, (mention) => sharesStems(mention.term, term) && isCountedAsOne(mention)),
    )
    .map(({ text }) => ({ category: 'scope', text }));
}
