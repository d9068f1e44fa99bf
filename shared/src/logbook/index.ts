export * from './logEntry.ts';
export * from './salaryHistory.ts';
