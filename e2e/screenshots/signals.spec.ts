import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates } from '../support/screenStates.ts';

test('signal feed and followed companies', async ({ app, page, language, capture, createUser }) => {
  const { signals } = loadMessages(language);
  await app.open('/signals', await createUser({ plan: 'pro', seed: 'history' }));
  await expect(page.getByText(signals.types.layoff)).toBeVisible();
  await capture('signals/feed');

  await page.getByRole('button', { name: signals.follow.title }).click();
  await expect(page.getByText(signals.follow.fromTracker)).toBeVisible();
  await capture('signals/companies');

  await page.getByRole('textbox').fill('koç');
  await expect(page.getByText('Koç Holding')).toBeVisible();
  await capture('signals/search');

  await app.setOffline(true);
  const company = 'Güneydoğu Anadolu Yenilenebilir Enerji Sistemleri Mühendislik ve Danışmanlık';
  await page.getByRole('textbox').fill(company);
  await page.getByRole('button', { name: company }).click();
  await capture('signals/offline-long-name');
});

test('signal states', async ({ app, page, language, capture, createUser }) => {
  const { signals } = loadMessages(language);
  await app.open('/signals', await createUser());
  await expect(page.getByText(signals.locked.title)).toBeVisible();
  await capture('signals/locked');

  const user = await createUser({ plan: 'pro' });
  const screen = { user, path: '/signals', apiPath: '/signals', name: 'signals/state' };
  await captureLoadingStates({ app, language, capture }, { ...screen });
  await expect(page.getByText(signals.noFollows.title)).toBeVisible();
  await capture('signals/empty');
  await app.open('/signals?company=Toros%20Kimya');
  await expect(page.getByText(signals.follow.notFollowing)).toBeVisible();
  await capture('signals/not-followed');

  await page.getByRole('button', { name: signals.follow.start }).click();
  await expect(page.getByText(signals.noSignals.title)).toBeVisible();
  await capture('signals/no-signals');
});
