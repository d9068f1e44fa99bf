import { findCurrentWeek, selectOpenTasks } from '@kerteriz/shared/academy';
import { rankGaps } from '@kerteriz/shared/skills';
import { DAILY_ACTION_MESSAGES } from '../../locales/home.ts';
import { getAcademyProgress } from '../academy/progress.ts';
import { ACADEMY_WEEKS } from '../academy/weeks.ts';
import { isSeekingFirstJob } from '../onboarding/profiles.ts';
import { listSkills } from '../skills/skills.ts';
import type { Candidate, CandidateContext } from './candidate.ts';

/** Returns the next open task of a user who seeks a first job or has started the Academy. */
export async function findNextAcademyTask(context: CandidateContext): Promise<Candidate[]> {
  const { language } = context.user;
  const { tasksDone } = await getAcademyProgress(context);
  const currentWeek = findCurrentWeek(ACADEMY_WEEKS[language], tasksDone);
  if (!currentWeek || (tasksDone.length === 0 && !(await isSeekingFirstJob(context)))) return [];
  return selectOpenTasks(currentWeek, tasksDone)
    .slice(0, 1)
    .map(({ id, title, route }) => ({
      subjectKey: id,
      text: DAILY_ACTION_MESSAGES[language].academyTask(currentWeek.week, title),
      target: route,
    }));
}

export async function isAcademyTaskDone(context: CandidateContext, taskId: string): Promise<boolean> {
  return (await getAcademyProgress(context)).tasksDone.includes(taskId);
}

export async function findTopGap(context: CandidateContext): Promise<Candidate[]> {
  const [gap] = rankGaps(await listSkills(context));
  if (!gap) return [];
  const text = DAILY_ACTION_MESSAGES[context.user.language].skillGap(gap.name, gap.weeksToBridge);
  return [{ subjectKey: gap.id, text, target: `/skills?skillId=${gap.id}` }];
}

export async function isGapClosed(context: CandidateContext, skillId: string): Promise<boolean> {
  return (await listSkills(context)).some(({ id, isGap }) => id === skillId && !isGap);
}
