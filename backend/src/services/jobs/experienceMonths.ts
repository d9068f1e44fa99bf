import { groupCvEntries, type CvEntry, type CvLine } from '@kerteriz/shared/cv';
import intersection from 'lodash/intersection.js';
import range from 'lodash/range.js';
import { getKeyword } from '../keywords/index.ts';
import { listShownKeywordIds } from './keywordMatch.ts';
import { isInternRole } from './roles.ts';

function getMonthIndex(date: Date): number {
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

function listFunctions(keywordIds: string[]): string[] {
  return keywordIds
    .flatMap((id) => getKeyword(id) ?? [])
    .flatMap(({ category, functions }) => (category === 'tool' ? [] : functions));
}

export function listDatedJobs(lines: CvLine[]): CvEntry[] {
  return groupCvEntries(lines).filter(({ section, period }) => section === 'experience' && period);
}

/** A discipline such as "sales" is named in passing in other functions' bullets, so it counts only in a title. */
function listFieldKeywordIds(line: CvLine): string[] {
  return listShownKeywordIds(line).filter(
    (id) => line.kind === 'title' || getKeyword(id)?.category !== 'field' || listFunctions([id]).length === 0,
  );
}

/** Returns true when `job` shows one of `keywordIds` or another keyword of its function. A tool counts only as itself. */
export function isJobInField(job: CvEntry, keywordIds: string[]): boolean {
  const shownIds = job.lines.filter(({ kind }) => kind !== 'organization').flatMap(listFieldKeywordIds);
  return (
    intersection(shownIds, keywordIds).length > 0 ||
    intersection(listFunctions(shownIds), listFunctions(keywordIds)).length > 0
  );
}

/** Counts the months worked, with overlaps counted once and internships excluded. */
export function countExperienceMonths(jobs: CvEntry[], now: Date): number {
  const monthIndexes = jobs.flatMap(({ title, period }) => {
    if (!period || isInternRole(title?.text ?? '')) return [];
    const endIndex = Math.min(getMonthIndex(new Date(period.end ?? now)), getMonthIndex(now));
    return range(getMonthIndex(new Date(period.start)), endIndex + 1, 1);
  });
  return new Set(monthIndexes).size;
}
