import { findPersonName } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import type { CoverLetter } from '@kerteriz/shared/tailoring';
import { and, eq } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { jobs } from '../../db/schema/jobs.ts';
import { coverLetters } from '../../db/schema/tailoring.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { LETTER_WORDING } from '../../locales/coverLetter.ts';
import { coverLetterPrompt } from '../../prompts/coverLetter.ts';
import { requireActiveCv } from '../coach/activeCv.ts';
import { normalizeNameCase, removeLegalForm } from '../coach/names.ts';
import { rewriteWithModel } from '../coach/rewriteWithModel.ts';
import { isFaithfulRewording } from '../fact-guard/index.ts';
import { buildOwnerFilter, getRecord } from '../sync/records.ts';
import { composeLetterBody } from './letterBody.ts';

/** Each rewording is checked against the paragraph that it replaces, so a result cannot move to another employer. */
function rewordBody(context: UserContext, drafts: string[], language: Language): Promise<string[]> {
  return rewriteWithModel(context, {
    prompt: coverLetterPrompt,
    language,
    input: { paragraphs: drafts },
    template: drafts,
    validate: ({ paragraphs }) => ({
      result: drafts.map((draft, index) => {
        const rewording = paragraphs[index]?.trim();
        return rewording && isFaithfulRewording(rewording, draft) ? rewording : draft;
      }),
    }),
  });
}

/** Writes a letter from the active CV, in the CV's language, and stores it in place of the job's previous one. */
export async function writeCoverLetter(context: UserContext, jobId: string): Promise<CoverLetter> {
  const job = await getRecord(context, jobs, jobId);
  const { lines, language } = await requireActiveCv(context);
  const drafts = composeLetterBody(lines, job.keywords);
  if (drafts.length === 0) {
    throw new ApiError('validation_failed', 'The active CV has no job, degree or matching skill', {
      reason: 'cv_required',
    });
  }

  const [firstParagraph, ...otherParagraphs] = await rewordBody(context, drafts, language);
  const { greeting, application, closing, signOff } = LETTER_WORDING[language];
  const signature = `${signOff}\n${findPersonName(lines) ?? ''}`.trim();
  const opening = application({
    company: normalizeNameCase(removeLegalForm(job.company), language),
    role: normalizeNameCase(job.role, language),
  });
  const text = [greeting, `${opening} ${firstParagraph}`, ...otherParagraphs, closing, signature].join('\n\n');

  const letter = { jobId, text, createdAt: context.getNow().toISOString() };
  await context.db
    .insert(coverLetters)
    .values({ ...letter, userId: context.user.id })
    .onConflictDoUpdate({ target: coverLetters.jobId, set: letter });
  return letter;
}

const selectLetter = defineUserQuery('get_cover_letter', { jobId: 'uuid' }, (parameters) =>
  selectJson(pick(coverLetters, 'jobId', 'text', 'createdAt'))
    .from(coverLetters)
    .innerJoin(jobs, eq(jobs.id, coverLetters.jobId))
    .where(and(buildOwnerFilter(parameters, jobs), eq(jobs.id, parameters.jobId))),
);

export async function getCoverLetter(context: UserContext, jobId: string): Promise<CoverLetter> {
  const [letter] = await selectLetter(context, { jobId });
  return requireFound(letter, 'cover letter');
}
