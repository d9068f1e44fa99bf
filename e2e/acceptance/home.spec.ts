import { pollFeeds } from '../../backend/src/services/signals/pollFeeds.ts';
import { buildRssFeed, startFeedServer } from '../../backend/test/feedServer.ts';
import { expect, test } from '../support/fixtures.ts';

test('an item in a loopback feed reaches a follower’s Home', async ({ app, page, backend, createUser }) => {
  const title = 'Toros Ambalaj Gebze fabrikasını kapatıyor';
  const user = await createUser({ plan: 'pro' });
  await app.open('/signals/companies', user);
  await page.getByRole('textbox').fill('toros ambalaj');
  await page.getByRole('button', { name: /^toros ambalaj/ }).click();
  await expect.poll(async () => (await user.client.get('/company-follows')).body.items).toHaveLength(1);

  const feedServer = await startFeedServer();
  feedServer.documents.set('/feed', buildRssFeed([title]));
  await pollFeeds({
    ...backend.dependencies,
    config: { ...backend.dependencies.config, SIGNAL_FEED_URLS: [`${feedServer.url}/feed`] },
  });
  await feedServer.close();
  await app.open('/');

  await expect(page.getByRole('button', { name: title })).toContainText('Employment risk');
});

test('the daily action opens its CV fix', async ({ app, page, createUser }) => {
  await app.open('/', await createUser({ seed: 'cv' }));

  await page.getByRole('button', { name: 'Fix the line' }).click();

  await expect(page.getByRole('dialog')).toContainText(/1 \/ \d+/);
});
