import { errorBodySchema, type ErrorCode, type ErrorDetails } from '@kerteriz/shared/api';
import axios, { AxiosError, type AxiosInstance } from 'axios';
import type { Services } from '../services';

const REQUEST_TIMEOUT_MS = 30_000;

export type ApiClient = AxiosInstance;
export type RequestErrorCode = ErrorCode | 'network_error' | 'cancelled';

/** Every failed request rejects with this. Callers branch on `code` and `details.reason`, never on the message. */
export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(`Request failed with ${code}`);
  }
}

export function getErrorCode(error: unknown): RequestErrorCode {
  return error instanceof RequestError ? error.code : 'internal_error';
}

function convertAxiosError(error: AxiosError<{ error?: unknown } | undefined>): RequestError {
  if (error.code === AxiosError.ERR_CANCELED) return new RequestError('cancelled');
  if (error.code === AxiosError.ETIMEDOUT) return new RequestError('coach_timeout');
  if (!error.response) return new RequestError('network_error');

  const body = errorBodySchema.safeParse(error.response.data?.error).data;
  return body ? new RequestError(body.code, body) : new RequestError('service_unavailable');
}

interface Credentials {
  token: string;
  /** Aborts every request, so that no response arrives after sign-out. */
  signal: AbortSignal;
  onUnauthenticated: () => void;
}

export function createApiClient({ apiUrl, httpAdapter }: Services, credentials?: Credentials): ApiClient {
  const client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    allowAbsoluteUrls: false,
    signal: credentials?.signal,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });
  client.interceptors.response.use(undefined, (axiosError: AxiosError<undefined>) => {
    const error = convertAxiosError(axiosError);
    if (error.code === 'unauthenticated' && !credentials?.signal.aborted) credentials?.onUnauthenticated();
    throw error;
  });
  return client;
}
