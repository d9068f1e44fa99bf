import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../../test/testApp';
import { fillField, pressButton } from '../../../../test/userActions';

const REQUEST = { topic: 'Choosing between two offers', preferredTimes: 'Tuesday evening' };
const SESSION = {
  ...REQUEST,
  id: '1',
  status: 'requested',
  scheduledAt: null,
  meetingUrl: null,
  createdAt: '2027-01-08T12:00:00Z',
};
const LIST_WITH_SESSION = { items: [SESSION], nextAvailableAt: '2027-09-01T12:00:00Z' };

async function openScreen(plan, list = { items: [], nextAvailableAt: null }) {
  const app = await createTestApp({ plan });
  app.api.setResponse('GET /expert-sessions', list);
  await app.launch('/expert-session');
  return app;
}

async function submitRequest() {
  await fillField('Topic', REQUEST.topic);
  await fillField('Preferred times', REQUEST.preferredTimes);
  await pressButton('Request the session');
}

it('is locked below Premium', async () => {
  await openScreen('pro');

  expect(await screen.findByRole('button', { name: /Premium/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Topic')).toBeNull();
});

it('shows the status after a request', async () => {
  const { api } = await openScreen('premium');
  api.setHandler('POST /expert-sessions', () => api.setResponse('GET /expert-sessions', LIST_WITH_SESSION));

  await submitRequest();

  expect(await screen.findByText('Awaiting a time')).toBeOnTheScreen();
  expect(api.getRequests('POST /expert-sessions')[0].body).toEqual(REQUEST);
});

it('keeps the typed text after a failure', async () => {
  const { api } = await openScreen('premium');
  api.setError('POST /expert-sessions', 'service_unavailable');

  await submitRequest();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Topic')).toHaveDisplayValue(REQUEST.topic);
});

it('keeps a session readable after a downgrade', async () => {
  await openScreen('free', LIST_WITH_SESSION);

  expect(await screen.findByText(REQUEST.topic)).toBeOnTheScreen();
});
