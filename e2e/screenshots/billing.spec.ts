import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';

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

  await page.getByRole('button', { name: billing.manage.restore }).click();
  await expect(page.getByRole('button', { name: billing.manage.cancel })).toBeVisible();
  await capture('billing/plan-pro');

  await page.getByRole('button', { name: billing.manage.cancel }).click();
  await capture('billing/cancel');
});
