import { JOB_FUNCTIONS, type JobFunction } from '@kerteriz/shared/career';
import type { AtsBreakdown, KeywordEvidence } from '@kerteriz/shared/cv-studio';
import type { Language } from '@kerteriz/shared/locale';
import maxBy from 'lodash/maxBy.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { getCoreKeywords, getKeyword, type Keyword } from '../../keywords/index.ts';
import type { ComponentScore } from './componentScore.ts';
import { isWorkLine, type LineFacts } from './lineFacts.ts';

export type KeywordTarget = { jobFunction: JobFunction } | { keywordIds: string[] };

/** With no posting, this many backed keywords of the function earn full points. */
const FUNCTION_TARGET_COUNT = 10;
const MAX_MISSING_COUNT = 8;
const CREDITS: Record<KeywordEvidence['status'], number> = { backed: 1, listed: 0.4, missing: 0 };

function collectKeywordIds(facts: LineFacts[]): Set<string> {
  return new Set(facts.flatMap(({ keywordIds }) => keywordIds));
}

function getKeywords(ids: Iterable<string>): Keyword[] {
  return [...ids].flatMap((id) => getKeyword(id) ?? []);
}

function listExpectedKeywords(target: KeywordTarget, presentIds: Set<string>): Keyword[] {
  if ('keywordIds' in target) return getKeywords(new Set(target.keywordIds));
  const ownKeywords = getKeywords(presentIds).filter(({ functions }) => functions.includes(target.jobFunction));
  const keywords = [...new Set([...getCoreKeywords(target.jobFunction), ...ownKeywords])];
  const missingKeywords = keywords.filter(({ id }) => !presentIds.has(id)).slice(0, MAX_MISSING_COUNT);
  return keywords.filter((keyword) => presentIds.has(keyword.id) || missingKeywords.includes(keyword));
}

export function scoreKeywords(
  facts: LineFacts[],
  target: KeywordTarget,
  language: Language,
): ComponentScore<AtsBreakdown['keywords']> {
  const presentIds = collectKeywordIds(facts);
  const backedIds = collectKeywordIds(facts.filter(({ line, isKeywordList }) => isWorkLine(line) && !isKeywordList));
  const items = listExpectedKeywords(target, presentIds).map(({ id, label, category }): KeywordEvidence => {
    // A language or a certificate is a fact in itself.
    const isBacked = backedIds.has(id) || category === 'language' || category === 'certificate';
    const presentStatus = isBacked ? 'backed' : 'listed';
    return { id, label: label[language], status: presentIds.has(id) ? presentStatus : 'missing' };
  });

  const targetCount = 'keywordIds' in target ? items.length : FUNCTION_TARGET_COUNT;
  const credits = items.map(({ status }) => CREDITS[status]).sort((first, second) => second - first);
  return { ratio: sum(credits.slice(0, targetCount)) / Math.max(targetCount, 1), evidence: { targetCount, items } };
}

/** Returns the function that the CV's keywords point to, for a user who has not chosen one. */
export function inferJobFunction(facts: LineFacts[]): JobFunction {
  const keywords = getKeywords(collectKeywordIds(facts)).filter(({ functions }) => functions.length > 0);
  const countVotes = (jobFunction: JobFunction): number =>
    sumBy(keywords, ({ functions }) => (functions.includes(jobFunction) ? 1 / functions.length : 0));
  return (keywords.length > 0 && maxBy(JOB_FUNCTIONS, countVotes)) || 'operations';
}
