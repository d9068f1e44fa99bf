import type { ErrorBody } from '@kerteriz/shared/api';
import type { CvLine } from '@kerteriz/shared/cv';
import { getResolvedPDFJS } from 'unpdf';
import { ApiError } from '../../errors.ts';
import type { AnalysisOptions, CvAnalysis } from '../cv-studio/analyzeCv.ts';
import type { ExportedCv } from './export/paragraphs.ts';
import { parseCvFile } from './parseCvFile.ts';
import { parseCvText } from './parseCvText.ts';

// The analyzer and the renderers load on first use, so that a worker that replaces a stopped one is ready sooner.
const TASKS = {
  parseFile: parseCvFile,
  parseText: parseCvText,
  analyze: async ({ lines, options }: { lines: CvLine[]; options: AnalysisOptions }): Promise<CvAnalysis> =>
    (await import('../cv-studio/analyzeCv.ts')).analyzeCv(lines, options),
  renderPdf: async (cv: ExportedCv): Promise<Uint8Array> => (await import('./export/renderPdf.ts')).renderPdf(cv),
  renderDocx: async (cv: ExportedCv): Promise<Uint8Array> => (await import('./export/renderDocx.ts')).renderDocx(cv),
};

export type CvTaskName = keyof typeof TASKS;
export type CvTaskInput<Name extends CvTaskName> = Parameters<(typeof TASKS)[Name]>[0];
export type CvTaskResult<Name extends CvTaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
/** An ApiError loses its fields between threads, so a refusal is returned as a value. */
export type CvTaskOutcome<Result> = { result: Result } | { refusal: ErrorBody };

export async function loadParser(): Promise<void> {
  await getResolvedPDFJS();
}

export default async function runTask({
  name,
  input,
}: {
  name: CvTaskName;
  input: never;
}): Promise<CvTaskOutcome<unknown>> {
  try {
    return { result: await TASKS[name](input) };
  } catch (error) {
    if (error instanceof ApiError) return { refusal: error.toJSON() };
    throw error;
  }
}
