import { expect, test } from '../support/fixtures.ts';
import { excludeInert } from '../support/locators.ts';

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
  const score = page.getByRole('img', { name: new RegExp(`ATS score.*${after.items[0].atsScore}`) });
  await expect(excludeInert(score)).toBeVisible();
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

  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: /Responsible for the month-end close/ })).toBeVisible();
});

test.describe('with the next fix preloaded', () => {
  test.beforeEach(async ({ app, page, createUser }) => {
    await app.open('/cv', await createUser({ seed: 'cv' }));
    await expect(page.getByRole('dialog', { includeHidden: true })).toBeAttached();
  });

  test('no part of the sheet covers the screen', async ({ page }) => {
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await page.getByRole('tab', { name: 'Today' }).click();

    await expect(page).toHaveURL('/');
  });

  test('the fix shows that the connection was lost before it opened', async ({ app, page }) => {
    await app.setOffline(true);

    await page.getByRole('button', { name: /Fix next/ }).click();

    await expect(page.getByRole('dialog').getByRole('button', { name: 'Needs connection' })).toBeDisabled();
  });

  test('a marked line opens its own fix', async ({ page }) => {
    await page.getByRole('button', { name: /results-oriented team player/ }).click();

    await expect(page.getByRole('dialog')).toContainText('results-oriented team player');
    await expect(page.getByRole('button', { name: 'Accept' })).toBeInViewport({ ratio: 1 });
  });

  test('a fix replaces the evidence sheet that opened it', async ({ page }) => {
    await page.getByRole('button', { name: /^Numbers: \d/ }).click();

    await page
      .getByRole('dialog')
      .getByRole('button', { name: /month-end close/ })
      .click();

    await expect(page.getByRole('dialog')).toHaveCount(1);
    await expect(page.getByRole('button', { name: 'Accept' })).toBeInViewport({ ratio: 1 });
  });

  test('a fix that was closed by dragging reopens with the typed number', async ({ page }) => {
    await page.getByRole('button', { name: /Fix next/ }).click();
    await page.getByRole('textbox', { name: 'Before' }).fill('9');
    await page.getByRole('dialog').getByRole('heading').hover();
    await page.mouse.down();
    await page.mouse.move(200, 840, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await page.getByRole('button', { name: /Fix next/ }).click();

    await expect(page.getByRole('textbox', { name: 'Before' })).toHaveValue('9');
  });
});
