import type { DailyAction } from '@kerteriz/shared/home';
import { getIstanbulDate } from '@kerteriz/shared/locale';
import { desc, eq } from 'drizzle-orm';
import isMatch from 'lodash/isMatch.js';
import { cachePerDatabase } from '../../db/cachePerDatabase.ts';
import { dailyActions } from '../../db/schema/home.ts';
import type { UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { findOnboardingAnswers } from '../onboarding/profiles.ts';
import { OWNER_PLACEHOLDER, buildOwnerFilter } from '../sync/records.ts';
import { ACTION_RULES } from './actionRules.ts';
import type { CandidateContext } from './candidate.ts';
import { chooseAction } from './chooseAction.ts';

const HISTORY_LENGTH = 31;

type ActionRow = typeof dailyActions.$inferSelect;

const getHistoryStatement = cachePerDatabase((db) =>
  db
    .select()
    .from(dailyActions)
    .where(buildOwnerFilter(OWNER_PLACEHOLDER, dailyActions))
    .orderBy(desc(dailyActions.date))
    .limit(HISTORY_LENGTH)
    .prepare('list_recent_daily_actions'),
);

function selectHistory({ db, user }: UserContext): Promise<ActionRow[]> {
  return getHistoryStatement(db).execute({ userId: user.id });
}

/** Returns the columns that update today's action: its current wording and link, its completion, or a replacement. */
async function reviseAction(
  context: CandidateContext,
  action: ActionRow,
  history: ActionRow[],
): Promise<Partial<ActionRow>> {
  const rule = ACTION_RULES[action.kind];
  const candidate = (await rule.findCandidates(context)).find(({ subjectKey }) => subjectKey === action.subjectKey);
  if (candidate || action.status !== 'open') return candidate ?? {};
  const isDone = rule.isDoneWhenGone ?? (await rule.isSubjectDone?.(context, action.subjectKey));
  return isDone ? { status: 'done' } : chooseAction(context, history);
}

/** Returns the last 31 actions, newest first, after choosing or revising today's. */
export async function listDailyActions(userContext: UserContext): Promise<DailyAction[]> {
  const { db, user, getNow } = userContext;
  const context = {
    ...userContext,
    today: getIstanbulDate(getNow()),
    profile: await findOnboardingAnswers(userContext),
  };
  const actions = await selectHistory(context);
  const history = actions.filter(({ date }) => date < context.today);
  const action = actions.find(({ date }) => date === context.today);

  if (action) {
    const revision = await reviseAction(context, action, history);
    if (isMatch(action, revision)) return actions;
    await db.update(dailyActions).set(revision).where(eq(dailyActions.id, action.id));
  } else {
    const chosenAction = await chooseAction(context, history);
    await db
      .insert(dailyActions)
      .values({ ...chosenAction, userId: user.id, date: context.today, status: 'open' })
      .onConflictDoNothing();
  }
  return selectHistory(context);
}

export async function getDailyAction(context: UserContext): Promise<DailyAction> {
  return requireFound((await listDailyActions(context))[0], 'The daily action');
}
