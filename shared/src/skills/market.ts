import { z } from 'zod';
import { jobFunctionSchema } from '../career/index.ts';
import { gapFactorsSchema } from './skill.ts';

export const SKILL_MARKET_PATH = '/market-skills';

const marketSkillSchema = gapFactorsSchema.extend({
  keywordId: z.string(),
  name: z.string(),
  source: z.object({
    name: z.string(),
    /** What the source measures and where. */
    note: z.string(),
    /** `YYYY` or `YYYY-MM-DD`. */
    date: z.string(),
  }),
});
export type MarketSkill = z.infer<typeof marketSkillSchema>;

export const skillMarketSchema = z.object({ function: jobFunctionSchema, items: z.array(marketSkillSchema) });
export type SkillMarket = z.infer<typeof skillMarketSchema>;
