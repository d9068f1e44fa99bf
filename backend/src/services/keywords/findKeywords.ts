import compact from 'lodash/compact.js';
import { isMeantAsKeyword, type Candidate } from './ambiguity.ts';
import { findSkill, IGNORED_PHRASE, lookUpKey, type IndexEntry } from './spellingIndex.ts';
import type { Keyword } from './taxonomy.ts';
import { CONJUNCTION_KEY, tokenizeText, type Token } from './tokens.ts';

export interface KeywordMatch {
  keyword: Keyword;
  /** The taxonomy's spelling of what the text wrote, without inflection. */
  term: string;
  /** The name to show for `term`; undefined when the keyword's label stands for it. */
  name: string | undefined;
  /** Offsets in the original text. They include an attached suffix, but not one after an apostrophe. */
  start: number;
  end: number;
}

const MIN_EMBEDDED_LENGTH = 3;
const SEPARATOR_PATTERN = /^(?:[^\S\n]{0,3}|[.\-‐‑–_]|[^\S\n]?\/[^\S\n]?)$/;
const WORD_CHARACTER_PATTERN = /[\p{L}\d&+#]/u;

/** A short or ambiguous term must be a whole word: "R&D" has no R, and "C1" has no C. */
function isValidSpelling(text: string, start: number, end: number, entry: IndexEntry): boolean {
  const needsWholeWord = entry !== IGNORED_PHRASE && (entry.needsContext || end - start < MIN_EMBEDDED_LENGTH);
  return !needsWholeWord || !WORD_CHARACTER_PATTERN.test(text.charAt(start - 1) + text.charAt(end));
}

/** Returns the longest term that starts at `tokens[firstIndex]`. */
function findLongestTerm(
  text: string,
  tokens: Token[],
  firstIndex: number,
): { entry: IndexEntry; end: number } | undefined {
  const start = tokens[firstIndex]?.start ?? 0;
  let longestTerm;
  let key = '';
  for (let index = firstIndex, token = tokens[index]; token; token = tokens[++index]) {
    key += token.key;
    const { entry, isPrefix } = lookUpKey(key, token.key.length);
    if (entry && isValidSpelling(text, start, token.end, entry)) longestTerm = { entry, end: token.end };

    const nextStart = tokens[index + 1]?.start;
    const isSplitByCase = nextStart === token.end && index === firstIndex;
    if (!isSplitByCase && !(isPrefix && SEPARATOR_PATTERN.test(text.slice(token.end, nextStart)))) break;
  }
  return longestTerm;
}

/** Finds "stok yönetimi" in "stok ve depo yönetimi", where two modifiers share one noun. */
function findCoordinatedTerm(tokens: Token[], index: number): { entry: IndexEntry; end: number } | undefined {
  const [modifier, noun] = [tokens[index], tokens[index + 3]];
  if (!modifier || !noun || tokens[index + 1]?.key !== CONJUNCTION_KEY) return undefined;
  const entry = findSkill(modifier.key, noun.key);
  return entry && { entry, end: modifier.end };
}

function findCandidates(text: string, tokens: Token[]): Candidate[] {
  const candidates: Candidate[] = [];
  let consumedOffset = 0;
  tokens.forEach(({ start }, index) => {
    if (start < consumedOffset) return;
    const found = findLongestTerm(text, tokens, index) ?? findCoordinatedTerm(tokens, index);
    if (!found) return;
    consumedOffset = found.end;
    if (found.entry !== IGNORED_PHRASE) candidates.push({ spelling: found.entry, start, end: found.end });
  });
  return candidates;
}

export function createKeywordMatch({ spelling: { keyword, term, name }, start, end }: Candidate): KeywordMatch {
  return { keyword, term, name, start, end };
}

/** Like `findKeywords`, for a caller that already has the `tokens` of `text`. */
export function findKeywordsInTokens(text: string, tokens: Token[]): KeywordMatch[] {
  return findCandidates(text, tokens)
    .filter(
      (candidate, index, candidates) =>
        !candidate.spelling.needsCapitals ||
        isMeantAsKeyword(text, candidate, compact([candidates[index - 1], candidates[index + 1]])),
    )
    .map(createKeywordMatch);
}

/** Returns every occurrence of a taxonomy keyword in `text`, in order. The longest term wins and none overlap. */
export function findKeywords(text: string): KeywordMatch[] {
  return findKeywordsInTokens(text, tokenizeText(text));
}
