import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildTailoring } from '../../../../test/fixtures/tailoring';
import { createTestApp } from '../../../../test/testApp';
import { pressButton } from '../../../../test/userActions';

const TAILOR_URL = '/postings/job-1/tailor';
const TAILOR_ROUTE = 'POST /jobs/job-1/tailor';
const STORED_ROUTE = 'GET /jobs/job-1/tailoring';

async function openStoredTailoring() {
  const app = await createTestApp();
  app.api.setResponse(STORED_ROUTE, buildTailoring());
  await app.launch(TAILOR_URL);
  await screen.findByRole('switch');
  return app;
}

it('opens a stored tailoring without spending quota', async () => {
  const { api } = await openStoredTailoring();

  expect(api.getRequests(TAILOR_ROUTE)).toEqual([]);
});

it('runs once when nothing is stored', async () => {
  const { api, launch } = await createTestApp();
  api.setHandler(TAILOR_ROUTE, () => {
    api.setResponse(STORED_ROUTE, buildTailoring());
    return buildTailoring();
  });

  await launch(TAILOR_URL);

  expect(await screen.findByRole('switch')).toBeOnTheScreen();
  expect(api.getRequests(TAILOR_ROUTE)).toHaveLength(1);
});

it('shows a run that changed nothing instead of repeating it', async () => {
  const { api, launch } = await createTestApp();
  api.setResponse(TAILOR_ROUTE, buildTailoring({ id: null, changes: [] }));

  await launch(TAILOR_URL);

  expect(await screen.findByText('Your CV is unchanged and nothing was counted.')).toBeOnTheScreen();
  expect(api.getRequests(TAILOR_ROUTE)).toHaveLength(1);
});

async function reopenDuringRun() {
  const { api, launch } = await createTestApp();
  const response = Promise.withResolvers();
  api.setResponse(TAILOR_ROUTE, response.promise);
  await launch(TAILOR_URL);
  await waitFor(() => expect(api.getRequests(TAILOR_ROUTE)).toHaveLength(1));

  await act(() => router.replace('/settings'));
  await act(() => router.replace(TAILOR_URL));
  await waitFor(() => expect(api.getRequests(STORED_ROUTE)).toHaveLength(2));
  await screen.findByText('Comparing your CV with the posting, line by line.');
  return { api, response };
}

it('waits for the run of a closed screen instead of spending quota again', async () => {
  const { api, response } = await reopenDuringRun();

  api.setResponse(STORED_ROUTE, buildTailoring());
  response.resolve(buildTailoring());

  expect(await screen.findByRole('switch')).toBeOnTheScreen();
  expect(api.getRequests(TAILOR_ROUTE)).toHaveLength(1);
});

it('runs again when the run of a closed screen fails', async () => {
  const { api, response } = await reopenDuringRun();

  api.setError(TAILOR_ROUTE, 'validation_failed', { reason: 'cv_required' });
  response.reject(new Error('Connection reset'));

  expect(await screen.findByRole('button', { name: 'Add a CV' })).toBeOnTheScreen();
});

it('shows the original line in the full CV when its change is switched off', async () => {
  await openStoredTailoring();

  await fireEvent.press(screen.getByRole('switch'));
  await fireEvent.press(screen.getByText('Full CV'));

  expect(screen.getByText('Prepared IFRS reports.')).toBeOnTheScreen();
});

it('saves the selection', async () => {
  const { api } = await openStoredTailoring();
  api.setResponse('PUT /jobs/job-1/tailoring', buildTailoring());

  await fireEvent.press(screen.getByRole('switch'));
  await pressButton('Save version');

  expect(await screen.findByText('Version saved to this posting')).toBeOnTheScreen();
  expect(api.getRequests('PUT /jobs/job-1/tailoring')[0].body).toEqual({ selectedChangeIds: [] });
});

it('asks for a CV when there is none', async () => {
  const { api, launch } = await createTestApp();
  api.setError(TAILOR_ROUTE, 'validation_failed', { reason: 'cv_required' });

  await launch(TAILOR_URL);

  expect(await screen.findByRole('button', { name: 'Add a CV' })).toBeOnTheScreen();
});

it('needs a connection to start', async () => {
  const { launch, setOnline } = await createTestApp();
  await setOnline(false);

  await launch(TAILOR_URL);

  expect(await screen.findByRole('button', { name: 'Needs connection' })).toBeDisabled();
});
