import type { Signal } from '@kerteriz/shared/signals';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { foldWords, wordPatternSchema } from './wordPatterns.ts';

export const RISK_TOPICS = ['headcountCut', 'insolvency', 'productionHalt'] as const;
const TITLE_TOPICS = [
  ...RISK_TOPICS,
  'branchClosure',
  'headcountChange',
  'labourRelations',
  'leadership',
  'merger',
  'growth',
  'newBusiness',
  'results',
  'routine',
] as const;

export type SignalTopic = (typeof TITLE_TOPICS)[number] | 'sectorTrend';

const patternsSchema = z.array(wordPatternSchema);
const { riskExceptions, topics } = loadContent(
  'signals/topics.yaml',
  z.object({
    riskExceptions: patternsSchema,
    topics: z.array(
      z.object({ name: z.enum(TITLE_TOPICS), patterns: patternsSchema, exceptions: patternsSchema.default([]) }),
    ),
  }),
);

export function getSignalType(topic: SignalTopic): Signal['type'] {
  if (topic === 'sectorTrend') return 'trend';
  return RISK_TOPICS.some((riskTopic) => riskTopic === topic) ? 'layoff' : 'filing';
}

export function classifyTitle(title: string): SignalTopic {
  const foldedTitle = foldWords(title);
  const matchesAny = (patterns: RegExp[]): boolean => patterns.some((pattern) => pattern.test(foldedTitle));
  const topic = topics.find(
    ({ name, patterns, exceptions }) =>
      matchesAny(patterns) &&
      !matchesAny(exceptions) &&
      !(getSignalType(name) === 'layoff' && matchesAny(riskExceptions)),
  );
  return topic?.name ?? 'routine';
}
