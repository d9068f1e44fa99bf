import { MAX_JOB_NAME_LENGTH } from '@kerteriz/shared/jobs';
import { foldTextPreservingOffsets, splitWords } from '@kerteriz/shared/text';

const MAX_NAME_WORD_COUNT = 9;
const WORD = String.raw`(?:\.?\p{Lu}[\p{L}\d+#&-]{0,25}(?:\.\p{L}{1,3}\b\.?)?|(?:Jr|Sr|San|Tic|Ltd|SAN|TİC|LTD)\.)`;

/** The source of a pattern that matches a run of capitalized words. */
export const PHRASE = String.raw`(?<![\p{L}\d-]|\p{L}['’]|\p{Lu}\p{L}{0,2}\.)${WORD}(?: (?:(?:ve|and|of|&|/|\(\p{Lu}{2,4}\)) )?${WORD}){0,${MAX_NAME_WORD_COUNT}}`;

/** Removes the words before a name, and the second copy of a name that a page printed twice. */
export function trimName(phrase: string, leadInPattern: RegExp): string {
  const name = phrase.slice(leadInPattern.exec(foldTextPreservingOffsets(phrase))?.[0].length);
  const firstHalf = name.slice(0, (name.length - 1) / 2);
  return name === `${firstHalf} ${firstHalf}` ? firstHalf : name;
}

export function isShortName(text: string): boolean {
  return (
    /^\.?[\p{L}\d]/u.test(text) &&
    text.length <= MAX_JOB_NAME_LENGTH &&
    splitWords(text).length <= MAX_NAME_WORD_COUNT + 2
  );
}
