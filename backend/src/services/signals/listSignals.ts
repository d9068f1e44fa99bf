import { DAY_MS, getIstanbulDate, type Language } from '@kerteriz/shared/locale';
import { hasFeature } from '@kerteriz/shared/plans';
import type { Signal } from '@kerteriz/shared/signals';
import { and, arrayOverlaps, desc, eq, getTableColumns, gte, inArray, ne, not, or, sql } from 'drizzle-orm';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { combineUserQueries, defineBatchedQuery, defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { companyFollows, signals } from '../../db/schema/signals.ts';
import { applications } from '../../db/schema/tracker.ts';
import type { UserContext } from '../../dependencies.ts';
import { SIGNAL_MESSAGES } from '../../locales/signals.ts';
import { buildOwnerFilter, buildRecordQuery } from '../sync/records.ts';
import { getSignalType, RISK_TOPICS } from './classifyTitle.ts';
import { identifyCompany } from './listedCompanies.ts';
import { findSectorIds, findSectorLabel, getSectorKey } from './sectors.ts';
import { listCompanyKeys } from './subjectKeys.ts';

const MAX_SIGNAL_COUNT = 200;
const ALERT_WINDOW_MS = 30 * DAY_MS;

/** A follow or an open application. */
interface WatchedCompany {
  id: string;
  company: string;
  companyKeys: string[];
  /** Set only for a follow. */
  sectorId?: string;
}

type WatchList = Record<'follows' | 'openApplications', WatchedCompany[]>;
type SignalRow = Omit<typeof signals.$inferSelect, 'contentHash' | 'linkHash'>;

const selectFollows = defineUserQuery('list_followed_companies', {}, (parameters) =>
  buildRecordQuery(companyFollows, pick(companyFollows, 'id', 'company', 'tickerCode'), parameters),
);

const selectTrackedCompanies = defineUserQuery('list_tracked_companies', {}, (parameters) =>
  selectJson({ id: applications.id, company: applications.company })
    .from(applications)
    .where(
      and(buildOwnerFilter(parameters, applications), ne(applications.stage, 'closed'), ne(applications.company, '')),
    ),
);

const selectWatchedCompanies = combineUserQueries(
  'load_watch_list',
  {},
  { follows: selectFollows, openApplications: selectTrackedCompanies },
);

const selectSignals = defineBatchedQuery(
  'list_signals',
  { subjectKeys: 'text[]', earliestAlertDate: 'date', isAlertRequired: 'boolean' },
  ({ subjectKeys, earliestAlertDate, isAlertRequired }) => {
    const isAlert = sql`(${inArray(signals.topic, RISK_TOPICS)} and ${gte(signals.date, earliestAlertDate)})`;
    return selectJson(omit(getTableColumns(signals), 'contentHash', 'linkHash'))
      .from(signals)
      .where(and(arrayOverlaps(signals.subjectKeys, subjectKeys), or(isAlert, not(isAlertRequired))))
      .orderBy(desc(isAlert), eq(signals.topic, 'routine'), desc(signals.date), signals.id)
      .limit(MAX_SIGNAL_COUNT);
  },
);

async function loadWatchList(context: UserContext): Promise<WatchList> {
  const { follows, openApplications } = await selectWatchedCompanies(context);
  return {
    follows: follows.map(({ id, company, tickerCode }) => {
      const identity = identifyCompany(company, tickerCode);
      const sectorId = identity.listedCompany?.sectorId ?? findSectorIds(company)[0];
      return { id, company, companyKeys: listCompanyKeys(identity), sectorId };
    }),
    openApplications: openApplications.map(({ id, company }) => ({
      id,
      company,
      companyKeys: listCompanyKeys(identifyCompany(company)),
    })),
  };
}

function buildSignal(row: SignalRow, watchList: WatchList, language: Language): Signal {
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

async function loadSignals(
  context: UserContext,
  watchList: WatchList,
  filter: { subjectKeys: string[]; isAlertRequired: boolean },
): Promise<Signal[]> {
  if (filter.subjectKeys.length === 0) return [];
  const earliestAlertDate = getIstanbulDate(new Date(context.getNow().getTime() - ALERT_WINDOW_MS));
  const rows = await selectSignals(context.db, { ...filter, earliestAlertDate });
  return rows.map((row) => buildSignal(row, watchList, context.user.language));
}

/** Returns the signals of followed companies and their sectors: recent risks first and routine notices last. */
export async function listSignals(context: UserContext): Promise<Signal[]> {
  const watchList = await loadWatchList(context);
  const subjectKeys = watchList.follows.flatMap(({ companyKeys, sectorId }) =>
    sectorId ? [...companyKeys, getSectorKey(sectorId)] : companyKeys,
  );
  return loadSignals(context, watchList, { subjectKeys, isAlertRequired: false });
}

/** Returns the last 30 days' employment risks at followed companies and at companies with an open application. */
export async function listSignalAlerts(context: UserContext): Promise<Signal[]> {
  if (!hasFeature(context.user.plan, 'signals')) return [];
  const watchList = await loadWatchList(context);
  const subjectKeys = [...watchList.follows, ...watchList.openApplications].flatMap(({ companyKeys }) => companyKeys);
  return loadSignals(context, watchList, { subjectKeys, isAlertRequired: true });
}
