import takeRightWhile from 'lodash/takeRightWhile.js';
import type { Alignment, WordPair } from '../alignment/alignSentence.ts';
import type { Word } from '../alignment/words.ts';
import { sharesStems } from '../concepts.ts';
import type { Sentence } from '../sentences.ts';
import { hasCaseEnding, hasGroup, isPlural, type Term } from '../terms.ts';

const SINGULAR_DETERMINER_PATTERN = /\b(an?|one|bir) $/;
const GENITIVE_PATTERN = /n[iu]n$/;
/** The possessive and the case ending of a definite compound: `şube-si-ni`. */
const DEFINITE_COMPOUND_PATTERN = /[iu]n([iu]|d[ae])$/;

/** Returns the terms that directly precede `noun`. */
function listModifiers(noun: Term, { terms }: Sentence): Term[] {
  return takeRightWhile(terms.slice(0, terms.indexOf(noun)), (_, index) => terms[index + 1]?.separator === ' ');
}

/** Returns true for `line` in `one production line` and `hattının` in `üretim hattının`. */
function isSingularHead(noun: Term, sentence: Sentence): boolean {
  const { terms, figures } = sentence;
  const modifiers = listModifiers(noun, sentence);
  const isDefinite = GENITIVE_PATTERN.test(noun.key) && !figures.some(({ start }) => start < noun.start);
  const isHead = hasCaseEnding(noun) || terms[terms.indexOf(noun) + 1]?.separator !== ' ';
  return (
    isHead &&
    (isDefinite || SINGULAR_DETERMINER_PATTERN.test((modifiers[0] ?? noun).separator)) &&
    !modifiers.some((modifier) => isPlural(modifier) || hasCaseEnding(modifier)) &&
    !terms.some((term) => hasGroup(term, 'scope'))
  );
}

/** Returns true for `bir projede` and `Bornova şubesini`. Any modifier counts, since a name can be in lower case. */
function isTurkishSingular(noun: Term, { key, sentence }: Word): boolean {
  if (/\bbir $/.test(noun.separator)) return true;
  const modifier = listModifiers(noun, sentence).at(-1);
  return (
    DEFINITE_COMPOUND_PATTERN.test(key) &&
    modifier !== undefined &&
    !hasCaseEnding(modifier) &&
    !modifier.key.includes("'")
  );
}

function becomesPlural({ source, word: { term } }: WordPair): boolean {
  const { term: noun, sentence } = source;
  if (!noun || !term || isPlural(noun) || !isPlural(term)) return false;
  // `a weekly report` is many reports.
  if (sentence.terms.some((other) => hasGroup(other, 'frequency'))) return false;
  const isSameNoun = sharesStems(noun, term) && !term.isNeutral;
  return isTurkishSingular(noun, source) || (isSameNoun && isSingularHead(noun, sentence));
}

/** Finds a plural of something that the source has exactly one of: `banks` from `a bank`. */
export function findAddedPlurals({ pairs }: Alignment): Word[] {
  return pairs.filter(becomesPlural).map(({ word }) => word);
}
