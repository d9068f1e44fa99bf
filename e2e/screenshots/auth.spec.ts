import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';

test('sign-in', async ({ app, page, language, capture }) => {
  const { auth } = loadMessages(language);
  await app.open();
  await expect(page.getByText(auth.welcome.subtitle)).toBeVisible();
  await capture('auth/welcome');

  await page.getByRole('button', { name: auth.welcome.continueWithEmail }).click();
  await page.getByRole('textbox').fill('elif@');
  await page.getByRole('button', { name: auth.email.send }).click();
  await capture('auth/email-invalid');

  await page.getByRole('textbox').fill('elif.kaya@example.com');
  await app.setOffline(true);
  await capture('auth/email-offline');
  await app.setOffline(false);
  await page.getByRole('button', { name: auth.email.send }).click();
  await page.getByLabel(auth.code.label).fill('481');
  await capture('auth/code');

  await page.getByLabel(auth.code.label).fill('000000');
  await expect(page.getByText(auth.code.wrong)).toBeVisible();
  await capture('auth/code-wrong');
});

test('unknown route', async ({ app, page, language, capture, createUser }) => {
  await app.open('/unknown-route', await createUser());
  await expect(page.getByText(loadMessages(language).common.notFound.title)).toBeVisible();
  await capture('auth/not-found');
});

test('crash screen', async ({ app, page, language, capture, createUser }) => {
  const { common } = loadMessages(language);
  await page.route('**/academy-weeks', (route) => route.fulfill({ json: { items: [null] } }));
  await app.open('/academy', await createUser());
  await expect(page.getByText(common.crash.title)).toBeVisible();
  await capture('auth/crash');

  expect(app.loggedProblems.splice(0).join()).toContain('TypeError');

  await page.unroute('**/academy-weeks');
  await page.getByRole('button', { name: common.crash.restart }).click();
  await expect(page.getByRole('tab', { name: common.tabs.index, selected: true })).toBeVisible();
});
