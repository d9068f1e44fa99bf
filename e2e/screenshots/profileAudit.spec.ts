import { PROFILE_TEXTS } from '../../backend/test/factories/profileText.ts';
import { expect } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { test } from '../support/modelFixtures.ts';
import { captureLoadingStates } from '../support/screenStates.ts';

test('profile audit', async ({ app, page, model, language, capture, createUser }) => {
  const { profileAudit, common } = loadMessages(language);
  model.setReplies({ isHanging: true }, { json: { headline: '', about: '', activity: '' } });
  await app.open('/profile-audit', await createUser({ plan: 'standard', seed: 'cv' }));
  await expect(page.getByText(profileAudit.form.intro)).toBeVisible();
  await capture('profile-audit/form');

  await page.getByRole('textbox', { name: profileAudit.sections.headline }).fill(PROFILE_TEXTS.weak[language].headline);
  await page.getByRole('textbox', { name: profileAudit.sections.about }).fill(PROFILE_TEXTS.medium[language].about);
  await page.getByRole('button', { name: profileAudit.form.submit }).click();
  await page.getByText(common.errors.coach_timeout.title).waitFor();
  await capture('profile-audit/timed-out');

  await page.getByRole('button', { name: common.actions.retry }).click();
  await expect(page.getByText(profileAudit.result.rewrite)).toBeVisible();
  await capture('profile-audit/result');

  for (const section of ['about', 'activity']) {
    await page.getByRole('tab', { name: profileAudit.sections[section] }).click();
    await capture(`profile-audit/result-${section}`);
  }
});

test('strong profile offline', async ({ app, page, model, language, capture, createUser }) => {
  const user = await createUser({ plan: 'standard', seed: 'cv' });
  model.setReplies({ json: PROFILE_TEXTS.strong[language] });
  await user.client.post('/profile-audits').send(PROFILE_TEXTS.strong[language]);
  await app.open('/profile-audit', user);
  await expect(page.getByText(loadMessages(language).profileAudit.result.kept).first()).toBeVisible();
  await app.setOffline(true);
  await capture('profile-audit/strong-offline');
});

test('locked profile audit', async ({ app, page, language, capture, createUser }) => {
  await app.open('/profile-audit', await createUser());
  await expect(page.getByText(loadMessages(language).profileAudit.heading)).toBeVisible();
  await capture('profile-audit/locked');
});

test('loading, error and read-only', async ({ app, page, language, capture, createUser }) => {
  const { profileAudit } = loadMessages(language);
  const user = await createUser({ plan: 'standard', deletionRequestedAt: new Date().toISOString() });
  const screen = { user, path: '/profile-audit', apiPath: '/profile-audits', name: 'profile-audit/state' };
  await captureLoadingStates({ app, language, capture }, screen);
  await expect(page.getByRole('button', { name: profileAudit.form.submit })).toBeDisabled();
  await capture('profile-audit/read-only-no-cv');
});
