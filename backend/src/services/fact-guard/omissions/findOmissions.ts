import difference from 'lodash/difference.js';
import { alignWords, listMissingWords } from '../alignment/alignWords.ts';
import { getWordText } from '../alignment/words.ts';
import type { Evidence } from '../evidence.ts';
import { isFiller } from './fillers.ts';
import { selectImpliedWords } from './impliedWords.ts';

/**
 * Returns the words of `original` that `rewrite` leaves out. No rule tells a harmless omission from one that widens
 * the claim, as `the platform` does for `the refund service of the platform`, so only fillers may be omitted.
 */
export function findOmissions(rewrite: Evidence, original: Evidence): string[] {
  const words = rewrite.sentences.flatMap((sentence) => sentence.getWords());
  const sourceWords = original.sentences.flatMap((sentence) => sentence.getWords());
  const counterparts = alignWords(sourceWords, words);
  const missingWords = listMissingWords(sourceWords, words, counterparts).filter(
    (source) => !isFiller(source, counterparts),
  );
  return difference(missingWords, selectImpliedWords(missingWords, rewrite)).map(getWordText);
}
