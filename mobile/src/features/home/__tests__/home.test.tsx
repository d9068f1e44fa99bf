import { cvVersionEntity } from '@kerteriz/shared/cv-studio';
import { dailyActionEntity } from '@kerteriz/shared/home';
import { getIstanbulDate } from '@kerteriz/shared/locale';
import { screen, waitFor } from '@testing-library/react-native';
import { buildSignal } from '../../../../test/fixtures/signals';
import { createTestApp } from '../../../../test/testApp';
import { pressButton } from '../../../../test/userActions';
import { generateId } from '../../../services/generateId';

const ACTION_TEXT = 'Paste one posting for the job you want.';
/** Every launch requests these, and a failed request stops the preloading of tabs. */
const LAUNCH_LIST_PATHS = [
  '/applications',
  '/jobs',
  '/log-entries',
  '/skills',
  '/academy-progress',
  '/academy-weeks',
  '/offers',
];

async function createHomeApp(actionFields = {}, alerts = []) {
  const app = await createTestApp({ plan: 'pro' });
  const action = { id: generateId(), date: getIstanbulDate(new Date()), kind: 'analysePosting', status: 'open' };
  app.api.setRecords(dailyActionEntity, [{ ...action, text: ACTION_TEXT, target: '/postings/new', ...actionFields }]);
  app.api.setResponse('GET /signal-alerts', { items: alerts });
  app.api.setRecords(cvVersionEntity, []);
  return app;
}

async function launchHome(actionFields, alerts) {
  const app = await createHomeApp(actionFields, alerts);
  const router = await app.launch();
  await screen.findByText(ACTION_TEXT);
  return { ...app, router };
}

afterEach(() => jest.mocked(requestIdleCallback).mockReset());

it('opens the target of the daily action', async () => {
  const { router } = await launchHome();

  await pressButton('Analyse a posting');

  await waitFor(() => expect(router.getPathname()).toBe('/postings/new'));
});

it.each([
  ['Done', 'done'],
  ['Skip', 'skipped'],
])('syncs the action after %s', async (label, status) => {
  const { api } = await launchHome();

  await pressButton(label);

  await waitFor(() => expect(api.getRecords(dailyActionEntity)).toMatchObject([{ status }]));
});

it('asks for a CV when there is none', async () => {
  await launchHome();

  expect(await screen.findByText('Upload your CV')).toBeOnTheScreen();
});

it('does not repeat the alert that the daily action is about', async () => {
  const alerts = [
    buildSignal({ title: 'Plant closes', applicationIds: ['a1'] }),
    buildSignal({ title: 'Hiring freeze' }),
  ];

  await launchHome({ kind: 'companyRisk', target: '/applications/a1' }, alerts);

  expect(await screen.findByText('Hiring freeze')).toBeOnTheScreen();
  expect(screen.queryByText('Plant closes')).toBeNull();
});

it('mounts hidden when another tab has loaded and is idle', async () => {
  jest.mocked(requestIdleCallback).mockImplementation((callback) => setTimeout(callback));
  const { api, launch } = await createHomeApp();
  for (const path of LAUNCH_LIST_PATHS) api.setResponse(`GET ${path}`, { items: [] });
  api.setResponse('GET /billing', { plan: 'pro', subscription: null });
  api.setResponse('GET /settings', {});
  api.setResponse('GET /price-index', {});

  await launch('/cv');

  expect(await screen.findByText(ACTION_TEXT, { includeHiddenElements: true })).not.toBeVisible();
});

it('draws from the cache after a cold start while every request hangs', async () => {
  const { api, launch } = await launchHome();
  for (const { route } of api.requests) api.setHandler(route, () => new Promise(() => undefined));

  await launch();

  expect(await screen.findByText(ACTION_TEXT)).toBeOnTheScreen();
});

it('asks for notification permission only when the first reminder is set', async () => {
  const { notifications } = (await launchHome()).services;
  await pressButton('Done');
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  await pressButton('Remind me daily');

  const expectedReminder = { message: 'Today’s step is ready.', path: '/', schedule: { hour: 8, minute: 30 } };
  await waitFor(() => expect(notifications.replaceReminders).toHaveBeenLastCalledWith([expectedReminder], 'Reminders'));
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});
