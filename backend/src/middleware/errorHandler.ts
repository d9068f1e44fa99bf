import { ERROR_STATUSES } from '@kerteriz/shared/api';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../errors.ts';

function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError('validation_failed', 'The path has invalid percent-encoding');
  logger.error({ error }, 'request failed');
  return new ApiError('internal_error', 'The request failed on the server');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = convertToApiError(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(ERROR_STATUSES[apiError.code]).json({ error: apiError });
  };
}
