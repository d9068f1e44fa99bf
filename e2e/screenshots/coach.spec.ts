import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates } from '../support/screenStates.ts';

test('coach tab', async ({ app, page, language, capture, createUser }) => {
  const { cases, coach, common } = loadMessages(language);
  const user = await createUser({ plan: 'pro', seed: 'history' });
  await captureLoadingStates(
    { app, capture },
    { user, path: '/coach', apiPath: '/case-attempts', name: 'coach/tab', retryLabel: common.actions.retry },
  );
  await expect(page.getByText(`· ${cases.title}`).first()).toBeVisible();
  await page.getByRole('heading', { name: coach.interview.voiceTitle }).scrollIntoViewIfNeeded();
  await capture('coach/tab');
});

test('coach tab at the limit', async ({ app, page, language, capture, createUser }) => {
  await app.open('/coach', await createUser({ plan: 'pro', usage: { voiceMocks: 8, salaryLookups: 50 } }));
  await expect(page.getByText(loadMessages(language).coach.interview.startText)).toBeVisible();
  await capture('coach/at-limit');
});

test('locked coach tab', async ({ app, page, language, capture, createUser }) => {
  await app.open('/coach', await createUser());
  await expect(page.getByText(loadMessages(language).coach.recent.empty)).toBeVisible();
  await capture('coach/locked');

  await app.setOffline(true);
  await capture('coach/offline');
});
