import type { DailyAction } from '@kerteriz/shared/home';
import { desc, eq, sql } from 'drizzle-orm';
import isMatch from 'lodash/isMatch.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { cachePerDatabase } from '../../db/cachePerDatabase.ts';
import { dailyActions } from '../../db/schema/home.ts';
import type { UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { buildOwnerFilter } from '../sync/records.ts';
import { ACTION_RULES } from './actionRules.ts';
import { createCandidateContext, type CandidateContext } from './candidate.ts';
import { chooseAction } from './chooseAction.ts';

const LIST_LENGTH = 7;

type ActionRow = Omit<DailyAction, 'userId'> & { subjectKey: string };
type ActionQuery = (context: UserContext) => Promise<ActionRow[]>;

function defineActionQuery(name: string, rowCount: number): ActionQuery {
  return defineUserQuery(name, {}, (parameters) =>
    selectJson(pick(dailyActions, 'id', 'date', 'kind', 'subjectKey', 'text', 'target', 'status'))
      .from(dailyActions)
      .where(buildOwnerFilter(parameters, dailyActions))
      .orderBy(desc(dailyActions.date))
      .limit(rowCount),
  );
}

const selectRecentActions = defineActionQuery('list_recent_daily_actions', LIST_LENGTH);
const selectLatestAction = defineActionQuery('get_latest_daily_action', 1);

const getInsertStatement = cachePerDatabase((db) => {
  const columns = pick(dailyActions, 'userId', 'date', 'kind', 'subjectKey', 'text', 'target');
  return db
    .insert(dailyActions)
    .values({ ...mapValues(columns, (_column, name) => sql.placeholder(name)), status: 'open' })
    .onConflictDoNothing()
    .prepare('insert_daily_action');
});

/** Returns the columns that update today's action: its current wording and link, its completion, or a replacement. */
async function reviseAction(context: CandidateContext, action: ActionRow): Promise<Partial<ActionRow>> {
  const rule = ACTION_RULES[action.kind];
  const candidate = (await rule.findCandidates(context)).find(({ subjectKey }) => subjectKey === action.subjectKey);
  if (candidate || action.status !== 'open') return candidate ?? {};
  const isDone = rule.isDoneWhenGone ?? (await rule.isSubjectDone?.(context, action.subjectKey));
  return isDone ? { status: 'done' } : chooseAction(context);
}

/** Chooses or revises today's action. Returns false when `storedAction` is already current. */
async function saveTodaysAction(context: CandidateContext, storedAction: ActionRow | undefined): Promise<boolean> {
  const { db, user, today } = context;
  if (storedAction) {
    const revision = await reviseAction(context, storedAction);
    if (isMatch(storedAction, revision)) return false;
    await db.update(dailyActions).set(revision).where(eq(dailyActions.id, storedAction.id));
  } else {
    await getInsertStatement(db).execute({ ...(await chooseAction(context)), userId: user.id, date: today });
  }
  return true;
}

async function loadCurrentActions(userContext: UserContext, selectActions: ActionQuery): Promise<DailyAction[]> {
  const context = createCandidateContext(userContext);
  const storedRows = await selectActions(context);
  const todaysRow = storedRows.find(({ date }) => date === context.today);
  const rows = (await saveTodaysAction(context, todaysRow)) ? await selectActions(context) : storedRows;
  return rows.map((row) => ({ userId: context.user.id, ...row }));
}

/** Returns the last seven actions, newest first. */
export function listDailyActions(context: UserContext): Promise<DailyAction[]> {
  return loadCurrentActions(context, selectRecentActions);
}

export async function getDailyAction(context: UserContext): Promise<DailyAction> {
  return requireFound((await loadCurrentActions(context, selectLatestAction))[0], 'The daily action');
}
