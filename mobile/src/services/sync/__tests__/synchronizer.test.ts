import { logEntryEntity } from '@kerteriz/shared/logbook';
import { focusManager } from '@tanstack/react-query';
import { createTestApp } from '../../../../test/testApp';
import { flushPromises, queueLogEntry, startSession } from '../../../../test/testSession';
import { SEND_DELAY_MS } from '../synchronizer';

jest.useFakeTimers();

let app;
let account;
const getQueuedTitles = () => account.queue.getState().mutations.map((mutation) => mutation.fields.title);
const getServerTitles = () => app.api.getRecords(logEntryEntity).map((entry) => entry.title);
const getSyncBodies = () => app.api.getRequests('POST /sync').map((request) => request.body);

function rejectTitle(rejectedTitle) {
  const rejection = { status: 'rejected', error: { code: 'validation_failed', message: 'title is invalid' } };
  app.api.setHandler('POST /sync', ({ body }) => ({
    results: body.mutations.map(({ id, fields }) => ({
      id,
      status: 'applied',
      ...(fields.title === rejectedTitle && rejection),
    })),
  }));
}

async function restartApp() {
  await account?.close();
  account = (await startSession(app)).getState().account;
}

beforeEach(async () => {
  await account?.close();
  focusManager.setFocused(true);
  app = await createTestApp();
  app.api.setRecords(logEntryEntity, []);
  await app.setOnline(false);
  await restartApp();
});

async function reconnect() {
  await app.setOnline(true);
  await flushPromises();
}

it('keeps queued edits in order across an app kill, and sends them on reconnect', async () => {
  const titles = Array.from({ length: 12 }, (_, index) => `Entry ${index}`);
  for (const title of titles) queueLogEntry(account, title);

  await restartApp();
  await reconnect();

  expect(getSyncBodies().flatMap((body) => body.mutations.map(({ fields }) => fields.title))).toEqual(titles);
  expect(getQueuedTitles()).toEqual([]);
});

it('does not restore an acknowledged edit after an app kill', async () => {
  queueLogEntry(account, 'Sent');
  await reconnect();
  await app.setOnline(false);

  await restartApp();

  expect(getQueuedTitles()).toEqual([]);
});

describe('an edit that is made online', () => {
  beforeEach(async () => {
    await reconnect();
    queueLogEntry(account, 'Entry');
    await flushPromises();
  });

  it('is sent only after the send delay', async () => {
    expect(getServerTitles()).toEqual([]);

    await jest.advanceTimersByTimeAsync(SEND_DELAY_MS);

    expect(getServerTitles()).toEqual(['Entry']);
  });

  it('survives an app kill during the send delay', async () => {
    await restartApp();
    await flushPromises();

    expect(getServerTitles()).toEqual(['Entry']);
  });

  it('is sent at once when the app leaves the foreground', async () => {
    focusManager.setFocused(false);
    await flushPromises();

    expect(getServerTitles()).toEqual(['Entry']);
  });
});

it('splits a long queue into requests of 500', async () => {
  for (let index = 0; index < 501; index += 1) queueLogEntry(account, 'Entry');

  await reconnect();

  expect(getSyncBodies().map((body) => body.mutations.length)).toEqual([500, 1]);
});

it('retries with the same mutation id and a growing delay while the server fails', async () => {
  app.api.setError('POST /sync', 'service_unavailable');
  queueLogEntry(account, 'Entry');
  await reconnect();

  await jest.advanceTimersByTimeAsync(2000 + 4000 + 7999);

  expect(getSyncBodies()).toHaveLength(3);
  expect(new Set(getSyncBodies().map((body) => body.mutations[0].id)).size).toBe(1);
});

it('flushes on foreground without waiting for the retry delay', async () => {
  await reconnect();
  app.api.isReachable = false;
  queueLogEntry(account, 'Entry');
  focusManager.setFocused(false);
  await flushPromises();

  app.api.isReachable = true;
  focusManager.setFocused(true);
  await flushPromises();

  expect(getServerTitles()).toEqual(['Entry']);
});

it.each(['<html>Hotel Wi-Fi</html>', { results: [] }])('keeps the queue after the response %j', async (body) => {
  app.api.setResponse('POST /sync', body);
  queueLogEntry(account, 'Entry');

  await reconnect();

  expect(getSyncBodies()).toHaveLength(1);
  expect(getQueuedTitles()).toEqual(['Entry']);
});

it('keeps a rejected edit with its reason across an app kill, and does not send it again', async () => {
  rejectTitle('Invalid');
  queueLogEntry(account, 'Invalid');
  queueLogEntry(account, 'Valid');
  await reconnect();

  await restartApp();
  await account.flushQueue();

  expect(account.queue.getState().mutations).toMatchObject([
    { fields: { title: 'Invalid' }, rejection: { code: 'validation_failed' } },
  ]);
  expect(getSyncBodies()).toHaveLength(1);
});

it('retries a rejected edit without deviceId, so that it cannot overwrite later edits', async () => {
  rejectTitle('Invalid');
  queueLogEntry(account, 'Invalid');
  await reconnect();

  account.queue.getState().retryRejectedMutations();
  queueLogEntry(account, 'Later');
  await jest.advanceTimersByTimeAsync(SEND_DELAY_MS);

  expect(getSyncBodies().map((body) => body.deviceId !== undefined)).toEqual([true, false, true]);
});

it('does not let a malformed mutation block the queue', async () => {
  queueLogEntry(account, 'Malformed', { recordId: 'not-an-id' });
  queueLogEntry(account, 'Valid');

  await reconnect();

  expect(getServerTitles()).toEqual(['Valid']);
});

it('discards a list response that was requested before the edit was applied', async () => {
  const staleResponse = Promise.withResolvers();
  await reconnect();
  account.queryClient.setQueryData(['/log-entries'], { items: [] });
  app.api.setResponse('GET /log-entries', staleResponse.promise);
  void account.queryClient.refetchQueries({ queryKey: ['/log-entries'] });

  queueLogEntry(account, 'Entry');
  await jest.advanceTimersByTimeAsync(SEND_DELAY_MS);
  staleResponse.resolve({ items: [] });
  await flushPromises();

  expect(app.api.getRequests('GET /log-entries')).toHaveLength(1);
  expect(account.queryClient.getQueryData(['/log-entries']).items).toMatchObject([{ title: 'Entry' }]);
});
