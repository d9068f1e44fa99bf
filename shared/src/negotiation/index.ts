export * from './bandQuery.ts';
export * from './coaching.ts';
export * from './comparison.ts';
export * from './offers.ts';
