import { expect, test } from '../support/fixtures.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the rewrite of a weak headline can be copied', async ({ app, page, createUser }) => {
  await app.open('/profile-audit', await createUser({ plan: 'standard', seed: 'cv' }));
  await page.getByRole('textbox', { name: 'Headline' }).fill('Open to work');
  await page.getByRole('button', { name: 'Audit my profile' }).click();

  await page.getByRole('button', { name: 'Copy the Headline text' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^Senior Finance Specialist \| /);
});
