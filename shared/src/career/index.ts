export * from './functions.ts';
export * from './levels.ts';
export * from './provinces.ts';
