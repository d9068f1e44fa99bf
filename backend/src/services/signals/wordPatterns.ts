import { foldText } from '@kerteriz/shared/text';
import { z } from 'zod';

/** Returns `text` folded, with each run of punctuation and spaces as one space. */
export function foldWords(text: string): string {
  return foldText(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** A regular expression that matches at the start of a word in the output of `foldWords`. */
export const wordPatternSchema = z.string().transform((source) => new RegExp(`\\b(?:${source})`));
