import { QueryClient, QueryClientProvider, QueryObserver } from '@tanstack/react-query';
import { renderRouter } from 'expo-router/testing-library';
import { TabIdleListener } from '../TabIdleListener';

const onIdle = jest.fn();
const runIdleCallbacks = () => jest.advanceTimersByTimeAsync(10);

/** Renders the listener beside an observed query whose first request fails. */
async function renderWithFailedQuery(options = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  const queryFn = jest.fn().mockRejectedValueOnce(new Error('Request failed')).mockResolvedValue([]);
  const observer = new QueryObserver(queryClient, { queryKey: ['/applications'], queryFn, ...options });
  observer.subscribe(jest.fn());
  await renderRouter(
    { '(tabs)/index': () => <TabIdleListener onIdle={onIdle} /> },
    { wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> },
  );
  await runIdleCallbacks();
  return observer;
}

beforeEach(() => {
  onIdle.mockClear();
  jest.mocked(requestIdleCallback).mockImplementation((callback) => setTimeout(callback));
});

it('does not call onIdle while a query has an error and no data', async () => {
  await renderWithFailedQuery();

  expect(onIdle).not.toHaveBeenCalled();
});

it('calls onIdle once a retry has succeeded', async () => {
  const observer = await renderWithFailedQuery();

  await observer.refetch();
  await runIdleCallbacks();

  expect(onIdle).toHaveBeenCalled();
});

it('calls onIdle when the failed query has cached data', async () => {
  await renderWithFailedQuery({ initialData: [] });

  expect(onIdle).toHaveBeenCalled();
});
