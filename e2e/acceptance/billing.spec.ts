import { DAY_MS } from '@kerteriz/shared/locale';
import { checkDueSubscriptions } from '../../backend/src/services/billing/subscriptionChecks.ts';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';

const PRO_NEEDED = loadMessages('en').common.locked.planNeeded.replace('{{plan}}', 'Pro');

test('a purchase in the upgrade sheet unlocks the screen in place', async ({ app, page, createUser }) => {
  const user = await createUser();
  await app.open('/negotiation', user);
  await expect(page.getByText(PRO_NEEDED)).toBeVisible();

  await page.getByRole('button', { name: 'Unlock with Pro' }).click();
  await page.getByRole('button', { name: 'Switch to Pro' }).click();

  await expect(page.getByText(PRO_NEEDED)).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await user.client.get('/me')).body.plan).toBe('pro');
});

async function payWithoutConfirmation(page) {
  await page.route('**/billing/purchases', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Switch to Standard' }).click();
  await expect(page.getByText('Do not pay again')).toBeVisible();
}

async function cancelSubscription(page) {
  await page.getByRole('button', { name: 'Cancel subscription' }).click();
  await page.getByRole('button', { name: 'Cancel in the App Store' }).click();
}

test('restore delivers a purchase that did not reach the backend', async ({ app, page, createUser }) => {
  await app.open('/plan', await createUser());
  await payWithoutConfirmation(page);

  await page.getByRole('button', { name: 'Restore purchases', exact: true }).click();

  await expect(page.getByText('Your Standard subscription renews on')).toBeVisible();
  await expect(page.getByText('Do not pay again')).toBeHidden();
});

test('the payment warning does not return after a restore and a cancellation', async ({ app, page, createUser }) => {
  await app.open('/plan', await createUser());
  await payWithoutConfirmation(page);

  await page.getByRole('button', { name: 'If a plan you paid for is missing' }).click();
  await cancelSubscription(page);

  await expect(page.getByRole('button', { name: 'Subscribe again' })).toBeVisible();
  await expect(page.getByText('Do not pay again')).toBeHidden();
});

test('a cancelled plan lasts to the end of its period', async ({ app, page, backend, createUser }) => {
  await app.open('/plan', await createUser());
  await page.getByRole('button', { name: 'Switch to Standard' }).click();

  await cancelSubscription(page);
  await expect(page.getByText('Cancelled. Your Standard subscription lasts until')).toBeVisible();

  backend.setNow(new Date(Date.now() + 32 * DAY_MS));
  await checkDueSubscriptions(backend.dependencies);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Free' })).toBeVisible();
});
