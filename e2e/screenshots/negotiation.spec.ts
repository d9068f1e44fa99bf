import { postOffer } from '../../backend/test/factories/negotiation.ts';
import { seedLogbook } from '../../dev/server/seed/logbook.ts';
import { seedNegotiation } from '../../dev/server/seed/negotiation.ts';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { mockTimeout } from '../support/mockTimeout.ts';
import { captureLoadingStates } from '../support/screenStates.ts';

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView({ container: 'nearest' }));

test('offers', async ({ app, page, language, capture, createUser }) => {
  test.slow();
  const { negotiation, common } = loadMessages(language);
  const user = await createUser({ plan: 'pro', seed: 'cv' });
  await seedNegotiation(user.context);
  await app.open('/negotiation', user);
  await expect(page.getByText(negotiation.comparison.title)).toBeVisible();
  await capture('negotiation/list');
  await scrollToHeading(page, negotiation.comparison.title);
  await capture('negotiation/list-comparison');

  await page.getByRole('button', { name: /Karya Tekstil/ }).click();
  await expect(page.getByText(negotiation.batna.reasons)).toBeVisible();
  await capture('negotiation/offer');
  await page.getByText(negotiation.batna.walkAway).evaluate((label) => label.scrollIntoView({ block: 'start' }));
  await capture('negotiation/offer-verdict');
  for (const [sheetName, name] of Object.entries({
    months: negotiation.chart.title,
    reasons: negotiation.batna.reasons,
  })) {
    await page.getByRole('button', { name }).click();
    await capture(`negotiation/offer-${sheetName}`);
    await page.getByRole('button', { name: common.actions.done }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await page.getByRole('button', { name: negotiation.scripts.open }).click();
  await capture('negotiation/offer-email');
  await page.getByRole('tab', { name: negotiation.panes.call }).click();
  await capture('negotiation/offer-call');

  await app.setOffline(true);
  await page.getByRole('button', { name: common.actions.edit }).click();
  await page.getByLabel(negotiation.form.monthlyAmount.gross).fill('170000');
  await capture('negotiation/edit');
  await page.getByRole('button', { name: common.actions.save }).click();
  await page.getByText(negotiation.pendingEdit).scrollIntoViewIfNeeded();
  await capture('negotiation/offer-offline-edit');
});

test('new offer and raise request', async ({ app, page, language, capture, createUser }) => {
  test.slow();
  const { list, form, batna } = loadMessages(language).negotiation;
  const user = await createUser({ plan: 'pro' });
  await seedLogbook(user.context);
  await captureLoadingStates(
    { app, language, capture },
    { user, path: '/negotiation', apiPath: '/offers', name: 'negotiation/list' },
  );
  await expect(page.getByText(list.emptyTitle)).toBeVisible();
  await capture('negotiation/empty');
  await page.getByRole('button', { name: list.offer.add }).click();
  await capture('negotiation/form');
  await page.getByRole('button', { name: form.benefits.title }).click();
  await page.getByLabel(form.monthlyMealCard).fill('9000');
  await page.getByRole('button', { name: form.band }).dispatchEvent('click');
  await page.getByRole('button', { name: form.start.title }).dispatchEvent('click');
  await capture('negotiation/form-expanded');
  await page.getByRole('switch', { name: form.currentJob }).click();
  await page.getByRole('button', { name: form.submit.offer }).click();
  await capture('negotiation/form-invalid');

  await app.open('/negotiation/new?kind=raise');
  await page.getByLabel(form.company).fill('Marmara Gıda');
  await capture('negotiation/raise-form');
  await page.getByRole('button', { name: form.submit.raise }).click();
  await expect(page.getByText(batna.reasons)).toBeVisible();
  await capture('negotiation/raise');
});

test('locked and long offers', async ({ app, page, language, capture, createUser }) => {
  const { negotiation } = loadMessages(language);
  await app.open('/negotiation', await createUser({ plan: 'standard' }));
  await expect(page.getByText(negotiation.locked.title)).toBeVisible();
  await capture('negotiation/locked');

  const user = await createUser({ plan: 'pro' });
  await seedNegotiation(user.context);
  await postOffer(user, {
    company: 'Kuzeydoğu Anadolu Uluslararası Taşımacılık Sanayi ve Dış Ticaret A.Ş.',
    amountType: 'gross',
    monthlyAmount: 1_250_000,
    paymentsPerYear: 16,
    annualBonus: 2_000_000,
    startMonth: 4,
    deadline: '2020-01-01',
  });
  await app.open('/negotiation', user);
  await page.getByRole('button', { name: negotiation.comparison.first }).click();
  await page.getByRole('radio', { name: /Kuzeydoğu/ }).click();
  await scrollToHeading(page, negotiation.comparison.title);
  await capture('negotiation/long-comparison');
  await page.getByRole('button', { name: /^Kuzeydoğu/ }).click();
  await expect(page.getByText(negotiation.batna.reasons)).toBeVisible();
  await capture('negotiation/long-offer');
});

test('offer form states', async ({ app, page, language, capture, createUser }) => {
  const { negotiation, common } = loadMessages(language);
  const submitButton = page.getByRole('button', { name: negotiation.form.submit.offer });
  await app.open('/negotiation/new', await createUser({ plan: 'pro' }));
  await page.getByLabel(negotiation.form.company).fill('Karya Tekstil');
  await page.getByLabel(negotiation.form.monthlyAmount.gross).fill('150000');
  await mockTimeout(page, '/offers');
  await submitButton.click();
  await expect(page.getByText(common.errors.coach_timeout.title)).toBeVisible();
  await capture('negotiation/form-timed-out');

  await app.open('/negotiation/new', await createUser({ plan: 'pro', deletionRequestedAt: new Date().toISOString() }));
  await expect(submitButton).toBeDisabled();
  await capture('negotiation/form-read-only');
});
