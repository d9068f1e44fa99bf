import type { KeywordImportance, PostingKeyword } from '@kerteriz/shared/jobs';
import escapeRegExp from 'lodash/escapeRegExp.js';
import memoize from 'lodash/memoize.js';
import sumBy from 'lodash/sumBy.js';
import { isQuantified } from '../cv-studio/scoring/quantification.ts';
import { findKeywords, getImpliedKeywordIds } from '../keywords/index.ts';

export interface PostingMatch {
  keyword: PostingKeyword;
  /** The words that show the keyword, as the text wrote them. */
  text: string;
}

export type PostingMatcher = (text: string) => PostingMatch[];

const WEIGHTS: Record<KeywordImportance, number> = { required: 3, duty: 2, preferred: 1, alternative: 0 };
/** A result with a number is worth more than one more required keyword. */
const QUANTIFIED_WEIGHT = 4;

function createUnlistedMatcher(keyword: PostingKeyword): PostingMatcher {
  const pattern = new RegExp(`(?<![\\p{L}\\d])${escapeRegExp(keyword.term)}(?![\\p{L}\\d])`, 'iu');
  return (text) => (pattern.exec(text) ?? []).map((match) => ({ keyword, text: match }));
}

/** Returns the function that finds the posting's keywords in a piece of CV text. */
export function createPostingMatcher(keywords: PostingKeyword[]): PostingMatcher {
  const keywordsById = new Map(keywords.map((keyword) => [keyword.id, keyword]));
  const unlistedMatchers = keywords.filter(({ id }) => id === null).map(createUnlistedMatcher);
  return memoize((text: string) => [
    ...findKeywords(text).flatMap(({ keyword: { id }, start, end }) =>
      getImpliedKeywordIds(id)
        .flatMap((impliedId) => keywordsById.get(impliedId) ?? [])
        .map((keyword) => ({ keyword, text: text.slice(start, end) })),
    ),
    ...unlistedMatchers.flatMap((findMatches) => findMatches(text)),
  ]);
}

export function calculateRelevance(matches: PostingMatch[]): number {
  return sumBy([...new Set(matches.map(({ keyword }) => keyword))], ({ importance }) => WEIGHTS[importance]);
}

/** Returns how strongly a bullet argues for the job. */
export function calculateStrength(text: string, findMatches: PostingMatcher): number {
  return calculateRelevance(findMatches(text)) + (isQuantified(text) ? QUANTIFIED_WEIGHT : 0);
}
