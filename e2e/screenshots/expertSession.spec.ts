import { DAY_MS, getIstanbulDate } from '@kerteriz/shared/locale';
import { scheduleExpertSession } from '../../backend/src/services/expert-session/scheduling.ts';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates } from '../support/screenStates.ts';

test('expert session', async ({ app, page, backend, language, capture, createUser }) => {
  const { expertSession, billing } = loadMessages(language);
  const { form } = expertSession;
  const user = await createUser();
  await app.open('/expert-session', user);
  await expect(page.getByText(expertSession.locked.title)).toBeVisible();
  await capture('expert-session/locked');

  await page.getByRole('button', { name: 'Premium' }).click();
  await expect(page.getByRole('button', { name: billing.purchase.premium })).toBeEnabled();
  await capture('billing/upgrade-feature');

  await page.getByRole('button', { name: billing.purchase.premium }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel(form.topic).fill(form.topicPlaceholder);
  await page.getByLabel(form.preferredTimes).fill(form.preferredTimesPlaceholder);
  await capture('expert-session/form');

  await page.getByRole('button', { name: form.submit }).click();
  await expect(page.getByText(expertSession.requestedTitle)).toBeVisible();
  await capture('expert-session/requested');

  const [{ id }] = (await user.client.get('/expert-sessions')).body.items;
  const time = new Date(`${getIstanbulDate(new Date(Date.now() + 4 * DAY_MS))}T19:30:00+03:00`);
  await scheduleExpertSession(backend.dependencies, { id, time, meetingUrl: 'https://meet.kerteriz.example/room' });
  await page.reload();
  await expect(page.getByRole('button', { name: expertSession.join })).toBeVisible();
  await capture('expert-session/scheduled');

  await page.getByRole('button', { name: expertSession.cancel }).click();
  await capture('expert-session/cancel');

  await page.getByRole('button', { name: expertSession.cancelConfirm }).click();
  await expect(page.getByLabel(form.topic)).toBeEmpty();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('expert-session/cancelled');
});

test('expert session states', async ({ app, page, language, capture, createUser }) => {
  const { expertSession } = loadMessages(language);
  const { form } = expertSession;
  const screen = { path: '/expert-session', apiPath: '/expert-sessions', name: 'expert-session/state' };
  const user = await createUser({ plan: 'premium' });
  await captureLoadingStates({ app, language, capture }, { ...screen, user });

  await page.getByLabel(form.topic).fill(`${form.topicPlaceholder} `.repeat(8));
  await page.getByLabel(form.preferredTimes).fill(form.preferredTimesPlaceholder);
  await app.setOffline(true);
  await capture('expert-session/offline');

  await app.setOffline(false);
  await page.getByRole('button', { name: form.submit }).click();
  await expect(page.getByText(expertSession.requestedTitle)).toBeVisible();
  await capture('expert-session/long-topic');
});
