import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates } from '../support/screenStates.ts';

test('Home with data', async ({ app, page, language, capture, createUser }) => {
  const { home, reminders } = loadMessages(language);
  await app.open('/', await createUser({ plan: 'pro', seed: 'history' }));
  await expect(page.getByText(home.ats.title)).toBeVisible();
  await expect(page.getByText(home.action.open)).toBeVisible();
  await capture('home/filled');

  await app.setOffline(true);
  await page.getByRole('button', { name: home.action.markDone, exact: true }).click();
  await capture('home/done-offline');

  await page.getByRole('button', { name: home.action.remindDaily }).click();
  await app.setOffline(false);
  await app.open('/settings/notifications');
  await expect(page.getByText(reminders.daily.time)).toBeVisible();
  await capture('home/reminders');

  await page.addInitScript(() => Object.assign(globalThis, { testNotificationsDenied: true }));
  await page.reload();
  await expect(page.getByText(reminders.denied.title)).toBeVisible();
  await capture('home/reminders-denied');
});

test('Home of a new user', async ({ app, page, language, capture, createUser }) => {
  const { home } = loadMessages(language);
  const screen = { user: await createUser(), path: '/', apiPath: '/daily-actions', name: 'home/action' };
  await captureLoadingStates({ app, language, capture }, screen);
  await expect(page.getByText(home.action.open)).toBeVisible();
  await capture('home/no-cv');

  await app.open('/', await createUser({ seed: 'cv' }));
  await expect(page.getByText(home.action.buttons.cvFix)).toBeVisible();
  await capture('home/cv-fix');
});

test('Home of a read-only account', async ({ app, page, language, capture, createUser }) => {
  await app.open('/', await createUser({ seed: 'cv', deletionRequestedAt: new Date().toISOString() }));
  await expect(page.getByText(loadMessages(language).home.ats.title)).toBeVisible();
  await capture('home/read-only');
});
