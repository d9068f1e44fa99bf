import type { CvLine } from '@kerteriz/shared/cv';
import { requireFound } from '../../src/errors.ts';
import { parseCvText } from '../../src/services/cv-files/parseCvText.ts';
import { createCvVersion } from '../../src/services/cv-studio/versions.ts';
import { createJob } from '../../src/services/jobs/jobs.ts';
import type { TestUser } from '../testBackend.ts';
import { CV_TEXTS } from './cvText.ts';
import { POSTING_TEXTS } from './postingText.ts';

interface Applicant extends TestUser {
  jobId: string;
  lines: CvLine[];
  /** Returns the id of the first CV line that contains `text`. */
  getLineId(text: string): string;
}

/** Gives `user` an active CV and one analysed job. */
export async function createApplicant(
  user: TestUser,
  { cvText = CV_TEXTS[user.language], postingText = POSTING_TEXTS.budgetManager[user.language] } = {},
): Promise<Applicant> {
  const { lines } = await createCvVersion(user.context, {
    lines: parseCvText(cvText).lines,
    title: 'CV',
    origin: 'import',
  });
  const job = await createJob(user.context, { postingText });
  const getLineId = (text: string): string =>
    requireFound(
      lines.find((line) => line.text.includes(text)),
      `line "${text}"`,
    ).id;
  return { ...user, jobId: job.id, lines, getLineId };
}
