import { postOffer } from '../../backend/test/factories/negotiation.ts';
import { expect, test } from '../support/fixtures.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function addOffer(page, company, amountType, amount) {
  await page.getByRole('button', { name: 'Add an offer' }).click();
  await page.getByLabel('Company').fill(company);
  await page.getByRole('tab', { name: amountType }).click();
  await page.getByLabel(`Monthly ${amountType} salary`).fill(amount);
  await page.getByRole('button', { name: 'Assess the offer' }).click();
  await expect(page.getByRole('button', { name: 'Show me what to say' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('a Pro user compares a gross and a net offer and copies both scripts', async ({
  app,
  page,
  backend,
  createUser,
}) => {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  backend.setNow('2027-01-08T09:00:00Z');
  await app.open('/negotiation', await createUser({ plan: 'pro', seed: 'cv' }));

  await addOffer(page, 'Kuzey Sigorta', 'gross', '150.000');
  await addOffer(page, 'Poyraz Ambalaj', 'net', '105,000');
  await expect(page.getByText(/leads by ₺8,041 in January.*Poyraz Ambalaj pays ₺30,198 net more/)).toBeVisible();

  await page.getByRole('button', { name: /Kuzey Sigorta/ }).click();
  await page.getByRole('button', { name: 'Show me what to say' }).click();
  await page.getByRole('button', { name: 'Copy the e-mail' }).click();
  await expect.poll(readClipboard).toContain('Reduced overdue receivables by 27%');
  await page.getByRole('tab', { name: 'Call' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await page.getByRole('button', { name: 'Copy the call script' }).click();
  await expect.poll(readClipboard).toContain('Bütçemiz bu kadar');
});

test('the call script plays', async ({ app, page, createUser }) => {
  const user = await createUser({ plan: 'pro' });
  const offer = await postOffer(user);
  await app.open(`/negotiation/${offer.id}`, user);

  await page.getByRole('tab', { name: 'Call' }).click();
  await page.getByRole('button', { name: 'Listen to the call script' }).click();

  await expect(page.getByText(/^0:0[2-9] \/ /)).toBeVisible();
});

test('acceptance check 8: a Free user sees Negotiation locked with the plan needed', async ({
  app,
  page,
  createUser,
}) => {
  await app.open('/negotiation', await createUser({ plan: 'free' }));

  await expect(page.getByText(/Pro plan/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add an offer' })).toBeHidden();
});
