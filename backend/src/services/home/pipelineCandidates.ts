import { countDaysBetween, getIstanbulDate } from '@kerteriz/shared/locale';
import { hasFeature } from '@kerteriz/shared/plans';
import { truncateText } from '@kerteriz/shared/text';
import { countOverdueDays, type EventType } from '@kerteriz/shared/tracker';
import { and, eq, gte, isNull, ne, or } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { offers } from '../../db/schema/negotiation.ts';
import { applications } from '../../db/schema/tracker.ts';
import { DAILY_ACTION_MESSAGES } from '../../locales/home.ts';
import { removeLegalForm } from '../coach/names.ts';
import { listSignalAlerts } from '../signals/listSignals.ts';
import { buildOwnerFilter } from '../sync/records.ts';
import type { Candidate, CandidateContext } from './candidate.ts';
import type { OpenApplication } from './openApplications.ts';

const LOOK_AHEAD_DAYS = 2;
const MIN_SAVED_DAYS = 2;
const MAX_QUOTE_LENGTH = 70;

const selectUndecidedOffers = defineUserQuery('list_undecided_offers', { today: 'date' }, (parameters) => {
  const isUndecided = or(isNull(applications.stage), ne(applications.stage, 'closed'));
  return selectJson(pick(offers, 'id', 'company', 'deadline'))
    .from(offers)
    .leftJoin(applications, eq(applications.id, offers.applicationId))
    .where(and(buildOwnerFilter(parameters, offers), gte(offers.deadline, parameters.today), isUndecided))
    .orderBy(offers.deadline);
});

async function listUpcomingEvents(
  context: CandidateContext,
  eventType: EventType,
): Promise<(OpenApplication & { daysAhead: number })[]> {
  return (await context.getOpenApplications()).flatMap((application) => {
    const eventTime = new Date(application.nextEventAt ?? 0);
    if (application.nextEventType !== eventType || eventTime < context.getNow()) return [];
    const daysAhead = countDaysBetween(context.today, getIstanbulDate(eventTime));
    return daysAhead <= LOOK_AHEAD_DAYS ? [{ ...application, daysAhead }] : [];
  });
}

export async function findOfferDeadlines(context: CandidateContext): Promise<Candidate[]> {
  const messages = DAILY_ACTION_MESSAGES[context.user.language];
  const rows = await selectUndecidedOffers(context, { today: context.today });
  return rows.flatMap(({ id, company, deadline }) => {
    const daysAhead = countDaysBetween(context.today, deadline ?? context.today);
    const text = messages.offerDeadline(removeLegalForm(company), messages.describeDay(daysAhead));
    return daysAhead <= LOOK_AHEAD_DAYS ? [{ subjectKey: id, text, target: `/negotiation/${id}` }] : [];
  });
}

export async function findInterviews(context: CandidateContext): Promise<Candidate[]> {
  const { language, plan } = context.user;
  const messages = DAILY_ACTION_MESSAGES[language];
  return (await listUpcomingEvents(context, 'interview')).map(({ id, company, daysAhead }) => ({
    subjectKey: id,
    text:
      daysAhead === 0 ? messages.interviewToday(company) : messages.interview(company, messages.describeDay(daysAhead)),
    target: hasFeature(plan, 'mockInterview') ? `/interview?applicationId=${id}` : `/applications/${id}`,
  }));
}

export async function findApplicationDeadlines(context: CandidateContext): Promise<Candidate[]> {
  const messages = DAILY_ACTION_MESSAGES[context.user.language];
  return (await listUpcomingEvents(context, 'deadline')).map(({ id, company, daysAhead }) => ({
    subjectKey: id,
    text: messages.applicationDeadline(company, messages.describeDay(daysAhead)),
    target: `/applications/${id}`,
  }));
}

export async function findCompanyRisks(context: CandidateContext): Promise<Candidate[]> {
  const alerts = (await listSignalAlerts(context)).filter(({ applicationIds }) => applicationIds.length > 0);
  return alerts.map(({ id, company, title, applicationIds }) => ({
    subjectKey: id,
    text: DAILY_ACTION_MESSAGES[context.user.language].companyRisk(company, truncateText(title, MAX_QUOTE_LENGTH)),
    target: `/applications/${applicationIds[0]}`,
  }));
}

export async function findFollowUps(context: CandidateContext): Promise<Candidate[]> {
  return (await context.getOpenApplications()).flatMap((application) => {
    const dayCount = countOverdueDays(application, context.getNow());
    if (dayCount === null) return [];
    const text = DAILY_ACTION_MESSAGES[context.user.language].followUp(application.company, dayCount);
    return [{ subjectKey: application.id, text, target: `/applications/${application.id}?draft=followUp` }];
  });
}

export async function findUnsentApplications(context: CandidateContext): Promise<Candidate[]> {
  return (await context.getOpenApplications())
    .filter(({ stage }) => stage === 'saved')
    .flatMap(({ id, company, stageChangedAt }) => {
      const dayCount = countDaysBetween(getIstanbulDate(new Date(stageChangedAt)), context.today);
      const text = DAILY_ACTION_MESSAGES[context.user.language].sendApplication(company, dayCount);
      return dayCount >= MIN_SAVED_DAYS ? [{ subjectKey: id, text, target: `/applications/${id}` }] : [];
    });
}
