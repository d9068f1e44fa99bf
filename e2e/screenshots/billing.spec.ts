import { POSTING_TEXTS } from '../../backend/test/factories/postingText.ts';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates } from '../support/screenStates.ts';

test('Plan screen', async ({ app, page, language, capture, createUser }) => {
  const { billing } = loadMessages(language);
  await app.open('/plan', await createUser({ usage: { tailoredCvs: 1 } }));
  await page.getByRole('radio', { name: billing.picker.pro }).click();
  await expect(page.getByRole('button', { name: billing.purchase.pro })).toBeEnabled();
  await capture('billing/plan-free');

  await page.route('**/billing/purchases', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: billing.purchase.pro }).click();
  await expect(page.getByText(billing.errors.purchase_unconfirmed.title)).toBeVisible();
  await capture('billing/plan-unconfirmed');

  await page.getByRole('button', { name: billing.manage.restoreHint }).click();
  await expect(page.getByRole('button', { name: billing.manage.cancel })).toBeVisible();
  await capture('billing/plan-pro');

  await page.getByRole('button', { name: billing.manage.cancel }).click();
  await capture('billing/cancel');

  await page.getByRole('button', { name: billing.stores.apple }).click();
  await expect(page.getByRole('button', { name: billing.purchase.resubscribe })).toBeEnabled();
  await capture('billing/plan-cancelled');
});

test('Plan screen states', async ({ app, page, language, capture, createUser }) => {
  const { billing } = loadMessages(language);
  const user = await createUser({ plan: 'standard' });
  const screen = { user, path: '/plan', apiPath: '/billing', name: 'billing/plan' };
  await captureLoadingStates({ app, language, capture }, screen);
  await expect(page.getByRole('button', { name: billing.purchase.pro })).toBeEnabled();

  await app.setOffline(true);
  await capture('billing/plan-offline');
});

for (const [plan, tailoredCvs] of Object.entries({ free: 1, standard: 30 })) {
  test(`upgrade sheet at the limit of ${plan}`, async ({ app, page, language, capture, createUser }) => {
    const { billing, tailoring } = loadMessages(language);
    const user = await createUser({ plan, usage: { tailoredCvs }, seed: 'cv' });
    const { body: job } = await user.client
      .post('/jobs')
      .send({ postingText: POSTING_TEXTS.budgetManager[language] })
      .expect(200);
    await app.open(`/postings/${job.id}`, user);
    await page.getByRole('button', { name: tailoring.start.action }).click();
    await expect(page.getByText(billing.upgrade.meters.tailoredCvs)).toBeVisible();
    await capture(`billing/upgrade-limit-${plan}`);
  });
}
