import AsyncStorage from '@react-native-async-storage/async-storage';
import { FakeApiError } from '../../../../test/fakeApi';
import { buildUser } from '../../../../test/fixtures/auth';
import { createTestApp } from '../../../../test/testApp';
import { flushPromises, queueLogEntry, startSession } from '../../../../test/testSession';
import { readSession } from '../storedSession';

jest.useFakeTimers();

const SESSION_KEY = 'kerteriz.session.1';
let app;
let session;
let account;

const signOut = () => session.getState().signOut();
const switchAccount = () => session.getState().signIn({ token: 'other-token', user: buildUser() });

async function receiveUnauthenticated() {
  app.api.setError('GET /jobs', 'unauthenticated');
  await account.queryClient.prefetchQuery({ queryKey: ['/jobs'] });
  await flushPromises();
}

async function startSlowRequest() {
  const response = Promise.withResolvers();
  app.api.setResponse('GET /applications', response.promise);
  void account.queryClient.prefetchQuery({ queryKey: ['/applications'] });
  await flushPromises();
  return response;
}

beforeEach(async () => {
  app = await createTestApp();
  app.api.setError('POST /sync', 'service_unavailable');
  session = await startSession(app);
  account = session.getState().account;
  queueLogEntry(account, 'Unsent');
  await account.queryClient.prefetchQuery({ queryKey: ['/me'] });
  await account.draftStore.getState().setDraft('notes', 'Private');
});

afterEach(() => session.getState().account?.close());

it('restores the cache, the queue and the drafts on a cold start with no network', async () => {
  await account.close();
  await app.setOnline(false);

  session = await startSession(app);

  const { queryClient, queue, draftStore } = session.getState().account;
  expect(queryClient.getQueryData(['/me'])).toEqual(app.user);
  expect(queue.getState().mutations).toHaveLength(1);
  expect(draftStore.getState().drafts).toEqual({ notes: 'Private' });
});

describe.each([
  ['sign-out', signOut, undefined],
  ['an account switch', switchAccount, 'other-token'],
  ['a 401', receiveUnauthenticated, undefined],
])('%s', (_description, endSession, expectedToken) => {
  it('wipes the token, storage, cache, files and notifications', async () => {
    await endSession();

    expect((await readSession(app.services))?.token).toBe(expectedToken);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(account.queryClient.getQueryCache().getAll()).toEqual([]);
    expect(app.services.files.deleteAllFiles).toHaveBeenCalled();
    expect(app.services.notifications.clearNotifications).toHaveBeenCalled();
  });

  it('lets no late response or callback write data back', async () => {
    const response = await startSlowRequest();
    await endSession();

    response.resolve({ items: [{ id: 'private' }] });
    account.queryClient.setQueryData(['/jobs'], { items: [] });
    queueLogEntry(account, 'Late');
    await flushPromises();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

it('revokes the token on sign-out', async () => {
  await signOut();
  await flushPromises();

  expect(app.api.getRequests('DELETE /auth/session')).toMatchObject([
    { headers: { Authorization: 'Bearer test-token' } },
  ]);
});

it('ignores a late 401 of the previous account', async () => {
  const response = await startSlowRequest();
  await switchAccount();

  response.reject(new FakeApiError('unauthenticated'));
  await flushPromises();

  expect(session.getState().account).not.toBeNull();
});

it('keeps a new session that starts while a slow wipe is running', async () => {
  const { secureStore } = app.services;
  const { deleteItem } = secureStore;
  jest.spyOn(secureStore, 'deleteItem').mockImplementationOnce(async (key) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await deleteItem(key);
  });

  await Promise.all([signOut(), flushPromises().then(switchAccount), jest.advanceTimersByTimeAsync(2000)]);

  expect(await readSession(app.services)).toMatchObject({ token: 'other-token' });
});

it('finishes a wipe that an app kill interrupted', async () => {
  await app.services.secureStore.deleteItem(SESSION_KEY);

  await startSession(app);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('starts signed out when the stored session is corrupt', async () => {
  await app.services.secureStore.setItem(SESSION_KEY, '{"token":');

  expect((await startSession(app)).getState()).toMatchObject({ isRestored: true, account: null });
});

it('wipes nothing when the secure store is temporarily unreadable', async () => {
  jest.spyOn(app.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(startSession(app)).rejects.toThrow('keychain is locked');
  expect(await AsyncStorage.getAllKeys()).toHaveLength(3);
});
