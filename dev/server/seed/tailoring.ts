import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { listJobs } from '@kerteriz/backend/src/services/jobs/jobs.ts';
import { writeCoverLetter } from '@kerteriz/backend/src/services/tailoring/coverLetters.ts';
import { tailorCv } from '@kerteriz/backend/src/services/tailoring/tailorCv.ts';
import { getUsage } from '@kerteriz/backend/src/services/usage/usage.ts';

export async function seedTailoring(userContext: UserContext): Promise<void> {
  const context = { ...userContext, languageModel: null };
  const job = (await listJobs(context)).find(({ company }) => company.startsWith('Boğaziçi'));
  if (!job) return;
  await writeCoverLetter(context, job.id);

  // A Free user keeps their only tailoring, and a preset counter keeps its value.
  const { tailoredCvs } = await getUsage(context);
  if (context.user.plan !== 'free' && tailoredCvs === 0) await tailorCv(context, job.id);
}
