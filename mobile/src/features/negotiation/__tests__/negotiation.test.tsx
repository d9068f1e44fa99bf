import { offerEntity } from '@kerteriz/shared/negotiation';
import { applicationEntity } from '@kerteriz/shared/tracker';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { buildOffer } from '../../../../test/fixtures/negotiation';
import { buildApplication } from '../../../../test/fixtures/tracker';
import { createTestApp } from '../../../../test/testApp';
import { fillField, pressButton, pressControl } from '../../../../test/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const OFFER = buildOffer();
const APPLICATION = buildApplication({ company: 'Karya Tekstil', stage: 'offer' });

async function openRoute(url, offers = [OFFER], plan = 'pro') {
  const app = await createTestApp({ plan });
  app.api.setRecords(offerEntity, offers);
  app.api.setRecords(applicationEntity, [APPLICATION]);
  app.api.setResponse('POST /offers', OFFER);
  await app.launch(url);
  return app;
}

it('is locked below the Pro plan', async () => {
  await openRoute('/negotiation', [], 'standard');

  expect(await screen.findByText(/Pro plan/)).toBeOnTheScreen();
});

it('creates an offer from a tracker card with the amount as typed', async () => {
  const { api } = await openRoute(`/negotiation/new?applicationId=${APPLICATION.id}`);

  await fillField('Monthly gross salary', '150.000,50 TL');
  await pressButton('Assess the offer');

  await screen.findByText(OFFER.batna.verdict);
  expect(api.getRequests('POST /offers')[0].body).toMatchObject({
    applicationId: APPLICATION.id,
    company: 'Karya Tekstil',
    monthlyAmount: 150_000.5,
    currentSalary: null,
  });
});

it('opens the offer that a tracker card already has', async () => {
  await openRoute(`/negotiation/new?applicationId=${APPLICATION.id}`, [buildOffer({ applicationId: APPLICATION.id })]);

  expect(await screen.findByText(OFFER.batna.verdict)).toBeOnTheScreen();
});

it('shows the error of an unparsable current salary', async () => {
  await openRoute('/negotiation/new');

  await pressControl('switch', 'I stay in my current job');
  await fillField('Your current net salary', '80-90');
  await pressButton('Assess the offer');

  expect(await screen.findByText('Write the amount like 85,000 or 85,000.50.')).toBeOnTheScreen();
});

it('explains an offer that leads only early in the year', async () => {
  const grossOffer = buildOffer({
    id: 'gross',
    company: 'Kuzey',
    monthlyNetAmounts: [113_000, ...Array(11).fill(100_000)],
  });

  await openRoute('/negotiation', [OFFER, grossOffer]);

  expect(await screen.findByText(/Kuzey leads by ₺8,000 in January.*pays ₺47,000 net more/)).toBeOnTheScreen();
});

it('copies the selected script in the selected language', async () => {
  await openRoute(`/negotiation/${OFFER.id}`);

  await pressControl('tab', 'Call');
  await pressControl('radio', 'Türkçe');
  await pressButton('Copy the call script');

  expect(setStringAsync).toHaveBeenCalledWith('Açılış\nTeşekkürler');
});

it('syncs only the edited field', async () => {
  const { api } = await openRoute(`/negotiation/${OFFER.id}/edit`);

  await fillField('Monthly net salary', '112k');
  await pressButton('Save');

  await waitFor(() => expect(api.getSyncedFields()).toEqual([{ monthlyAmount: 112_000 }]));
});

it('deletes an offer and restores it with Undo while offline', async () => {
  const app = await openRoute('/negotiation');
  await pressButton(/Poyraz Ambalaj/);
  await screen.findByText(OFFER.batna.verdict);
  await app.setOnline(false);

  await pressButton('Delete the offer');
  await screen.findByText('Do not accept the first figure');
  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /Poyraz Ambalaj/ })).toBeOnTheScreen();
});
