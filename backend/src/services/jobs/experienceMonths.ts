import { groupCvEntries, type CvLine } from '@kerteriz/shared/cv';
import range from 'lodash/range.js';
import { isInternRole } from './roles.ts';

function getMonthIndex(date: Date): number {
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** Counts the months worked, overlaps once and internships not at all. Undefined when the CV dates no job. */
export function countExperienceMonths(lines: CvLine[], now: Date): number | undefined {
  const entries = groupCvEntries(lines).filter(({ section, period }) => section === 'experience' && period);
  if (entries.length === 0) return undefined;

  const monthIndexes = entries.flatMap(({ title, period }) => {
    if (!period || isInternRole(title?.text ?? '')) return [];
    const endIndex = Math.min(getMonthIndex(new Date(period.end ?? now)), getMonthIndex(now));
    return range(getMonthIndex(new Date(period.start)), endIndex + 1, 1);
  });
  return new Set(monthIndexes).size;
}
