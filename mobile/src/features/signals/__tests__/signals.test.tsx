import { companyFollowEntity } from '@kerteriz/shared/signals';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../../test/testApp';
import { buildSignal } from '../../../../test/fixtures/signals';
import { fillField, pressButton, pressControl } from '../../../../test/userActions';
import { generateId } from '../../../services/generateId';

const buildFollow = (company) => ({ id: generateId(), company, tickerCode: null });

async function createFollowerApp(follows) {
  const app = await createTestApp({ plan: 'pro' });
  app.api.setRecords(companyFollowEntity, follows);
  app.api.setResponse('GET /signals', { items: [] });
  return app;
}

it('shows a Free user the plan that signals need', async () => {
  const app = await createTestApp();

  await app.launch('/signals');

  expect(await screen.findByText('Needs the Pro plan')).toBeOnTheScreen();
  expect(app.api.getRequests('GET /signals')).toEqual([]);
});

it('filters the feed by company', async () => {
  const follows = [buildFollow('Marmara Gıda'), buildFollow('Kuzey Sigorta')];
  const app = await createFollowerApp(follows);
  app.api.setResponse('GET /signals', { items: [buildSignal({ followIds: [follows[0].id] })] });
  await app.launch('/signals');
  await screen.findByText('Employment risk');

  await pressControl('radio', 'Kuzey Sigorta');

  expect(screen.getByText('No signals yet')).toBeOnTheScreen();
});

it('selects the company that a link names', async () => {
  const app = await createFollowerApp([buildFollow('Marmara Gıda'), buildFollow('Kuzey Sigorta')]);

  await app.launch('/signals?company=kuzey%20sigorta');

  expect(await screen.findByRole('radio', { name: 'Kuzey Sigorta' })).toBeChecked();
});

it('offers to follow the company that a link names', async () => {
  const app = await createFollowerApp([]);
  await app.launch('/signals?company=Kuzey%20Sigorta');

  await pressButton('Follow this company');

  expect(await screen.findByRole('radio', { name: 'Kuzey Sigorta' })).toBeChecked();
});

it('follows a listed company found by its brand', async () => {
  const app = await createFollowerApp([]);
  app.api.setResponse('GET /companies?query=thy', {
    items: [{ company: 'Türk Hava Yolları', tickerCode: 'THYAO', sector: null }],
  });
  await app.launch('/signals/companies');

  await fillField('Company, brand or ticker', 'thy');
  await pressButton(/Türk Hava Yolları/);

  await waitFor(() => expect(app.api.getRecords(companyFollowEntity)).toMatchObject([{ tickerCode: 'THYAO' }]));
});

it('unfollows a company', async () => {
  const app = await createFollowerApp([buildFollow('Marmara Gıda')]);
  await app.launch('/signals/companies');

  await pressButton('Unfollow Marmara Gıda');

  await waitFor(() => expect(app.api.getRecords(companyFollowEntity)).toEqual([]));
});
