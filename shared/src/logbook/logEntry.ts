import { z } from 'zod';
import { calendarDateSchema, createFreeTextSchema } from '../api/index.ts';
import { MAX_AMOUNT } from '../pay/index.ts';
import type { Entity } from '../sync/index.ts';

export const LOG_ENTRY_TYPES = ['persona', 'salary', 'course', 'cert'] as const;
export const logEntryTypeSchema = z.enum(LOG_ENTRY_TYPES);
export type LogEntryType = z.infer<typeof logEntryTypeSchema>;

export const MAX_LOG_TITLE_LENGTH = 200;

export const logEntryFieldsSchema = z.object({
  type: logEntryTypeSchema,
  title: createFreeTextSchema(MAX_LOG_TITLE_LENGTH, 1),
  amount: z.number().min(1).max(MAX_AMOUNT).overwrite(Math.round).nullish(),
  date: calendarDateSchema,
});
export type LogEntryFields = z.infer<typeof logEntryFieldsSchema>;

export const logEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: logEntryTypeSchema,
  title: z.string(),
  /** For a salary, the monthly net pay in whole TRY. */
  amount: z.int().nullable(),
  date: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const logEntryEntity: Entity<LogEntry, LogEntryFields> = {
  name: 'logEntry',
  path: '/log-entries',
  itemSchema: logEntrySchema,
  fieldsSchema: logEntryFieldsSchema,
};

export type SalaryEntry = LogEntry & { amount: number };

export function isSalaryEntry<Entry extends LogEntry>(entry: Entry): entry is Entry & SalaryEntry {
  return entry.type === 'salary' && typeof entry.amount === 'number';
}
