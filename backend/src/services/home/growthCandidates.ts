import { selectQueuedFixes, type CvFix } from '@kerteriz/shared/cv-studio';
import { getIstanbulDate, type Language } from '@kerteriz/shared/locale';
import { truncateText } from '@kerteriz/shared/text';
import { desc } from 'drizzle-orm';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { jobs } from '../../db/schema/jobs.ts';
import { DAILY_ACTION_MESSAGES } from '../../locales/home.ts';
import { loadCvLines } from '../coach/activeCv.ts';
import { findActiveCv } from '../cv-studio/versions.ts';
import { listSalaryEntries } from '../logbook/logEntries.ts';
import { getPersonas } from '../onboarding/persona.ts';
import { findOnboardingAnswers, isSeekingFirstJob } from '../onboarding/profiles.ts';
import { buildOwnerFilter } from '../sync/records.ts';
import type { Candidate, CandidateContext } from './candidate.ts';

const MAX_LINE_QUOTE_LENGTH = 48;

export async function findMissingCv(context: CandidateContext): Promise<Candidate[]> {
  if ((await loadCvLines(context)).length > 0) return [];
  const messages = DAILY_ACTION_MESSAGES[context.user.language];
  return (await isSeekingFirstJob(context))
    ? [{ subjectKey: '', text: messages.buildCv, target: '/cv-builder' }]
    : [{ subjectKey: '', text: messages.uploadCv, target: '/cv-import' }];
}

/** The `lineText` of an insertion or a move is only its anchor, so it is not quoted. */
function describeFix({ kind, operation, lineText, advice }: CvFix, language: Language): string {
  const messages = DAILY_ACTION_MESSAGES[language];
  const editsLine = kind !== 'keyword' && (operation.type === 'replace' || operation.type === 'remove');
  const lineQuote = truncateText(lineText.replace(/\.$/, ''), MAX_LINE_QUOTE_LENGTH);
  const hasQuote = advice.startsWith('“') || advice.includes(lineQuote);
  if (editsLine && !hasQuote) return messages.lineFix(lineQuote, advice);
  return advice.includes('CV') ? advice : messages.documentFix(advice);
}

/** A fix gets a new id in each version, so its subject is its kind with its keyword or line. */
export async function findCvFixes(context: CandidateContext): Promise<Candidate[]> {
  return selectQueuedFixes((await findActiveCv(context))?.fixes ?? []).map((fix) => ({
    subjectKey: `${fix.kind}:${fix.keyword?.id ?? fix.lineId}`,
    text: describeFix(fix, context.user.language),
    target: `/cv?fixId=${fix.id}`,
  }));
}

const selectLatestJob = defineUserQuery('get_latest_job', {}, (parameters) =>
  selectJson({ createdAt: jobs.createdAt })
    .from(jobs)
    .where(buildOwnerFilter(parameters, jobs))
    .orderBy(desc(jobs.createdAt))
    .limit(1),
);

async function hasAnalyzedPostingToday(context: CandidateContext): Promise<boolean> {
  const [row] = await selectLatestJob(context);
  return getIstanbulDate(new Date(row?.createdAt ?? 0)) === context.today;
}

export async function findPostingToAnalyze(context: CandidateContext): Promise<Candidate[]> {
  if (await hasAnalyzedPostingToday(context)) return [];
  const { user } = context;
  const profile = await findOnboardingAnswers(context);
  const messages = DAILY_ACTION_MESSAGES[user.language];
  const text = profile
    ? messages.analysePosting(getPersonas(profile, user.language).target.title)
    : messages.analyseAnyPosting;
  return [{ subjectKey: '', text, target: '/postings/new' }];
}

export async function findLogbookUpdate(context: CandidateContext): Promise<Candidate[]> {
  const messages = DAILY_ACTION_MESSAGES[context.user.language];
  const needsSalary = !(await isSeekingFirstJob(context)) && (await listSalaryEntries(context)).length === 0;
  return [
    {
      subjectKey: needsSalary ? 'salary' : 'progress',
      text: needsSalary ? messages.logSalary : messages.logProgress,
      target: '/logbook',
    },
  ];
}
