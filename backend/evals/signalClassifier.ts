import { globSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readCsvRows } from '../src/csv/readCsvRows.ts';
import { classifyTitle, getSignalType } from '../src/services/signals/classifyTitle.ts';
import type { Evaluation } from './evaluation.ts';

const RISK_LABELS = ['layoff', 'insolvency', 'production_halt'];

export const evaluateSignalClassifier: Evaluation = async (directory) => {
  const [fileName] = globSync('**/filings-labelled.csv', { cwd: directory });
  if (!fileName) return null;

  const results = readCsvRows(path.join(directory, fileName), z.object({ title: z.string(), label: z.string() }))
    .filter((row) => row.label !== 'ambiguous')
    .map((row) => ({
      isRisk: RISK_LABELS.includes(row.label),
      isFlagged: getSignalType(classifyTitle(row.title)) === 'layoff',
    }));
  const formatFlaggedCount = (isRisk: boolean): string => {
    const group = results.filter((result) => result.isRisk === isRisk);
    return `${group.filter((result) => result.isFlagged).length} of ${group.length}`;
  };
  return `Signal classifier\n  employment risks flagged: ${formatFlaggedCount(true)}\n  other filings flagged: ${formatFlaggedCount(false)}`;
};
