export * from './dateRange.ts';
export * from './entries.ts';
export * from './lines.ts';
