export * from './folding.ts';
export * from './nationalId.ts';
export * from './words.ts';
