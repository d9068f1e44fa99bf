export * from './logEntry.ts';
