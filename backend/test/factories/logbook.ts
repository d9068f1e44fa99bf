import type { LogEntryFields } from '@kerteriz/shared/logbook';
import type { Mutation } from '@kerteriz/shared/sync';
import { buildMutation } from './sync.ts';

export const COURSE_FIELDS: LogEntryFields = { type: 'course', title: 'Power BI', date: '2026-11-20' };

/** Returns a mutation of a log entry; by default one that creates a course. */
export function buildLogMutation(overrides: Partial<Mutation> = {}): Mutation {
  return buildMutation({ entity: 'logEntry', fields: COURSE_FIELDS, ...overrides });
}
