import { parseDateRange, type DateRange } from './dateRange.ts';
import type { CvLine, CvLineKind, CvSection } from './lines.ts';

/** One job, degree or project. */
export interface CvEntry {
  id: string;
  section: CvSection;
  /** Every line of the entry, in document order. */
  lines: CvLine[];
  title: CvLine | undefined;
  organization: CvLine | undefined;
  dateRange: CvLine | undefined;
  /** The parsed `dateRange` line. */
  period: DateRange | null;
  bullets: CvLine[];
}

function createEntry(id: string, section: CvSection, lines: CvLine[]): CvEntry {
  const findLine = (kind: CvLineKind): CvLine | undefined => lines.find((line) => line.kind === kind);
  const dateRange = findLine('dateRange');
  return {
    id,
    section,
    lines,
    title: findLine('title'),
    organization: findLine('organization'),
    dateRange,
    period: dateRange ? parseDateRange(dateRange.text) : null,
    bullets: lines.filter((line) => line.kind === 'bullet'),
  };
}

/** Groups the lines that share an `entryId`, in document order. */
export function groupCvEntries(lines: readonly CvLine[]): CvEntry[] {
  const groups = new Map<string, { section: CvSection; lines: CvLine[] }>();
  for (const line of lines) {
    if (!line.entryId) continue;
    const group = groups.get(line.entryId) ?? { section: line.section, lines: [] };
    group.lines.push(line);
    groups.set(line.entryId, group);
  }
  return [...groups].map(([id, group]) => createEntry(id, group.section, group.lines));
}
