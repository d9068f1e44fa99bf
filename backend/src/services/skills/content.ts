import { gradeSchema, jobFunctionSchema } from '@kerteriz/shared/career';
import { localizedTextSchema } from '@kerteriz/shared/locale';
import { gapFactorsSchema } from '@kerteriz/shared/skills';
import { z } from 'zod';
import { requireFound } from '../../errors.ts';
import { loadContent } from '../../loadContent.ts';
import { getKeyword } from '../keywords/index.ts';

export const MARKET_SOURCE_IDS = ['survey', 'wef', 'onet', 'assessment'] as const;

const keywordIdSchema = z.string().refine(getKeyword, 'must be the id of a taxonomy keyword');
const keywordSchema = keywordIdSchema.transform((id) => requireFound(getKeyword(id), `keyword ${id}`));
const keywordsSchema = z.array(keywordSchema);
const sourceSchema = z.object({ name: localizedTextSchema, note: localizedTextSchema });
const factorsSchema = z
  .tuple([z.number(), z.number(), z.number()])
  .transform(([premium, outlook, weeksToBridge]) => ({ premium, outlook, weeksToBridge }))
  .pipe(gapFactorsSchema);

export const GRADE_KEYWORDS = loadContent('skills/grades.yaml', z.record(gradeSchema, keywordsSchema));

export const CV_PHRASES = loadContent(
  'skills/phrases.yaml',
  z.array(
    z.object({ keyword: keywordSchema, patterns: z.array(z.string().transform((source) => new RegExp(source))) }),
  ),
);

export const ESTIMATES = loadContent(
  'skills/estimates.yaml',
  z.object({
    categories: z.record(z.string(), factorsSchema),
    risingOutlook: gapFactorsSchema.shape.outlook,
    keywords: z.record(keywordIdSchema, factorsSchema),
  }),
);

export const MARKET = loadContent(
  'skills/market.yaml',
  z.object({
    sources: z.record(z.enum(MARKET_SOURCE_IDS), sourceSchema.extend({ date: z.string().regex(/^\d{4}$/) })),
    trendSource: sourceSchema,
    functions: z.record(jobFunctionSchema, z.partialRecord(z.enum(MARKET_SOURCE_IDS), keywordsSchema)),
  }),
);
