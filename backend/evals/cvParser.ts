import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { findPersonName, groupCvEntries, type CvEntry, type CvLine } from '@kerteriz/shared/cv';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { ApiError } from '../src/errors.ts';
import { parseCvFile } from '../src/services/cv-files/parseCvFile.ts';
import { toLookupKey } from '../src/services/cv-files/structure/lexicon.ts';
import { measureSpeedRatio } from './cvParserSpeed.ts';
import type { Evaluation } from './evaluation.ts';

const entryLabelSchema = z.object({
  employer: z.string().nullable(),
  title: z.string().nullable(),
  start_year: z.number().nullish(),
});
const cvLabelSchema = z.object({
  name: z.string().nullable(),
  email: z.string().nullable(),
  experience: z.array(entryLabelSchema),
});
const corpusSchema = z.object({ files: z.record(z.string(), cvLabelSchema) });
type EntryLabel = z.infer<typeof entryLabelSchema>;
type CvLabel = z.infer<typeof cvLabelSchema>;

interface FileResult {
  fileName: string;
  expectedCount: number;
  parsedCount: number;
  matchedCount: number;
  correctYearCount: number;
  isNameCorrect: boolean;
  isEmailCorrect: boolean;
}

/** After folding, one text contains the other and is at most twice as long. */
function matchesText(expected: string | null, actual: string | undefined): boolean {
  const [shorter = '', longer = ''] = [expected ?? '', actual ?? '']
    .map(toLookupKey)
    .sort((first, second) => first.length - second.length);
  return longer.includes(shorter) && longer.length <= 2 * shorter.length;
}

function matchEntries(labels: EntryLabel[], entries: CvEntry[]): { label: EntryLabel; entry: CvEntry }[] {
  const unmatchedEntries = new Set(entries);
  return labels.flatMap((label) => {
    const entry = [...unmatchedEntries].find(
      ({ title, organization }) =>
        matchesText(label.title, title?.text) && matchesText(label.employer, organization?.text),
    );
    if (!entry) return [];
    unmatchedEntries.delete(entry);
    return [{ label, entry }];
  });
}

function compareWithLabel(fileName: string, label: CvLabel, lines: CvLine[]): FileResult {
  const entries = groupCvEntries(lines).filter((entry) => entry.section === 'experience');
  const matches = matchEntries(label.experience, entries);
  const contactText = lines
    .filter((line) => line.kind === 'contact')
    .map((line) => line.text.toLowerCase())
    .join(' ');
  return {
    fileName,
    expectedCount: label.experience.length,
    parsedCount: entries.length,
    matchedCount: matches.length,
    correctYearCount: matches.filter(
      ({ label, entry }) => entry.period?.start.slice(0, 4) === label.start_year?.toString(),
    ).length,
    isNameCorrect: toLookupKey(findPersonName(lines) ?? '') === toLookupKey(label.name ?? ''),
    isEmailCorrect: label.email
      ? contactText.split(/[^\w.@+-]+/).includes(label.email.toLowerCase())
      : !/\w@\w/.test(contactText),
  };
}

function formatReport(results: FileResult[], refusals: string[]): string {
  const getTotal = (key: Exclude<keyof FileResult, 'fileName'>): number =>
    sumBy(results, (result) => Number(result[key]));
  const entryF1 = (2 * getTotal('matchedCount')) / (getTotal('expectedCount') + getTotal('parsedCount'));
  const failures = results.filter(
    (result) =>
      2 * result.matchedCount < result.expectedCount + result.parsedCount ||
      !result.isNameCorrect ||
      !result.isEmailCorrect,
  );
  return [
    `CV parser: ${results.length} files scored; a scan is refused and not scored`,
    `  Experience entry F1 ${entryF1.toFixed(3)} (${getTotal('matchedCount')} matched, ${getTotal('parsedCount')} parsed, ${getTotal('expectedCount')} labelled)`,
    `  Start year ${getTotal('correctYearCount')}/${getTotal('matchedCount')} of the matched entries`,
    `  Name ${getTotal('isNameCorrect')}/${results.length}, e-mail ${getTotal('isEmailCorrect')}/${results.length}`,
    ...failures.map(
      (result) =>
        `  ${result.fileName}: ${result.matchedCount} matched, ${result.parsedCount} parsed, ${result.expectedCount} labelled${result.isNameCorrect ? '' : ', wrong name'}${result.isEmailCorrect ? '' : ', wrong e-mail'}`,
    ),
    ...refusals,
  ].join('\n');
}

function readCorpus(directory: string): { filePath: string; label: CvLabel }[] {
  const labelsPath = path.join(directory, 'labels.json');
  const corpus = existsSync(labelsPath)
    ? corpusSchema.safeParse(JSON.parse(readFileSync(labelsPath, 'utf8'))).data
    : undefined;
  return Object.entries(corpus?.files ?? {}).map(([fileName, label]) => ({
    filePath: path.join(directory, fileName),
    label,
  }));
}

/** Reads `labels.json` and its files from `directory` or from its `cv` subdirectory. */
export const evaluateCvParser: Evaluation = async (directory) => {
  const corpus = [directory, path.join(directory, 'cv')].flatMap(readCorpus);
  if (corpus.length === 0) return null;

  const results: FileResult[] = [];
  const refusals: string[] = [];
  const readablePdfs: Buffer[] = [];
  for (const { filePath, label } of corpus) {
    const fileName = path.basename(filePath);
    const content = readFileSync(filePath);
    try {
      results.push(compareWithLabel(fileName, label, (await parseCvFile(content)).lines));
      if (fileName.endsWith('.pdf')) readablePdfs.push(content);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      refusals.push(`  ${fileName}: refused as ${error.details.reason}`);
      if (error.details.reason !== 'scanned') results.push(compareWithLabel(fileName, label, []));
    }
  }
  const report = formatReport(results, refusals);
  if (readablePdfs.length === 0) return report;
  const speedRatio = await measureSpeedRatio(readablePdfs);
  return `${report}\n  Parsing and scoring take ${speedRatio.toFixed(2)} times bare pdf.js text extraction`;
};
