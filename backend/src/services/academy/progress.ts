import { ACADEMY_WEEK_COUNT, findCurrentWeek, type AcademyProgress } from '@kerteriz/shared/academy';
import { getIstanbulDate } from '@kerteriz/shared/locale';
import { eq } from 'drizzle-orm';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { academyProgress } from '../../db/schema/academy.ts';
import { users } from '../../db/schema/auth.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { ACADEMY_LOG_ENTRY_TITLE } from '../../locales/academy.ts';
import { addLogEntry } from '../logbook/logEntries.ts';
import { ACADEMY_WEEKS } from './weeks.ts';

const selectProgress = defineUserQuery('get_academy_progress', {}, ({ user }) =>
  selectJson(academyProgress).from(academyProgress).where(eq(academyProgress.userId, user.id)),
);

async function findProgressRow(context: UserContext): Promise<typeof academyProgress.$inferSelect | undefined> {
  const [row] = await selectProgress(context);
  return row;
}

/** A client may address its one record by an id that it generated, but not by the id of another user's record. */
export async function assertOwnProgressId({ db, user }: UserContext, id: string): Promise<void> {
  if (id !== user.id && (await db.$count(users, eq(users.id, id))) > 0) {
    throw new ApiError('not_found', `academyProgress ${id} does not exist`);
  }
}

export async function getAcademyProgress(context: UserContext): Promise<AcademyProgress> {
  const { id, language } = context.user;
  const tasksDone = (await findProgressRow(context))?.tasksDone ?? [];
  const week = findCurrentWeek(ACADEMY_WEEKS[language], tasksDone)?.week ?? ACADEMY_WEEK_COUNT;
  return { id, userId: id, week, tasksDone };
}

/** Stores `tasksDone`. The first time that it holds every task, the programme is added to the logbook. */
export async function saveTasksDone(context: UserContext, tasksDone: string[]): Promise<void> {
  const { db, user, getNow } = context;
  let completedAt = (await findProgressRow(context))?.completedAt ?? null;
  if (!completedAt && !findCurrentWeek(ACADEMY_WEEKS[user.language], tasksDone)) {
    completedAt = getNow().toISOString();
    const title = ACADEMY_LOG_ENTRY_TITLE[user.language];
    await addLogEntry(context, { type: 'course', title, date: getIstanbulDate(getNow()) });
  }
  await db
    .insert(academyProgress)
    .values({ userId: user.id, tasksDone, completedAt })
    .onConflictDoUpdate({ target: academyProgress.userId, set: { tasksDone, completedAt } });
}
