import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^\w{0,40}(Error|Exception)$/;
const BUNDLE_FILE_PATTERN = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;

/** The stack parser also reads the lines of a message, so only positions are kept. Source maps restore the names. */
function redactFrame({ filename = '', lineno, colno, in_app }: StackFrame): StackFrame {
  return { filename: BUNDLE_FILE_PATTERN.test(filename) ? filename : undefined, lineno, colno, in_app };
}

function redactException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map(redactFrame) },
  };
}

/** Rebuilds `event` from an allow-list. Messages, breadcrumbs, requests and extras can all quote a CV. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk, debug_meta } = event;
  const exception = { values: event.exception?.values?.map(redactException) };
  return { type, event_id, timestamp, level, platform, release, environment, sdk, debug_meta, exception };
}
