export * from './deletion.ts';
export * from './legal.ts';
export * from './phoneNumber.ts';
export * from './settings.ts';
