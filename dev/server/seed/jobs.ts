import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { createJob } from '@kerteriz/backend/src/services/jobs/jobs.ts';
import { POSTING_TEXTS } from '@kerteriz/backend/test/factories/postingText.ts';
import { backdateContext } from './relativeTime.ts';

const POSTINGS = [
  { texts: POSTING_TEXTS.dataEngineer, ageInDays: 24 },
  { texts: POSTING_TEXTS.financialController, ageInDays: 18 },
  { texts: POSTING_TEXTS.budgetManager, ageInDays: 11 },
  { texts: POSTING_TEXTS.financialAnalyst, ageInDays: 3 },
];

export async function seedJobs(context: UserContext): Promise<void> {
  for (const { texts, ageInDays } of POSTINGS) {
    await createJob(backdateContext(context, ageInDays), { postingText: texts[context.user.language] });
  }
}
