import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';

test('the 50th salary lookup shows a band and the 51st opens the upgrade sheet', async ({ app, page, createUser }) => {
  const user = await createUser({ plan: 'standard', usage: { salaryLookups: 49 } });
  await app.open('/salary', user);
  await page.getByRole('button', { name: 'Show the band' }).click();
  await expect(page.getByText('Monthly gross equivalent')).toBeVisible();

  await page.getByRole('button', { name: /^Grade/ }).click();
  await page.getByRole('radio', { name: 'G5 Team Lead' }).click();
  await page.getByRole('button', { name: 'Show the band' }).click();

  await expect(
    page.getByRole('dialog', { name: loadMessages('en').billing.upgrade.meters.salaryLookups }),
  ).toBeVisible();
  expect((await user.client.get('/usage')).body.salaryLookups).toBe(50);
});
