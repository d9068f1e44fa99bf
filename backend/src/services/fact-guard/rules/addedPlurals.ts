import takeRightWhile from 'lodash/takeRightWhile.js';
import type { Alignment } from '../alignment/alignSentence.ts';
import type { Word } from '../alignment/words.ts';
import { sharesStems } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import { matchesEveryMention } from '../mentions.ts';
import type { Sentence } from '../sentences.ts';
import { hasCaseEnding, hasGroup, isPlural, type Term } from '../terms.ts';

interface SourceNoun {
  term: Term;
  /** The key of `term`, or of its aligned word when it is a phrase. */
  key: string;
  sentence: Sentence;
}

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
function isTurkishSingular({ term: noun, key, sentence }: SourceNoun): boolean {
  if (/\bbir $/.test(noun.separator)) return true;
  const modifier = listModifiers(noun, sentence).at(-1);
  return (
    DEFINITE_COMPOUND_PATTERN.test(key) &&
    modifier !== undefined &&
    !hasCaseEnding(modifier) &&
    !modifier.key.includes("'")
  );
}

function isCountedAsOne(source: SourceNoun, plural: Term): boolean {
  const { term: noun, sentence } = source;
  // `a weekly report` is many reports.
  if (isPlural(noun) || sentence.terms.some((other) => hasGroup(other, 'frequency'))) return false;
  const isSameNoun = sharesStems(noun, plural) && !plural.isNeutral;
  return isTurkishSingular(source) || (isSameNoun && isSingularHead(noun, sentence));
}

/** Finds a plural of something that the evidence has exactly one of: `banks` from `a bank`. */
export function findAddedPlurals({ words, counterparts }: Alignment, evidence: Evidence): Word[] {
  return words.filter((word) => {
    const { term: plural } = word;
    if (!plural || !isPlural(plural)) return false;
    const source = counterparts.get(word);
    if (source?.term) return isCountedAsOne({ term: source.term, key: source.key, sentence: source.sentence }, plural);
    // A word with no counterpart can come from another sentence of the evidence.
    return matchesEveryMention(plural, evidence, ({ term, sentence }) =>
      isCountedAsOne({ term, key: term.key, sentence }, plural),
    );
  });
}
