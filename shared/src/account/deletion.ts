import { DAY_MS } from '../locale/index.ts';

export const DELETION_CANCELLATION_DAYS = 7;
const DELETION_COMPLETION_DAYS = 30;

export interface DeletionDeadlines {
  /** The request can be cancelled before this time. The purge follows it. */
  cancellationDeadline: Date;
  /** The data has left the backups too by this time. */
  completionDeadline: Date;
}

export function getDeletionDeadlines(deletionRequestedAt: string): DeletionDeadlines {
  const requestTime = Date.parse(deletionRequestedAt);
  return {
    cancellationDeadline: new Date(requestTime + DELETION_CANCELLATION_DAYS * DAY_MS),
    completionDeadline: new Date(requestTime + DELETION_COMPLETION_DAYS * DAY_MS),
  };
}
