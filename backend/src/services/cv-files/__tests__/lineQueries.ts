import { groupCvEntries, type CvLineKind, type CvSection } from '@kerteriz/shared/cv';
import { parseCvText } from '../parseCvText.ts';
import type { ParsedCv } from '../parseDocument.ts';

export function parseExperience(...rows: string[]) {
  return parseCvText(['Elif Kaya', '', 'Deneyim', ...rows].join('\n'));
}

/** Returns `[title, organization]` for each entry of `section`. */
export function listEntries({ lines }: ParsedCv, section: CvSection) {
  return groupCvEntries(lines)
    .filter((entry) => entry.section === section)
    .map((entry) => [entry.title?.text, entry.organization?.text]);
}

export function listJobs(cv: ParsedCv) {
  return listEntries(cv, 'experience');
}

export function listTexts({ lines }: ParsedCv, kind?: CvLineKind) {
  return lines.filter((line) => !kind || line.kind === kind).map((line) => line.text);
}
