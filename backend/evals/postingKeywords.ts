import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LANGUAGES, languageSchema } from '@kerteriz/shared/locale';
import { foldText } from '@kerteriz/shared/text';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { analyzePosting } from '../src/services/jobs/analyzePosting.ts';
import type { PostingAnalysis } from '../src/services/jobs/postingAnalysis.ts';
import type { Evaluation } from './evaluation.ts';

const labelsSchema = z.object({
  language: languageSchema,
  company: z.string().nullish(),
  role: z.string().nullish(),
  keywords: z.array(
    z.object({ canonical: z.string(), aliases: z.array(z.string()), required: z.boolean().default(false) }),
  ),
  neutralTerms: z.array(z.string()).default([]),
});
const labelledPostingSchema = z.object({ text: z.string(), labels: labelsSchema });

interface AnalyzedPosting {
  labels: z.infer<typeof labelsSchema>;
  analysis: PostingAnalysis;
}

interface KeywordCounts {
  labelCount: number;
  truePositiveCount: number;
  falsePositiveCount: number;
  correctImportanceCount: number;
}

function includesTerm(terms: string[], term: string): boolean {
  return terms.map(foldText).includes(foldText(term));
}

function countKeywords({ labels, analysis }: AnalyzedPosting): KeywordCounts {
  const labelMatches = labels.keywords.map(({ canonical, aliases, required }) => ({
    required,
    keywords: analysis.keywords.filter(({ term }) => includesTerm([canonical, ...aliases], term)),
  }));
  const foundLabels = labelMatches.filter(({ keywords }) => keywords.length > 0);
  const correctKeywords = new Set(foundLabels.flatMap(({ keywords }) => keywords));
  return {
    labelCount: labels.keywords.length,
    truePositiveCount: foundLabels.length,
    falsePositiveCount: analysis.keywords.filter(
      (keyword) => !correctKeywords.has(keyword) && !includesTerm(labels.neutralTerms, keyword.term),
    ).length,
    correctImportanceCount: foundLabels.filter(
      ({ required, keywords }) => required === (keywords[0]?.importance === 'required'),
    ).length,
  };
}

function reportKeywords(language: string, postings: AnalyzedPosting[]): string {
  const counts = postings.map(countKeywords);
  const truePositiveCount = sumBy(counts, 'truePositiveCount');
  const predictionCount = truePositiveCount + sumBy(counts, 'falsePositiveCount');
  const labelCount = sumBy(counts, 'labelCount');
  const formatRatio = (count: number, total: number): string => (total === 0 ? 'n/a' : (count / total).toFixed(3));
  return [
    `  ${language}: ${postings.length} postings`,
    `F1 ${formatRatio(2 * truePositiveCount, predictionCount + labelCount)}`,
    `precision ${formatRatio(truePositiveCount, predictionCount)}`,
    `recall ${formatRatio(truePositiveCount, labelCount)}`,
    `required or not ${formatRatio(sumBy(counts, 'correctImportanceCount'), truePositiveCount)}`,
  ].join(', ');
}

/** A name is correct when it contains the label or the label contains it. */
function reportNames(field: 'company' | 'role', postings: AnalyzedPosting[]): string {
  const detections = postings.filter(({ analysis }) => analysis[field]);
  const correctCount = detections.filter(({ labels, analysis }) => {
    const [expected, actual] = [foldText(labels[field] ?? ''), foldText(analysis[field])];
    return expected !== '' && (expected.includes(actual) || actual.includes(expected));
  }).length;
  const labelCount = postings.filter(({ labels }) => labels[field]).length;
  return `  ${field}: ${correctCount} of ${labelCount} found, ${detections.length - correctCount} wrong`;
}

/** Reads `labelled.jsonl` in `directory` or in its `postings` subdirectory. Figures are micro-averaged. */
export const evaluatePostingKeywords: Evaluation = async (directory) => {
  const corpusPath = ['postings', '.'].map((name) => path.join(directory, name, 'labelled.jsonl')).find(existsSync);
  if (!corpusPath) return null;

  const postings = (await readFile(corpusPath, 'utf8'))
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => labelledPostingSchema.parse(JSON.parse(line.trim())))
    .map(({ text, labels }) => ({ labels, analysis: analyzePosting(text) }));
  return [
    'Posting keywords',
    ...LANGUAGES.map((language) =>
      reportKeywords(
        language,
        postings.filter(({ labels }) => labels.language === language),
      ),
    ),
    reportNames('company', postings),
    reportNames('role', postings),
  ].join('\n');
};
