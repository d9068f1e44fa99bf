export * from './changes.ts';
export * from './highlights.ts';
export * from './schemas.ts';
