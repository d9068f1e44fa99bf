import { logEntryEntity } from '@kerteriz/shared/logbook';
import { applicationEntity } from '@kerteriz/shared/tracker';
import AsyncStorage from '@react-native-async-storage/async-storage';
import '@shopify/flash-list/jestSetup';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildLogEntry } from '../../../../test/fixtures/logbook';
import { createTestApp } from '../../../../test/testApp';
import { fillField, pressButton, pressControl } from '../../../../test/userActions';

const PRICE_INDEX = {
  items: [
    { month: '2025-01', value: 100 },
    { month: '2026-01', value: 125 },
  ],
};

async function launchLogbook(entries = [buildLogEntry()], url = '/logbook') {
  const app = await createTestApp();
  app.api.setRecords(logEntryEntity, entries);
  app.api.setRecords(applicationEntity, []);
  app.api.setResponse('GET /price-index', PRICE_INDEX);
  await app.launch(url);
  return app;
}

async function renameEntry(title) {
  await pressButton(/Power BI/);
  await fillField('Name of the course', title);
  await pressButton('Save');
}

it('adds a salary with a picked date', async () => {
  const { api } = await launchLogbook();
  await pressButton('Add an entry');

  await fillField('Monthly net salary', '85 bin');
  await pressButton(/^Date/);
  await fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2026, 6, 1));
  await pressButton('Save');

  expect(await screen.findByText('₺85,000 net')).toBeOnTheScreen();
  await waitFor(() => expect(api.getRecords(logEntryEntity)[0]).toMatchObject({ amount: 85_000, date: '2026-07-01' }));
});

it('shows a raise in nominal and real terms', async () => {
  await launchLogbook([
    buildLogEntry({ type: 'salary', amount: 50_000, date: '2025-01-01' }),
    buildLogEntry({ type: 'salary', amount: 60_000, date: '2026-01-01' }),
  ]);

  expect(await screen.findByText(/Ask for at least ₺62,500/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /₺60,000 net/ })).toHaveTextContent(/\+20%.*Real −4%/);
});

it('filters by type', async () => {
  await launchLogbook([buildLogEntry(), buildLogEntry({ type: 'cert', title: 'SPL Level 3' })]);

  await pressControl('radio', 'Certificate');

  expect(screen.getByText('SPL Level 3')).toBeOnTheScreen();
  expect(screen.queryByText('Power BI')).toBeNull();
});

it('sends only the edited field', async () => {
  const { api } = await launchLogbook();

  await renameEntry('SQL');

  await waitFor(() => expect(api.getSyncedFields()).toEqual([{ title: 'SQL' }]));
});

it('restores a deleted entry with Undo', async () => {
  const app = await launchLogbook();
  await pressButton(/Power BI/);
  await app.setOnline(false);
  await pressButton('Delete entry');
  await screen.findByText('Your logbook is empty');

  await pressButton('Undo');

  expect(await screen.findByText('Power BI')).toBeOnTheScreen();
});

it('opens offline after a cold start although it was never visited', async () => {
  const app = await launchLogbook([buildLogEntry()], '/applications/closed');
  await screen.findByText('No applications here');
  await app.setOnline(false);

  await app.launch('/logbook');

  expect(await screen.findByText('Power BI')).toBeOnTheScreen();
});

it('loads from the server when the whole cache is corrupt', async () => {
  const app = await launchLogbook();
  await screen.findByText('Power BI');
  await AsyncStorage.multiSet((await AsyncStorage.getAllKeys()).map((key) => [key, '{"items":[{']));

  await app.launch('/logbook');

  expect(await screen.findByText('Power BI')).toBeOnTheScreen();
});

it('says why an edit was rejected and keeps its text', async () => {
  const { api } = await launchLogbook();
  api.setError('POST /sync', 'account_locked');

  await renameEntry('Advanced SQL');
  await pressButton('See why');

  expect(await screen.findByText('Your account is read-only')).toBeOnTheScreen();
  expect(screen.getByText('Advanced SQL')).toBeOnTheScreen();
});
