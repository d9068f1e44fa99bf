import { JOB_FUNCTION_LABELS } from '@kerteriz/shared/career';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';

test('onboarding', async ({ app, page, language, capture, createUser }) => {
  test.slow();
  const { onboarding, pay, common } = loadMessages(language);
  const selectOption = (name) => page.getByRole('radio', { name }).click();
  await app.open('/', await createUser({ seed: 'none' }));
  await expect(page.getByText(onboarding.steps.function.title)).toBeVisible();
  await capture('onboarding/function');
  await selectOption(JOB_FUNCTION_LABELS.finance[language]);
  await capture('onboarding/years');
  await selectOption(/^6 /);
  await capture('onboarding/city');
  await selectOption('İstanbul');
  await selectOption(onboarding.targets.switch.title);
  await capture('onboarding/target-function');
  await page.getByRole('button', { name: common.actions.back }).click();
  await selectOption(onboarding.targets.new_job.title);
  await capture('onboarding/target');
  await app.setOffline(true);
  await capture('onboarding/target-offline');
  await app.setOffline(false);

  await page.getByRole('button', { name: common.actions.continue }).click();
  await expect(page.getByText(onboarding.steps.cv.title)).toBeVisible();
  await capture('onboarding/cv');
  await page.getByRole('button', { name: onboarding.skipCv }).click();
  await capture('onboarding/result');
  await page.getByRole('button', { name: pay.source.basis.estimate }).click();
  await capture('onboarding/result-source');
});

test('career profile', async ({ app, page, language, capture, createUser }) => {
  const { onboarding, pay, common } = loadMessages(language);
  const user = await createUser();
  for (const city of ['Ankara', 'Kahramanmaraş']) {
    await user.client
      .put('/onboarding-profile')
      .send({ function: 'operations', yearsExp: 2, city, target: 'promotion' });
  }
  await app.open('/settings/profile', user);
  await expect(page.getByText(pay.band.title)).toBeVisible();
  await capture('onboarding/profile');

  await page.getByRole('button', { name: pay.query.city }).click();
  await page.getByRole('radio', { name: 'Ankara' }).click();
  await page.getByRole('button', { name: common.actions.save }).click();
  await expect(page.getByText(onboarding.profile.saved)).toBeVisible();
  await capture('onboarding/profile-at-limit');
});
