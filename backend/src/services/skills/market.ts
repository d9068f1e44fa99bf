import type { JobFunction } from '@kerteriz/shared/career';
import type { Language, Localized } from '@kerteriz/shared/locale';
import { getTargetFunction } from '@kerteriz/shared/onboarding';
import type { MarketSkill, SkillMarket } from '@kerteriz/shared/skills';
import { desc, eq } from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy.js';
import { defineBatchedQuery, selectJson } from '../../db/batchedQuery.ts';
import { skillTrends } from '../../db/schema/skills.ts';
import type { UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { getKeyword, type Keyword } from '../keywords/index.ts';
import { findOnboardingAnswers } from '../onboarding/profiles.ts';
import { MARKET, MARKET_SOURCE_IDS } from './content.ts';
import { estimateGapFactors } from './estimates.ts';
import { isLearnable } from './proposal.ts';

const MAX_TREND_COUNT = 5;

const selectTrends = defineBatchedQuery('list_skill_trends', { jobFunction: 'text' }, ({ jobFunction }) =>
  selectJson({ keywordId: skillTrends.keywordId, date: skillTrends.date })
    .from(skillTrends)
    .where(eq(skillTrends.jobFunction, jobFunction))
    .orderBy(desc(skillTrends.shareIncrease), skillTrends.keywordId),
);

function toMarketSkill(
  keyword: Keyword,
  { name, note, date }: { name: Localized; note: Localized; date: string },
  language: Language,
): MarketSkill {
  const source = { name: name[language], note: note[language], date };
  return { ...estimateGapFactors(keyword), keywordId: keyword.id, name: keyword.label[language], source };
}

async function listTrendingSkills({ db, user }: UserContext, jobFunction: JobFunction): Promise<MarketSkill[]> {
  const trends = await selectTrends(db, { jobFunction });
  return trends
    .flatMap(({ keywordId, date }) => {
      const keyword = getKeyword(keywordId);
      return keyword && isLearnable(keyword) ? [{ keyword, date }] : [];
    })
    .slice(0, MAX_TREND_COUNT)
    .map(({ keyword, date }) => toMarketSkill(keyword, { ...MARKET.trendSource, date }, user.language));
}

/** Returns the rising skills of `requestedFunction`, by default the function of the user's target persona. */
export async function getSkillMarket(context: UserContext, requestedFunction?: JobFunction): Promise<SkillMarket> {
  const jobFunction =
    requestedFunction ??
    getTargetFunction(requireFound(await findOnboardingAnswers(context), 'The onboarding profile'));
  const curatedSkills = MARKET_SOURCE_IDS.flatMap((sourceId) =>
    (MARKET.functions[jobFunction][sourceId] ?? []).map((keyword) =>
      toMarketSkill(keyword, MARKET.sources[sourceId], context.user.language),
    ),
  );
  const trendingSkills = await listTrendingSkills(context, jobFunction);
  return { function: jobFunction, items: uniqBy([...trendingSkills, ...curatedSkills], 'keywordId') };
}
