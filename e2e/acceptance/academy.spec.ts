import { DAY_MS } from '@kerteriz/shared/locale';
import { expect, test } from '../support/fixtures.ts';

const GRADUATE_ANSWERS = { function: 'finance', yearsExp: 0, city: 'Ankara', target: 'first_job' };

test('a graduate on the Free plan finishes the first week', async ({ app, page, backend, createUser }) => {
  const user = await createUser({ seed: 'cv', plan: 'free' });
  await user.client.put('/onboarding-profile').send(GRADUATE_ANSWERS).expect(200);
  // The first daily action is always a CV fix, so the test starts on the second day.
  backend.setNow(new Date(Date.now() - DAY_MS).toISOString());
  await user.client.get('/daily-actions').expect(200);
  backend.setNow(null);
  await app.open('/', user);

  await expect(page.getByText('Academy, week 1: List everything you have done.')).toBeVisible();
  await page.getByRole('button', { name: 'Start the task' }).click();
  await page.getByRole('checkbox', { name: 'List everything you have done' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Today’s step is done')).toBeVisible();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: /Week 1 · Write your first CV/ }).click();
  await page.getByRole('checkbox', { name: 'Create your first CV' }).click();
  await page.getByRole('button', { name: 'Read the reasons for your ATS score' }).click();
  await expect(page.getByRole('tab', { name: 'ATS', selected: true })).toBeVisible();
  await page.goBack();
  await page.getByRole('checkbox', { name: 'Read the reasons for your ATS score' }).click();

  await expect(page.getByText('Week 2 of 12')).toBeVisible();
  await expect.poll(async () => (await user.client.get(`/academy-progress/${user.id}`)).body.week).toBe(2);
});

test('an unvisited Academy opens offline', async ({ app, page, createUser }) => {
  await app.open('/', await createUser());
  for (const cachedText of ['read-ats-score', 'tasksDone']) await expect.poll(app.readStorage).toContain(cachedText);

  await app.setOffline(true);
  await app.open('/academy');

  await expect(page.getByRole('checkbox', { name: 'Create your first CV' })).toBeVisible();
});

test('two devices keep both tasks', async ({ app, page, secondApp, createUser }) => {
  const user = await createUser();
  const firstTask = page.getByRole('checkbox').first();
  await app.open('/academy', user);
  await firstTask.waitFor();
  await app.setOffline(true);
  await firstTask.click();

  await secondApp.open('/academy', user);
  const syncResponse = secondApp.page.waitForResponse('**/sync');
  await secondApp.page.getByRole('checkbox').last().click();
  await syncResponse;
  await app.setOffline(false);

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});
