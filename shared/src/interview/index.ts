export * from './levels.ts';
export * from './sessions.ts';
export * from './verdict.ts';
