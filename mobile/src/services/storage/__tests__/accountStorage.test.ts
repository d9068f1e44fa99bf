import AsyncStorage from '@react-native-async-storage/async-storage';
import { flushPromises, queueLogEntry, simulateFullStorage } from '../../../../test/testSession';
import { loadMutationQueue } from '../../sync/mutationQueue';
import { createAccountStorage } from '../accountStorage';
import { MAX_PART_LENGTH } from '../jsonEntries';

jest.useFakeTimers();

const LONG_TEXT = '😀'.repeat(MAX_PART_LENGTH);
const hasQueryKey = (keys) => keys.some((key) => key.includes(':query:'));
let storage;

async function readAfterRestart(area) {
  return Object.fromEntries(await createAccountStorage('user-1').readArea(area));
}

async function readQueuedTitles() {
  const queue = await loadMutationQueue(createAccountStorage('user-1'));
  return queue.getState().mutations.map((mutation) => mutation.fields.title);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  storage = createAccountStorage('user-1');
});

describe('a long entry', () => {
  beforeEach(() => storage.writeEntry('query', '/applications', LONG_TEXT));

  it('is stored in well-formed parts that Android can read', async () => {
    const parts = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, part]) => part);

    expect(parts.map((part) => part.length <= MAX_PART_LENGTH && part.isWellFormed())).toEqual([true, true, true]);
    expect((await readAfterRestart('query'))['/applications'] === LONG_TEXT).toBe(true);
  });

  it('can be replaced by a short one', async () => {
    await storage.writeEntry('query', '/applications', 'short');

    expect(await readAfterRestart('query')).toEqual({ '/applications': 'short' });
  });

  it('is removed with all its parts', async () => {
    await storage.removeEntries('query', ['/applications']);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

it.each(['#partner campaign', 'series #part2'])('restores an entry whose name ends in "%s"', async (text) => {
  const name = `cvLine:l1:Ran the ${text}`;

  await storage.writeEntry('draft', name, 'typed text');

  expect(await readAfterRestart('draft')).toEqual({ [name]: 'typed text' });
});

it('loads the other mutations when one is corrupt', async () => {
  const account = { queue: await loadMutationQueue(storage) };
  queueLogEntry(account, 'First');
  queueLogEntry(account, 'Second');
  await flushPromises();

  await AsyncStorage.setItem((await AsyncStorage.getAllKeys())[0], '{"id":');

  expect(await readQueuedTitles()).toEqual(['Second']);
});

describe('full storage', () => {
  it('evicts the cache to store a mutation', async () => {
    await storage.writeEntry('query', '/jobs', { items: [] });
    const freeStorage = simulateFullStorage(hasQueryKey);

    const isStored = await storage.writeEntry('mutation', 'id', {});
    freeStorage();

    expect(isStored).toBe(true);
    expect(await readAfterRestart('query')).toEqual({});
  });

  it('stores an evicted query again although its data is unchanged', async () => {
    const data = { items: [] };
    await storage.writeEntry('query', '/jobs', data);
    const freeStorage = simulateFullStorage(hasQueryKey);
    await storage.writeEntry('mutation', 'id', {});
    freeStorage();

    await storage.writeEntry('query', '/jobs', data);

    expect(await readAfterRestart('query')).toEqual({ '/jobs': data });
  });

  it('reports a mutation that exists only in memory, and stores it with the next edit', async () => {
    const account = { queue: await loadMutationQueue(storage) };
    const freeStorage = simulateFullStorage(() => true);
    queueLogEntry(account, 'First');
    await flushPromises();
    freeStorage();
    expect(account.queue.getState().hasStorageFailure).toBe(true);

    queueLogEntry(account, 'Second');
    await flushPromises();

    expect(account.queue.getState().hasStorageFailure).toBe(false);
    expect(await readQueuedTitles()).toEqual(['First', 'Second']);
  });
});
