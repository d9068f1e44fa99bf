import { expect, test } from '../support/fixtures.ts';
import { excludeInert } from '../support/locators.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates, closeSheet } from '../support/screenStates.ts';

test('Me tab and settings', async ({ app, page, language, capture, createUser }) => {
  const { account, common } = loadMessages(language);
  const pressButton = (name) => page.getByRole('button', { name }).last().click();
  const usage = { tailoredCvs: 12, salaryLookups: 6, voiceMocks: 3 };
  await app.open('/me', await createUser({ email: 'elif.kaya@example.org', plan: 'pro', seed: 'cv', usage }));
  await expect(page.getByText('Elif Kaya')).toBeVisible();
  await capture('account/me');

  await pressButton(account.settings.title);
  await pressButton(account.phone.title);
  await page.getByRole('textbox').fill('555 01 23');
  await pressButton(common.actions.save);
  await capture('account/phone-invalid');

  await page.getByRole('textbox').fill('0533 555 01 23');
  await pressButton(common.actions.save);
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('account/settings');

  await pressButton(account.signOut.title);
  await expect(page.getByText(account.signOut.message)).toBeVisible();
  await capture('account/sign-out');
  await closeSheet(page);

  await app.setOffline(true);
  await pressButton(common.languages[language]);
  await capture('account/language');

  await page.getByRole('radio', { name: common.languages[language] }).click();
  await page.getByRole('switch').click();
  await pressButton(account.signOut.title);
  await expect(page.getByText(account.signOut.unsyncedTitle)).toBeVisible();
  await capture('account/sign-out-offline');
});

test('deletion', async ({ app, page, language, capture, createUser }) => {
  const { account, common } = loadMessages(language);
  await app.open('/me', await createUser({ email: 'mehmet.abdurrahman.karaosmanoglu@example.org' }));
  await page.getByRole('button', { name: account.settings.title }).click();
  await page.getByRole('button', { name: account.deletion.title }).click();
  await capture('account/deletion');

  await page.getByRole('button', { name: account.deletion.confirm }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: common.actions.back, exact: true }).click();
  await expect(excludeInert(page.getByRole('button', { name: account.deletion.cancel }))).toBeVisible();
  await capture('account/me-read-only');
});

test('legal documents', async ({ app, page, language, capture }) => {
  const { legal } = loadMessages(language).account;
  await app.open();
  for (const name of ['privacy', 'terms']) {
    await page.getByRole('link', { name: legal[name] }).click();
    await expect(page.getByText(legal.operator)).toBeVisible();
    await capture(`account/${name}`);
    await page.getByRole('button', { name: legal.acknowledge }).click();
  }
});

test('legal document states', async ({ app, page, language, capture, createUser }) => {
  const screen = { path: '/legal/privacy', apiPath: '/legal/privacy?*', name: 'account/legal' };
  await captureLoadingStates({ app, language, capture }, { ...screen, user: await createUser() });
  await expect(page.getByText(loadMessages(language).account.legal.operator)).toBeVisible();
});
