export * from './fixes.ts';
export * from './report.ts';
export * from './versions.ts';
