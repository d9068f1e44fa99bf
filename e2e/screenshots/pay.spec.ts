import { JOB_FUNCTION_LABELS } from '@kerteriz/shared/career';
import { seedLogbook } from '../../dev/server/seed/logbook.ts';
import { seedPay } from '../../dev/server/seed/pay.ts';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { mockTimeout } from '../support/mockTimeout.ts';
import { captureLoadingStates } from '../support/screenStates.ts';

test('salary lookup', async ({ app, page, language, capture, createUser }) => {
  test.slow();
  const { pay } = loadMessages(language);
  const submitButton = page.getByRole('button', { name: pay.lookup.submit });
  const user = await createUser({ plan: 'standard' });
  await seedLogbook(user.context);
  await seedPay(user.context);
  await captureLoadingStates(
    { app, language, capture },
    { user, path: '/salary', apiPath: '/salary-lookups', name: 'pay/lookup' },
  );
  await expect(submitButton).toBeVisible();
  await capture('pay/lookup');
  await submitButton.click();
  await expect(page.getByText(pay.band.grossTitle)).toBeVisible();
  await capture('pay/result');

  await page.getByRole('button', { name: pay.query.function }).click();
  await page.getByRole('radio', { name: JOB_FUNCTION_LABELS.software[language] }).click();
  await app.setOffline(true);
  await capture('pay/offline');
  await app.setOffline(false);
  await submitButton.click();
  await page.getByRole('button', { name: pay.source.basis.survey }).click();
  await capture('pay/survey-source');
});

test('salary lookup refusals', async ({ app, page, language, capture, createUser }) => {
  const { pay, common } = loadMessages(language);
  await app.open('/salary', await createUser({ plan: 'free' }));
  await expect(page.getByText(pay.locked.title)).toBeVisible();
  await capture('pay/locked');

  await app.open('/salary', await createUser({ plan: 'standard', deletionRequestedAt: new Date().toISOString() }));
  await expect(page.getByRole('button', { name: pay.lookup.submit })).toBeDisabled();
  await capture('pay/read-only');

  await app.open('/salary', await createUser({ plan: 'standard', usage: { salaryLookups: 50 } }));
  await expect(page.getByText(pay.lookup.intro)).toBeVisible();
  await mockTimeout(page, '/salary-lookups');
  await page.getByRole('button', { name: pay.lookup.submit }).click();
  await expect(page.getByText(common.errors.coach_timeout.title)).toBeVisible();
  await capture('pay/timed-out');
  await page.getByRole('button', { name: common.actions.retry }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('pay/at-limit');
});
