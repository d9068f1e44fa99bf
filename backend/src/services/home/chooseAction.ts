import type { DailyActionKind } from '@kerteriz/shared/home';
import { countDaysBetween } from '@kerteriz/shared/locale';
import type { OnboardingAnswers } from '@kerteriz/shared/onboarding';
import { and, desc, lt } from 'drizzle-orm';
import find from 'lodash/find.js';
import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';
import { combineUserQueries, defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { getOnlyRow } from '../../db/connection.ts';
import { dailyActions } from '../../db/schema/home.ts';
import { selectProfile } from '../onboarding/profileQuery.ts';
import { buildOwnerFilter } from '../sync/records.ts';
import { ACTION_RULES } from './actionRules.ts';
import type { Candidate, CandidateContext } from './candidate.ts';

/** Subtracted from a kind's priority when it was yesterday's action; half as much a day later, and so on. */
const REPEATED_KIND_PENALTY = 45;
const HISTORY_LENGTH = 31;

export type ChosenAction = Candidate & { kind: DailyActionKind };
type PastAction = Pick<ChosenAction, 'kind' | 'subjectKey'> & { date: string };

const selectRankingRows = combineUserQueries(
  'load_action_ranking',
  { today: 'date' },
  {
    history: defineUserQuery('list_daily_action_history', { today: 'date' }, (parameters) =>
      selectJson(pick(dailyActions, 'date', 'kind', 'subjectKey'))
        .from(dailyActions)
        .where(and(buildOwnerFilter(parameters, dailyActions), lt(dailyActions.date, parameters.today)))
        .orderBy(desc(dailyActions.date))
        .limit(HISTORY_LENGTH),
    ),
    profiles: selectProfile,
  },
);

function countDaysSince(today: string, pastAction: PastAction | undefined): number {
  return pastAction ? countDaysBetween(pastAction.date, today) : Infinity;
}

/** Returns every kind, highest priority first. */
function rankKinds(today: string, profile: OnboardingAnswers | undefined, history: PastAction[]): DailyActionKind[] {
  const target = history.length > 0 ? profile?.target : undefined;
  function calculatePriority(kind: DailyActionKind): number {
    const rule = ACTION_RULES[kind];
    const priority = (target && rule.priorityByTarget?.[target]) ?? rule.priority;
    return priority - REPEATED_KIND_PENALTY / countDaysSince(today, find(history, { kind }));
  }
  return orderBy(Object.keys(ACTION_RULES) as DailyActionKind[], calculatePriority, 'desc');
}

/** Returns the best candidate across the app. The kinds that rank below it are not loaded. */
export async function chooseAction(context: CandidateContext): Promise<ChosenAction> {
  const { today } = context;
  const { history, profiles } = await selectRankingRows(context, { today });
  const recentActions: { action: ChosenAction; ageDays: number }[] = [];
  for (const kind of rankKinds(today, profiles[0], history)) {
    const rule = ACTION_RULES[kind];
    for (const candidate of await rule.findCandidates(context)) {
      const action = { ...candidate, kind };
      const ageDays = countDaysSince(today, find(history, { kind, subjectKey: candidate.subjectKey }));
      if (ageDays >= rule.repeatAfterDays) return action;
      recentActions.push({ action, ageDays });
    }
  }
  // When every subject was shown recently, the one shown longest ago wins.
  return getOnlyRow(orderBy(recentActions, 'ageDays', 'desc').slice(0, 1)).action;
}
