import { JOB_FUNCTIONS, type JobFunction } from '@kerteriz/shared/career';
import type { AtsBreakdown, KeywordEvidence } from '@kerteriz/shared/cv-studio';
import type { Language } from '@kerteriz/shared/locale';
import flatMap from 'lodash/flatMap.js';
import intersection from 'lodash/intersection.js';
import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { getCoreKeywords, getImpliedKeywordIds, getKeyword, type Keyword } from '../../keywords/index.ts';
import type { ComponentScore } from './componentScore.ts';
import { isWorkLine, type LineFacts } from './lineFacts.ts';

export type KeywordTarget = { jobFunction: JobFunction } | { keywordIds: string[] };

/** With no posting, this many backed keywords of the function earn full points. */
const FUNCTION_TARGET_COUNT = 15;
/** The rest must be core keywords of the function, which most of its postings ask for. */
const MAX_SPECIALIST_COUNT = 12;
const MAX_MISSING_COUNT = 8;
const CREDITS: Record<KeywordEvidence['status'], number> = { backed: 1, listed: 0.4, missing: 0 };

type KeywordGrader = (keyword: Keyword) => KeywordEvidence;

function getKeywords(ids: string[]): Keyword[] {
  return [...new Set(ids)].map(getKeyword).filter((keyword) => keyword !== undefined);
}

export function listNamedKeywords(facts: LineFacts[]): Keyword[] {
  return getKeywords(flatMap(facts, ({ keywordIds }) => keywordIds));
}

function createKeywordGrader(facts: LineFacts[], language: Language): KeywordGrader {
  const statusesById = new Map<string, KeywordEvidence['status']>();
  for (const { line, isKeywordList, keywordIds } of facts) {
    const status = isWorkLine(line) && !isKeywordList ? 'backed' : 'listed';
    for (const keywordId of keywordIds) {
      for (const id of getImpliedKeywordIds(keywordId)) {
        if (statusesById.get(id) !== 'backed') statusesById.set(id, status);
      }
    }
  }
  return ({ id, label, category }) => {
    const status = statusesById.get(id) ?? 'missing';
    // A language or a certificate is a fact in itself.
    const needsNoBacking = status === 'listed' && (category === 'language' || category === 'certificate');
    return { id, label: label[language], status: needsNoBacking ? 'backed' : status };
  };
}

function selectBestCredited(items: KeywordEvidence[], count: number): KeywordEvidence[] {
  return items.toSorted((first, second) => CREDITS[second.status] - CREDITS[first.status]).slice(0, count);
}

function gradeFunctionKeywords(
  facts: LineFacts[],
  jobFunction: JobFunction,
  gradeKeyword: KeywordGrader,
): KeywordEvidence[] {
  const coreKeywords = getCoreKeywords(jobFunction);
  const specialistKeywords = listNamedKeywords(facts).filter(
    (keyword) => keyword.functions.includes(jobFunction) && !coreKeywords.includes(keyword),
  );
  const [missingItems, presentItems] = partition(coreKeywords.map(gradeKeyword), ({ status }) => status === 'missing');
  return [
    ...presentItems,
    ...selectBestCredited(specialistKeywords.map(gradeKeyword), MAX_SPECIALIST_COUNT),
    ...missingItems.slice(0, MAX_MISSING_COUNT),
  ];
}

export function scoreKeywords(
  facts: LineFacts[],
  target: KeywordTarget,
  language: Language,
): ComponentScore<AtsBreakdown['keywords']> {
  const gradeKeyword = createKeywordGrader(facts, language);
  const isPosting = 'keywordIds' in target;
  const items = isPosting
    ? getKeywords(target.keywordIds).map(gradeKeyword)
    : gradeFunctionKeywords(facts, target.jobFunction, gradeKeyword);
  const targetCount = isPosting ? items.length : FUNCTION_TARGET_COUNT;
  const credit = sumBy(selectBestCredited(items, targetCount), ({ status }) => CREDITS[status]);
  return { ratio: credit / Math.max(targetCount, 1), evidence: { targetCount, items } };
}

/** Returns the function that the CV's keywords point to, for a user who has not chosen one. */
export function inferJobFunction(facts: LineFacts[]): JobFunction {
  const keywords = listNamedKeywords(facts).filter(({ functions }) => functions.length > 0);
  // A core keyword votes twice, which separates neighbours such as finance and accounting.
  const countVotes = (jobFunction: JobFunction): number =>
    sumBy([...keywords, ...intersection(keywords, getCoreKeywords(jobFunction))], ({ functions }) =>
      functions.includes(jobFunction) ? 1 / functions.length : 0,
    );
  return (keywords.length > 0 && maxBy(JOB_FUNCTIONS, countVotes)) || 'operations';
}
