import { findPersonName } from '@kerteriz/shared/cv';
import type { CvVersion } from '@kerteriz/shared/cv-studio';
import { getIstanbulDate, type Language, type Localized } from '@kerteriz/shared/locale';
import {
  formatCallScript,
  getOfferBandQuery,
  type Batna,
  type Offer,
  type OfferDetail,
  type Scripts,
} from '@kerteriz/shared/negotiation';
import type { BandQuery } from '@kerteriz/shared/pay';
import mapValues from 'lodash/mapValues.js';
import { combineUserQueries } from '../../db/batchedQuery.ts';
import { offers } from '../../db/schema/negotiation.ts';
import type { UserContext } from '../../dependencies.ts';
import { selectActiveContent } from '../cv-studio/versionQueries.ts';
import { listSalaryEntries } from '../logbook/logEntries.ts';
import { selectProfile } from '../onboarding/profileQuery.ts';
import { calculatePayBand } from '../pay/bands.ts';
import { loadPayData } from '../pay/payData.ts';
import { getRecord } from '../sync/records.ts';
import { selectAchievements } from './achievements.ts';
import { buildBatna } from './batna.ts';
import { findCompetingOffer } from './competingOffers.ts';
import type { NegotiationInput } from './negotiationInput.ts';
import { buildOffer, type OfferRow } from './offers.ts';
import { buildScripts, type CvFacts } from './scripts.ts';
import { calculateStrategy } from './strategy.ts';

interface Coaching {
  offer: Offer;
  batna: Batna;
  /** The scripts before any rewording by the language model. */
  scriptTemplates: Localized<Scripts>;
}

const selectProfileAndCv = combineUserQueries(
  'load_profile_and_cv',
  {},
  { profiles: selectProfile, cvs: selectActiveContent },
);

async function loadNegotiationInput(
  context: UserContext,
  row: OfferRow,
  bandQuery: BandQuery,
): Promise<NegotiationInput> {
  const today = getIstanbulDate(context.getNow());
  const payData = await loadPayData(context);
  const salaries = row.kind === 'raise' ? await listSalaryEntries(context) : [];
  return {
    offer: buildOffer(row, calculatePayBand(bandQuery, payData), payData.payroll),
    competingOffer: await findCompetingOffer(context, row, payData.payroll),
    salaryHistory: salaries.filter(({ date }) => date <= today),
    payData,
    today,
  };
}

function extractCvFacts({ lines, language }: Pick<CvVersion, 'lines' | 'language'>, { kind }: OfferRow): CvFacts {
  return { name: findPersonName(lines), language, achievements: selectAchievements(lines, kind) };
}

/** The coaching has no column: it is computed from the user's other offers, CV and logbook. */
export async function buildCoaching(context: UserContext, row: OfferRow): Promise<Coaching> {
  const { profiles, cvs } = await selectProfileAndCv(context);
  const [profile] = profiles;
  const input = await loadNegotiationInput(context, row, getOfferBandQuery(row, profile));
  const cvFacts = cvs[0] && extractCvFacts(cvs[0], row);
  const strategy = calculateStrategy(input);
  const getTemplates = (language: Language): Scripts =>
    buildScripts({ ...input, strategy, profile, language }, cvFacts);
  return {
    offer: input.offer,
    batna: buildBatna(input, strategy, context.user.language),
    scriptTemplates: { tr: getTemplates('tr'), en: getTemplates('en') },
  };
}

function applyRewrites(scripts: Scripts, rewrites: OfferRow['scriptRewrites']): Scripts {
  const getWording = (text: string): string => rewrites.find(({ template }) => template === text)?.rewrite ?? text;
  return {
    ...scripts,
    email: getWording(scripts.email),
    callSections: scripts.callSections.map(({ title, text }) => ({ title, text: getWording(text) })),
  };
}

export function presentOfferDetail(
  { offer, batna, scriptTemplates }: Coaching,
  rewrites: OfferRow['scriptRewrites'],
  language: Language,
): OfferDetail {
  const scriptsByLanguage = mapValues(scriptTemplates, (templates) => applyRewrites(templates, rewrites));
  const scripts = scriptsByLanguage[language];
  return { ...offer, batna, scripts: { email: scripts.email, call: formatCallScript(scripts) }, scriptsByLanguage };
}

export async function buildOfferDetail(context: UserContext, row: OfferRow): Promise<OfferDetail> {
  return presentOfferDetail(await buildCoaching(context, row), row.scriptRewrites, context.user.language);
}

export async function getOfferDetail(context: UserContext, id: string): Promise<OfferDetail> {
  return buildOfferDetail(context, await getRecord(context, offers, id));
}
