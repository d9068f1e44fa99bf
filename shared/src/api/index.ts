export * from './capabilities.ts';
export * from './errors.ts';
export * from './fields.ts';
