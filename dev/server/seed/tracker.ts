import { randomUUID } from 'node:crypto';
import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { findActiveCv } from '@kerteriz/backend/src/services/cv-studio/versions.ts';
import { listJobs } from '@kerteriz/backend/src/services/jobs/jobs.ts';
import { applySyncRequest } from '@kerteriz/backend/src/services/sync/applyMutations.ts';
import { trackerSyncHandlers } from '@kerteriz/backend/src/services/tracker/syncHandlers.ts';
import { DAY_MS, type Localized } from '@kerteriz/shared/locale';
import type { Mutation } from '@kerteriz/shared/sync';
import type { ApplicationFields, Outcome, Stage } from '@kerteriz/shared/tracker';
import { getRelativeDate } from './relativeTime.ts';

interface SeedApplication {
  company: string;
  /** Used when no seeded posting has this company. */
  role: Localized;
  /** How many days ago the card entered each stage, in order. */
  daysAgoByStage: Partial<Record<Stage, number>>;
  outcome?: Outcome | null;
  hasDetails?: boolean;
}

const CONTROLLER = { tr: 'Finansal Kontrolör', en: 'Financial Controller' };
const BUDGET_MANAGER = { tr: 'Bütçe Yöneticisi', en: 'Budget Manager' };
const ANALYST = { tr: 'Kıdemli Finansal Analist', en: 'Senior Financial Analyst' };
const NOTES = {
  tr: 'Ekip dört kişi, haftada iki gün ofis. Selin Hanım net beklentimi sordu; aralığı görüşmede vereceğim.',
  en: 'Team of four, two office days a week. Selin asked for my net expectation; I will give a range in the interview.',
};

const APPLICATIONS: SeedApplication[] = [
  {
    company: 'Boğaziçi Enerji',
    role: CONTROLLER,
    daysAgoByStage: { saved: 6, applied: 3, recruiter: 0 },
    hasDetails: true,
  },
  { company: 'Lodos Makine', role: BUDGET_MANAGER, daysAgoByStage: { saved: 11, applied: 9 } },
  { company: 'Kuzey Sigorta', role: ANALYST, daysAgoByStage: { saved: 2, applied: 1 } },
  { company: 'Meltem Perakende', role: BUDGET_MANAGER, daysAgoByStage: { applied: 4 } },
  { company: 'Ilgaz Otomotiv', role: CONTROLLER, daysAgoByStage: { saved: 1 } },
  { company: 'Sedir Yazılım', role: ANALYST, daysAgoByStage: { saved: 3 } },
  { company: 'Palandöken İlaç', role: BUDGET_MANAGER, daysAgoByStage: { applied: 19, recruiter: 12, hm: 5 } },
  {
    company: 'Karya Tekstil',
    role: CONTROLLER,
    daysAgoByStage: { applied: 34, recruiter: 27, hm: 18, onsite: 9, offer: 2 },
  },
  {
    company: 'Likya Turizm',
    role: ANALYST,
    daysAgoByStage: { applied: 48, recruiter: 40, closed: 31 },
    outcome: 'rejected',
  },
  {
    company: 'Yakamoz Denizcilik',
    role: CONTROLLER,
    daysAgoByStage: { applied: 55, closed: 24 },
    outcome: 'no_response',
  },
];

async function buildDetails(context: UserContext): Promise<ApplicationFields> {
  const interviewDate = getRelativeDate(context, 4);
  return {
    notes: NOTES[context.user.language],
    contactName: 'Selin Aydın',
    contactEmail: 'selin.aydin@example.com',
    nextEventAt: `${interviewDate}T14:00:00+03:00`,
    nextEventType: 'interview',
    cvVersionId: (await findActiveCv(context))?.id ?? null,
  };
}

function buildMoves(
  now: Date,
  { daysAgoByStage, outcome = null }: SeedApplication,
  fields: ApplicationFields,
): Mutation[] {
  const recordId = randomUUID();
  return Object.entries(daysAgoByStage).map(([stage, daysAgo]) => ({
    id: randomUUID(),
    entity: 'application',
    recordId,
    operation: 'upsert',
    fields: { ...fields, stage, outcome },
    editedAt: new Date(now.getTime() - daysAgo * DAY_MS).toISOString(),
  }));
}

export async function seedTracker(context: UserContext): Promise<void> {
  const now = context.getNow();
  const jobs = await listJobs(context);
  const details = await buildDetails(context);
  const mutations = APPLICATIONS.flatMap((application) => {
    const { company, role, hasDetails } = application;
    const jobId = jobs.find((job) => job.company.startsWith(company))?.id;
    const identity = jobId ? { jobId } : { company, role: role[context.user.language] };
    return buildMoves(now, application, hasDetails ? { ...identity, ...details } : identity);
  });
  const results = await applySyncRequest(context, trackerSyncHandlers, { sentAt: now.toISOString(), mutations });
  const error = results.find((result) => result.error)?.error;
  if (error) throw new Error(`A seeded application was rejected: ${error.message}`);
}
