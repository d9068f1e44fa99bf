import { groupCvEntries, type CvLine } from '@kerteriz/shared/cv';
import type { Offer } from '@kerteriz/shared/negotiation';
import sortBy from 'lodash/sortBy.js';
import { findQuantities } from '../fact-guard/quantities.ts';

const ACHIEVEMENT_COUNT = 2;
const MAX_ACHIEVEMENT_LENGTH = 240;
const MAX_SCANNED_BULLET_COUNT = 40;

/** Returns 2 for a measured change, 1 for any other figure and 0 for a bullet with none. */
function scoreBullet(text: string): number {
  const units = findQuantities(text).map(({ unit }) => unit);
  if (units.includes('percent')) return 2;
  return units.some((unit) => unit !== 'calendarYear') ? 1 : 0;
}

/** Returns the CV's strongest quantified bullets verbatim. A raise request quotes only the current job. */
export function selectAchievements(lines: CvLine[], kind: Offer['kind']): string[] {
  const entries = groupCvEntries(lines).filter(({ section, period }) =>
    kind === 'raise'
      ? section === 'experience' && period?.isCurrent
      : section === 'experience' || section === 'projects',
  );
  const bullets = entries
    .flatMap((entry) => entry.bullets)
    .filter(({ text }) => text.length <= MAX_ACHIEVEMENT_LENGTH)
    .slice(0, MAX_SCANNED_BULLET_COUNT)
    .map(({ text }) => ({ text, score: scoreBullet(text) }))
    .filter(({ score }) => score > 0);
  return sortBy(bullets, ({ score }) => -score)
    .slice(0, ACHIEVEMENT_COUNT)
    .map(({ text }) => text);
}
