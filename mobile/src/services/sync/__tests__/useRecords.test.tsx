import { logEntryEntity } from '@kerteriz/shared/logbook';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../../test/testApp';
import { flushPromises, startSession } from '../../../../test/testSession';
import { AccountContext } from '../../session/useAccount';
import { useRecords } from '../useRecords';

jest.useFakeTimers();

/** Loads a list, then starts a refetch that never ends. Returns what `selectValue` gave in each render since. */
async function collectRefetchRenders(selectValue) {
  const app = await createTestApp();
  app.api.setRecords(logEntryEntity, []);
  const { account } = (await startSession(app)).getState();
  const values = [];
  const { result } = await renderHook(
    () => {
      const query = useRecords(logEntryEntity);
      values.push(selectValue(query));
      return query;
    },
    {
      wrapper: ({ children }) => (
        <AccountContext value={account}>
          <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
        </AccountContext>
      ),
    },
  );
  await waitFor(() => expect(result.current.data).toEqual([]));
  const loadRenderCount = values.length;

  app.api.setHandler('GET /log-entries', () => new Promise(() => undefined));
  result.current.refetch();
  await act(flushPromises);
  return values.slice(loadRenderCount);
}

it('does not render on a refetch when the caller reads only the data', async () => {
  expect(await collectRefetchRenders(({ data }) => data)).toEqual([]);
});

it('renders on a refetch when the caller reads fetchStatus', async () => {
  expect(await collectRefetchRenders(({ fetchStatus }) => fetchStatus)).toEqual(['fetching']);
});
