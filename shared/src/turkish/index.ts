export * from './cases.ts';
export * from './harmony.ts';
export * from './verbs.ts';
