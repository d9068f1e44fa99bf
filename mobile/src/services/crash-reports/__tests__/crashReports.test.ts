import { addBreadcrumb, close, flush, setExtra, setUser } from '@sentry/react-native';
import { createMemorySecureStore } from '../../../../test/fakeServices';
import { startSentryReporter } from '../startSentryReporter';

const DSN = 'https://key@o0.ingest.de.sentry.io/1';
const CV_LINE = 'Marmara Gıda kapanışını 9 günden 5 güne indirdim';

const mockEnvelopes = [];

// The real SDK runs with a transport that keeps each envelope in memory, and without its calls to a dev server.
jest.mock('@sentry/react-native', () => {
  // Importing the SDK starts an interval, which would keep Jest from exiting.
  jest.useFakeTimers();
  const sentry = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  const transport = () => ({ send: async (envelope) => void mockEnvelopes.push(envelope), flush: async () => true });
  const integrations = (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator');
  return {
    ...sentry,
    init: (options) => sentry.init({ ...options, transport, integrations, patchGlobalPromise: false }),
  };
});

beforeEach(() => void mockEnvelopes.splice(0));
afterEach(() => close());

it('sends the type and position of an error, and no CV text or address', async () => {
  const reporter = startSentryReporter(DSN, createMemorySecureStore());
  addBreadcrumb({ message: CV_LINE });
  setExtra('line', CV_LINE);
  setUser({ email: 'marmara@example.com' });

  reporter.reportError(
    new TypeError(`${CV_LINE}\n    at Marmara (Marmara Gıda:2019:2023)`, { cause: new Error(CV_LINE) }),
  );
  await flush();

  const sentText = JSON.stringify(mockEnvelopes);
  expect(sentText).toMatch(/"type":"TypeError".*"lineno":\d+/);
  expect(sentText).not.toMatch(/marmara|indirdim/i);
});

it('sends nothing after an opt-out', async () => {
  const reporter = startSentryReporter(DSN, createMemorySecureStore());

  reporter.setEnabled(false);
  reporter.reportError(new Error('failure'));
  await flush();

  expect(mockEnvelopes).toEqual([]);
});

it('keeps an opt-out at the next start', async () => {
  const secureStore = createMemorySecureStore();
  startSentryReporter(DSN, secureStore).setEnabled(false);

  startSentryReporter(DSN, secureStore).reportError(new Error('failure'));
  await flush();

  expect(mockEnvelopes).toEqual([]);
});

it('refuses a DSN outside the EU region', () => {
  expect(() => startSentryReporter(DSN.replace('.de.', '.us.'), createMemorySecureStore())).toThrow('EU region');
});
