import { DAY_MS, getIstanbulDate, type Language } from '@kerteriz/shared/locale';
import { hasFeature } from '@kerteriz/shared/plans';
import type { Signal } from '@kerteriz/shared/signals';
import { and, arrayOverlaps, desc, eq, gte, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { companyFollows, signals } from '../../db/schema/signals.ts';
import { applications } from '../../db/schema/tracker.ts';
import type { UserContext } from '../../dependencies.ts';
import { SIGNAL_MESSAGES } from '../../locales/signals.ts';
import { buildOwnerFilter, listRecords } from '../sync/records.ts';
import { getSignalType, RISK_TOPICS } from './classifyTitle.ts';
import { findSectorLabel, getSectorKey } from './sectors.ts';
import { resolveCompanyKeys, type CompanyKeys } from './subjectKeys.ts';

const MAX_SIGNAL_COUNT = 200;
const ALERT_WINDOW_MS = 30 * DAY_MS;

/** A follow or an open application. */
interface WatchedCompany extends CompanyKeys {
  id: string;
  company: string;
}

type WatchList = Record<'follows' | 'openApplications', WatchedCompany[]>;

async function loadWatchList(context: UserContext): Promise<WatchList> {
  const follows = await listRecords(context, companyFollows);
  const openApplications = await context.db
    .select({ id: applications.id, company: applications.company })
    .from(applications)
    .where(
      and(buildOwnerFilter(context, applications), ne(applications.stage, 'closed'), ne(applications.company, '')),
    );
  return {
    follows: follows.map(({ id, company, tickerCode }) => ({
      id,
      company,
      ...resolveCompanyKeys(company, tickerCode),
    })),
    openApplications: openApplications.map((row) => ({ ...row, ...resolveCompanyKeys(row.company) })),
  };
}

function buildSignal(row: typeof signals.$inferSelect, watchList: WatchList, language: Language): Signal {
  const isSubject = ({ companyKeys }: WatchedCompany): boolean =>
    companyKeys.some((key) => row.subjectKeys.includes(key));
  const isInSector = ({ sectorId }: WatchedCompany): boolean => row.subjectKeys.includes(getSectorKey(sectorId ?? ''));
  const follows = watchList.follows.filter((follow) => isSubject(follow) || isInSector(follow));
  const openApplications = watchList.openApplications.filter(isSubject);
  const subject = follows.find(isSubject) ?? openApplications[0];
  // Another company's risk is only a trend to the followers of its sector.
  const topic = subject ? row.topic : 'sectorTrend';

  const messages = SIGNAL_MESSAGES[language];
  const advice = messages.advice[topic];
  return {
    ...row,
    company: subject?.company ?? findSectorLabel(follows[0]?.sectorId, language) ?? '',
    type: getSignalType(topic),
    isRoutine: topic === 'routine',
    advice: advice && openApplications.length > 0 ? `${messages.openApplication} ${advice}` : advice,
    followIds: follows.map(({ id }) => id),
    applicationIds: openApplications.map(({ id }) => id),
  };
}

function buildAlertFilter({ getNow }: UserContext): SQL {
  const earliestDate = getIstanbulDate(new Date(getNow().getTime() - ALERT_WINDOW_MS));
  return sql`(${inArray(signals.topic, RISK_TOPICS)} and ${gte(signals.date, earliestDate)})`;
}

async function selectSignals(
  context: UserContext,
  watchList: WatchList,
  subjectKeys: string[],
  filter?: SQL,
): Promise<Signal[]> {
  if (subjectKeys.length === 0) return [];
  const rows = await context.db
    .select()
    .from(signals)
    .where(and(arrayOverlaps(signals.subjectKeys, [...new Set(subjectKeys)]), filter))
    .orderBy(desc(buildAlertFilter(context)), eq(signals.topic, 'routine'), desc(signals.date), signals.id)
    .limit(MAX_SIGNAL_COUNT);
  return rows.map((row) => buildSignal(row, watchList, context.user.language));
}

/** Returns the signals of followed companies and their sectors: recent risks first and routine notices last. */
export async function listSignals(context: UserContext): Promise<Signal[]> {
  const watchList = await loadWatchList(context);
  const subjectKeys = watchList.follows.flatMap(({ companyKeys, sectorId }) =>
    sectorId ? [...companyKeys, getSectorKey(sectorId)] : companyKeys,
  );
  return selectSignals(context, watchList, subjectKeys);
}

/** Returns the last 30 days' employment risks at followed companies and at companies with an open application. */
export async function listSignalAlerts(context: UserContext): Promise<Signal[]> {
  if (!hasFeature(context.user.plan, 'signals')) return [];
  const watchList = await loadWatchList(context);
  const subjectKeys = [...watchList.follows, ...watchList.openApplications].flatMap(({ companyKeys }) => companyKeys);
  return selectSignals(context, watchList, subjectKeys, buildAlertFilter(context));
}
