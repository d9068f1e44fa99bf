import { randomUUID } from 'node:crypto';
import { isSalaryEntry, type LogEntry, type LogEntryFields, type SalaryEntry } from '@kerteriz/shared/logbook';
import orderBy from 'lodash/orderBy.js';
import { logEntries } from '../../db/schema/logbook.ts';
import type { UserContext } from '../../dependencies.ts';
import { applyEdit } from '../sync/applyMutations.ts';
import { getRecord, listRecords } from '../sync/records.ts';
import { logEntrySyncHandler } from './syncHandlers.ts';

/** Returns the user's entries, latest `date` first, and the newest first within a date. */
export async function listLogEntries(context: UserContext): Promise<LogEntry[]> {
  return orderBy(await listRecords(context, logEntries), 'date', 'desc');
}

/** Returns the salary entries that have an amount, latest `date` first. */
export async function listSalaryEntries(context: UserContext): Promise<SalaryEntry[]> {
  return (await listLogEntries(context)).filter(isSalaryEntry);
}

export async function addLogEntry(context: UserContext, fields: LogEntryFields): Promise<LogEntry> {
  const recordId = randomUUID();
  await applyEdit(context, logEntrySyncHandler, { recordId, operation: 'upsert', fields });
  return getRecord(context, logEntries, recordId);
}
