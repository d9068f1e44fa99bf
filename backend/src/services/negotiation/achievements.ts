import { groupCvEntries, type CvLine } from '@kerteriz/shared/cv';
import type { Offer } from '@kerteriz/shared/negotiation';
import sortBy from 'lodash/sortBy.js';
import { rankResult } from '../cv-studio/fixes/resultRank.ts';

const ACHIEVEMENT_COUNT = 2;
const MAX_ACHIEVEMENT_LENGTH = 240;
const MAX_SCANNED_BULLET_COUNT = 40;

/** Returns quantified CV bullets verbatim, measured changes first. A raise request quotes only the current job. */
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
    .map(({ text }) => ({ text, rank: rankResult(text) }))
    .filter(({ rank }) => rank > 0);
  return sortBy(bullets, ({ rank }) => -rank)
    .slice(0, ACHIEVEMENT_COUNT)
    .map(({ text }) => text);
}
