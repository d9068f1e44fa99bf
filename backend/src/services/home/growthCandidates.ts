import { selectQueuedFixes } from '@kerteriz/shared/cv-studio';
import { truncateText } from '@kerteriz/shared/text';
import { DAILY_ACTION_MESSAGES } from '../../locales/home.ts';
import { findActiveCv } from '../cv-studio/versions.ts';
import { listSalaryEntries } from '../logbook/logEntries.ts';
import { getPersonas } from '../onboarding/persona.ts';
import type { Candidate, CandidateContext } from './candidate.ts';

const MAX_LINE_QUOTE_LENGTH = 48;

export async function findMissingCv(context: CandidateContext): Promise<Candidate[]> {
  if (await findActiveCv(context)) return [];
  const messages = DAILY_ACTION_MESSAGES[context.user.language];
  return context.profile?.target === 'first_job'
    ? [{ subjectKey: '', text: messages.buildCv, target: '/cv-builder' }]
    : [{ subjectKey: '', text: messages.uploadCv, target: '/cv-import' }];
}

/** A fix gets a new id in each version, so its subject is its kind with its keyword or line. */
export async function findCvFixes(context: CandidateContext): Promise<Candidate[]> {
  const messages = DAILY_ACTION_MESSAGES[context.user.language];
  return selectQueuedFixes((await findActiveCv(context))?.fixes ?? []).map((fix) => {
    const lineQuote = truncateText(fix.lineText.replace(/\.$/, ''), MAX_LINE_QUOTE_LENGTH);
    const isSelfContained = fix.advice.includes('“') || fix.kind === 'keyword';
    return {
      subjectKey: `${fix.kind}:${fix.keyword?.id ?? fix.lineId}`,
      text: isSelfContained ? fix.advice : messages.cvFix(lineQuote, fix.advice),
      target: `/cv?fixId=${fix.id}`,
    };
  });
}

export async function findPostingToAnalyse({ profile, user }: CandidateContext): Promise<Candidate[]> {
  const messages = DAILY_ACTION_MESSAGES[user.language];
  const text = profile
    ? messages.analysePosting(getPersonas(profile, user.language).target.title)
    : messages.analyseAnyPosting;
  return [{ subjectKey: '', text, target: '/postings/new' }];
}

export async function findLogbookUpdate(context: CandidateContext): Promise<Candidate[]> {
  const messages = DAILY_ACTION_MESSAGES[context.user.language];
  const needsSalary = context.profile?.target !== 'first_job' && (await listSalaryEntries(context)).length === 0;
  return [
    {
      subjectKey: needsSalary ? 'salary' : 'progress',
      text: needsSalary ? messages.logSalary : messages.logProgress,
      target: '/logbook',
    },
  ];
}
