import { foldText } from '@kerteriz/shared/text';
import escapeRegExp from 'lodash/escapeRegExp.js';
import memoize from 'lodash/memoize.js';

const SENTENCE_BOUNDARY_PATTERN =
  /(?<=[.!?])(?<!(?:^|[ .])(?:\p{L}|\d{1,2}|Ltd|Şti|San|Tic|Inc|Co|Dr|Prof|vb|vs|örn)\.) (?=\p{Lu})/u;
/** Most texts are one sentence with single spaces, and skip the slower patterns. */
const POSSIBLE_BREAK_PATTERN = /[ .!?] |[^\S ]/;
const FINAL_PUNCTUATION_PATTERN = /$(?<=(?<!\.\p{L}| (?:Ltd|Şti|Inc|etc|vb))[.;,!])/u;

/** Returns `term` folded, after a space. The terms come from content files, so the cache is bounded. */
const foldTerm = memoize((term: string) => ` ${foldText(term)}`);

export function splitSentences(text: string): string[] {
  if (!POSSIBLE_BREAK_PATTERN.test(text)) return [text.trim()];
  return text
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()
    .split(SENTENCE_BOUNDARY_PATTERN);
}

/** Removes the closing punctuation, but not the period of an abbreviation such as `A.Ş.`. */
export function removeFinalPunctuation(sentence: string): string {
  return FINAL_PUNCTUATION_PATTERN.test(sentence) ? sentence.slice(0, -1) : sentence;
}

/** Adds `note` in parentheses at the end, joining a closing parenthesis that is already there. */
export function appendNote(sentence: string, note: string): string {
  const body = removeFinalPunctuation(sentence);
  return body.endsWith(')') ? `${body.slice(0, -1)}; ${note}).` : `${body} (${note}).`;
}

/** Returns `text` folded, with a space before every word. */
function foldWordStarts(text: string): string {
  return ` ${foldText(text).replace(/[^\S ]|[("“]/g, ' ')}`;
}

/** Returns a test for whether a term starts a word of `text`, ignoring case and diacritics. */
export function createTermMatcher(text: string): (term: string) => boolean {
  const foldedText = foldWordStarts(text);
  return (term) => foldedText.includes(foldTerm(term));
}

/** Returns a function that lists the `terms` that start a word of a text. */
export function createTermFinder(terms: string[]): (text: string) => string[] {
  const entries = terms.map((term) => ({ term, foldedTerm: foldTerm(term) }));
  const anyTermPattern = new RegExp(terms.map((term) => escapeRegExp(foldText(term))).join('|'));
  return (text) => {
    if (!anyTermPattern.test(foldText(text))) return [];
    const foldedText = foldWordStarts(text);
    return entries.filter(({ foldedTerm }) => foldedText.includes(foldedTerm)).map(({ term }) => term);
  };
}

export function hasNumberOrName(sentence: string): boolean {
  return /\d| \p{Lu}\p{L}/u.test(sentence);
}

/** Splits a sentence with no closing punctuation into its statement and the parenthesis that ends it, if any. */
export function splitTrailingNote(body: string): [statement: string, note: string] {
  const index = body.endsWith(')') ? body.lastIndexOf(' (') : -1;
  return index < 0 ? [body, ''] : [body.slice(0, index), body.slice(index)];
}
