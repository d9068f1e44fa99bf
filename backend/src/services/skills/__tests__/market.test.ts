import { JOB_FUNCTIONS } from '@kerteriz/shared/career';
import { DAY_MS } from '@kerteriz/shared/locale';
import { eq } from 'drizzle-orm';
import intersection from 'lodash/intersection.js';
import { expect, it } from 'vitest';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { jobs } from '../../../db/schema/jobs.ts';
import { createJob } from '../../jobs/jobs.ts';
import { saveOnboardingProfile } from '../../onboarding/profiles.ts';
import { refreshSkillTrends } from '../trends.ts';

const backend = await setUpBackend();
const { client } = await backend.createUser({ language: 'en' });
const listMarketSkills = async (jobFunction) =>
  (await client.get(`/market-skills?function=${jobFunction}`).expect(200)).body.items;

async function listTrendNames(jobFunction) {
  await refreshSkillTrends(backend.dependencies);
  return (await listMarketSkills(jobFunction))
    .filter(({ source }) => source.name.includes('Kerteriz'))
    .map(({ name }) => name);
}

async function createUsersWithPostings({ jobFunction, tools, userCount = 20, postingCount = 1, ageDays = 0 }) {
  const postingText = `Specialist\nRequirements\n- Daily use of ${tools}`;
  const createdAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  for (let userIndex = 0; userIndex < userCount; userIndex += 1) {
    const { context, id } = await backend.createUser();
    await saveOnboardingProfile(context, { function: jobFunction, yearsExp: 3, city: 'Bursa', target: 'new_job' });
    for (let index = 0; index < postingCount; index += 1) await createJob(context, { postingText });
    await context.db.update(jobs).set({ createdAt }).where(eq(jobs.userId, id));
  }
}

it('lists at least eight skills per function and shares at most half with any other', async () => {
  const idLists = (await Promise.all(JOB_FUNCTIONS.map(listMarketSkills))).map((items) =>
    items.map(({ keywordId }) => keywordId),
  );

  for (const ids of idLists) {
    const sharedCounts = idLists.filter((other) => other !== ids).map((other) => intersection(ids, other).length);
    expect(ids.length).toBeGreaterThanOrEqual(8);
    expect(Math.max(...sharedCounts)).toBeLessThanOrEqual(ids.length / 2);
  }
});

it('publishes a trend only from 20 distinct users', async () => {
  await createUsersWithPostings({ jobFunction: 'finance', tools: 'Anaplan', userCount: 19, postingCount: 2 });
  expect(await listTrendNames('finance')).toEqual([]);

  await createUsersWithPostings({ jobFunction: 'finance', tools: 'Anaplan', userCount: 1 });

  expect([await listTrendNames('finance'), await listTrendNames('sales')]).toEqual([['Anaplan'], []]);
});

it('omits a skill whose share did not rise', async () => {
  await createUsersWithPostings({ jobFunction: 'hr', tools: 'Excel', ageDays: 120 });
  await createUsersWithPostings({ jobFunction: 'hr', tools: 'Excel and Tableau' });

  expect(await listTrendNames('hr')).toEqual(['Tableau']);
});
