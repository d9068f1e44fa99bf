import { NATIONAL_ID_ISSUE, type ErrorBody, type ErrorCode, type ErrorDetails } from '@kerteriz/shared/api';
import type { z } from 'zod';

/** An error that the client receives as `{error: {code, message, ...details}}`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** An error that the operator can fix. Commands print its message as one line, with no stack trace. */
export class OperatorError extends Error {}

/** Another server answered with an error status. It is in `code`, because the logger omits messages. */
export class HttpStatusError extends Error {
  readonly code: number;

  constructor(status: number) {
    super(`The server answered with status ${status}`);
    this.code = status;
  }
}

/** Parses client input, or throws `national_id_detected` or `validation_failed` naming the field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const nationalIdIssue = result.error.issues.find((issue) => issue.message === NATIONAL_ID_ISSUE);
  const issue = nationalIdIssue ?? result.error.issues[0];
  const field = issue?.path.join('.') || 'input';
  if (nationalIdIssue) {
    throw new ApiError('national_id_detected', `${field} contains an 11-digit number like a national ID`, { field });
  }
  throw new ApiError('validation_failed', `${field}: ${issue?.message}`, { field });
}

/** Returns `record`, or throws `not_found` when the query for it returned nothing. */
export function requireFound<Value>(record: Value | null | undefined, entityName: string): Value {
  if (record === undefined || record === null) throw new ApiError('not_found', `${entityName} does not exist`);
  return record;
}
