import { jobFunctionSchema } from '@kerteriz/shared/career';
import {
  gapFactorsSchema,
  MAX_SKILL_NAME_LENGTH,
  SKILL_MARKET_PATH,
  skillEntity,
  skillMarketSchema,
  skillSchema,
} from '@kerteriz/shared/skills';
import { z } from 'zod';
import { estimateGapFactors, findKeywordByName } from '../services/skills/estimates.ts';
import { getSkillMarket } from '../services/skills/market.ts';
import { getSkill, listSkills } from '../services/skills/skills.ts';
import { skillSyncHandler } from '../services/skills/syncHandlers.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { createEntityRoutes } from './entityRoutes.ts';

export const skillsRoutes: Route[] = [
  ...createEntityRoutes({
    entity: skillEntity,
    syncHandler: skillSyncHandler,
    detailSchema: skillSchema,
    listItems: listSkills,
    getDetail: getSkill,
  }),
  defineRoute({
    method: 'get',
    path: '/skill-estimate',
    summary: 'Returns the estimated premium, outlook and weeks to bridge for a skill name.',
    query: z.object({ name: z.string().max(MAX_SKILL_NAME_LENGTH) }),
    response: gapFactorsSchema,
    handle: (_context, { query }) => estimateGapFactors(findKeywordByName(query.name)),
  }),
  defineRoute({
    method: 'get',
    path: SKILL_MARKET_PATH,
    summary: "Lists the rising skills of a function, by default that of the user's target persona.",
    query: z.object({ function: jobFunctionSchema.optional() }),
    response: skillMarketSchema,
    handle: (context, { query }) => getSkillMarket(context, query.function),
  }),
];
