import { foldText } from '@kerteriz/shared/text';
import difference from 'lodash/difference.js';
import { alignWords } from '../alignment/alignWords.ts';
import { getWordText } from '../alignment/words.ts';
import { hasSameAmount } from '../amounts.ts';
import type { Evidence } from '../evidence.ts';
import type { Figure } from '../figures.ts';
import { hasStemIn } from '../terms.ts';
import { isFiller } from './fillers.ts';
import { selectImpliedWords } from './impliedWords.ts';

const ONE_OF_MANY_PATTERN =
  /(?<=(?:[,;]|\b(?:and|with|ve)) )(?:one(?= (?:of (?:them|which|whom)|was|in|\w+ed)\b)|biri(?:n[ei]|nde)?\b)/g;
const SINGULAR_PATTERN = /\b(one|1|single|tek|bir(i\w*)?)\b/g;

/** Returns each `one` and `biri` that `rewrite` leaves out. They are function words, so they have no counterpart. */
function findOmittedOnes(rewrite: Evidence, original: Evidence): string[] {
  const listMatches = ({ sentences }: Evidence, pattern: RegExp): string[] =>
    sentences.flatMap(({ text }) => foldText(text).match(pattern) ?? []);
  const hasFewer = listMatches(rewrite, SINGULAR_PATTERN).length < listMatches(original, SINGULAR_PATTERN).length;
  return hasFewer ? listMatches(original, ONE_OF_MANY_PATTERN) : [];
}

function hasAmount(rewrite: Evidence, source: Figure): boolean {
  return rewrite
    .findFigureClauses(source)
    .some(({ figures }) => figures.some((figure) => hasSameAmount(source, figure)));
}

/**
 * Returns the words of `original` that `rewrite` leaves out. No rule tells a harmless omission from one that widens
 * the claim, as `the platform` does for `the refund service of the platform`, so only fillers may be omitted.
 */
export function findOmissions(rewrite: Evidence, original: Evidence): string[] {
  const words = rewrite.sentences.flatMap((sentence) => sentence.getWords());
  const sourceWords = original.sentences.flatMap((sentence) => sentence.getWords());
  const counterparts = alignWords(sourceWords, words);
  const stems = new Set(words.flatMap((word) => word.stems));
  const missingWords = sourceWords
    .filter((source) => !counterparts.has(source) && !isFiller(source, counterparts))
    .filter((source) => !(source.figure ? hasAmount(rewrite, source.figure) : hasStemIn(stems, source)));
  return difference(missingWords, selectImpliedWords(missingWords, rewrite))
    .map(getWordText)
    .concat(findOmittedOnes(rewrite, original));
}
