import { getIstanbulDate, getIstanbulMonth } from '@kerteriz/shared/locale';
import {
  buildBandQuery,
  estimateGrade,
  MAX_MONTHLY_BAND_RECALCULATIONS,
  type OnboardingAnswers,
  type OnboardingProfile,
} from '@kerteriz/shared/onboarding';
import { isSameBandQuery } from '@kerteriz/shared/pay';
import pick from 'lodash/pick.js';
import { onboardingProfiles } from '../../db/schema/onboarding.ts';
import type { UserContext } from '../../dependencies.ts';
import { addLogEntry } from '../logbook/logEntries.ts';
import { calculatePayBand } from '../pay/bands.ts';
import { loadPayData } from '../pay/payData.ts';
import { runWithSyncLock } from '../sync/applyMutations.ts';
import { getPersonas } from './persona.ts';
import { selectProfile } from './profileQuery.ts';

type ProfileRow = typeof onboardingProfiles.$inferSelect;
type BandState = Pick<ProfileRow, 'bandQuery' | 'recalculationMonth' | 'recalculationCount'>;

async function findProfileRow(context: UserContext): Promise<ProfileRow | undefined> {
  const [row] = await selectProfile(context);
  return row;
}

/** The band follows `answers` unless that would exceed the recalculation limit of `month`. */
function getBandState(storedState: BandState | undefined, answers: OnboardingAnswers, month: string): BandState {
  const requestedQuery = buildBandQuery(answers);
  if (storedState?.recalculationMonth !== month) {
    return { bandQuery: requestedQuery, recalculationMonth: month, recalculationCount: 0 };
  }
  const { bandQuery, recalculationCount } = storedState;
  if (isSameBandQuery(bandQuery, requestedQuery) || recalculationCount >= MAX_MONTHLY_BAND_RECALCULATIONS) {
    return { bandQuery, recalculationMonth: month, recalculationCount };
  }
  return { bandQuery: requestedQuery, recalculationMonth: month, recalculationCount: recalculationCount + 1 };
}

async function buildProfile(context: UserContext, row: ProfileRow): Promise<OnboardingProfile> {
  const { bandQuery, recalculationCount } = getBandState(row, row, getIstanbulMonth(context.getNow()));
  const payBand = calculatePayBand(bandQuery, await loadPayData(context));
  return {
    ...pick(row, 'userId', 'function', 'yearsExp', 'city', 'target', 'targetFunction'),
    grade: estimateGrade(row.yearsExp),
    payBand,
    payBandMin: payBand.net.low,
    payBandMax: payBand.net.high,
    remainingBandRecalculations: MAX_MONTHLY_BAND_RECALCULATIONS - recalculationCount,
  };
}

async function logPersonaChange(
  context: UserContext,
  previous: OnboardingAnswers,
  next: OnboardingAnswers,
): Promise<void> {
  const previousTitle = getPersonas(previous, context.user.language).current.title;
  const nextTitle = getPersonas(next, context.user.language).current.title;
  if (previousTitle === nextTitle) return;
  await addLogEntry(context, {
    type: 'persona',
    title: `${previousTitle} → ${nextTitle}`,
    date: getIstanbulDate(context.getNow()),
  });
}

/** Returns the answers without calculating the pay band. */
export function findOnboardingAnswers(context: UserContext): Promise<OnboardingAnswers | undefined> {
  return findProfileRow(context);
}

export async function isSeekingFirstJob(context: UserContext): Promise<boolean> {
  return (await findProfileRow(context))?.target === 'first_job';
}

export async function findOnboardingProfile(context: UserContext): Promise<OnboardingProfile | undefined> {
  const row = await findProfileRow(context);
  return row && buildProfile(context, row);
}

export function saveOnboardingProfile(
  userContext: UserContext,
  answers: OnboardingAnswers,
): Promise<OnboardingProfile> {
  return runWithSyncLock(userContext, async (context) => {
    const previousRow = await findProfileRow(context);
    const month = getIstanbulMonth(context.getNow());
    const currentState = previousRow && getBandState(previousRow, previousRow, month);
    const row: ProfileRow = {
      ...answers,
      ...getBandState(currentState, answers, month),
      userId: context.user.id,
      targetFunction: answers.target === 'switch' ? (answers.targetFunction ?? null) : null,
    };
    await context.db
      .insert(onboardingProfiles)
      .values(row)
      .onConflictDoUpdate({ target: onboardingProfiles.userId, set: row });
    if (previousRow) await logPersonaChange(context, previousRow, row);
    return buildProfile(context, row);
  });
}
