import orderBy from 'lodash/orderBy.js';
import { countDaysBetween, getIstanbulDate } from '../locale/index.ts';
import { BOARD_STAGES, type Application, type BoardStage, type Stage, type StageChange } from './application.ts';

const MAX_STAGE_HISTORY_LENGTH = 40;
const FOLLOW_UP_AFTER_DAYS = 7;

export function isInterviewStage(stage: Stage): boolean {
  return stage === 'recruiter' || stage === 'hm' || stage === 'onsite';
}

/** Returns the index of the stage's column, or -1 for `closed`. */
export function getStageIndex(stage: Stage): number {
  return BOARD_STAGES.indexOf(stage as BoardStage);
}

export function appendStageChange(history: StageChange[], change: StageChange): StageChange[] {
  return [...history, change].slice(-MAX_STAGE_HISTORY_LENGTH);
}

/** Returns the applications with the latest stage change first. */
export function sortByStageChange<Item extends { stageChangedAt: string }>(applications: Item[]): Item[] {
  return orderBy(applications, 'stageChangedAt', 'desc');
}

export function groupByStage<Item extends { stage: Stage }>(applications: Item[]): Record<Stage, Item[]> {
  const groups: Record<Stage, Item[]> = {
    saved: [],
    applied: [],
    recruiter: [],
    hm: [],
    onsite: [],
    offer: [],
    closed: [],
  };
  for (const application of applications) groups[application.stage].push(application);
  return groups;
}

/**
 * Returns the days since the last stage change, event or follow-up once they reach FOLLOW_UP_AFTER_DAYS.
 * Returns null before that, and in the stages where the employer owes no answer.
 */
export function countOverdueDays(
  application: Pick<Application, 'stage' | 'stageChangedAt' | 'nextEventAt' | 'followedUpAt'>,
  now: Date,
): number | null {
  const { stage, stageChangedAt, nextEventAt, followedUpAt } = application;
  if (stage !== 'applied' && !isInterviewStage(stage)) return null;
  const activityTimes = [stageChangedAt, nextEventAt, followedUpAt].map((time) => (time ? Date.parse(time) : 0));
  const lastActivityAt = new Date(Math.max(...activityTimes));
  const dayCount = countDaysBetween(getIstanbulDate(lastActivityAt), getIstanbulDate(now));
  return dayCount >= FOLLOW_UP_AFTER_DAYS ? dayCount : null;
}
