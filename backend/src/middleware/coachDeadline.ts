import type { Response } from 'express';
import { ApiError } from '../errors.ts';

/** Rejects with `coach_timeout` and aborts `action` after `timeoutMs`, or as soon as the client disconnects. */
export async function runWithCoachDeadline<Result>(
  timeoutMs: number,
  response: Response,
  action: (signal: AbortSignal) => Result,
): Promise<Awaited<Result>> {
  const controller = new AbortController();
  const deadline = Promise.withResolvers<never>();
  const abortAction = (): void => {
    const error = new ApiError('coach_timeout', `The coach did not answer within ${timeoutMs} ms`);
    deadline.reject(error);
    controller.abort(error);
  };

  const timer = setTimeout(abortAction, timeoutMs);
  response.once('close', abortAction);
  try {
    return await Promise.race([deadline.promise, action(controller.signal)]);
  } finally {
    clearTimeout(timer);
    response.off('close', abortAction);
  }
}
