import type { CvLine, CvSection } from '@kerteriz/shared/cv';
import { ATS_WEIGHTS, STRUCTURE_CHECKS, type AtsBreakdown, type StructureCheck } from '@kerteriz/shared/cv-studio';
import sumBy from 'lodash/sumBy.js';
import type { ComponentScore } from './componentScore.ts';
import { isWorkLine } from './lineFacts.ts';
import { PHONE_PATTERN } from './quantification.ts';

function hasSection(lines: CvLine[], section: CvSection): boolean {
  return lines.some((line) => line.section === section && line.kind !== 'heading');
}

function hasContact(lines: CvLine[], pattern: RegExp): boolean {
  return lines.some((line) => (line.kind === 'contact' || line.section === 'header') && pattern.test(line.text));
}

/** Projects stand in for jobs on a CV that has none. */
function areEntriesDated(lines: CvLine[]): boolean {
  const section = hasSection(lines, 'experience') ? 'experience' : 'projects';
  const entryLines = lines.filter((line) => line.section === section && line.entryId);
  const datedEntryIds = new Set(entryLines.filter((line) => line.kind === 'dateRange').map((line) => line.entryId));
  return entryLines.length > 0 && entryLines.every((line) => datedEntryIds.has(line.entryId));
}

const CHECKS: Record<StructureCheck, { maxPoints: number; test: (lines: CvLine[]) => boolean }> = {
  name: { maxPoints: 1, test: (lines) => lines.some((line) => line.kind === 'name') },
  email: { maxPoints: 2, test: (lines) => hasContact(lines, /\S@[\w-]{1,63}\.\w/) },
  phone: { maxPoints: 1, test: (lines) => hasContact(lines, PHONE_PATTERN) },
  summary: { maxPoints: 2, test: (lines) => hasSection(lines, 'summary') },
  experience: { maxPoints: 5, test: (lines) => lines.some((line) => isWorkLine(line) && line.kind !== 'heading') },
  dates: { maxPoints: 3, test: areEntriesDated },
  education: { maxPoints: 3, test: (lines) => hasSection(lines, 'education') },
  skills: { maxPoints: 3, test: (lines) => hasSection(lines, 'skills') },
};

export function scoreStructure(lines: CvLine[]): ComponentScore<AtsBreakdown['structure']> {
  const evidence = STRUCTURE_CHECKS.map((check) => ({
    check,
    maxPoints: CHECKS[check].maxPoints,
    isPassed: CHECKS[check].test(lines),
  }));
  return {
    ratio: sumBy(evidence, ({ isPassed, maxPoints }) => (isPassed ? maxPoints : 0)) / ATS_WEIGHTS.structure,
    evidence,
  };
}
