import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { SecureStore } from '../device/secureStore';
import type { CrashReporter } from './crashReporter';
import { redactEvent } from './redactEvent';

/** It outlives sign-out, so that an opt-out also holds on the sign-in screens. */
const OPT_OUT_KEY = 'kerteriz.crashReportsOptOut';
const EU_DSN_PATTERN = /^https:\/\/\w+@\w+\.ingest\.de\.sentry\.io\/\d+$/;

/** Starts Sentry. Without `dsn`, nothing is sent. */
export function startSentryReporter(dsn: string | undefined, secureStore: SecureStore): CrashReporter {
  if (dsn && !EU_DSN_PATTERN.test(dsn)) {
    throw new Error('EXPO_PUBLIC_SENTRY_DSN must be in the EU region (ingest.de.sentry.io)');
  }
  let isEnabled = secureStore.getItem(OPT_OUT_KEY).then(
    (optOut) => optOut === null,
    () => false,
  );

  init({
    dsn,
    enabled: Boolean(dsn),
    release: `kerteriz-${Platform.OS}@${Constants.expoConfig?.version}`,
    // Native events and sessions bypass beforeSend, so they could neither be redacted nor follow the opt-out.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: async (event) => ((await isEnabled) ? redactEvent(event) : null),
  });

  return {
    setEnabled(value) {
      isEnabled = Promise.resolve(value);
      const write = value ? secureStore.deleteItem(OPT_OUT_KEY) : secureStore.setItem(OPT_OUT_KEY, 'true');
      // The account's settings are applied again at the next start, which repeats a failed write.
      write.catch(() => undefined);
    },
    reportError: (error) => void captureException(error),
  };
}
