export * from './application.ts';
export * from './funnel.ts';
export * from './stages.ts';
