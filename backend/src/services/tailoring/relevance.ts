import type { KeywordImportance, PostingKeyword } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import escapeRegExp from 'lodash/escapeRegExp.js';
import memoize from 'lodash/memoize.js';
import sumBy from 'lodash/sumBy.js';
import { formatQuotes } from '../coach/quotes.ts';
import { isBeginnerMention } from '../coach/statedSkills.ts';
import { isQuantified } from '../cv-studio/scoring/quantification.ts';
import { findKeywordsAndParaphrases, getImpliedKeywordIds } from '../keywords/index.ts';

export interface PostingMatch {
  keyword: PostingKeyword;
  /** The words that show the keyword, as the text wrote them. */
  text: string;
  /** True when `text` names a narrower keyword, as PostgreSQL does for SQL. */
  isImplied: boolean;
}

export type PostingMatcher = (text: string) => PostingMatch[];

const WEIGHTS: Record<KeywordImportance, number> = { required: 3, duty: 2, preferred: 1, alternative: 0 };
/** A result with a number is worth more than one more required keyword. */
const QUANTIFIED_WEIGHT = 4;

function createUnlistedMatcher(keyword: PostingKeyword): PostingMatcher {
  const pattern = new RegExp(`(?<![\\p{L}\\d])${escapeRegExp(keyword.term)}(?![\\p{L}\\d])`, 'iu');
  return (text) => (pattern.exec(text) ?? []).map((match) => ({ keyword, text: match, isImplied: false }));
}

/** Returns the function that finds the posting's keywords in CV text, except those at beginner level. */
export function createPostingMatcher(keywords: PostingKeyword[]): PostingMatcher {
  const keywordsById = new Map(keywords.map((keyword) => [keyword.id, keyword]));
  const unlistedMatchers = keywords.filter(({ id }) => id === null).map(createUnlistedMatcher);
  return memoize((text: string) => [
    ...findKeywordsAndParaphrases(text)
      .filter((match) => !isBeginnerMention(text, match))
      .flatMap(({ keyword: { id }, start, end }) =>
        getImpliedKeywordIds(id)
          .flatMap((impliedId) => keywordsById.get(impliedId) ?? [])
          .map((keyword) => ({ keyword, text: text.slice(start, end), isImplied: keyword.id !== id })),
      ),
    ...unlistedMatchers.flatMap((findMatches) => findMatches(text)),
  ]);
}

export function quotePostingTerms(matches: PostingMatch[], language: Language): string {
  const terms = matches.map(({ keyword }) => keyword.term);
  return formatQuotes(terms, language);
}

export function quoteCvTerms(matches: PostingMatch[], language: Language): string {
  const terms = matches.map(({ text }) => text);
  return formatQuotes(terms, language);
}

export function calculateRelevance(matches: PostingMatch[]): number {
  return sumBy([...new Set(matches.map(({ keyword }) => keyword))], ({ importance }) => WEIGHTS[importance]);
}

/** Returns the relevance of `text`, plus a fixed weight when it has a figure. */
export function calculateRankingScore(text: string, findMatches: PostingMatcher): number {
  return calculateRelevance(findMatches(text)) + (isQuantified(text) ? QUANTIFIED_WEIGHT : 0);
}
