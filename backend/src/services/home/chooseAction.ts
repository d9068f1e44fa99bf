import type { DailyActionKind } from '@kerteriz/shared/home';
import { countDaysBetween } from '@kerteriz/shared/locale';
import type { OnboardingAnswers } from '@kerteriz/shared/onboarding';
import orderBy from 'lodash/orderBy.js';
import { getOnlyRow } from '../../db/connection.ts';
import { findOnboardingAnswers } from '../onboarding/profiles.ts';
import { ACTION_RULES } from './actionRules.ts';
import type { Candidate, CandidateContext } from './candidate.ts';

/** Subtracted from a kind's priority when it was yesterday's action; half as much a day later, and so on. */
const REPEATED_KIND_PENALTY = 45;

export type ChosenAction = Candidate & { kind: DailyActionKind };
type PastAction = Pick<ChosenAction, 'kind' | 'subjectKey'> & { date: string };

function rankCandidate(
  today: string,
  profile: OnboardingAnswers | undefined,
  history: PastAction[],
  action: ChosenAction,
): { subjectAgeDays: number; priority: number } {
  const countDaysSince = (pastAction?: PastAction): number =>
    pastAction ? countDaysBetween(pastAction.date, today) : Infinity;
  const kindHistory = history.filter(({ kind }) => kind === action.kind);
  const daysSinceSubject = countDaysSince(kindHistory.find(({ subjectKey }) => subjectKey === action.subjectKey));
  const rule = ACTION_RULES[action.kind];
  const target = history.length > 0 ? profile?.target : undefined;
  const priority = (target && rule.priorityByTarget?.[target]) ?? rule.priority;
  return {
    // When every subject was shown recently, the one shown longest ago wins.
    subjectAgeDays: daysSinceSubject >= rule.repeatAfterDays ? Infinity : daysSinceSubject,
    priority: priority - REPEATED_KIND_PENALTY / countDaysSince(kindHistory[0]),
  };
}

/** The kinds load concurrently, so that those which read the same table share a statement. */
async function listCandidateActions(context: CandidateContext): Promise<ChosenAction[]> {
  const actionsByKind = (Object.keys(ACTION_RULES) as DailyActionKind[]).map(async (kind) =>
    (await ACTION_RULES[kind].findCandidates(context)).map((candidate) => ({ ...candidate, kind })),
  );
  return (await Promise.all(actionsByKind)).flat();
}

/** Returns the best candidate across the app. `history` holds the earlier days' actions, newest first. */
export async function chooseAction(context: CandidateContext, history: PastAction[]): Promise<ChosenAction> {
  const [profile, actions] = await Promise.all([findOnboardingAnswers(context), listCandidateActions(context)]);
  const rankedActions = actions.map((action) => ({
    action,
    ...rankCandidate(context.today, profile, history, action),
  }));
  return getOnlyRow(orderBy(rankedActions, ['subjectAgeDays', 'priority'], ['desc', 'desc']).slice(0, 1)).action;
}
