import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import sortBy from 'lodash/sortBy.js';

const STALE_AFTER_MONTHS = 12;

/** Returns the skills last used more than 12 months before `today` (`YYYY-MM-DD`), most recently used first. */
export function selectStaleSkills<Item extends { lastUsed: string | null }>(
  skills: Item[],
  today: string,
): (Item & { lastUsed: string; unusedMonthCount: number })[] {
  const todayDate = parseISO(today);
  const staleSkills = skills.flatMap((skill) => {
    if (!skill.lastUsed) return [];
    const lastUsedDate = parseISO(skill.lastUsed);
    if (addMonths(lastUsedDate, STALE_AFTER_MONTHS) >= todayDate) return [];
    return [{ ...skill, lastUsed: skill.lastUsed, unusedMonthCount: differenceInMonths(todayDate, lastUsedDate) }];
  });
  return sortBy(staleSkills, 'unusedMonthCount');
}
