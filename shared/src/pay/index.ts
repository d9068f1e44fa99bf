export * from './amounts.ts';
export * from './bands.ts';
export * from './payroll.ts';
export * from './priceIndex.ts';
