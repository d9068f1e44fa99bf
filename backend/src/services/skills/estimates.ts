import { DEFAULT_GAP_FACTORS, type GapFactors } from '@kerteriz/shared/skills';
import { foldText } from '@kerteriz/shared/text';
import type { Keyword } from '../keywords/index.ts';
import { SPELLINGS } from '../keywords/taxonomy.ts';
import { ESTIMATES, MARKET } from './content.ts';

const RISING_KEYWORDS = new Set(Object.values(MARKET.functions).flatMap((lists) => Object.values(lists).flat()));
const KEYWORDS_BY_NAME = new Map(SPELLINGS.map(({ term, keyword }) => [normalizeName(term), keyword]));

function normalizeName(name: string): string {
  return foldText(name).replace(/[\s-]/g, '');
}

/** Returns the keyword that the whole of `name` spells, ignoring case, diacritics, spaces and hyphens. */
export function findKeywordByName(name: string): Keyword | undefined {
  return KEYWORDS_BY_NAME.get(normalizeName(name));
}

/** Returns a key that is equal for every spelling of one skill. */
export function getSkillKey({ keywordId, name }: { keywordId: string | null; name: string }): string {
  return keywordId ?? normalizeName(name);
}

export function estimateGapFactors(keyword: Keyword | undefined): GapFactors {
  if (!keyword) return DEFAULT_GAP_FACTORS;
  const categoryFactors = ESTIMATES.categories[keyword.category] ?? DEFAULT_GAP_FACTORS;
  const outlook = RISING_KEYWORDS.has(keyword) ? ESTIMATES.risingOutlook : categoryFactors.outlook;
  return ESTIMATES.keywords[keyword.id] ?? { ...categoryFactors, outlook };
}
