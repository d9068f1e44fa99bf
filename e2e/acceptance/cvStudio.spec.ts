import { expect, test } from '../support/fixtures.ts';

test('acceptance check 2: accepting the fix on a marked line changes it, adds a version and rescores', async ({
  app,
  page,
  createUser,
}) => {
  const user = await createUser({ seed: 'cv' });
  const { body: before } = await user.client.get('/cv-versions');
  await app.open('/cv', user);

  await page.getByRole('button', { name: /results-oriented team player/ }).click();
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(/cash flow management\.$/)).toBeVisible();
  const { body: after } = await user.client.get('/cv-versions');
  expect(after.items[0].atsScore).toBeGreaterThan(before.items[0].atsScore);
  await expect(page.getByRole('img', { name: new RegExp(`ATS score.*${after.items[0].atsScore}`) })).toBeVisible();
  await page.getByRole('tab', { name: 'Versions' }).click();
  await expect(page.getByRole('button', { name: /Elif Kaya CV/ })).toHaveCount(2);
});

test('a number fix writes the typed numbers into the line, and Undo takes them out', async ({
  app,
  page,
  createUser,
}) => {
  await app.open('/cv', await createUser({ seed: 'cv' }));

  await page.getByRole('button', { name: /Fix next/ }).click();
  await page.getByRole('textbox', { name: 'Before' }).fill('9');
  await page.getByRole('textbox', { name: 'After' }).fill('5');
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Cut the month-end close from 9 to 5 days.')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: /Responsible for the month-end close/ })).toBeVisible();
});
