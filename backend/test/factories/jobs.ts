import type { JobDetail } from '@kerteriz/shared/jobs';
import type { TestUser } from '../testBackend.ts';
import { POSTING_TEXTS } from './postingText.ts';

export async function postJob(
  { client, language }: TestUser,
  postingText = POSTING_TEXTS.budgetManager[language],
): Promise<JobDetail> {
  return (await client.post('/jobs').send({ postingText }).expect(200)).body as JobDetail;
}
