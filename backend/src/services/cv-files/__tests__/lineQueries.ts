import { groupCvEntries, type CvLineKind } from '@kerteriz/shared/cv';
import type { ParsedCv } from '../parseDocument.ts';

/** Returns `[title, employer]` for each job. */
export function listJobs({ lines }: ParsedCv) {
  return groupCvEntries(lines)
    .filter((entry) => entry.section === 'experience')
    .map((entry) => [entry.title?.text, entry.organization?.text]);
}

export function listTexts({ lines }: ParsedCv, kind?: CvLineKind) {
  return lines.filter((line) => !kind || line.kind === kind).map((line) => line.text);
}
