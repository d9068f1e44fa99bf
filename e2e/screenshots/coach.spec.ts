import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates } from '../support/screenStates.ts';

test('coach tab', async ({ app, page, language, capture, createUser }) => {
  const { cases } = loadMessages(language);
  await app.open('/coach', await createUser({ plan: 'pro', seed: 'history' }));
  await expect(page.getByText(`· ${cases.title}`).first()).toBeVisible();
  await capture('coach/tab');
});

test('coach tab at the limit', async ({ app, page, language, capture, createUser }) => {
  await app.open('/coach', await createUser({ plan: 'pro', usage: { voiceMocks: 8, salaryLookups: 50 } }));
  await expect(page.getByText(loadMessages(language).coach.interview.startText)).toBeVisible();
  await capture('coach/at-limit');
});

test('locked coach tab', async ({ app, page, language, capture, createUser }) => {
  const { coach } = loadMessages(language);
  const screen = { user: await createUser(), path: '/coach', apiPath: '/case-attempts', name: 'coach/tab' };
  await captureLoadingStates({ app, language, capture }, screen);
  await expect(page.getByText(coach.recent.empty)).toBeVisible();
  await capture('coach/locked');

  await app.setOffline(true);
  await capture('coach/offline');
});
