export * from './fixes.ts';
export * from './numberTemplate.ts';
export * from './report.ts';
export * from './versions.ts';
