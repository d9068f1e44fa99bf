import { importBands, importPayrollYears, importPriceIndex } from '../services/pay/imports.ts';
import type { AdminCommand } from './adminCommand.ts';

function createImportCommand(name: string, summary: string, importFile: typeof importBands): AdminCommand {
  return {
    name,
    parameters: ['FILE'],
    summary: `${summary} A bad file changes nothing.`,
    run: async (dependencies, filePath) => `Imported entries: ${await importFile(dependencies, filePath)}`,
  };
}

export const payCommands: AdminCommand[] = [
  createImportCommand('import-pay-bands', 'Imports national net pay bands from CSV.', importBands),
  createImportCommand('import-cpi', 'Imports monthly consumer price index values from CSV.', importPriceIndex),
  createImportCommand('import-payroll', 'Imports payroll parameters by year from YAML or JSON.', importPayrollYears),
];
