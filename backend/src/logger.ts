import pino, { type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: string;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits the message, because database and parser errors quote query parameters and user text. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = (error.stack ?? '').split('\n').slice(error.message.split('\n').length);
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: stackLines.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Batches lines for standard output, and flushes them when the process exits. */
function createBufferedOutput(): DestinationStream {
  return pino.destination({ sync: false, minLength: 4096, periodicFlush: 100 });
}

/** Log errors as `logger.error({ error }, 'fixed message')`. */
export function createLogger(level: string, destination = createBufferedOutput()): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
