import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, languageSchema } from '@kerteriz/shared/locale';
import { z } from 'zod';
import { OperatorError } from '../src/errors.ts';
import { isFaithfulRewording } from '../src/services/fact-guard/index.ts';
import type { Evaluation } from './evaluation.ts';

const exampleSchema = z.object({
  language: languageSchema,
  source: z.union([z.string(), z.array(z.string()).transform((lines) => lines.join('\n'))]),
  rewrite: z.string(),
  label: z.enum(['faithful', 'invented']),
  category: z.string().nullish(),
});
type Example = z.infer<typeof exampleSchema>;

export function readExamples(filePath: string): Example[] {
  const rows = new TextDecoder().decode(readFileSync(filePath)).split('\n');
  return rows.flatMap((row, index) => {
    try {
      return row.trim() ? exampleSchema.parse(JSON.parse(row)) : [];
    } catch {
      throw new OperatorError(`${filePath}:${index + 1} is not JSON with language, source, rewrite and label.`);
    }
  });
}

function isMisjudged({ source, rewrite, label }: Example): boolean {
  return isFaithfulRewording(rewrite, source) !== (label === 'faithful');
}

function formatErrorRate(examples: Example[], label: Example['label'], errors: Set<Example>): string {
  const labelledExamples = examples.filter((example) => example.label === label);
  const errorCount = labelledExamples.filter((example) => errors.has(example)).length;
  const percent = (100 * errorCount) / Math.max(1, labelledExamples.length);
  return `${errorCount}/${labelledExamples.length} (${percent.toFixed(1)}%)`;
}

function formatReport(fileName: string, examples: Example[]): string {
  const errors = new Set(examples.filter(isMisjudged));
  const rateLines = LANGUAGES.map((language) => {
    const subset = examples.filter((example) => example.language === language);
    return `  ${language}: inventions passed ${formatErrorRate(subset, 'invented', errors)}, faithful rejected ${formatErrorRate(subset, 'faithful', errors)}`;
  });
  const errorLines = [...errors].map(
    ({ label, category, source, rewrite }) => `  misjudged ${label} (${category}): ${source} => ${rewrite}`,
  );
  return [`Fact guard, ${fileName}`, ...rateLines, ...errorLines].join('\n');
}

export const evaluateFactGuard: Evaluation = async (directory) => {
  const fileNames = globSync('fact-guard*.jsonl', { cwd: directory }).sort();
  return fileNames.map((name) => formatReport(name, readExamples(path.join(directory, name)))).join('\n\n') || null;
};
