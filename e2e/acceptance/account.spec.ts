import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { DAY_MS } from '@kerteriz/shared/locale';
import { purgeDueAccounts } from '../../backend/src/services/account/purge.ts';
import { expect, test } from '../support/fixtures.ts';

async function requestDeletion(page) {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await expect(page.getByText(/You can cancel until .+ Your data will be gone by/)).toBeInViewport();
}

test('acceptance check 10: Export produces a JSON file with applications and logbook entries', async ({
  app,
  page,
  createUser,
}) => {
  const user = await createUser();
  const application = { company: 'Marmara Gıda', role: 'Budget Manager', stage: 'applied' };
  const logEntry = { type: 'cert', title: 'CMA', date: '2026-11-02' };
  await user.client.put(`/applications/${randomUUID()}`).send(application).expect(200);
  await user.client.put(`/log-entries/${randomUUID()}`).send(logEntry).expect(200);
  await app.open('/me', user);
  await page.getByRole('button', { name: 'Settings' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export my data' }).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^kerteriz-[\d-]+\.json$/);
  expect(await json(await download.createReadStream())).toMatchObject({
    applications: [application],
    logEntries: [logEntry],
  });
});

test('a language change needs no restart and reaches the account', async ({ app, page, createUser }) => {
  const user = await createUser();
  await app.open('/settings', user);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();

  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  await expect.poll(async () => (await user.client.get('/me')).body.language).toBe('tr');
});

test('a deletion request can be cancelled', async ({ app, page, createUser }) => {
  const user = await createUser();
  await app.open('/settings', user);
  await requestDeletion(page);

  await page.getByRole('button', { name: 'Keep my account' }).click();

  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeVisible();
  expect((await user.client.get('/me')).body.deletionRequestedAt).toBeNull();
});

test('the purge signs the phone out', async ({ app, page, backend, createUser }) => {
  await app.open('/settings', await createUser());
  await requestDeletion(page);

  backend.setNow(new Date(Date.now() + 7 * DAY_MS));
  await purgeDueAccounts(backend.dependencies);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
});
